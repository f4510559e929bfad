import { findAlignment, type GreyImage, type Photo } from '@dermomap/core';
import { useQueries, type Query } from '@tanstack/react-query';
import { newId } from '@/services/device';
import { decode } from '@/services/import/codec';
import type { Engine } from '@/services/sync/engine';
import { useEngine } from './engine';
import { useCan } from './session';

/** Larger copies line up no better, and a phone decodes this on the screen's thread. */
const WIDTH = 192;

/** A stored alignment can go again, as when a photo is refiled and brought back. */
const FOUND_FRESH_MS = 10_000;

async function greyOf({ photos }: Engine, photo: Photo): Promise<GreyImage> {
  const bytes = await photos.open(photo, 'thumb').catch(() => photos.standIn(photo.id, 'thumb', 'view'));
  const image = typeof bytes === 'object' ? await decode(new Uint8Array(bytes)) : null;
  if (!image) throw new Error('The photo is not on this device yet.');
  const { data, width, height } = await image
    .toPixels(WIDTH, Math.ceil((WIDTH * image.height) / image.width))
    .finally(image.close);
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    const pixel = at * 4;
    grey[at] =
      0.3 * (data[pixel] as number) + 0.59 * (data[pixel + 1] as number) + 0.11 * (data[pixel + 2] as number);
  }
  return { data: grey, width, height };
}

/** One search at a time, so that six new photos take no more of the screen's thread than one. */
let searching: Promise<unknown> = Promise.resolve();

async function lineUp(engine: Engine, from: Photo, to: Photo): Promise<boolean> {
  const [first, second] = await Promise.all([greyOf(engine, from), greyOf(engine, to)]);
  const search = (): ReturnType<typeof findAlignment> => findAlignment(first, second);
  const found = searching.then(search, search);
  searching = found;
  const alignment = await found;
  if (!alignment) return false;
  const pair = { photos: 'global_photos', from_photo_id: from.id, to_photo_id: to.id } as const;
  await engine.outbox.submit([
    { kind: 'alignment.create', id: newId(), body: { ...pair, alignment, by_hand: false } },
  ]);
  return true;
}

/**
 * Lines up pairs of whole-head photos in the background, and stores what it finds. A pair that it declines is not tried
 * again until the app restarts; one whose file is missing is, once that arrives. It tells whether it is still at work.
 */
export function useLiningUp(pairs: readonly { from: Photo; to: Photo }[]): boolean {
  const engine = useEngine();
  const enabled = useCan('document');
  const searches = useQueries({
    queries: pairs.map(({ from, to }) => ({
      queryKey: [engine.scope, 'alignment', from.id, to.id],
      queryFn: () => lineUp(engine, from, to),
      staleTime: ({ state }: Query<boolean>) => (state.data ? FOUND_FRESH_MS : ('static' as const)),
      gcTime: Infinity,
      retry: false,
      enabled: enabled && from.width !== null && to.width !== null,
    })),
  });
  return searches.some(({ isFetching }) => isFetching);
}
