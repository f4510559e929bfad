import type { Piscina } from 'piscina';
import type { Image } from './inspect';
import { damaged } from './refused';

let pool: Promise<Piscina> | undefined;

/** The worker ends when idle, since the HEIC decoder never gives back the memory that it has grown into. */
const decoder = () =>
  (pool ??= import('piscina').then(
    ({ Piscina }) =>
      new Piscina({
        filename: new URL('./decode.worker.js', import.meta.url).href,
        execArgv: [],
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 2_000,
      }),
  ));

const [SHORT, LONG, BYTES] = [3, 4, 7];
const HEADER_BYTES = 256;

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
  const { format, bytes, width, height } = image;
  if (format !== 'heic' && format !== 'bmp') return bytes;
  const decoded: ArrayBuffer | null = await (await decoder()).run({ format, bytes, width, height });
  if (!decoded) throw damaged();
  return tiffOf(Buffer.from(decoded), image);
}
