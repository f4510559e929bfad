import fc from 'fast-check';
import { expect, test } from 'vitest';
import { carryPoint, chainAlignments, fitAlignment, reverseAlignment } from './alignment';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const alignments = fc.record({
  from_aspect: between(0.5, 2),
  to_aspect: between(0.5, 2),
  scale: between(0.5, 2),
  turn: between(-179, 179),
  x: between(-0.3, 0.3),
  y: between(-0.3, 0.3),
});
const near = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
const SPOTS = [
  { x: 0.2, y: 0.3 },
  { x: 0.8, y: 0.35 },
  { x: 0.5, y: 0.8 },
];

test('a quarter turn clockwise takes the top of a portrait photo to the right of a landscape one', () => {
  const turned = { from_aspect: 3 / 4, to_aspect: 4 / 3, scale: 1, turn: 90, x: 0, y: 0 };
  expect(carryPoint(turned, { x: 0.5, y: 0 })).toEqual(near({ x: 1, y: 0.5 }));
});

test('alignments reverse and chain, and two or three true matches give one back', () => {
  const property = fc.property(alignments, alignments, fc.constantFrom(2, 3), (first, other, count) => {
    const next = { ...other, from_aspect: first.to_aspect };
    const matches = SPOTS.slice(0, count).map((from) => ({ from, to: carryPoint(first, from) }));
    const { alignment } = fitAlignment(matches, first.from_aspect, first.to_aspect);
    for (const spot of SPOTS) {
      const there = carryPoint(first, spot);
      expect(carryPoint(reverseAlignment(first), there)).toEqual(near(spot));
      expect(carryPoint(chainAlignments(first, next), spot)).toEqual(near(carryPoint(next, there)));
      expect(carryPoint(alignment!, spot)).toEqual(near(there));
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['one point', [SPOTS[0]], [SPOTS[0]], /at least two/],
  ['points on top of each other', [SPOTS[0], SPOTS[0]], SPOTS, /too close/],
  ['two points marked as one', SPOTS.slice(0, 2), [SPOTS[0], SPOTS[0]], /do not match/],
  ['a mirror image', SPOTS, SPOTS.map(({ x, y }) => ({ x: 1 - x, y })), /do not match/],
])('%s gives no alignment', (_, froms, tos, problem) => {
  const matches = froms.map((from, index) => ({ from, to: tos[index] }));
  expect(fitAlignment(matches, 1, 1)).toEqual({ problem: expect.stringMatching(problem) });
});
