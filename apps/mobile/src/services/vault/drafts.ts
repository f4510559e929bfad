import { hashOf } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import { inTurn } from '../inTurn';
import type { Vault } from './vault';

interface Stored {
  json: string;
  files: string[];
  work?: boolean;
}

const isWork = (stored: Stored | undefined): boolean => Boolean(stored?.work || stored?.files.length);

/** Unfinished input that survives closing the app. A value is JSON that may hold `Uint8Array`s. */
export class Drafts {
  /** How many drafts hold photos or other work, which a sign-out would destroy. */
  readonly unfinished = createStore(() => 0);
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
    drafts.unfinished.setState(stored.filter(([, draft]) => isWork(draft)).length);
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

  /** An undefined value removes the draft. `work` tells a user's own input from something merely remembered. */
  write(key: string, value: unknown, work = false): Promise<void> {
    return this.turn(async () => {
      const row = hashOf(key);
      const old = await this.vault.read<Stored>(row);
      const before = old?.files ?? [];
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
      const stored = value === undefined ? undefined : { json, files: [...files.keys()], work };
      await this.vault.commit({ [row]: stored });
      this.unfinished.setState((count) => count + Number(isWork(stored)) - Number(isWork(old)));
      await this.vault.removeFiles(before.filter((name) => !files.has(name)));
    });
  }
}
