import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import type { Metadata } from 'sharp';
import { budgetOf } from './budget';

/** For all images being decoded. One that needs more runs alone. */
const DECODING_BYTES = 512 * 2 ** 20;
/** Threads, tables and the decoder's own code. */
const SETUP_BYTES = 30 * 2 ** 20;

export const BMP_PIXEL_BYTES = 6.5;
/** These decoders hold several copies of the whole image. */
const HEIC_PIXEL_BYTES = 9.8;
const WEBP_PIXEL_BYTES = 9.5;
/** Rows in flight, and the JPEG that is being written. */
const WORKING_BYTES = 1.7;
const SAMPLE_BYTES: Record<string, number> = { uchar: 1, char: 1, ushort: 2, short: 2, double: 8 };

/**
 * The most memory that a pixel takes on its way to any size; `npm run bench -- memory` measures it. An image
 * that is read row by row still counts as held whole, since it is if it must be turned, or is very wide.
 */
export function pixelBytesOf(header: Metadata, bareInks: boolean): number {
  const { format, width, height, channels, depth, isProgressive, orientation = 1 } = header;
  const sample = SAMPLE_BYTES[depth] ?? 4;
  if (format === 'webp') return WEBP_PIXEL_BYTES;
  // With an odd side, a HEIC's colour is brought to full resolution before it is turned.
  if (format === 'heif') return sample * HEIC_PIXEL_BYTES * (width % 2 || height % 2 ? 1.5 : 1);
  const pixel = channels * sample;
  const held = pixel * (bareInks ? 2 : 1) + WORKING_BYTES;
  if (!isProgressive) return held;
  // Every pass is kept until the last has been read; in a JPEG, as two bytes a sample.
  const passes = format === 'jpeg' ? 2 * pixel : pixel;
  return passes + (orientation === 1 && !bareInks ? WORKING_BYTES : held);
}

const decoding = budgetOf(DECODING_BYTES);

/** V8 cannot see what the decoders hold, so it would leave large dead buffers beside them for too long. */
async function collectGarbage(): Promise<void> {
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

/** Runs two ordinary jobs at a time, which leaves threads for files, or a large one alone. */
export function whenMemoryAllows<Result>(imageBytes: number, job: () => Promise<Result>): Promise<Result> {
  const half = DECODING_BYTES / 2;
  if (SETUP_BYTES + imageBytes <= half) return decoding(half, job);
  return decoding(DECODING_BYTES, () => collectGarbage().then(job).finally(collectGarbage));
}
