import { setImmediate } from 'node:timers/promises';
import { hashOf, imageFileFault, type MediaSize } from '@dermomap/core';
import { LRUCache } from 'lru-cache';
import type { BlobStore } from '../blobs';
import { budgetOf } from './budget';
import { inspect, type Image } from './inspect';
import { refuseFor } from './refused';
import { isOwnPreview, renderFull, renderPreview, renderThumb } from './render';

/** Photos by media key. It checks nobody's access: whoever reads must have done that, and must audit it. */
export interface PhotoLibrary {
  /** Keeps the bytes as they came and a thumbnail, durably. The preview follows. Throws `ImageRefused` for a bad file. */
  add(key: string, bytes: Buffer): Promise<{ width: number; height: number }>;
  /** An upright sRGB JPEG with no metadata: within 320 px (`thumb`), within 1600 px (`preview`), or whole. */
  read(key: string, size: MediaSize): Promise<Buffer>;
  remove(key: string): Promise<void>;
  /** Resolves once no preview is being made. */
  settled(): Promise<unknown>;
}

/**
 * The key that a photo's bytes have, or will have. It follows from the record, so a repeated upload lands in the
 * same place, and a purge finds even an upload that was interrupted.
 */
export function mediaKeyOf(photo: { id: string; practice_id: string; sha256: string }): string {
  return `${photo.id}-${hashOf([photo.practice_id, photo.id, photo.sha256]).slice(0, 16)}`;
}

export const photoIdOf = (mediaKey: string): string => mediaKey.slice(0, 36);

/** The blobs that a photo may have. Only the original is always there. */
export function blobNamesOf(key: string): [original: string, ...sizes: string[]] {
  return [`${key}.original`, `${key}.preview`, `${key}.thumb`];
}

const CACHE_BYTES = 64 * 2 ** 20;
/** An original's size is not known until it has been read, so they are counted. */
const ORIGINALS_AT_ONCE = 2;

/** Waits for all, so that nothing is still being written when one has failed. */
async function whenAllEnd(work: Promise<unknown>[]): Promise<void> {
  for (const outcome of await Promise.allSettled(work))
    if (outcome.status === 'rejected') throw outcome.reason;
}

export function photoLibrary(blobs: BlobStore): PhotoLibrary {
  /** A removal takes the thumbnail first, so a preview that outlasts it, even on another server, goes too. */
  async function keepPreview(key: string, preview: Buffer): Promise<void> {
    await blobs.put(`${key}.preview`, preview);
    if (!(await blobs.get(`${key}.thumb`))) await blobs.delete(`${key}.preview`);
  }

  /** One that cannot be kept, as on a full disk, is still served, and is made again when it is next asked for. */
  const kept = (key: string, preview: Buffer): Promise<Buffer> =>
    Promise.allSettled([keepPreview(key, preview)]).then(() => preview);

  async function load(key: string, size: MediaSize): Promise<Buffer> {
    const stored = size === 'full' ? null : await blobs.get(`${key}.${size}`);
    if (stored) return stored;
    return originals(1, async () => {
      const original = await blobs.get(`${key}.original`);
      if (!original) throw new Error(`The file of photo ${photoIdOf(key)} is missing from the photo store.`);
      const image = await inspect(original);
      if (size !== 'preview') return size === 'full' ? renderFull(image) : renderThumb(image);
      return isOwnPreview(image) ? renderPreview(image) : kept(key, await renderPreview(image));
    });
  }

  const originals = budgetOf(ORIGINALS_AT_ONCE);
  const following = new Map<string, Promise<Buffer | undefined>>();
  const recent = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: CACHE_BYTES,
    maxEntrySize: CACHE_BYTES / 8,
    // A stripped JPEG can be a small part of the memory that it lies in.
    sizeCalculation: (bytes) => bytes.buffer.byteLength,
    fetchMethod: (_name, _stale, { context }) => context(),
    // A read that is under way finishes even if its entry is evicted.
    ignoreFetchAbort: true,
  });

  /** Makes the preview beside the upload, which does not wait for it. If that fails, the first request makes it. */
  function followWithPreview(key: string, image: Image, stored: Promise<unknown>): void {
    const made = Promise.all([renderPreview(image), stored])
      .then(([preview]) => kept(key, preview))
      .catch(() => undefined)
      .finally(() => following.get(key) === made && following.delete(key));
    following.set(key, made);
  }

  /** Where the thumbnail costs as much as the preview, one decoding makes both. */
  async function putBothSizes(key: string, image: Image): Promise<void> {
    const preview = await renderPreview(image);
    const thumb = await renderThumb(await inspect(preview));
    await whenAllEnd([blobs.put(`${key}.thumb`, thumb), blobs.put(`${key}.preview`, preview)]);
  }

  return {
    async add(key, bytes) {
      refuseFor(imageFileFault(bytes));
      const image = await inspect(bytes);
      const thumbFirst = image.shrinksOnLoad || isOwnPreview(image);
      const stored = whenAllEnd([
        thumbFirst
          ? renderThumb(image).then((thumb) => blobs.put(`${key}.thumb`, thumb))
          : putBothSizes(key, image),
        // Decoding takes longest, so the original is encrypted and written meanwhile.
        setImmediate().then(() => blobs.put(`${key}.original`, bytes)),
      ]);
      if (thumbFirst && !isOwnPreview(image)) followWithPreview(key, image, stored);
      await stored;
      return { width: image.width, height: image.height };
    },
    read(key, size) {
      const context = async () => (size === 'preview' && (await following.get(key))) || load(key, size);
      return recent.forceFetch(`${key}.${size}`, { context });
    },
    async remove(key) {
      await blobs.delete(`${key}.thumb`);
      await Promise.all([blobs.delete(`${key}.original`), blobs.delete(`${key}.preview`)]);
      for (const size of ['full', 'preview', 'thumb']) recent.delete(`${key}.${size}`);
    },
    settled: () => Promise.all(following.values()),
  };
}
