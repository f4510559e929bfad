import { inTurn } from '../inTurn';
import type { Cipher, Disk, Keychain } from './ports';

/** Rows by name. An undefined value removes its row. */
export type Changes = Record<string, unknown>;

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);
const KEY_CHECK = 'key-check';

/** The device holds data, but not the key that opens it. */
export class KeyMissing extends Error {}

/** The disk refused a write, which nearly always means that it is full. */
export class NotSaved extends Error {}

export function notSaved(cause: unknown): never {
  throw new NotSaved('This device could not save that. Free some storage, then try again.', { cause });
}

/** Encrypted JSON rows and files under a prefix. Names are not encrypted, so they hold ids only. */
export class Vault {
  private closed = false;

  constructor(
    private readonly disk: Disk,
    private readonly cipher: Cipher,
    private readonly prefix = '',
    private readonly turn = inTurn(),
    private readonly parent?: Vault,
  ) {}

  /** Makes a key only for an empty disk: a new key beside old data would lose that data for good. */
  static async open(disk: Disk, keychain: Keychain): Promise<Vault> {
    const [key, used] = await Promise.all([keychain.loadKey(), disk.names(KEY_CHECK)]);
    if (used.length === 0) {
      const vault = new Vault(disk, key ?? (await keychain.createKey()));
      await vault.commit({ [KEY_CHECK]: true });
      return vault;
    }
    if (!key) throw new KeyMissing();
    const vault = new Vault(disk, key);
    const [check] = await disk.rows(KEY_CHECK);
    if (!check || !(await key.open(check[1], utf8(KEY_CHECK)).catch(() => undefined))) throw new KeyMissing();
    return vault;
  }

  within(name: string): Vault {
    return new Vault(this.disk, this.cipher, `${this.prefix}${name}.`, this.turn, this);
  }

  async read<Value>(name: string): Promise<Value | undefined> {
    return (await this.entries<Value>(name)).find(([found]) => found === name)?.[1];
  }

  /** The rows whose names start with the text given, in order of name. */
  async entries<Value>(start: string): Promise<[name: string, value: Value][]> {
    const rows = await this.turn(() => this.disk.rows(this.prefix + start));
    return Promise.all(
      rows.map(async ([name, sealed]): Promise<[string, Value]> => {
        const text = new TextDecoder().decode(await this.cipher.open(sealed, utf8(name)));
        return [name.slice(this.prefix.length), JSON.parse(text)];
      }),
    );
  }

  async names(start: string): Promise<string[]> {
    const names = await this.turn(() => this.disk.names(this.prefix + start));
    return names.map((name) => name.slice(this.prefix.length));
  }

  /** Stores all the changes or none. Commits reach the disk in the order they were asked for. */
  commit(changes: Changes): Promise<void> {
    return this.turn(async () => {
      const sealed = await Promise.all(
        Object.entries(changes).map(async ([name, value]): Promise<[string, Uint8Array | undefined]> => [
          this.prefix + name,
          value === undefined ? undefined : await this.seal(name, utf8(JSON.stringify(value))),
        ]),
      );
      this.refuseIfClosed();
      await this.disk.commit(sealed).catch(notSaved);
    });
  }

  async files(start: string): Promise<string[]> {
    return (await this.disk.files(this.prefix + start)).map((name) => name.slice(this.prefix.length));
  }

  /** Undefined when the file is missing, or damaged. */
  async readFile(name: string): Promise<Uint8Array | undefined> {
    const sealed = await this.disk.readFile(this.prefix + name);
    return sealed && this.cipher.open(sealed, utf8(this.prefix + name)).catch(() => undefined);
  }

  async writeFile(name: string, bytes: Uint8Array, options?: { spare?: boolean }): Promise<void> {
    const sealed = await this.seal(name, bytes);
    this.refuseIfClosed();
    await this.disk.writeFile(this.prefix + name, sealed, options).catch(notSaved);
  }

  async removeFiles(names: readonly string[]): Promise<void> {
    this.refuseIfClosed();
    await Promise.all(names.map((name) => this.disk.removeFile(this.prefix + name)));
  }

  /** Refuses later writes, so that a late reply cannot put back what a sign-out cleared. */
  close(): void {
    this.closed = true;
  }

  /** Removes every row and file, but for those whose names start with one of `kept`. */
  erase(kept: readonly string[] = []): Promise<void> {
    return this.turn(() => eraseDisk(this.disk, this.prefix, kept));
  }

  private seal(name: string, plain: Uint8Array): Promise<Uint8Array> {
    return this.cipher.seal(plain, utf8(this.prefix + name));
  }

  private refuseIfClosed(): void {
    if (this.closed) throw new Error('You are signed out, so nothing was saved.');
    this.parent?.refuseIfClosed();
  }
}

export async function eraseDisk(disk: Disk, prefix = '', kept: readonly string[] = []): Promise<void> {
  const unwanted = (name: string): boolean => !kept.some((start) => name.startsWith(prefix + start));
  // Files go first: on a full disk, SQLite needs room even to delete.
  await Promise.all((await disk.files(prefix)).filter(unwanted).map((name) => disk.removeFile(name)));
  await disk.commit((await disk.names(prefix)).filter(unwanted).map((name) => [name, undefined]));
}
