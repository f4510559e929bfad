import { expect, test } from 'vitest';
import { tiltOf, upFromAngles } from './tilt';

const tiltAt = (beta, gamma) => tiltOf(upFromAngles(beta, gamma));

test.each([
  ['lying face up', 0, 0],
  ['held face down above the head', 180, 0],
  ['upright', 90, 0],
  ['on its side', 0, 90],
  ['3 degrees off', 3, 0],
])('a phone %s is level', (_, beta, gamma) => expect(tiltAt(beta, gamma).level).toBe(true));

test('the bubble goes to the raised edge by the number of degrees', () => {
  expect(tiltAt(10, 0)).toMatchObject({ level: false, y: expect.closeTo(-10) });
  expect(tiltAt(0, -10)).toMatchObject({ level: false, x: expect.closeTo(10) });
  expect(tiltAt(80, 0)).toMatchObject({ level: false, y: expect.closeTo(10) });
});
