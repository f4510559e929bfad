import type { PasswordProof } from './types';

const ITERATIONS = 600_000;

export async function proofOf(password: string, salt: string = crypto.randomUUID()): Promise<PasswordProof> {
  const encoder = new TextEncoder();
  const typed = encoder.encode(password.normalize('NFKC'));
  const key = await crypto.subtle.importKey('raw', typed, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encoder.encode(salt), iterations: ITERATIONS };
  const bits = await crypto.subtle.deriveBits(algorithm, key, 256);
  return { salt, hash: btoa(String.fromCharCode(...new Uint8Array(bits))) };
}
