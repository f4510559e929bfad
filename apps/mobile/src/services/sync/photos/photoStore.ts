import type { MediaSize, Photo } from '@dermomap/core';
import type { Api } from '../../api/client';
import { isUnanswered } from '../../api/errors';
import { inTurn } from '../../inTurn';
import { NotSaved, type Vault } from '../../vault/vault';

/** A photo's bytes, handed to `submit` with the write that makes its record. */
export interface LocalPhoto {
  /** The id of the global photo or close-up. */
  id: string;
  /** The file as it is uploaded, whose SHA-256 is in the record. */
  bytes: Uint8Array;
  /** JPEGs of about 320 and 1600 pixels. Without a preview, any file but a JPEG shows only after upload. */
  thumb?: Uint8Array | null;
  preview?: Uint8Array | null;
}

export interface PhotoStorePorts {
  api: Api;
  /** A photo was shown from the device, so the server has not seen it being opened. */
  onViewed(photoId: string): void;
  capBytes: number;
}

/** `after_upload`: this device has a file that it cannot decode. `not_uploaded`: another device has the file. */
export type Opened = Uint8Array | 'after_upload' | 'not_uploaded';

/** What the audit log says of a fetch: seen, shown as a list's thumbnail, or fetched ahead. */
export type Purpose = 'view' | 'list' | 'cache';

const SIZES = ['thumb', 'preview', 'full'] as const;
const STAND_INS: Record<MediaSize, MediaSize[]> = {
  thumb: ['preview', 'full'],
  preview: ['full', 'thumb'],
  full: ['preview', 'thumb'],
};
const INDEX = 'index';

const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === 0xff && bytes[1] === 0xd8;
const unsent = (id: string, size: MediaSize): string => `unsent.${id}.${size}`;
const sent = (id: string): string => `sent.${id}`;
const cached = (id: string, size: MediaSize): string => `cached.${id}.${size}`;

/** Photo bytes on the device. Unsent photos lie apart from the cache, so its size cap never touches them. */
export class PhotoStore {
  private readonly turn = inTurn();
  private nextSave: Promise<void> | undefined;

  private constructor(
    private readonly vault: Vault,
    private readonly ports: PhotoStorePorts,
    /** The cached files and their lengths, least recently used first. */
    private readonly index: Map<string, number>,
  ) {}

  /** Also removes the files that a crash left with nothing to name them. */
  static async open(vault: Vault, ports: PhotoStorePorts, neededIds: readonly string[]): Promise<PhotoStore> {
    const [listed, files] = await Promise.all([vault.read<[string, number][]>(INDEX), vault.files('')]);
    const present = new Set(files);
    const index = new Map(listed?.filter(([name]) => present.has(name)));
    const wanted = new Set(neededIds.flatMap((id) => [sent(id), ...SIZES.map((size) => unsent(id, size))]));
    await vault.removeFiles(files.filter((name) => !index.has(name) && !wanted.has(name)));
    return new PhotoStore(vault, ports, index);
  }

  async keep({ id, bytes, thumb, preview }: LocalPhoto): Promise<void> {
    const files = { full: bytes, thumb, preview };
    for (const size of SIZES) if (files[size]) await this.vault.writeFile(unsent(id, size), files[size]);
  }

  async original(id: string): Promise<Uint8Array | undefined> {
    return (await this.vault.readFile(unsent(id, 'full'))) ?? this.vault.readFile(sent(id));
  }

  /** A photo that the device has the original of, as it was handed over. */
  async local(id: string): Promise<LocalPhoto | undefined> {
    const small = async (size: MediaSize): Promise<Uint8Array | undefined> =>
      (await this.vault.readFile(unsent(id, size))) ?? this.vault.readFile(cached(id, size));
    const [bytes, thumb, preview] = await Promise.all([this.original(id), small('thumb'), small('preview')]);
    return bytes && { id, bytes, thumb, preview };
  }

  /** Keeps an uploaded photo's small sizes, so that it still shows offline, and its original if there is room. */
  async uploaded(id: string, original: Uint8Array): Promise<boolean> {
    for (const size of ['thumb', 'preview'] as const) {
      const bytes = await this.vault.readFile(unsent(id, size));
      if (bytes) await this.cache(cached(id, size), bytes);
    }
    return this.vault.writeFile(sent(id), original, { spare: true }).then(
      () => true,
      () => false,
    );
  }

  dropUploaded(ids: readonly string[]): Promise<void> {
    return this.vault.removeFiles(ids.map(sent));
  }

  /** A file that cannot be removed now goes at the next launch. */
  async release(ids: readonly string[]): Promise<void> {
    const names = ids.flatMap((id) => SIZES.map((size) => unsent(id, size)));
    await this.vault.removeFiles(names).catch(() => undefined);
  }

  /** Gives up the older half of the cache, on a full disk. False when the cache was already empty. */
  async makeRoom(): Promise<boolean> {
    const oldest = [...this.index.keys()].slice(0, Math.ceil(this.index.size / 2));
    for (const name of oldest) this.index.delete(name);
    await this.vault.removeFiles(oldest);
    return oldest.length > 0;
  }

  /** The photo at a size: from the device if it is there, or else from the server. In a list, it is not a view. */
  async open(
    photo: Pick<Photo, 'id' | 'media_key'>,
    size: MediaSize,
    purpose: Purpose = 'view',
  ): Promise<Opened> {
    const { id, media_key } = photo;
    const kept = await this.fromCache(id, [size], purpose);
    if (kept) return kept;
    if (media_key) return this.download(id, media_key, size, purpose);

    const preview = await this.vault.readFile(unsent(id, 'preview'));
    if (!preview) {
      const original = await this.original(id);
      if (original) return isJpeg(original) ? original : 'after_upload';
      return (await this.standIn(id, size, purpose)) ?? 'not_uploaded';
    }
    return (size !== 'preview' && (await this.vault.readFile(unsent(id, size)))) || preview;
  }

  /** A stored photo's bytes, for a copy of it. Nobody is looking, so it is not a view. */
  async fetch(id: string, mediaKey: string, size: MediaSize): Promise<Uint8Array> {
    return (await this.vault.readFile(cached(id, size))) ?? this.download(id, mediaKey, size, 'cache');
  }

  /** Another size from the cache, to show while the one wanted cannot be fetched. */
  standIn(id: string, size: MediaSize, purpose: Purpose): Promise<Uint8Array | undefined> {
    return this.fromCache(id, STAND_INS[size], purpose);
  }

  /** Fetches what is not yet cached. It gives up quietly once the server is out of reach. */
  async prefetch(wanted: readonly { photo: Photo; size: MediaSize }[]): Promise<void> {
    for (const { photo, size } of wanted) {
      const { id, media_key } = photo;
      if (!media_key || this.touch(cached(id, size))) continue;
      const failure = await this.download(id, media_key, size, 'cache').catch((error: unknown) => error);
      if (isUnanswered(failure)) return;
    }
  }

  async forget(ids: readonly string[]): Promise<void> {
    const names = ids.flatMap((id) => SIZES.map((size) => cached(id, size)));
    await this.evict(names.filter((name) => this.index.has(name)));
  }

  private async download(
    id: string,
    mediaKey: string,
    size: MediaSize,
    purpose: Purpose,
  ): Promise<Uint8Array> {
    const { bytes } = await this.ports.api.download(`/media/${mediaKey}?size=${size}&purpose=${purpose}`);
    void this.cache(cached(id, size), bytes);
    return bytes;
  }

  private async fromCache(id: string, sizes: MediaSize[], purpose: Purpose): Promise<Uint8Array | undefined> {
    const name = sizes.map((size) => cached(id, size)).find((candidate) => this.touch(candidate));
    const bytes = name === undefined ? undefined : await this.vault.readFile(name);
    if (bytes && purpose === 'view') this.ports.onViewed(id);
    return bytes;
  }

  /** Marks a file as just used, and says whether it is cached. */
  private touch(name: string): boolean {
    const length = this.index.get(name);
    if (length !== undefined && this.index.delete(name)) this.index.set(name, length);
    return length !== undefined;
  }

  /** A full disk must not stop a photo from showing, or an upload from finishing. */
  private async cache(name: string, bytes: Uint8Array): Promise<void> {
    this.index.set(name, bytes.length);
    let excess = [...this.index.values()].reduce((sum, length) => sum + length, -this.ports.capBytes);
    const oldest: string[] = [];
    for (const [other, length] of this.index) {
      if (excess <= 0) break;
      oldest.push(other);
      excess -= length;
    }
    try {
      await this.vault.writeFile(name, bytes, { spare: true });
      // It may have been withdrawn or evicted while it was being written.
      await this.evict(this.index.has(name) ? oldest : [...oldest, name], true);
    } catch (error) {
      this.index.delete(name);
      // The cache must not keep the disk full, or even a renewed token could not be stored.
      if (error instanceof NotSaved) await this.makeRoom().catch(() => undefined);
    }
  }

  private async evict(names: string[], indexChanged = names.length > 0): Promise<void> {
    for (const name of names) this.index.delete(name);
    await this.vault.removeFiles(names);
    if (!indexChanged) return;
    // A screenful of thumbnails shares a few commits, so that a save does not queue behind one for each.
    await (this.nextSave ??= this.turn(() => {
      this.nextSave = undefined;
      return this.vault.commit({ [INDEX]: [...this.index] });
    }));
  }
}
