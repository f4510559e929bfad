import type Sharp from 'sharp';

let loaded: Promise<typeof Sharp> | undefined;

/** sharp, loaded on first use so that it costs nothing at start-up. */
export function loadSharp(): Promise<typeof Sharp> {
  return (loaded ??= import('sharp').then(({ default: sharp }) => {
    // Its cache would hold decoded photos that are never asked for twice.
    sharp.cache(false);
    // One thread decodes while the other scales. More threads only fragment memory.
    sharp.concurrency(2);
    return sharp;
  }));
}
