// Plain JavaScript, so that the same file runs as a worker from the source and from the bundle.
import { Buffer } from 'node:buffer';
import { decode as decodeBmp } from 'bmp-ts';
import decodeHeic from 'heic-decode';
import { move } from 'piscina';

/**
 * Decodes to upright RGB, which fills the first three quarters of the returned memory. Null for a bad file, or one
 * whose pixels are not of the size that its header gave.
 */
export default async function decode({ format, bytes, width, height }) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  let image;
  try {
    image = format === 'heic' ? await decodeHeic({ buffer }) : decodeBmp(buffer, { toRGBA: true });
  } catch {
    return null;
  }
  if (image.width !== width || image.height !== height) return null;
  // Alpha is dropped: in most BMP files it is zero throughout, and means nothing.
  const { data } = image;
  for (let from = 0, to = 0; from < data.length; from += 4, to += 3) {
    data[to] = data[from];
    data[to + 1] = data[from + 1];
    data[to + 2] = data[from + 2];
  }
  return move(data.buffer);
}
