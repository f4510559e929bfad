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

/** An uncompressed TIFF, because sharp can attach no colour profile to bare pixels. */
function tiffOf(rgb: Buffer, width: number, height: number, profile?: Buffer): Buffer {
  const tags = [
    { name: 'ImageWidth', tag: 256, type: LONG, value: width },
    { name: 'ImageLength', tag: 257, type: LONG, value: height },
    { name: 'BitsPerSample', tag: 258, type: SHORT, value: 8 },
    { name: 'PhotometricInterpretation', tag: 262, type: SHORT, value: 2 },
    { name: 'StripOffsets', tag: 273, type: LONG, value: HEADER_BYTES },
    { name: 'SamplesPerPixel', tag: 277, type: SHORT, value: 3 },
    { name: 'StripByteCounts', tag: 279, type: LONG, value: rgb.length },
    ...(profile
      ? [
          {
            name: 'ICCProfile',
            tag: 34675,
            type: BYTES,
            value: HEADER_BYTES + rgb.length,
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
  return Buffer.concat([header, rgb, profile ?? Buffer.alloc(0)]);
}

/** The image in a format that sharp reads. HEIC and BMP are decoded off the main thread. */
export async function readableBySharp({ format, bytes, profile }: Image): Promise<Buffer> {
  if (format !== 'heic' && format !== 'bmp') return bytes;
  const decoded: ArrayBuffer | null = await (await decoder()).run({ format, bytes });
  if (!decoded) throw damaged();
  const [width = 0, height = 0] = new Uint32Array(decoded, 0, 2);
  return tiffOf(Buffer.from(decoded, 8), width, height, profile);
}
