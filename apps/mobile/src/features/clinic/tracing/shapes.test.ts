import { MOST_CORNERS, tracingInput } from '@dermomap/core';
import { expect, test } from 'vitest';
import { guideFor, handlesOn } from './guides';
import { handlesOf, outlineOf, regionThrough } from './shapes';

test.each(['vertex', 'left', 'right', 'posterior'])(
  'the %s guide can be measured, and reopens with its handles',
  (angle) => {
    for (const aspect of [9 / 16, 3 / 4, 16 / 9]) {
      const region = regionThrough(handlesOn(guideFor(angle), aspect));
      expect(tracingInput.safeParse({ method: 1, region, patches: [] }).success).toBe(true);
      const reopened = regionThrough(handlesOf(region));
      expect(handlesOf(reopened)).toEqual(handlesOf(region));
    }
  },
);

test('a long stroke that runs off the photo can be stored, and a straight one is no patch', () => {
  const stroke = Array.from({ length: 900 }, (_, at) => ({
    x: 0.9 + 0.3 * Math.cos(at / 143),
    y: 0.5 + 0.3 * Math.sin(at / 143),
  }));
  const outline = outlineOf(stroke)!;
  expect(outline).toHaveLength(MOST_CORNERS);
  expect(Math.max(...outline.flat())).toBe(10_000);
  expect(outlineOf([0.1, 0.2, 0.3].map((x) => ({ x, y: x })))).toBeUndefined();
});
