import { hashOf } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import { inTurn } from '../inTurn';
import type { Vault } from './vault';

interface Stored {
  json: string;
  files: string[];
}

/** Unfinished input that survives closing the app. A value is JSON that may hold `Uint8Array`s. */
export class Drafts {
  /** How many drafts hold photos, which a sign-out would destroy. */
  readonly withPhotos = createStore(() => 0);
  private readonly turn = inTurn();
  /** Bytes already on disk are not written again when the text beside them changes. */
  private readonly fileOf = new WeakMap<Uint8Array, string>();

  private constructor(
    private readonly vault: Vault,
    private readonly newId: () => string,
  ) {}

  static async open(vault: Vault, newId: () => string): Promise<Drafts> {
    const drafts = new Drafts(vault, newId);
    const stored = await vault.entries<Stored>('');
    drafts.withPhotos.setState(stored.filter(([, { files }]) => files.length > 0).length);
    return drafts;
  }

  read<Value>(key: string): Promise<Value | undefined> {
    return this.turn(async () => {
      const stored = await this.vault.read<Stored>(hashOf(key));
      if (!stored) return undefined;
      const files = new Map<string, Uint8Array | undefined>();
      for (const name of stored.files) {
        const bytes = await this.vault.readFile(name);
        if (bytes) this.fileOf.set(bytes, name);
        files.set(name, bytes);
      }
      return JSON.parse(stored.json, (_, value) => (value?.$file ? files.get(value.$file) : value));
    });
  }

  /** An undefined value removes the draft. */
  write(key: string, value: unknown): Promise<void> {
    return this.turn(async () => {
      const row = hashOf(key);
      const before = (await this.vault.read<Stored>(row))?.files ?? [];
      const files = new Map<string, Uint8Array>();
      const json = JSON.stringify(value, (_, part) => {
        if (!(part instanceof Uint8Array)) return part;
        const known = this.fileOf.get(part);
        const $file = known?.startsWith(row) ? known : `${row}.${this.newId()}`;
        this.fileOf.set(part, $file);
        files.set($file, part);
        return { $file };
      });
      for (const [name, bytes] of files) if (!before.includes(name)) await this.vault.writeFile(name, bytes);
      await this.vault.commit({
        [row]: value === undefined ? undefined : { json, files: [...files.keys()] },
      });
      this.withPhotos.setState((count) => count + Math.sign(files.size) - Math.sign(before.length));
      await this.vault.removeFiles(before.filter((name) => !files.has(name)));
    });
  }
}
