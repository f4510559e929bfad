import { checkPhoto, PHOTO_CHECK_WIDTH } from '@dermomap/core';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawScalp, type ScalpDrawing } from '../apps/server/src/demo/drawing';

const WIDTH = 640;
const BALD = { patches: [{ around: 0, up: 90, radiusCm: 30 }] };

async function flawsOf(photo: Sharp) {
  const { data, info } = await sharp(await photo.png({ compressionLevel: 0 }).toBuffer())
    .resize(PHOTO_CHECK_WIDTH)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return checkPhoto({ data, width: info.width, height: info.height });
}

/** A stop doubles the light, and stored values go as about its 2.2th root. */
const exposed = (photo: Buffer, stops: number) => sharp(photo).linear(2 ** (stops / 2.2), 0);

describe.each<[string, ScalpDrawing]>([
  ['fair hair on pale skin', { look: { skin: 'pale', hair: 'blond' } }],
  ['black hair on dark skin', { look: { skin: 'dark', hair: 'black', texture: 'coiled' } }],
  ['a bald, pale scalp', { look: { skin: 'pale' }, loss: BALD }],
  ['a bald, dark scalp', { look: { skin: 'dark' }, loss: BALD }],
])('the home photo check, on %s', async (_name, drawing) => {
  const photo = await drawScalp({ ...drawing, angle: 'posterior', backdrop: 'home', width: WIDTH });

  test('finds nothing wrong with a good photo', async () => {
    expect(await flawsOf(sharp(photo))).toEqual([]);
  });

  test('names the flaw of a poor one', async () => {
    expect(await flawsOf(sharp(photo).blur(WIDTH * 0.005))).toEqual(['blurred']);
    expect(await flawsOf(exposed(photo, -3))).toContain('dark');
    expect(await flawsOf(exposed(photo, 2))).toContain('bright');
  });
});

test('dark skin against a dark wall is not taken for a dark photo', async () => {
  const look = { skin: 'dark', hair: 'black' } as const;
  const photo = await drawScalp({ angle: 'frontal', look, backdrop: 'dusk', width: WIDTH });
  expect(await flawsOf(sharp(photo))).toEqual([]);
});

test('black hair on dark skin is not too bright for a white window beside it', async () => {
  const look = { skin: 'dark', hair: 'black' } as const;
  const photo = await drawScalp({ angle: 'posterior', look, backdrop: 'home', width: WIDTH });
  const window = {
    create: { width: WIDTH * 0.25, height: WIDTH, channels: 3, background: 'white' },
  } as const;
  expect(await flawsOf(sharp(photo).composite([{ input: window, gravity: 'west' }]))).toEqual([]);
});

test('a frame of even, pale skin is dark three stops under', async () => {
  const skin = sharp({ create: { width: WIDTH, height: WIDTH, channels: 3, background: '#f3d0be' } });
  expect(await flawsOf(exposed(await skin.png().toBuffer(), -3))).toContain('dark');
});

test.each([320, 1])('a covered lens is dark in a frame of %d pixels', (side) => {
  expect(checkPhoto({ data: new Uint8Array(side * side * 4), width: side, height: side })).toContain('dark');
});
