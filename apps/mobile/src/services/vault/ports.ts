/** Storage that outlives the app. It is given ciphertext only. */
export interface Disk {
  /** The rows whose names start with the prefix, in order of name. */
  rows(prefix: string): Promise<[name: string, value: Uint8Array][]>;
  names(prefix: string): Promise<string[]>;
  /** Sets the rows, or removes those with no value: all or none. */
  commit(changes: [name: string, value: Uint8Array | undefined][]): Promise<void>;
  /** Files go by name alone, since the app's folder moves when the app is updated. */
  files(prefix: string): Promise<string[]>;
  readFile(name: string): Promise<Uint8Array | undefined>;
  /** Resolves once the file would survive a power cut. A `spare` one need not, and the system may remove it. */
  writeFile(name: string, bytes: Uint8Array, options?: { spare?: boolean }): Promise<void>;
  removeFile(name: string): Promise<void>;
}

/** AES-256-GCM. The label is authenticated, so that a value cannot be moved to another name. */
export interface Cipher {
  seal(plain: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
  open(sealed: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
}

/** Where the platform keeps the device's key and the session's tokens. */
export interface Keychain {
  /** Undefined when there is no key. Rejects when the keychain cannot be read just now. */
  loadKey(): Promise<Cipher | undefined>;
  createKey(): Promise<Cipher>;
  loadTokens(): Promise<string | undefined>;
  saveTokens(tokens: string | undefined): Promise<void>;
}

/** Sorts after every character of a name, to bound a range. */
export const LAST_CHARACTER = '~';
