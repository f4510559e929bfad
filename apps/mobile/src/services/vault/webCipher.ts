import type { Cipher } from './ports';

const NONCE_BYTES = 12;

/** A key that scripts can use but never read. */
export function generateWebKey(): Promise<CryptoKey> {
  return crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
}

export function webCipher(key: CryptoKey): Cipher {
  const mode = (iv: Uint8Array, label: Uint8Array): AesGcmParams => ({
    name: 'AES-GCM',
    iv: iv as BufferSource,
    additionalData: label as BufferSource,
  });
  return {
    async seal(plain, label) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const body = await crypto.subtle.encrypt(mode(nonce, label), key, plain as BufferSource);
      const sealed = new Uint8Array(NONCE_BYTES + body.byteLength);
      sealed.set(nonce);
      sealed.set(new Uint8Array(body), NONCE_BYTES);
      return sealed;
    },
    async open(sealed, label) {
      const body = sealed.subarray(NONCE_BYTES) as BufferSource;
      return new Uint8Array(
        await crypto.subtle.decrypt(mode(sealed.subarray(0, NONCE_BYTES), label), key, body),
      );
    },
  };
}
