import sharp, { type Sharp } from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { memoryStore } from '../blobs';
import { inspect } from './inspect';
import { renderFull } from './render';
import { photoLibrary } from './library';
import { heicOf } from './testing/heic';
import {
  bmpOf,
  colourAt,
  difference,
  GROUND,
  hasPublicImages,
  jpegWithSegments,
  MARK,
  marked,
  pngClaiming,
  pngWithText,
  publicImage,
} from './testing/images';

const SIZES = ['thumb', 'preview', 'full'] as const;

async function stored(bytes: Buffer) {
  const blobs = memoryStore();
  const library = photoLibrary(blobs);
  const size = await library.add('key', bytes);
  const [thumb, preview, full] = await Promise.all(SIZES.map((name) => library.read('key', name)));
  return {
    blobs,
    library,
    size,
    thumb: thumb!,
    preview: preview!,
    full: full!,
    all: [thumb!, preview!, full!],
  };
}

const refusalOf = (bytes: Buffer) => stored(bytes).catch((error) => error);
// Naming a colour space stops sharp from shrinking a JPEG as it loads, which would crop its edges a little.
const small = (image: Buffer) =>
  sharp(image).pipelineColourspace('srgb').resize(48, 48, { fit: 'fill' }).raw().toBuffer();

async function expectClean(image: Buffer) {
  const { format, space, exif, xmp, iptc, icc, orientation } = await sharp(image).metadata();
  expect({ format, space, exif, xmp, iptc, icc, orientation }).toEqual({ format: 'jpeg', space: 'srgb' });
}

const FILES: Record<string, () => Promise<Buffer>> = {
  JPEG: () => marked().jpeg().toBuffer(),
  'progressive JPEG': () => marked().jpeg({ progressive: true }).toBuffer(),
  'Display P3 JPEG': () => marked().withIccProfile('p3').jpeg().toBuffer(),
  'CMYK JPEG': () => marked().withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer(),
  PNG: () => marked().ensureAlpha().png().toBuffer(),
  '16-bit PNG': () => marked().toColourspace('rgb16').png().toBuffer(),
  '16-bit Display P3 PNG': async () =>
    sharp(await marked().toColourspace('rgb16').withIccProfile('srgb').png().toBuffer())
      .toColourspace('rgb16')
      .withIccProfile('p3')
      .png()
      .toBuffer(),
  WebP: () => marked().webp().toBuffer(),
  TIFF: () => marked().tiff({ compression: 'lzw' }).toBuffer(),
  BMP: () => bmpOf(marked()),
};

describe.each(Object.entries(FILES))('a %s', (name, make) => {
  // Inks cannot reach every screen colour.
  const tolerance = name.startsWith('CMYK') ? 10 : 4;

  test('comes back at every size as a clean JPEG with its colours', async () => {
    const { size, all } = await stored(await make());
    expect(size).toEqual({ width: 400, height: 300 });
    for (const image of all) {
      await expectClean(image);
      expect(difference(await colourAt(image, MARK), MARK.colour)).toBeLessThan(tolerance);
    }
  });

  test.each([0.02, 0.6, 0.9])('is refused when only %d of it arrives', async (share) => {
    const bytes = await make();
    const refusal = await refusalOf(bytes.subarray(0, Math.max(60, bytes.length * share)));
    expect(refusal).toMatchObject({ name: 'ImageRefused' });
  });
});

/** How a camera stores the upright picture under each EXIF orientation. sharp flips before it turns. */
const AS_STORED: ((picture: Sharp) => Sharp)[] = [
  (picture) => picture,
  (picture) => picture.flop(),
  (picture) => picture.rotate(180),
  (picture) => picture.flip(),
  (picture) => picture.flop().rotate(270),
  (picture) => picture.rotate(270),
  (picture) => picture.flop().rotate(90),
  (picture) => picture.rotate(90),
];

test.each([1, 2, 3, 4, 5, 6, 7, 8])('a pin stays on its mark in orientation %d', async (orientation) => {
  const turned = AS_STORED[orientation - 1]!(marked()).withMetadata({ orientation });
  const { size, all } = await stored(await turned.jpeg().toBuffer());
  expect(size).toEqual({ width: 400, height: 300 });
  for (const image of all) expect(difference(await colourAt(image, MARK), MARK.colour)).toBeLessThan(6);
});

test('sizes fit 320 and 1600 pixels, and the uploaded bytes are kept', async () => {
  const bytes = await marked(1800, 2400).jpeg().toBuffer();
  const { all, blobs } = await stored(bytes);
  const headers = await Promise.all(all.map((image) => sharp(image).metadata()));
  expect(headers.map(({ width, height }) => `${width}x${height}`)).toEqual([
    '240x320',
    '1200x1600',
    '1800x2400',
  ]);
  expect(await blobs.get('key.original')).toEqual(bytes);
});

test('location, camera, comments and trailing data are left out, and the pixels are untouched', async () => {
  const jpeg = await marked()
    .withExif({ IFD0: { Make: 'SECRET-camera' }, IFD3: { GPSMapDatum: 'SECRET-place' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET-xmp</x:xmpmeta>')
    .jpeg({ progressive: true })
    .toBuffer();
  const comment = Buffer.from('\xff\xfe\x00\x0aSECRET-c', 'latin1');
  const bytes = Buffer.concat([
    jpeg.subarray(0, -2),
    comment,
    jpeg.subarray(-2),
    Buffer.from('SECRET-video'),
  ]);
  const { all, full } = await stored(bytes);
  for (const image of all) expect(image.includes('SECRET')).toBe(false);
  expect((await sharp(full).raw().toBuffer()).equals(await sharp(jpeg).raw().toBuffer())).toBe(true);
});

test('pixels decoded in the worker are converted from their profile, as those of a HEIC must be', async () => {
  const p3 = await marked().withIccProfile('p3').png().toBuffer();
  const image = await inspect(await bmpOf(sharp(p3, { ignoreIcc: true })));
  const offBy = async (profile?: Buffer) =>
    difference(await colourAt(await renderFull({ ...image, profile }), MARK), MARK.colour);
  expect(await offBy((await sharp(p3).metadata()).icc)).toBeLessThan(2);
  expect(await offBy(undefined)).toBeGreaterThan(8);
});

test('a BMP of a few pixels is read', async () => {
  expect((await stored(await bmpOf(marked(4, 4)))).size).toEqual({ width: 4, height: 4 });
});

test('a greyscale image comes back grey', async () => {
  const { all } = await stored(await marked().toColourspace('b-w').png().toBuffer());
  for (const image of all) expect(new Set(await colourAt(image, MARK)).size).toBe(1);
});

test('a small plain JPEG is not stored twice', async () => {
  const { blobs, preview, full } = await stored(await marked().jpeg().toBuffer());
  expect(await blobs.get('key.preview')).toBeNull();
  expect(preview).toEqual(full);
});

test('a JPEG with a fill byte before its end is served whole', async () => {
  const jpeg = await marked().jpeg().toBuffer();
  const filled = Buffer.concat([jpeg.subarray(0, -2), Buffer.from('ffffd9', 'hex')]);
  const { full, preview } = await stored(filled);
  expect([full, preview]).toEqual([filled, filled]);
});

describe("a large JPEG's preview", () => {
  const large = marked(1800, 1200).jpeg().toBuffer();

  /** Adds the photo to a store in which the preview's write waits to be told how it ends. */
  async function addedWithPreviewHeld() {
    const blobs = memoryStore();
    const { put } = blobs;
    let end: (error?: Error) => void;
    const held = new Promise<void>(
      (resolve, reject) => (end = (error) => (error ? reject(error) : resolve())),
    );
    const spy = vi.spyOn(blobs, 'put');
    spy.mockImplementation((name, bytes) =>
      name === 'key.preview' ? held.then(() => put(name, bytes)) : put(name, bytes),
    );
    const library = photoLibrary(blobs);
    await library.add('key', await large);
    await vi.waitUntil(() => spy.mock.calls.length === 3, 30_000);
    spy.mockRestore();
    return { blobs, library, end: (error?: Error) => (end(error), library.settled()) };
  }

  test('follows the acknowledgement', async () => {
    const { blobs, library, end } = await addedWithPreviewHeld();
    expect(await blobs.get('key.preview')).toBeNull();
    await end();
    expect(await library.read('key', 'preview')).toBe(await blobs.get('key.preview'));
  });

  test('is made and kept by the first request after a crash', async () => {
    const { blobs, end } = await addedWithPreviewHeld();
    await end(new Error('Killed.'));
    const preview = await photoLibrary(blobs).read('key', 'preview');
    expect((await sharp(preview).metadata()).width).toBe(1600);
    expect(await blobs.get('key.preview')).toEqual(preview);
  });

  test('does not outlive a removal on another server', async () => {
    const { blobs, end } = await addedWithPreviewHeld();
    await photoLibrary(blobs).remove('key');
    await end();
    expect(await blobs.get('key.preview')).toBeNull();
  });
});

test('removing a photo leaves nothing in the store or the cache', async () => {
  const { blobs, library } = await stored(await marked().png().toBuffer());
  await library.remove('key');
  for await (const name of blobs.list()) expect.unreachable(name);
  for (const size of SIZES) await expect(library.read('key', size)).rejects.toThrow('missing');
});

test.each([
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => marked().gif().toBuffer()],
  ['an AVIF', () => marked(16, 16).avif({ effort: 0 }).toBuffer()],
  ['a PDF', async () => Buffer.from('%PDF-1.7\n')],
  ['an empty file', async () => Buffer.alloc(0)],
])('%s is refused with the list of formats', async (_name, make) => {
  expect(await refusalOf(await make())).toMatchObject({ status: 415, message: /JPEG, HEIC, PNG/ });
});

test('too many pixels are refused from the header alone, with the size', async () => {
  const bmp = await bmpOf(marked(8, 8));
  bmp.writeUInt32LE(1, 30);
  bmp.writeUInt32LE(30_000, 18);
  bmp.writeInt32LE(-30_000, 22);
  for (const bomb of [await pngClaiming(30_000, 30_000), bmp]) {
    const { code, message } = await refusalOf(bomb);
    expect(code).toBe('too_many_pixels');
    expect(message).toMatch(/900 megapixels. The most allowed is 100/);
  }
  expect(await refusalOf(await pngClaiming(70_000, 2))).toMatchObject({ code: 'too_many_pixels' });
});

test('a HEIC comes back upright with its colours', async () => {
  const { size, all } = await stored(heicOf(600, 400));
  expect(size).toEqual({ width: 400, height: 600 });
  for (const image of all) expect(difference(await colourAt(image, MARK), GROUND)).toBeLessThan(4);
});

test("a PNG's compressed text is never unpacked", async () => {
  const png = await pngWithText(3);
  expect((await inspect(png)).bytes).toEqual(await marked().png().toBuffer());
  expect((await stored(png)).size).toEqual({ width: 400, height: 300 });
});

test('a small image that would fill memory by other means is refused', async () => {
  const palette = Buffer.concat([await bmpOf(marked(8, 8)), Buffer.alloc(4000)]);
  palette.writeUInt32LE(1000, 46);
  const understated = heicOf(15_872, 15_872, { width: 512, height: 512 });
  for (const file of [palette, understated, await jpegWithSegments(2000)]) {
    expect(await refusalOf(file)).toMatchObject({ code: 'damaged_image' });
  }
});

describe.skipIf(!hasPublicImages)('real camera files (skipped without ../shared/images)', () => {
  const real = (name: string) => stored(publicImage(`formats/${name}`));

  test.each([
    ['gps_iphone4.jpg', 1296, 968],
    ['android_samsung_orient6.jpg', 1932, 2576],
    ['progressive.jpg', 1280, 960],
    ['display_p3_iphone13mini.jpg', 384, 512],
    ['iphone11pro_unrotated.heic', 3024, 4032],
    ['iphonexr_rotated_gps.heic', 3024, 4032],
    ['png_16bit.png', 1024, 684],
    ['webp_gps.webp', 776, 909],
    ['derived_24bit.bmp', 1022, 767],
    ['derived_lzw.tif', 1022, 767],
    ['derived_cmyk.jpg', 1022, 767],
  ])('%s comes back upright at %d by %d with no metadata', async (name, width, height) => {
    const { size, all, full } = await real(name);
    expect(size).toEqual({ width, height });
    expect(await sharp(full).metadata()).toMatchObject({ width, height });
    for (const image of all) await expectClean(image);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('the waterfall in orientation %d is upright', async (orientation) => {
    const { size, all } = await real(`orientation_landscape_${orientation}.jpg`);
    const upright = await small(publicImage('formats/orientation_landscape_1.jpg'));
    expect(size).toEqual({ width: 1800, height: 1200 });
    for (const image of all) expect(difference(await small(image), upright)).toBeLessThan(4);
  });

  test.each(['derived_24bit.bmp', 'derived_lzw.tif', 'derived_cmyk.jpg'])(
    '%s has the colours of the lossless copy of that photo',
    async (name) => {
      const source = await small(publicImage('formats/derived_lzw.tif'));
      expect(difference(await small((await real(name)).full), source)).toBeLessThan(2);
    },
  );

  test('awkward files are served whole, or refused as RAW', async () => {
    expect((await stored(publicImage('awkward/editor_resaved.jpg'))).size).toEqual({
      width: 4064,
      height: 2704,
    });
    const { full } = await stored(publicImage('awkward/derived_fill_byte.jpg'));
    expect(full.subarray(-3).toString('hex')).toBe('ffffd9');
    const raw = await refusalOf(publicImage('awkward/derived_raw_thumbnail.tif'));
    expect(raw).toMatchObject({ status: 415, code: 'raw_image' });
  });

  test('a cut-off HEIC is refused', async () => {
    const heic = publicImage('formats/iphonexr_rotated_gps.heic');
    expect(await refusalOf(heic.subarray(0, -1000))).toMatchObject({ code: 'damaged_image' });
  });
});
