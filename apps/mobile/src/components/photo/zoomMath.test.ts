import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dragged, layOut, panned, toFrame, toPhoto, WHOLE, zoomed } from './zoomMath';

const layout = layOut({ width: 400, height: 400 }, { width: 3000, height: 4000 });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = (min, max) => fc.record({ x: between(min, max), y: between(min, max) });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

test('a pin is found again under its place on the screen, at any zoom and pan', () => {
  const property = fc.property(
    between(1, 20),
    points(0, 400),
    points(-900, 900),
    points(0.001, 0.999),
    (factor, focus, by, pin) => {
      const view = panned(zoomed(WHOLE, layout, factor, focus), layout, by);
      expect(toPhoto(view, layout, toFrame(view, layout, pin))).toEqual(near(pin));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('zooming keeps the point under the fingers still', () => {
  const focus = { x: 150, y: 90 };
  expect(toPhoto(zoomed(WHOLE, layout, 3, focus), layout, focus)).toEqual(
    near(toPhoto(WHOLE, layout, focus)),
  );
});

test('zoom runs from the whole photo to past its own pixels, and a pan stops at its edge', () => {
  const deepest = zoomed(WHOLE, layout, 1000, { x: 200, y: 200 });
  expect(deepest.scale * layout.fitted.width).toBe(6000);
  expect(zoomed(panned(deepest, layout, { x: 99, y: 99 }), layout, 0, { x: 0, y: 0 })).toEqual(WHOLE);
  expect(toFrame(panned(deepest, layout, { x: 1e6, y: 1e6 }), layout, { x: 0, y: 0 })).toEqual(
    near({ x: 0, y: 0 }),
  );
});

test('the ground beside the photo takes no pin, and a dragged pin stays on the photo', () => {
  expect(toPhoto(WHOLE, layout, { x: 20, y: 200 })).toBeNull();
  expect(dragged(WHOLE, layout, { x: 0.5, y: 0.5 }, { x: -900, y: 100 })).toEqual({ x: 0, y: 0.75 });
});
