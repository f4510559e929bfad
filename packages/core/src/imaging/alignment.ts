/**
 * How one photo lies on another: a shift, a turn and one scale. It never mirrors, stretches or bends, which could
 * hide or fake a change. Its scale is a few percent off, so nothing is measured through it.
 */
import { z } from 'zod';
import type { Point } from './geometry';

const between = (label: string, min: number, max: number): z.ZodNumber => {
  const message = `${label} must be from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
};

/**
 * Lengths are from a photo's centre, in units of the square root of its area, so photos of any size and shape
 * compare. A place in the first is scaled, turned clockwise and shifted to give its place in the second.
 */
export const alignmentSchema = z.object({
  /** Width over height. */
  from_aspect: between("A photo's width over its height", 0.01, 100),
  to_aspect: between("A photo's width over its height", 0.01, 100),
  scale: between('The scale', 0.25, 4),
  /** In degrees. */
  turn: between('The turn', -180, 180),
  x: between('The shift', -8, 8),
  y: between('The shift', -8, 8),
});

export type Alignment = z.infer<typeof alignmentSchema>;

export const RADIANS_PER_DEGREE = Math.PI / 180;

function centred({ x, y }: Point, aspect: number): Point {
  return { x: (x - 0.5) * Math.sqrt(aspect), y: (y - 0.5) / Math.sqrt(aspect) };
}

function moved({ scale, turn, x, y }: Pick<Alignment, 'scale' | 'turn' | 'x' | 'y'>, place: Point): Point {
  const [cos, sin] = [Math.cos(turn * RADIANS_PER_DEGREE), Math.sin(turn * RADIANS_PER_DEGREE)];
  return {
    x: x + scale * (cos * place.x - sin * place.y),
    y: y + scale * (sin * place.x + cos * place.y),
  };
}

/** Where a point of the first photo lies in the second. It may fall outside it. */
export function carryPoint(alignment: Alignment, point: Point): Point {
  const { x, y } = moved(alignment, centred(point, alignment.from_aspect));
  const stretch = Math.sqrt(alignment.to_aspect);
  return { x: 0.5 + x / stretch, y: 0.5 + y * stretch };
}

/** The same alignment, from the second photo to the first. */
export function reverseAlignment({ from_aspect, to_aspect, scale, turn, x, y }: Alignment): Alignment {
  const back = { scale: 1 / scale, turn: -turn, x: 0, y: 0 };
  return { ...back, ...moved(back, { x: -x, y: -y }), from_aspect: to_aspect, to_aspect: from_aspect };
}

/** From the first photo of `first` to the second photo of `next`, through the photo that they share. */
export function chainAlignments(first: Alignment, next: Alignment): Alignment {
  return {
    from_aspect: first.from_aspect,
    to_aspect: next.to_aspect,
    scale: first.scale * next.scale,
    turn: ((first.turn + next.turn + 540) % 360) - 180,
    ...moved(next, first),
  };
}

/** One spot, as marked on each of two photos. */
export interface Match {
  from: Point;
  to: Point;
}

/** Points nearer their middle than this leave the turn and the scale to the shake of a finger. */
const LEAST_SPREAD = 0.04;
/** Three points that miss by more than this are not the same three spots. */
const MOST_MISS = 0.06;

export type Fit = { alignment: Alignment; problem?: undefined } | { alignment?: undefined; problem: string };

/** The least-squares fit to two or more matching points, or what is wrong with them. */
export function fitAlignment(matches: readonly Match[], from_aspect: number, to_aspect: number): Fit {
  if (matches.length < 2) return { problem: 'Mark at least two points on both photos.' };
  const pairs = matches.map(({ from, to }) => ({ a: centred(from, from_aspect), b: centred(to, to_aspect) }));
  const mean = (of: (pair: { a: Point; b: Point }) => number): number =>
    pairs.reduce((sum, pair) => sum + of(pair), 0) / pairs.length;
  const midA = { x: mean(({ a }) => a.x), y: mean(({ a }) => a.y) };
  const midB = { x: mean(({ b }) => b.x), y: mean(({ b }) => b.y) };
  const spread = mean(({ a }) => (a.x - midA.x) ** 2 + (a.y - midA.y) ** 2);
  const along = mean(({ a, b }) => (a.x - midA.x) * (b.x - midB.x) + (a.y - midA.y) * (b.y - midB.y));
  const across = mean(({ a, b }) => (a.x - midA.x) * (b.y - midB.y) - (a.y - midA.y) * (b.x - midB.x));
  if (spread < LEAST_SPREAD ** 2) return { problem: 'The points are too close together. Spread them out.' };

  const scale = Math.hypot(along, across) / spread;
  const turn = Math.atan2(across, along) / RADIANS_PER_DEGREE;
  const landed = moved({ scale, turn, x: 0, y: 0 }, midA);
  const alignment = { from_aspect, to_aspect, scale, turn, x: midB.x - landed.x, y: midB.y - landed.y };
  const misses = pairs.some(({ a, b }) => {
    const { x, y } = moved(alignment, a);
    return Math.hypot(x - b.x, y - b.y) > MOST_MISS;
  });
  if (misses || !alignmentSchema.safeParse(alignment).success) {
    return { problem: 'These points do not match. Each number must mark the same spot on both photos.' };
  }
  return { alignment };
}
