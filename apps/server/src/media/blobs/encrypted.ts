import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { BlobStore } from './store';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export class BlobDamaged extends Error {
  override name = 'BlobDamaged';
}

/**
 * Encrypts everything that passes into `store` under a 32-byte key, as nonce, ciphertext and tag.
 * The name is authenticated too, so a blob that was changed, or swapped for another, fails to open.
 */
export function encrypted(store: BlobStore, key: Uint8Array): BlobStore {
  return {
    put(name, bytes) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name));
      const sealed = Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
      return store.put(name, sealed);
    },
    async get(name) {
      const sealed = await store.get(name);
      if (!sealed) return null;
      try {
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(name)).setAuthTag(sealed.subarray(-TAG_BYTES));
      const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return bytes;
      } catch {
        throw new BlobDamaged(`${name} is damaged.`);
      }
    },
    delete: (name) => store.delete(name),
    list: () => store.list(),
  };
}
