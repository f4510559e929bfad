import { hashOf } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import { inTurn } from '../inTurn';
import type { Vault } from './vault';

/** How Uploads names unsaved input, and leads back to it. */
export interface DraftLabel {
  title: string;
  patient_id?: string;
  /** The address of the screen that shows it. */
  route?: string;
}

/** Input that exists nowhere else, and that a sign-out would destroy. */
export interface Unsaved extends DraftLabel {
  row: string;
}

interface Stored {
  json: string;
  files: string[];
  work?: DraftLabel;
}

const unsavedOf = (row: string, stored: Stored | undefined): Unsaved[] =>
  stored?.work ? [{ ...stored.work, row }] : [];

/** Unfinished input that survives closing the app. A value is JSON that may hold `Uint8Array`s. */
export class Drafts {
  readonly unsaved = createStore<readonly Unsaved[]>(() => []);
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
    drafts.unsaved.setState(
      stored.flatMap(([row, draft]) => unsavedOf(row, draft)),
      true,
    );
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
  write(key: string, value: unknown, work?: DraftLabel): Promise<void> {
    return this.store(hashOf(key), value, work);
  }

  discard({ row }: Unsaved): Promise<void> {
    return this.store(row, undefined);
  }

  private store(row: string, value: unknown, label?: DraftLabel): Promise<void> {
    return this.turn(async () => {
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
      const work = label ?? (files.size > 0 ? { title: 'Photos' } : undefined);
      const stored = value === undefined ? undefined : { json, files: [...files.keys()], work };
      await this.vault.commit({ [row]: stored });
      if (JSON.stringify(stored?.work) !== JSON.stringify(old?.work))
        this.unsaved.setState(
          (all) => [...all.filter((one) => one.row !== row), ...unsavedOf(row, stored)],
          true,
        );
      await this.vault.removeFiles(before.filter((name) => !files.has(name)));
    });
  }
}
