import { createCipheriv, createDecipheriv, randomBytes, type Cipher, type Decipher } from 'node:crypto';
import type { BlobStore } from './store';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const SLICE_BYTES = 2 ** 19;

export class BlobDamaged extends Error {
  override name = 'BlobDamaged';
}

/** In slices, since one call would make two more copies of a whole photo. */
function pass(cipher: Cipher | Decipher, from: Buffer, to: Buffer): void {
  for (let at = 0; at < from.length; at += SLICE_BYTES) {
    cipher.update(from.subarray(at, at + SLICE_BYTES)).copy(to, at);
  }
  cipher.final();
}

/** Encrypts under a 32-byte key, as nonce, ciphertext and tag. It opens again only under the same name. */
export function seal(key: Uint8Array, name: string, bytes: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name));
  const sealed = Buffer.allocUnsafe(NONCE_BYTES + bytes.length + TAG_BYTES);
  pass(cipher, bytes, sealed.subarray(nonce.copy(sealed)));
  cipher.getAuthTag().copy(sealed, NONCE_BYTES + bytes.length);
  return sealed;
}

export function unseal(key: Uint8Array, name: string, sealed: Buffer): Buffer {
  try {
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(name)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const bytes = Buffer.allocUnsafe(sealed.length - NONCE_BYTES - TAG_BYTES);
    pass(decipher, sealed.subarray(NONCE_BYTES, -TAG_BYTES), bytes);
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
