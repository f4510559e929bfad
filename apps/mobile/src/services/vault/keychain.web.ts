import { createStore, del, get, set } from 'idb-keyval';
import type { Cipher, Keychain } from './ports';
import { generateWebKey, webCipher } from './webCipher';

const store = createStore('dermomap-keys', 'keys');
const TOKENS_LABEL = new TextEncoder().encode('tokens');

async function loadKey(): Promise<Cipher | undefined> {
  const key = await get<CryptoKey>('key', store);
  return key && webCipher(key);
}

export const keychain: Keychain = {
  loadKey,
  async createKey() {
    const key = await generateWebKey();
    await set('key', key, store);
    return webCipher(key);
  },
  async loadTokens() {
    const sealed = await get<Uint8Array>('tokens', store);
    const plain = sealed && (await (await loadKey())?.open(sealed, TOKENS_LABEL));
    return plain && new TextDecoder().decode(plain);
  },
  async saveTokens(tokens) {
    const sealed = tokens && (await (await loadKey())?.seal(new TextEncoder().encode(tokens), TOKENS_LABEL));
    await (sealed ? set('tokens', sealed, store) : del('tokens', store));
  },
};
