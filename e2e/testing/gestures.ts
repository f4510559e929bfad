import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEPS = 20;

/** Real touches, through Chromium's protocol, since Playwright itself only taps. Each finger goes from one point to another. */
async function touch(page: Page, fingers: [from: Point, to: Point][], steps: number, hold: number) {
  const session = await page.context().newCDPSession(page);
  const at = (part: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= steps; step++)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / steps) });
  // Timed in the page, so that on a busy machine the app's own timer for a long press still ends first.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), hold);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export const longPress = (page: Page, at: Point) => touch(page, [[at, at]], 0, 800);

export const drag = (page: Page, from: Point, to: Point) => touch(page, [[from, to]], STEPS, 100);

/** Draws round a point with one finger. */
export async function circle(page: Page, { x, y }: Point, radius: number, steps = 36) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= steps; step++) {
    const turn = (2 * Math.PI * step) / steps;
    const touchPoints = [{ x: x + radius * Math.cos(turn), y: y + radius * Math.sin(turn) }];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Spreads two fingers from a point. */
export const pinch = (page: Page, { x, y }: Point) =>
  touch(
    page,
    [-1, 1].map((side) => [
      { x: x + 15 * side, y },
      { x: x + 75 * side, y },
    ]),
    STEPS,
    0,
  );
