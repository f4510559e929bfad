const ITERATIONS = 600_000;

/** What a browser keeps, encrypted, to check a password while the server is out of reach. */
export interface PasswordProof {
  salt: string;
  hash: string;
}

export async function proofOf(password: string, salt: string = crypto.randomUUID()): Promise<PasswordProof> {
  const encoder = new TextEncoder();
  const key = await crypto.subtle.importKey('raw', encoder.encode(password), 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encoder.encode(salt), iterations: ITERATIONS };
  const bits = await crypto.subtle.deriveBits(algorithm, key, 256);
  return { salt, hash: btoa(String.fromCharCode(...new Uint8Array(bits))) };
}
