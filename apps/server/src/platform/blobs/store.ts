/**
 * Named byte strings. A name is made of letters, digits, dots and hyphens, and says nothing about a patient.
 * Every method rejects when the storage behind it fails.
 */
export interface BlobStore {
  /** Resolves only once the bytes would survive a power cut. Replaces what the name held, all or nothing. */
  put(name: string, bytes: Buffer): Promise<void>;
  /** Null when the name holds nothing. */
  get(name: string): Promise<Buffer | null>;
  /** Succeeds when the name holds nothing. */
  delete(name: string): Promise<void>;
  /** Every name, in no particular order. */
  list(): AsyncIterable<string>;
}
