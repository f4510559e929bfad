/** The direction of "up" in the phone's own axes: x to the right, y to the top, z out of the screen. */
export interface Up {
  x: number;
  y: number;
  z: number;
}

/** Degrees off level, as a bubble would move on the screen: right and down. */
export interface Tilt {
  x: number;
  y: number;
  level: boolean;
}

const LEVEL_WITHIN_DEGREES = 4;
const RADIAN = 180 / Math.PI;

/** How far the phone is from the nearest of lying flat, standing upright and standing on its side. */
export function tiltOf(up: Up): Tilt {
  const length = Math.hypot(up.x, up.y, up.z) || 1;
  const degrees = (part: number): number => Math.asin(part / length) * RADIAN;
  const nearest = Math.max(Math.abs(up.x), Math.abs(up.y), Math.abs(up.z));
  const x = degrees(Math.abs(up.x) === nearest ? up.z : up.x);
  const y = Math.abs(up.y) === nearest ? degrees(up.z) : -degrees(up.y);
  return { x, y, level: Math.hypot(x, y) <= LEVEL_WITHIN_DEGREES };
}

/** From a browser's `deviceorientation` angles. */
export function upFromAngles(beta: number, gamma: number): Up {
  const [pitch, roll] = [beta / RADIAN, gamma / RADIAN];
  return { x: -Math.cos(pitch) * Math.sin(roll), y: Math.sin(pitch), z: Math.cos(pitch) * Math.cos(roll) };
}
