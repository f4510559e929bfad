import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { BlobStore } from './store';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export class BlobDamaged extends Error {
  override name = 'BlobDamaged';
}

/** Encrypts under a 32-byte key, as nonce, ciphertext and tag. It opens again only under the same name. */
export function seal(key: Uint8Array, name: string, bytes: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name));
  return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Uint8Array, name: string, sealed: Buffer): Buffer {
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
}

/** Seals everything that passes into `store`, so a blob that was changed, or swapped for another, fails to open. */
export function encrypted(store: BlobStore, key: Uint8Array): BlobStore {
  return {
    put: (name, bytes) => store.put(name, seal(key, name, bytes)),
    async get(name) {
      const sealed = await store.get(name);
      return sealed && unseal(key, name, sealed);
    },
    delete: (name) => store.delete(name),
    list: () => store.list(),
  };
}
