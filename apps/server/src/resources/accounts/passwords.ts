import { hash, verify } from '@node-rs/argon2';

// The library's defaults are argon2id with 19 MiB and two passes. Phones and desktops compose accents differently.
const composed = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(composed(password));
}

/** With no stored hash it does the same work, so the time taken does not tell whether an account exists. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored !== undefined) return verify(stored, composed(password));
  await hashPassword(password);
  return false;
}
