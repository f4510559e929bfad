import { DAMAGED_FILE, tooLargeFile, type FileFault } from '@dermomap/core';
import { HttpProblem } from '../problems/problems';

/** The file itself is at fault, so sending it again cannot help. The message is for the user. */
export class ImageRefused extends HttpProblem {
  override name = 'ImageRefused';

  constructor(status: 413 | 415 | 422, code: string, message: string) {
    super(status, code, message, [{ field: 'file', message }]);
  }
}

const STATUSES = {
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_image: 415,
  raw_image: 415,
  damaged_image: 422,
} as const;

export const refusalFor = ({ code, reason }: FileFault): ImageRefused =>
  new ImageRefused(STATUSES[code], code, `The file ${reason}`);

export function refuseFor(fault: FileFault | undefined): void {
  if (fault) throw refusalFor(fault);
}

export const damaged = (): ImageRefused => refusalFor(DAMAGED_FILE);

export const mismatched = (): ImageRefused =>
  new ImageRefused(422, 'sha256_mismatch', "The file does not match the SHA-256 in the photo's record.");

export const tooManyBytes = (limit: number): ImageRefused => refusalFor(tooLargeFile(limit));

/** sharp's errors have no codes. A server that ran short is worth another try; a bad file is not. */
export function blameTheFile(error: unknown): never {
  throw /out of memory|insufficient memory|unable to allocate/i.test(String(error)) ? error : damaged();
}
