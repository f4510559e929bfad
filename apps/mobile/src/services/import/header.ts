import { LIMITS } from '@dermomap/core';
import { imageSize } from 'image-size';
import { isWhole, type Format } from './wholeness';

/** The file is at fault. The message names it and is for the user. */
export class FileRefused extends Error {
  constructor(name: string, reason: string) {
    super(`${name} ${reason}`);
    this.name = 'FileRefused';
  }
}

export const DAMAGED = 'is cut off or damaged, so it cannot be read. Export or copy it again.';

const SIGNATURES: [Format, RegExp][] = [
  ['jpeg', /^ffd8ff/],
  ['png', /^89504e470d0a1a0a/],
  ['webp', /^52494646.{8}57454250/],
  ['tiff', /^(49492[ab]00|4d4d002[ab])/],
  // "BM", the file's size, then four reserved bytes.
  ['bmp', /^424d.{8}0{8}/],
  // "ftyp", then heic, heix, hevc, hevx, mif1 or msf1.
  ['heic', /^.{8}66747970(6865(69|76)(63|78)|6d(69|73)6631)/],
];

export function refuseIfTooLarge(name: string, bytes: number): void {
  if (bytes <= LIMITS.photoBytes) return;
  const megabytes = Math.ceil((bytes / 2 ** 20) * 10) / 10;
  throw new FileRefused(name, `is ${megabytes} MB. The most allowed is ${LIMITS.photoBytes / 2 ** 20} MB.`);
}

function pixelCount(name: string, format: Format, bytes: Uint8Array): number {
  try {
    const { width, height } = imageSize(bytes);
    if (width * height > 0 && isWhole(format, bytes)) return width * height;
  } catch {
    // Both readers throw when they run off the end of the file.
  }
  throw new FileRefused(name, DAMAGED);
}

/** Tells the format from the content, without decoding. Throws `FileRefused` for what cannot be stored. */
export function checkFile(name: string, bytes: Uint8Array): Format {
  refuseIfTooLarge(name, bytes.length);
  if (bytes.length === 0) throw new FileRefused(name, 'is empty.');
  const start = Array.from(bytes.subarray(0, 12), (byte) => byte.toString(16).padStart(2, '0')).join('');
  const format = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  if (!format) throw new FileRefused(name, 'is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image.');

  const pixels = pixelCount(name, format, bytes);
  if (pixels > LIMITS.photoPixels) {
    const most = LIMITS.photoPixels / 1e6;
    throw new FileRefused(
      name,
      `has ${Math.ceil(pixels / 1e5) / 10} megapixels. The most allowed is ${most}.`,
    );
  }
  return format;
}
