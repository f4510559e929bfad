import type { PasswordProof } from './types';

/** A phone keeps none: offline, it unlocks with its own face, fingerprint or passcode. */
export async function proofOf(_password: string, _salt?: string): Promise<PasswordProof | undefined> {
  return undefined;
}
