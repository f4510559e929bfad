import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Image } from './inspect';
import { damaged } from './refused';

const [SHORT, LONG, BYTES] = [3, 4, 7];
const HEADER_BYTES = 256;

/**
 * Upright RGB, at the start of the returned memory. Each image has a worker of its own, since the HEIC
 * decoder gives back the memory that it has grown into only by ending.
 */
async function decodeInWorker({ format, bytes, width, height, profile }: Image): Promise<Buffer> {
  // More than any honest file of this size needs, so that one which understates its size is stopped early.
  const mostHeapBytes = 2 ** 26 + 3 * bytes.length + 32 * width * height;
  const spareBytes = HEADER_BYTES + (profile?.length ?? 0);
  const worker = new Worker(new URL('./decode.worker.js', import.meta.url), {
    execArgv: [],
    workerData: { format, bytes, width, height, spareBytes, mostHeapBytes },
    // The HEIC decoder prints its complaints, which have no place in the server's log.
    stdout: true,
  });
  worker.stdout.resume();
  let pixels: ArrayBuffer | undefined;
  worker.once('message', (message: ArrayBuffer) => (pixels = message));
  await once(worker, 'exit');
  if (!pixels) throw damaged();
  return Buffer.from(pixels);
}

/** Makes the pixels an uncompressed TIFF where they lie, because sharp can attach no profile to bare ones. */
function tiffOf(pixels: Buffer, { width, height, profile }: Image): Buffer {
  const rgbBytes = width * height * 3;
  const tags = [
    { name: 'ImageWidth', tag: 256, type: LONG, value: width },
    { name: 'ImageLength', tag: 257, type: LONG, value: height },
    { name: 'BitsPerSample', tag: 258, type: SHORT, value: 8 },
    { name: 'PhotometricInterpretation', tag: 262, type: SHORT, value: 2 },
    { name: 'StripOffsets', tag: 273, type: LONG, value: HEADER_BYTES },
    { name: 'SamplesPerPixel', tag: 277, type: SHORT, value: 3 },
    { name: 'StripByteCounts', tag: 279, type: LONG, value: rgbBytes },
    ...(profile
      ? [
          {
            name: 'ICCProfile',
            tag: 34675,
            type: BYTES,
            value: HEADER_BYTES + rgbBytes,
            count: profile.length,
          },
        ]
      : []),
  ];
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('II*\0\x08\0\0\0', 'latin1');
  let at = header.writeUInt16LE(tags.length, 8);
  for (const { tag, type, value, count = 1 } of tags) {
    at = header.writeUInt16LE(tag, at);
    at = header.writeUInt16LE(type, at);
    at = header.writeUInt32LE(count, at);
    at = header.writeUInt32LE(value, at);
  }

  const length = HEADER_BYTES + rgbBytes + (profile?.length ?? 0);
  const tiff = length <= pixels.length ? pixels.subarray(0, length) : Buffer.concat([pixels], length);
  tiff.copyWithin(HEADER_BYTES, 0, rgbBytes);
  header.copy(tiff);
  profile?.copy(tiff, HEADER_BYTES + rgbBytes);
  return tiff;
}

/** The image in a format that sharp reads. HEIC and BMP are decoded off the main thread. */
export async function readableBySharp(image: Image): Promise<Buffer> {
  const foreign = image.format === 'heic' || image.format === 'bmp';
  return foreign ? tiffOf(await decodeInWorker(image), image) : image.bytes;
}
