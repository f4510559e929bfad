import { setImmediate } from 'node:timers/promises';
import { hashOf, type MediaSize } from '@dermomap/core';
import { LRUCache } from 'lru-cache';
import type { BlobStore } from '../blobs';
import { budgetOf } from './budget';
import { inspect } from './inspect';
import { isOwnPreview, renderFull, renderSmall } from './render';

/** Photos by media key. It checks nobody's access: whoever reads must have done that, and must audit it. */
export interface PhotoLibrary {
  /** Keeps the bytes as they came and makes the small sizes, all durably. Throws `ImageRefused` for a bad file. */
  add(key: string, bytes: Buffer): Promise<{ width: number; height: number }>;
  /** An upright sRGB JPEG with no metadata: within 320 px (`thumb`), within 1600 px (`preview`), or whole. */
  read(key: string, size: MediaSize): Promise<Buffer>;
  remove(key: string): Promise<void>;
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

export function photoLibrary(blobs: BlobStore): PhotoLibrary {
  async function load(key: string, size: MediaSize): Promise<Buffer> {
    const stored = size === 'full' ? null : await blobs.get(`${key}.${size}`);
    if (stored) return stored;
    const original = await blobs.get(`${key}.original`);
    if (!original) throw new Error(`The file of photo ${photoIdOf(key)} is missing from the photo store.`);
    const image = await inspect(original);
    const whole = size === 'full' || (size === 'preview' && isOwnPreview(image));
    return whole ? renderFull(image) : (await renderSmall(image))[size];
  }

  const originals = budgetOf(ORIGINALS_AT_ONCE);
  const loadInTurn = (key: string, size: MediaSize) =>
    size === 'full' ? originals(1, () => load(key, size)) : load(key, size);

  const recent = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: CACHE_BYTES,
    maxEntrySize: CACHE_BYTES / 8,
    // A stripped JPEG can be a small part of the memory that it lies in.
    sizeCalculation: (bytes) => bytes.buffer.byteLength,
    fetchMethod: (_name, _stale, { context }) => context(),
    // A read that is under way finishes even if its entry is evicted.
    ignoreFetchAbort: true,
  });

  async function remove(key: string): Promise<void> {
    await Promise.all(blobNamesOf(key).map((name) => blobs.delete(name)));
    for (const size of ['full', 'preview', 'thumb']) recent.delete(`${key}.${size}`);
  }

  return {
    async add(key, bytes) {
      const image = await inspect(bytes);
      const sizes = renderSmall(image).then(({ thumb, preview }) =>
        Promise.all([
          blobs.put(`${key}.thumb`, thumb),
          isOwnPreview(image) || blobs.put(`${key}.preview`, preview),
        ]),
      );
      // Decoding takes longest, so the original is encrypted and written meanwhile.
      const original = setImmediate().then(() => blobs.put(`${key}.original`, bytes));
      for (const outcome of await Promise.allSettled([sizes, original])) {
        if (outcome.status === 'rejected') throw outcome.reason;
      }
      return { width: image.width, height: image.height };
    },
    read: (key, size) => recent.forceFetch(`${key}.${size}`, { context: () => loadInTurn(key, size) }),
    remove,
  };
}
