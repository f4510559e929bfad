import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { Cipher, Keychain } from './ports';

const KEY = 'vault-key';
const TOKENS = 'session-tokens';
// Readable once the phone has been unlocked, so that an upload can finish in a pocket. Never in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function cipherOf(key: AESEncryptionKey): Cipher {
  return {
    seal: async (plain, additionalData) => (await aesEncryptAsync(plain, key, { additionalData })).combined(),
    async open(sealed, additionalData) {
      const data = AESSealedData.fromCombined(sealed);
      const plain = await aesDecryptAsync(data, key, { additionalData });
      // Android 7 to 9 leave room for the tag at the end of the result.
      return plain.subarray(0, data.combinedSize - data.ivSize - data.tagSize);
    },
  };
}

export const keychain: Keychain = {
  async loadKey() {
    const hex = await SecureStore.getItemAsync(KEY, OPTIONS);
    return hex ? cipherOf(await AESEncryptionKey.import(hex, 'hex')) : undefined;
  },
  async createKey() {
    const key = await AESEncryptionKey.generate();
    await SecureStore.setItemAsync(KEY, await key.encoded('hex'), OPTIONS);
    return cipherOf(key);
  },
  loadTokens: async () => (await SecureStore.getItemAsync(TOKENS, OPTIONS)) ?? undefined,
  saveTokens: (tokens) =>
    tokens ? SecureStore.setItemAsync(TOKENS, tokens, OPTIONS) : SecureStore.deleteItemAsync(TOKENS, OPTIONS),
};
