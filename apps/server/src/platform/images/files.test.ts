// Core's check of a file, which the app and the server share. It is tested here, where images can be drawn.
import { readdirSync } from 'node:fs';
import { imageFileFault, imageFormatOf } from '@dermomap/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { heicOf } from './testing/heic';
import { bmpOf, hasPublicImages, marked, pngClaiming, PUBLIC_IMAGES, publicImage } from './testing/images';

/** As a device holds a file. A Buffer slices without copying, which has hidden a fault before. */
const faultOf = (bytes: Uint8Array) => imageFileFault(new Uint8Array(bytes));

const DRAWN = [
  ['jpeg', 'baseline', await marked().jpeg().toBuffer()],
  ['jpeg', 'progressive', await marked().jpeg({ progressive: true }).toBuffer()],
  ['png', '8-bit', await marked().png().toBuffer()],
  ['webp', 'lossy', await marked().webp().toBuffer()],
  ['tiff', 'in strips', await marked().tiff({ compression: 'lzw' }).toBuffer()],
  ['tiff', 'in tiles', await marked().tiff({ tile: true }).toBuffer()],
  ['tiff', 'big', await marked().tiff({ bigtiff: true }).toBuffer()],
  ['bmp', '24-bit', await bmpOf(marked(40, 30))],
  ['heic', 'in tiles', heicOf(600, 400)],
] as const;

test.each(DRAWN)('a %s (%s) is known by its content, and is damaged when cut off', (format, _, bytes) => {
  expect([imageFormatOf(bytes), faultOf(bytes)]).toEqual([format, undefined]);
  for (const share of [0.05, 0.5, 0.9]) {
    expect(faultOf(bytes.subarray(0, Math.max(20, bytes.length * share)))?.code).toBe('damaged_image');
  }
});

test('no change to a file makes the check throw', () => {
  const changes = fc.array(fc.tuple(fc.integer({ min: -250, max: 250 }), fc.nat(255)), { maxLength: 8 });
  const property = fc.property(fc.constantFrom(...DRAWN), changes, ([, , original], edits) => {
    const bytes = new Uint8Array(original);
    for (const [at, value] of edits) bytes[(at + bytes.length) % bytes.length] = value;
    expect(() => imageFileFault(bytes)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a JPEG followed by other data, as in a motion photo, is whole', () => {
  expect(faultOf(Buffer.concat([DRAWN[0][2], Buffer.alloc(999, 7)]))).toBeUndefined();
});

test.each([
  ['text', async () => Buffer.from('BMI and notes, saved with the wrong ending')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => marked().gif().toBuffer()],
  ['an AVIF', () => marked(32, 32).avif({ effort: 0 }).toBuffer()],
])('%s is refused with the formats that are taken', async (_, make) => {
  expect(faultOf(await make())?.reason).toBe('is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image.');
});

/** A TIFF with one page of these fields, after whatever a maker puts behind the header. */
function tiffOf(fields: Record<number, number>, mark = '') {
  const tiff = Buffer.alloc(200);
  tiff.write(`II*\0\x10\0\0\0${mark}`, 'latin1');
  let at = tiff.writeUInt16LE(Object.keys(fields).length, 16);
  for (const [tag, value] of Object.entries(fields)) {
    for (const word of [Number(tag) + (4 << 16), 1, value]) at = tiff.writeUInt32LE(word, at);
  }
  return tiff;
}
const PAGE = { 256: 2, 257: 2, 273: 180, 279: 12 };

test.each([
  ['NEF, whose first page is a small copy', tiffOf({ ...PAGE, 254: 1 })],
  ['ARW, whose first page only points onward', tiffOf({ 330: 100 })],
  ['DNG', tiffOf({ ...PAGE, 50706: 0x0401 })],
  ['PEF, whose first page is the sensor’s data', tiffOf({ ...PAGE, 262: 32803 })],
  ['CR2', tiffOf(PAGE, 'CR\x02')],
  ['CR3', Buffer.from('\0\0\0\x18ftypcrx \0\0\0\x01')],
  ['RAF', Buffer.from('FUJIFILMCCD-RAW 0201')],
  ['ORF', Buffer.from('IIRO\x08\0\0\0')],
  ['RW2', Buffer.from('IIU\0\x18\0\0\0')],
])('a %s is refused as RAW', (_, bytes) => {
  expect(faultOf(bytes)).toMatchObject({ code: 'raw_image', reason: expect.stringContaining('RAW') });
});

test('a page of a TIFF with several is not RAW', () => {
  expect(faultOf(tiffOf({ ...PAGE, 254: 2, 330: 100 }))).toBeUndefined();
});

test('the limits are 50 MB and 100 megapixels, both included', async () => {
  const padded = Buffer.alloc(50 * 2 ** 20 + 1);
  padded.set(DRAWN[2][2]);
  expect(imageFileFault(padded.subarray(0, -1))).toBeUndefined();
  expect(imageFileFault(padded)?.reason).toBe('is larger than 50 MB, the most allowed.');
  expect(faultOf(await pngClaiming(10_000, 10_000))).toBeUndefined();
  expect(faultOf(await pngClaiming(10_001, 10_000))?.reason).toBe(
    'has 100.1 megapixels. The most allowed is 100.',
  );
  expect(faultOf(heicOf(600, 400, { width: 20_000, height: 20_000 }))?.code).toBe('too_many_pixels');
  expect(faultOf(new Uint8Array())?.reason).toBe('is empty.');
});

test("a WebP's canvas is told before a decoder makes room for it", async () => {
  const webp = await marked().withIccProfile('p3').webp().toBuffer();
  webp.writeUIntLE(11_999, 24, 3);
  webp.writeUIntLE(9_999, 27, 3);
  expect(faultOf(webp)?.reason).toContain('has 120 megapixels');
});

describe.skipIf(!hasPublicImages)('with the public camera files', () => {
  test('each is taken whole and refused when cut off', () => {
    const names = readdirSync(new URL('formats', PUBLIC_IMAGES)).map((name) => `formats/${name}`);
    for (const name of [...names, 'awkward/editor_resaved.jpg', 'awkward/derived_fill_byte.jpg']) {
      const bytes = publicImage(name);
      expect([name, faultOf(bytes)]).toEqual([name, undefined]);
      expect(faultOf(bytes.subarray(0, bytes.length / 2))?.code).toBe('damaged_image');
    }
  });
});
