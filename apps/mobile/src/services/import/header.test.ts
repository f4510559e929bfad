import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  bmpOf,
  hasPublicImages,
  marked,
  pngClaiming,
  PUBLIC_IMAGES,
  publicImage,
} from '../../../../server/src/platform/images/testing/images';
import { checkFile } from './header';

const DRAWN = [
  ['jpeg', 'baseline', () => marked().jpeg().toBuffer()],
  ['jpeg', 'progressive', () => marked().jpeg({ progressive: true }).toBuffer()],
  ['png', '8-bit', () => marked().png().toBuffer()],
  ['webp', 'lossy', () => marked().webp().toBuffer()],
  ['tiff', 'in strips', () => marked().tiff({ compression: 'lzw' }).toBuffer()],
  ['tiff', 'in tiles', () => marked().tiff({ tile: true }).toBuffer()],
  ['tiff', 'big', () => marked().tiff({ bigtiff: true }).toBuffer()],
  ['bmp', '24-bit', () => bmpOf(marked())],
] as const;

function expectCutsRefused(bytes: Uint8Array) {
  for (const share of [0.05, 0.5, 0.9]) {
    const cut = bytes.subarray(0, Math.max(12, bytes.length * share));
    expect(() => checkFile('scan.dat', cut)).toThrow('scan.dat is cut off or damaged');
  }
}

test.each(DRAWN)(
  'a %s (%s) is known by its content, and refused by name when cut off',
  async (format, _, draw) => {
    const bytes = await draw();
    expect(checkFile('scan.txt', bytes)).toBe(format);
    expectCutsRefused(bytes);
  },
);

test('a JPEG followed by other data, as in a motion photo, is whole', async () => {
  expect(
    checkFile('motion.jpg', Buffer.concat([await marked().jpeg().toBuffer(), Buffer.alloc(999, 7)])),
  ).toBe('jpeg');
});

test.each([
  ['text', async () => Buffer.from('BMI and notes, saved with the wrong ending')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => marked().gif().toBuffer()],
  ['an AVIF', () => marked(32, 32).avif({ effort: 0 }).toBuffer()],
])('%s is refused with the formats that are taken', async (_, make) => {
  const bytes = await make();
  expect(() => checkFile('a.jpg', bytes)).toThrow('a.jpg is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image.');
});

test('the limits are 50 MB and 100 megapixels, both included', async () => {
  const padded = Buffer.alloc(50 * 2 ** 20 + 1);
  padded.set(await marked().png().toBuffer());
  expect(checkFile('a.png', padded.subarray(0, -1))).toBe('png');
  expect(() => checkFile('a.png', padded)).toThrow('a.png is 50.1 MB. The most allowed is 50 MB.');
  const [most, over] = [await pngClaiming(10_000, 10_000), await pngClaiming(10_001, 10_000)];
  expect(checkFile('a.png', most)).toBe('png');
  expect(() => checkFile('a.png', over)).toThrow('a.png has 100.1 megapixels. The most allowed is 100.');
  expect(() => checkFile('a.png', new Uint8Array())).toThrow('a.png is empty.');
});

describe.skipIf(!hasPublicImages)('with the public camera files', () => {
  test('each is taken whole and refused when cut off', () => {
    for (const name of readdirSync(new URL('formats', PUBLIC_IMAGES))) {
      const bytes = publicImage(`formats/${name}`);
      const format = name.replace(/.*\./, '').replace('jpg', 'jpeg').replace('tif', 'tiff');
      expect(checkFile(name, bytes)).toBe(format);
      expect(() => checkFile(name, bytes.subarray(0, bytes.length / 2))).toThrow(`${name} is cut off`);
    }
  });
});
