import { expect, test } from 'vitest';
import { colourAt } from '../../platform/images/testing/images';
import { drawCloseUp, drawScalp, percentBare, pinOn } from '.';

const LEFT_PATCH = { around: 95, up: 25, radiusCm: 2.5 };

test('the same options give the same bytes, and another seed gives others', async () => {
  for (const draw of [drawScalp, drawCloseUp]) {
    const [first, again, other] = await Promise.all([1, 1, 2].map((seed) => draw({ seed, width: 240 })));
    expect(again!.equals(first!)).toBe(true);
    expect(other!.equals(first!)).toBe(false);
  }
});

test("a patch on the patient's left is bare under its pin in the left view only, and counts as left", async () => {
  const loss = { patches: [LEFT_PATCH] };
  const redAt = async (angle: 'left' | 'right', around: number) =>
    (
      await colourAt(await drawScalp({ angle, loss, width: 240 }), pinOn(angle, { ...LEFT_PATCH, around }))
    )[0];
  expect(await redAt('left', 95)).toBeGreaterThan(180);
  expect(await redAt('right', -95)).toBeLessThan(130);
  const bare = percentBare(loss);
  expect(bare.left).toBeGreaterThan(10);
  expect([bare.right, bare.posterior]).toEqual([0, 0]);
});
