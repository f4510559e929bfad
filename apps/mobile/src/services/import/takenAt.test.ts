import { describe, expect, test } from 'vitest';
import {
  bmpOf,
  hasPublicImages,
  marked,
  publicImage,
} from '../../../../server/src/platform/images/testing/images';
import { takenAt } from './takenAt';

const stamped = (IFD2, format = 'jpeg') => marked().withExif({ IFD2 }).toFormat(format).toBuffer();
const DateTimeOriginal = '2019:03:14 23:30:05';

describe("a file's capture time", () => {
  test.each(['jpeg', 'png', 'webp'])('is read from %s, in the zone that it names', async (format) => {
    const bytes = await stamped({ DateTimeOriginal, OffsetTimeOriginal: '-05:00' }, format);
    expect(takenAt(bytes)).toBe('2019-03-15T04:30:05.000Z');
  });

  test("with no zone is read in the device's", async () => {
    const local = new Date(2019, 2, 14, 23, 30, 5).toISOString();
    expect(takenAt(await stamped({ DateTimeOriginal }))).toBe(local);
    expect(takenAt(await stamped({ DateTimeOriginal, OffsetTimeOriginal: '   :  ' }))).toBe(local);
  });

  test('is not invented for a file with none, or with a clock that was never set', async () => {
    expect(takenAt(await marked().jpeg().toBuffer())).toBeUndefined();
    expect(takenAt(await bmpOf(marked()))).toBeUndefined();
    expect(takenAt(await stamped({ DateTimeOriginal: '0000:00:00 00:00:00' }))).toBeUndefined();
  });

  test.skipIf(!hasPublicImages)("is read from an iPhone's HEIC", () => {
    expect(takenAt(publicImage('formats/iphone11pro_unrotated.heic'))).toBe('2020-05-04T22:39:11.000Z');
  });
});
