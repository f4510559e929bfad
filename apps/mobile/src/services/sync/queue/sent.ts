import { DAY_MS } from '@dermomap/core';
import { inTurn } from '../../inTurn';
import type { Vault } from '../../vault/vault';
import type { Item } from './items';

const KEPT_MS = 7 * DAY_MS;

/** All that is needed to order and expire an entry is in its row's name, so that a launch decrypts none. */
interface Entry {
  order: number;
  /** When the server acknowledged it, by the server's clock. */
  at: number;
  /** The size of the original that is kept with it. Zero for a write. */
  bytes: number;
  key: string;
}

const PREFIX = 'sent.';
const nameOf = ({ order, at, bytes, key }: Entry): string => PREFIX + [order, at, bytes, key].join('.');

function entryOf(name: string): Entry {
  const [, order, at, bytes, key = ''] = name.split('.');
  return { order: Number(order), at: Number(at), bytes: Number(bytes), key };
}

export interface SentLogPorts {
  now(): string;
  /** The most that the kept originals may take up. */
  capBytes: number;
  dropFiles(photoIds: string[]): Promise<void>;
}

/** What the server has acknowledged in the last week, to send again if it is restored from an older backup. */
export class SentLog {
  private readonly turn = inTurn();

  private constructor(
    private readonly vault: Vault,
    private readonly ports: SentLogPorts,
    private entries: Entry[],
  ) {}

  static async open(vault: Vault, ports: SentLogPorts): Promise<SentLog> {
    const entries = (await vault.names(PREFIX)).map(entryOf).sort((a, b) => a.order - b.order);
    return new SentLog(vault, ports, entries);
  }

  get photoIds(): string[] {
    return this.files.map(({ key }) => key);
  }

  /** A device with no room for it still finishes sending. */
  add(item: Item, bytes = 0): Promise<void> {
    return this.turn(async () => {
      const order = (this.entries.at(-1)?.order ?? 0) + 1;
      const entry = { order, at: Date.parse(this.ports.now()), bytes, key: item.key };
      await this.vault.commit({ [nameOf(entry)]: item });
      this.entries.push(entry);
      let excess = this.files.reduce((sum, file) => sum + file.bytes, -this.ports.capBytes);
      await this.drop(this.files.filter((file) => (excess -= file.bytes) + file.bytes > 0));
    }).catch(() => undefined);
  }

  /** Call it only after an answer from the server, so that a wrong clock expires nothing. */
  expire(): Promise<void> {
    const oldest = Date.parse(this.ports.now()) - KEPT_MS;
    return this.turn(() => this.drop(this.entries.filter(({ at }) => at < oldest)));
  }

  /** Gives up the older half of the originals, on a full disk. False when there were none. */
  makeRoom(): Promise<boolean> {
    return this.turn(async () => {
      const oldest = this.files.slice(0, Math.ceil(this.files.length / 2));
      await this.drop(oldest);
      return oldest.length > 0;
    });
  }

  forget(unwanted: (item: Item) => boolean): Promise<void> {
    return this.turn(async () => {
      const found = await this.read(this.entries);
      await this.drop(found.flatMap(({ entry, item }) => (unwanted(item) ? entry : [])));
    });
  }

  /**
   * Hands over what was acknowledged from a moment on, in order. `move` must commit `rows`, which remove it from
   * here, together with whatever takes its place. The originals stay on the disk.
   */
  takeSince(
    moment: number,
    move: (items: Item[], rows: Record<string, undefined>) => Promise<void>,
  ): Promise<void> {
    return this.turn(async () => {
      const taken = this.entries.filter(({ at }) => at >= moment);
      const items = new Map((await this.read(taken)).map(({ item }) => [item.key, item]));
      await move([...items.values()], Object.fromEntries(taken.map((entry) => [nameOf(entry), undefined])));
      this.entries = this.entries.filter(({ at }) => at < moment);
    });
  }

  private get files(): Entry[] {
    return this.entries.filter(({ bytes }) => bytes > 0);
  }

  private async read(entries: Entry[]): Promise<{ entry: Entry; item: Item }[]> {
    const rows = new Map(entries.length > 0 ? await this.vault.entries<Item>(PREFIX) : []);
    return entries.flatMap((entry) => {
      const item = rows.get(nameOf(entry));
      return item ? { entry, item } : [];
    });
  }

  private async drop(entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    const dropped = new Set(entries);
    this.entries = this.entries.filter((entry) => !dropped.has(entry));
    // Files go first: on a full disk, SQLite needs room even to delete.
    await this.ports.dropFiles(entries.flatMap(({ key, bytes }) => (bytes > 0 ? key : [])));
    await this.vault.commit(Object.fromEntries(entries.map((entry) => [nameOf(entry), undefined])));
  }
}
