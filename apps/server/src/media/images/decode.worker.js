// Plain JavaScript, so that the same file runs as a worker from the source and from the bundle.
import { Buffer } from 'node:buffer';
import { decode as decodeBmp } from 'bmp-ts';
import decodeHeic from 'heic-decode';
import { move } from 'piscina';

/** Decodes to upright RGB, with the width and height as two 32-bit numbers in front. Null for a bad file. */
export default async function decode({ format, bytes }) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  let image;
  try {
    image = format === 'heic' ? await decodeHeic({ buffer }) : decodeBmp(buffer, { toRGBA: true });
  } catch {
    return null;
  }
  const { data, width, height } = image;
  const result = new ArrayBuffer(8 + width * height * 3);
  new Uint32Array(result, 0, 2).set([width, height]);
  // Alpha is dropped: in most BMP files it is zero throughout, and means nothing.
  const rgb = new Uint8Array(result, 8);
  for (let from = 0, to = 0; to < rgb.length; from += 4, to += 3) {
    rgb[to] = data[from];
    rgb[to + 1] = data[from + 1];
    rgb[to + 2] = data[from + 2];
  }
  return move(result);
}
