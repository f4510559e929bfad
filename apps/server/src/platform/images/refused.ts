import { LIMITS } from '@dermomap/core';
import { HttpProblem } from '../problems/problems';

/** The file itself is at fault, so sending it again cannot help. The message is for the user. */
export class ImageRefused extends HttpProblem {
  override name = 'ImageRefused';

  constructor(status: 413 | 415 | 422, code: string, message: string) {
    super(status, code, message, [{ field: 'file', message }]);
  }
}

export const unsupported = (): ImageRefused =>
  new ImageRefused(415, 'unsupported_image', 'The file is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image.');

export const damaged = (): ImageRefused =>
  new ImageRefused(422, 'damaged_image', 'The file is cut off or damaged, so it cannot be read as an image.');

export const mismatched = (): ImageRefused =>
  new ImageRefused(422, 'sha256_mismatch', "The file does not match the SHA-256 in the photo's record.");

export const tooManyBytes = (limit: number): ImageRefused =>
  new ImageRefused(413, 'file_too_large', `The file is larger than ${limit / 2 ** 20} MB, the most allowed.`);

/** The longest side that a JPEG can have, and every size is returned as one. */
const LONGEST_SIDE = 65_500;

export function refuseIfOversized({ width, height }: { width: number; height: number }): void {
  if (width * height <= LIMITS.photoPixels && Math.max(width, height) <= LONGEST_SIDE) return;
  const limit = `${LIMITS.photoPixels / 1e6} megapixels, and ${LONGEST_SIDE} pixels a side`;
  throw new ImageRefused(
    413,
    'too_many_pixels',
    `The image is ${width} by ${height} pixels. The most allowed is ${limit}.`,
  );
}

/** sharp's errors have no codes. A server that ran short is worth another try; a bad file is not. */
export function blameTheFile(error: unknown): never {
  throw /out of memory|insufficient memory|unable to allocate/i.test(String(error)) ? error : damaged();
}
