import { HEADERS, type Write } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../../api/client';
import { ApiError, isRefused } from '../../api/errors';
import type { LocalPhoto, PhotoStore } from '../photos/photoStore';
import type { Held } from '../replica/copies';
import type { HeldStore, Update } from '../replica/store';
import { carriedSignature } from '../migrations/signature';
import type { SentLog } from '../queue/sent';
import { NotSaved } from '../../vault/vault';
import { heldItemsFor, isOvertaken, itemsFor, patientsNamedBy } from './enqueue';
import {
  holdOf,
  holdWithDependants,
  isAutomatic,
  nextToSend,
  uploadPathOf,
  type Hold,
  type Item,
} from '../queue/items';
import { Lane, type FailedTry } from './lane';
import type { Schedule } from '../../schedule';
import { fileStored, writeStored } from './settle';

export interface OutboxPorts {
  api: Api;
  photos: PhotoStore;
  sent: SentLog;
  /** The server's last restore that the device has dealt with. */
  restoreMark(): string;
  now(): string;
  newId(): string;
  schedule: Schedule;
  /** The server has answered a change to these patients, so any copy asked for earlier is out of date. */
  onAnswered(patientIds: string[]): void;
  /** There is nothing more to send just now for these patients, whose copies should be fetched. */
  onQuiet(patientIds: string[]): void;
}

const FILE_LOST = 'The photo is no longer on this device, so it cannot be uploaded.';

/** The one way that a chart is changed: stored on the device first, then sent, records ahead of files. */
export class Outbox {
  /** Why an item's last try failed, by its key. */
  readonly failedTries = createStore<Record<string, FailedTry | undefined>>(() => ({}));
  private readonly lanes: Lane[];

  constructor(
    private readonly store: HeldStore,
    private readonly ports: OutboxPorts,
  ) {
    this.lanes = (['record', 'file'] as const).map(
      (lane) =>
        new Lane({
          next: (resting) => nextToSend(store.held.items, lane, resting),
          deliver: (item) => this.deliver(item),
          schedule: ports.schedule,
          onTried: ({ key }, failed) => {
            if (failed ?? this.failedTries.getState()[key]) this.failedTries.setState({ [key]: failed });
          },
        }),
    );
  }

  /**
   * Checks the writes and stores them with their photos, all or none. It does not wait for the network.
   * `replacing` names held items that these writes take the place of.
   */
  submit(
    writes: readonly Write[],
    photos: readonly LocalPhoto[] = [],
    replacing: readonly Item[] = [],
  ): Promise<void> {
    return this.enqueue(writes, photos, replacing, (held) =>
      itemsFor(held, writes, this.ports.now(), this.ports.newId),
    );
  }

  /** As `submit`, but input that the record has moved on from goes to held work. */
  async submitOrHold(
    writes: readonly Write[],
    photos: readonly LocalPhoto[] = [],
    patientId?: string,
  ): Promise<'saved' | 'held'> {
    try {
      await this.submit(writes, photos);
      return 'saved';
    } catch (error) {
      if (!isOvertaken(error)) throw error;
      const how = { now: this.ports.now(), newId: this.ports.newId, hold: holdOf(error), patientId };
      await this.enqueue(writes, photos, [], (held) => heldItemsFor(held, writes, how));
      return 'held';
    }
  }

  private async enqueue(
    writes: readonly Write[],
    photos: readonly LocalPhoto[],
    replacing: readonly Item[],
    itemsIn: (held: Held) => Item[],
  ): Promise<void> {
    await this.store.load(patientsNamedBy(writes));
    await this.change(async (held) => {
      const dropped = [...replacing, ...supersededBy(writes, held.items)];
      const kept = held.items.filter(({ key }) => !dropped.some((item) => item.key === key));
      if (replacing.some(({ key }) => !held.items.some((item) => item.key === key)))
        throw new Error('That work has already been filed.');
      const put = itemsIn({ ...held, items: kept });
      const files = put
        .flatMap((item) => item.photo_ids)
        .map((id) => photos.find((photo) => photo.id === id));
      if (!files.every((file) => file !== undefined)) throw new Error('A photo was saved without its file.');
      for (const file of files) await this.ports.photos.keep(file);
      return { put, remove: dropped };
    }).catch(async (error: unknown) => {
      // In turn, so that a second try's files are not taken for this one's leavings.
      await this.store.update(async ({ items }) => {
        const queued = items.flatMap((item) => item.photo_ids);
        await this.ports.photos.release(photos.flatMap(({ id }) => (queued.includes(id) ? [] : id)));
        return undefined;
      });
      throw error;
    });
  }

  /** Queues held items again in their old places, as they are or corrected. */
  async retry(items: readonly Item[], corrected = items): Promise<void> {
    await this.change(() => ({
      remove: items,
      put: corrected.map((item) => ({ ...item, hold: undefined })),
    }));
    void this.restart();
  }

  /** Holds an item that keeps failing, so that the writes behind it can go. */
  setAside({ key }: Item): Promise<void> {
    return this.hold(key, { code: 'set_aside', message: 'You set this aside after it kept failing.' });
  }

  discard(items: readonly Item[]): Promise<void> {
    return this.change(() => ({ remove: items }));
  }

  /** Sends what is due, and resolves when nothing more is. */
  async send(): Promise<void> {
    for (let before: unknown; before !== this.store.held.items;) {
      before = this.store.held.items;
      await Promise.all(this.lanes.map((lane) => lane.run()));
    }
  }

  /** Tries everything at once, and starts the retry schedule again. */
  async restart(): Promise<void> {
    await Promise.all(this.lanes.map((lane) => lane.restart()));
    await this.send();
  }

  stop(): void {
    for (const lane of this.lanes) lane.stop();
  }

  /**
   * Changes the items, lets go of the files that none needs any more, and sends what is then due. On a full disk,
   * cached photos make way, then uploaded originals: the server has them, and new work cannot.
   */
  private async change(decide: (held: Held) => Update | undefined | Promise<Update>): Promise<void> {
    let released: string[] = [];
    try {
      await this.store.update(async (held) => {
        const update = await decide(held);
        const kept = new Set(update?.put?.flatMap((item) => item.photo_ids));
        released = (update?.remove ?? []).flatMap((item) => item.photo_ids).filter((id) => !kept.has(id));
        const dropped = update?.put?.filter((item) => item.hold && isAutomatic(item)) ?? [];
        const put = update?.put?.filter((item) => !dropped.includes(item));
        return update && { ...update, put, remove: [...(update.remove ?? []), ...dropped] };
      });
    } catch (error) {
      if (
        error instanceof NotSaved &&
        ((await this.ports.photos.makeRoom()) || (await this.ports.sent.makeRoom()))
      )
        return this.change(decide);
      throw error;
    }
    for (const lane of this.lanes) void lane.run();
    await this.ports.photos.release(released);
  }

  private hold(key: string, hold: Hold): Promise<void> {
    return this.change(({ items }) => {
      const item = items.find((other) => other.key === key);
      return item && { put: holdWithDependants(items, item, hold) };
    });
  }

  private async deliver(item: Item): Promise<void> {
    const mark = this.ports.restoreMark();
    try {
      const mediaKey = await this.transmit(item, {
        [HEADERS.restore]: mark,
        ...(item.restore === 'resent' && { [HEADERS.resent]: 'true' }),
      });
      await this.change((held) => {
        const current = held.items.find(({ key }) => key === item.key);
        // An answer from before a restore no longer holds.
        if (!current || mark !== this.ports.restoreMark()) return undefined;
        this.ports.onAnswered(current.patient_ids);
        return mediaKey
          ? fileStored(held, current, mediaKey)
          : writeStored(held, { ...current, hold: undefined });
      });
    } catch (error) {
      // A release also waits for the files that another device has yet to send.
      if (!isRefused(error) || error.code === 'uploads_pending') throw error;
      await this.hold(item.key, holdOf(error));
    }
    const busy = this.store.held.items.filter(({ lane, hold }) => lane === item.lane && !hold);
    const quiet = (id: string): boolean =>
      !busy.some(({ patient_ids, write }) => patient_ids.includes(id) && write.kind !== 'encounter.release');
    this.ports.onQuiet(item.patient_ids.filter(quiet));
  }

  /** Resolves with the media key of a file. */
  private async transmit(item: Item, headers: Record<string, string>): Promise<string | undefined> {
    const { api, photos, sent } = this.ports;
    if (item.lane === 'record') {
      const write = item.earlier_digest ? await carriedSignature(api, item) : item.write;
      await api.send(write, item.key, headers).catch((error: unknown) => {
        // No other write has this key, so the server has this one, in the form that it had before an upgrade.
        if (!isRefused(error) || error.code !== 'idempotency_key_reused') throw error;
      });
      await sent.add(item);
      return undefined;
    }
    const bytes = await photos.original(item.key);
    if (!bytes) throw new ApiError(410, 'file_lost', FILE_LOST);
    const { media_key } = await api.upload(uploadPathOf(item), item.key, bytes, headers);
    if (await photos.uploaded(item.key, bytes)) await sent.add(item, bytes.length);
    return media_key;
  }
}

/** Signing again answers a refused signature, and the release that waited behind it. */
function supersededBy(writes: readonly Write[], items: readonly Item[]): Item[] {
  const signed = new Set(writes.flatMap(({ kind, id }) => (kind === 'encounter.sign' ? id : [])));
  return items.filter(
    ({ hold, write }) =>
      hold && signed.has(write.id) && ['encounter.sign', 'encounter.release'].includes(write.kind),
  );
}
