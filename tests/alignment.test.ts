import { findAlignment, fitAlignment } from '@dermomap/core';
import { describe, expect, test, vi } from 'vitest';
import { SKIN_TONES } from '../apps/server/src/demo/drawing';
import { seeded } from '../apps/server/src/demo/drawing/random';
import { drawnPair, errorOf, HAS_SCANS, scannedPairs } from './testing/pairs';

describe.skipIf(!HAS_SCANS)('on renders of a scanned head', async () => {
  const pairs = HAS_SCANS ? await scannedPairs() : [];

  test('85% of pairs are lined up, 90% of those within 3% of the frame, and none is 5% off', async () => {
    const errors = [];
    for (const { from, to, matches } of pairs) {
      const alignment = await findAlignment(from, to);
      if (alignment) errors.push(errorOf(alignment, matches));
    }
    expect(errors.length).toBeGreaterThanOrEqual(0.85 * pairs.length);
    expect(errors.filter((error) => error <= 3).length).toBeGreaterThanOrEqual(0.9 * errors.length);
    expect(Math.max(...errors)).toBeLessThan(5);
  });

  test('different views are declined', async () => {
    const some = pairs.filter((_, index) => index % 6 === 0);
    for (const first of some) {
      for (const second of some.filter(({ view }) => view > first.view)) {
        expect(await findAlignment(first.from, second.to)).toBeUndefined();
      }
    }
  });

  test('three taps with 1% of noise come within 3%, for most pairs', () => {
    const random = seeded(1);
    const shaken = ({ x, y }) => ({ x: x + random(-0.017, 0.017), y: y + random(-0.017, 0.017) });
    const errors = pairs.map(({ matches }) => {
      const spread = ['x', 'y'].map((axis) => matches.toSorted((a, b) => a.from[axis] - b.from[axis]));
      const taps = [spread[0][0], spread[0].at(-1), spread[1][0]];
      const { alignment } = fitAlignment(
        taps.map(({ from, to }) => ({ from, to: shaken(to) })),
        0.75,
        0.75,
      );
      return errorOf(alignment!, matches);
    });
    expect(errors.filter((error) => error <= 3).length).toBeGreaterThanOrEqual(0.9 * errors.length);
  });
});

describe('on drawn heads', () => {
  test.each(Object.keys(SKIN_TONES))('%s skin is lined up within 3%', async (skin) => {
    const { from, to, matches } = await drawnPair(skin, 'left', 700 + skin.charCodeAt(0));
    expect(errorOf((await findAlignment(from, to))!, matches)).toBeLessThan(3);
  });

  test('size and shape do not count, and the screen runs meanwhile', async () => {
    const { from, to, matches } = await drawnPair('olive', 'left', 3);
    // Eight times as large, and cut to a square.
    const [side, top] = [to.width * 8, (to.height - to.width) / 2];
    const data = new Uint8Array(side * side).map(
      (_, at) => to.data[(top + Math.floor(at / side / 8)) * to.width + Math.floor((at % side) / 8)],
    );
    const cut = matches.map((one) => ({
      ...one,
      to: { ...one.to, y: (one.to.y * to.height - top) / to.width },
    }));
    let clock = 0;
    const now = vi.spyOn(Date, 'now').mockImplementation(() => clock++);
    let ran = false;
    setTimeout(() => (ran = true));
    const alignment = await findAlignment(from, { data, width: side, height: side });
    now.mockRestore();
    expect(errorOf(alignment!, cut)).toBeLessThan(3);
    expect(ran).toBe(true);
  });

  test('a mirrored, blank or tiny photo is declined, and colour pixels are refused', async () => {
    const { from } = await drawnPair('fair', 'left', 4);
    const { width, data } = from;
    const mirrored = Uint8Array.from(data, (_, at) => data[at - (at % width) + width - 1 - (at % width)]);
    for (const to of [
      { ...from, data: mirrored },
      { ...from, data: new Uint8Array(data.length) },
      { data: [0], width: 1, height: 1 },
    ]) {
      expect(await findAlignment(from, to)).toBeUndefined();
    }
    await expect(findAlignment(from, { ...from, data: new Uint8Array(data.length * 4) })).rejects.toThrow(
      /one value a pixel/,
    );
  });
});
