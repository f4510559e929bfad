import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Corner } from './geometry';
import { MOST_CORNERS, outlinePath, tracedLoss, tracingInput } from './tracing';

const circle = (x: number, y: number, radius: number): Corner[] =>
  Array.from({ length: 120 }, (_, step) => [
    Math.round(x + radius * Math.cos((step * Math.PI) / 60)),
    Math.round(y + radius * Math.sin((step * Math.PI) / 60)),
  ]);
const box = (left: number, top: number, right: number, bottom: number): Corner[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];
const region = circle(5000, 5000, 4000);
const lossOf = (...outlines: Corner[][]) =>
  tracedLoss({ region, patches: outlines.map((outline) => ({ outline, loss: 100 })) })!;
const half = circle(5000, 5000, 2000);

test.each([
  ['a centred patch of half the radius', [half], 17.9],
  ['the same, drawn twice', [half, half], 17.9],
  ['the same, gone round twice in one stroke', [[...half, ...half]], 17.9],
  ['a centred patch of a quarter of the radius', [circle(5000, 5000, 1000)], 4.2],
  ['that patch touching the rim', [circle(8000, 5000, 1000)], 6.7],
  ['the left half, reaching outside', [box(0, 0, 5000, 10_000)], 50],
])('%s', (_, outlines, percent) => {
  expect(Math.abs(lossOf(...outlines) - percent)).toBeLessThanOrEqual(0.2);
});

test('no patch is 0, the whole photo is 100, and a patch outside the region is nothing', () => {
  expect([lossOf(), lossOf(box(0, 0, 10_000, 10_000)), lossOf(box(0, 0, 900, 900))]).toEqual([0, 100, 0]);
});

test('a thinned patch counts by its loss, and a bare one inside it counts fully', () => {
  const thinned = { outline: box(0, 0, 10_000, 10_000), loss: 50 };
  const bare = { outline: box(0, 0, 5000, 10_000), loss: 100 };
  expect(tracedLoss({ region, patches: [thinned] })).toBe(50);
  expect(tracedLoss({ region, patches: [bare, thinned] })).toBe(75);
});

test('another patch never lowers the figure, and the order of drawing does not count', () => {
  const place = fc.integer({ min: 0, max: 10_000 });
  const outline = fc.array(fc.tuple(place, place), { minLength: 3, maxLength: 12 });
  const patches = fc.array(fc.record({ outline, loss: fc.integer({ min: 1, max: 100 }) }), { maxLength: 5 });
  const property = fc.property(patches, (drawn) => {
    const figure = tracedLoss({ region, patches: drawn })!;
    expect(figure).toBeLessThanOrEqual(100);
    expect(figure).toBeGreaterThanOrEqual(tracedLoss({ region, patches: drawn.slice(1) })!);
    expect(tracedLoss({ region, patches: drawn.toReversed() })).toBe(figure);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  [{ region: box(0, 0, 500, 500) }, /too small/],
  [{ region: box(0, 0, 10_001, 9000) }, /from 0 to 10000/],
  [{ region: region.slice(0, 2) }, /at least 3/],
  [{ region: Array(50_000).fill('x') }, new RegExp(`at most ${MOST_CORNERS}`)],
  [{ patches: [{ outline: half, loss: 0 }] }, /from 1 to 100/],
  [{ method: 2 }, /method must be 1/],
])('a tracing that gives no figure is refused in a line or two (%#)', (change, message) => {
  const { error } = tracingInput.safeParse({ method: 1, region, patches: [], ...change });
  expect(error?.issues[0]?.message).toMatch(message);
  expect(error?.issues.length).toBeLessThan(3);
});

test('an outline is drawn at the size of its photo', () => {
  expect(outlinePath(box(0, 2500, 5000, 10_000), 300, 400)).toBe('M0 100L150 100L150 400L0 400Z');
});
