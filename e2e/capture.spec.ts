import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import {
  bmpOf,
  difference,
  hasPublicImages,
  MARK,
  marked,
  pngClaiming,
  PUBLIC_IMAGES,
  publicImage,
} from '../apps/server/src/platform/images/testing/images';
import { sha256Of } from '../apps/server/src/testing/client';
import { button, expect, expectAccessible, longPress, signIn, test } from './testing';
import {
  addressOf,
  addVisit,
  drawings,
  glance,
  importFile,
  near,
  placeOn,
  storedRows,
} from './testing/photos';

async function openCamera(page, { staff }, angle) {
  const patient = await staff.addPatient();
  const earlier = await staff.addEncounter(patient, { date: '2026-01-06' });
  await staff.addPhoto(earlier, { angle, bytes: (await drawings())[0] });
  const encounter = await staff.addEncounter(patient, { date: '2026-07-06' });
  await signIn(page, staff);
  await page.goto(addressOf(encounter, `capture/${angle}`));
  const stored = async (count) => (await storedRows(staff, patient, 'global_photos', count + 1)).slice(1);
  return { patient, encounter, stored };
}

const served = async (client, { media_key }) => (await client.get(`/media/${media_key}`)).bytes;

test('the front camera mirrors its preview and outline but not the photo; review flips and swaps sides', async ({
  page,
  practice,
}) => {
  const { stored } = await openCamera(page, practice, 'left');
  await expect(page.getByTestId('outline')).toHaveCSS('transform', 'none');
  await page.evaluate(() =>
    dispatchEvent(new DeviceOrientationEvent('deviceorientation', { beta: 89, gamma: 0 })),
  );
  await expect(page.getByText('Phone is level')).toBeVisible();
  await button(page, 'Use the front camera').click();
  for (const layer of [page.locator('video'), page.getByTestId('outline')]) {
    await expect(layer).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  }
  await expectAccessible(page);
  const seen = await page.locator('video').evaluate((video: HTMLVideoElement) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')!.drawImage(video, 0, 0);
    return canvas.toDataURL().split(',')[1]!;
  });
  await button(page, 'Take photo').click();
  await button(page, 'Swap to right').click();
  await button(page, 'Save and take Posterior').click();
  await button(page, 'Take photo').click();
  await page.getByRole('checkbox', { name: 'Flip' }).click();
  await button(page, 'Use photo').click();

  const [plain, flipped] = await stored(2);
  expect([plain.angle_code, flipped.angle_code]).toEqual(['right', 'posterior']);
  const frame = Buffer.from(seen, 'base64');
  const [asSeen, mirrored] = [await glance(frame), await glance(await sharp(frame).flop().toBuffer())];
  const mirroring = async (photo) => {
    const colours = await glance(await served(practice.staff, photo));
    return difference(colours, mirrored) < difference(colours, asSeen);
  };
  expect([await mirroring(plain), await mirroring(flipped)]).toEqual([false, true]);
});

test('a refused camera explains the need and offers import, which refuses bad files by name', async ({
  page,
  practice,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  const { stored } = await openCamera(page, practice, 'vertex');
  await expect(page.getByText(/needs the camera.*site settings/)).toBeVisible();
  await expectAccessible(page);
  const [jpeg] = await drawings();
  const scrambled = (await marked().png().toBuffer()).fill(0, 20 + 9, 20 + 13);
  for (const [name, bytes, reason] of [
    ['notes.jpg', Buffer.from('Not a picture'), 'is not a JPEG, HEIC, PNG, WebP, TIFF or BMP image'],
    ['half.jpg', jpeg.subarray(0, jpeg.length / 2), 'is cut off or damaged'],
    ['scrambled.png', scrambled, 'is cut off or damaged'],
    ['vast.png', await pngClaiming(12_000, 10_000), 'has 120 megapixels. The most allowed is 100.'],
  ]) {
    await importFile(page, name, bytes);
    await expect(page.getByRole('alert')).toContainText(`${name} ${reason}`);
  }
  await importFile(page, 'no-ending', jpeg);
  await button(page, 'Use photo').click();
  expect(await stored(1)).toMatchObject([{ sha256: sha256Of(jpeg) }]);
});

/** Imports each file as a retake, and holds what the map shows against what the server returns. */
async function importEach(page, practice, files: [string, Buffer][], check = async (_served: Buffer) => {}) {
  const { staff } = practice;
  const patient = await staff.addPatient();
  const { encounter } = await addVisit(staff, patient, '2026-07-06');
  await signIn(page, staff);
  await page.goto(addressOf(encounter, 'map/vertex'));
  const map = page.getByTestId('map');

  for (const [index, [name, bytes]] of files.entries()) {
    await test.step(name, async () => {
      await button(page, 'Photo options').click();
      await button(page, /Retake/).click();
      await button(page, 'Retake photo').click();
      await importFile(page, name, bytes);
      await button(page, 'Use photo').click();
      const photo = (await storedRows(staff, patient, 'global_photos', index + 2)).at(-1);
      expect(photo.sha256).toBe(sha256Of(bytes));
      const upright = await served(staff, photo);
      expect(await sharp(upright).metadata()).not.toHaveProperty('exif');
      await check(upright);

      // A pin is a fraction of what the map shows, so that must lie on the stored image corner to corner.
      await expect(button(page, 'Add pin')).toBeVisible();
      const [from, to] = [await placeOn(map, { x: 0, y: 0 }), await placeOn(map, { x: 1, y: 1 })];
      const clip = { ...from, width: to.x - from.x, height: to.y - from.y };
      expect(clip.width / clip.height).toBeCloseTo(photo.width / photo.height, 1);
      const expected = await glance(upright);
      await expect
        .poll(async () => difference(await glance(await page.screenshot({ clip })), expected))
        .toBeLessThan(4);
    });
  }

  await longPress(page, await placeOn(map, MARK));
  await importFile(page, ...files.at(-1)!);
  await button(page, 'Use photo').click();
  expect(await storedRows(staff, patient, 'close_ups', 1)).toMatchObject([near(MARK)]);
}

/** The turn and mirroring that each EXIF orientation undoes. */
const STORED_AS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [270, false],
  [270, true],
  [90, false],
] as const;

test('a drawn mark stays under its pin in all 8 orientations and in each format', async ({
  page,
  practice,
}) => {
  test.slow();
  const turned = STORED_AS.map(async ([angle, mirror], index) => {
    const rotated = await marked().rotate(angle).png().toBuffer();
    return [
      `turned-${index + 1}.jpg`,
      await sharp(rotated)
        .flop(mirror)
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    ];
  });
  const files = [
    ['a.png', await marked().png().toBuffer()],
    ['a.webp', await marked().webp().toBuffer()],
    ['a.tif', await marked().tiff({ compression: 'lzw' }).toBuffer()],
    ['a.bmp', await bmpOf(marked())],
    ...(await Promise.all(turned)),
  ];
  const original = await glance(await marked().png().toBuffer());
  await importEach(page, practice, files, async (image) =>
    expect(difference(await glance(image), original)).toBeLessThan(3),
  );
});

test('every public camera file imports, and the map shows it the way it is stored', async ({
  page,
  practice,
}) => {
  test.skip(!hasPublicImages, 'The public test images are not beside this checkout.');
  test.slow();
  const names = readdirSync(new URL('formats', PUBLIC_IMAGES));
  await importEach(
    page,
    practice,
    names.map((name) => [name, publicImage(`formats/${name}`)]),
  );
});

test('an imported close-up opens from its pin on a second device after a restart, and zooms to full size', async ({
  page,
  practice,
  server,
  browser,
}) => {
  const bytes = hasPublicImages
    ? publicImage('dermoscopy/dermoscopy_ISIC_0000095.jpg')
    : await marked(2048, 1536).jpeg().toBuffer();
  const patient = await practice.staff.addPatient();
  const { encounter } = await addVisit(practice.staff, patient, '2026-07-06');
  await signIn(page, practice.staff);
  await page.goto(addressOf(encounter, 'map/vertex'));
  await longPress(page, await placeOn(page.getByTestId('map'), MARK));
  await importFile(page, 'scope.jpg', bytes);
  await button(page, 'Use photo').click();
  await storedRows(practice.staff, patient, 'close_ups', 1);
  await page.close();
  await server.restart();

  const second = await browser.newPage();
  await signIn(second, practice.clinician);
  await second.goto(addressOf(encounter, 'map/vertex'));
  await button(second, 'Pin: Vertex 1').click();
  const shown = second.getByTestId('close-up').locator('img').last();
  await expect(shown).toHaveJSProperty('naturalWidth', 1600);
  await button(second, 'Zoom in').click();
  await expect(shown).toHaveJSProperty('naturalWidth', 2048);
  await second.close();
});
