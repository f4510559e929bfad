import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import ExifReader from 'exifreader';
import type { Bytes } from './types';

/**
 * When a file says that it was taken, as an instant. A time with no zone is read in this device's, so it shows as
 * the camera's clock did. Undefined when the file has no such time, or one that is no real date.
 */
export function takenAt(bytes: Bytes): string | undefined {
  try {
    const tags = ExifReader.loadView(new DataView(bytes.buffer, bytes.byteOffset, bytes.length), {
      includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] },
    });
    const local = tags.DateTimeOriginal?.description.replace(/^(\d{4}):(\d\d):/, '$1-$2-') ?? '';
    const zone = tags.OffsetTimeOriginal?.description.match(/^[+-]\d\d:\d\d$/)?.[0] ?? '';
    const taken = parseISO(local + zone);
    return isValid(taken) && taken.getFullYear() >= 1900 ? taken.toISOString() : undefined;
  } catch {
    // The reader throws for a format with no metadata, and a photo is as good without it.
    return undefined;
  }
}
