/**
 * Lines up two whole-head photos of one view, by the correlation of their edges' directions: a full search on tiny
 * copies, then the best few refined on larger ones. It is no use for close-ups, whose hair is combed anew, and no
 * check of identity, since two people's heads often line up.
 */
import { RADIANS_PER_DEGREE, reverseAlignment, type Alignment } from './alignment';
import { edgesOf, landmarksOf, shrink } from './edges';
import type { Edges, GreyImage, Landmarks, Pausable } from './edges';

/**
 * Coarse to fine: about 40, 80 and 160 cells along a photo. The `strongest` landmarks steer the search, and `keep`
 * candidates go on to the next level.
 */
const LEVELS = [
  { unit: 35, block: 1, landmarks: 160, strongest: 160, keep: 6 },
  { unit: 70, block: 2, landmarks: 1000, strongest: 320, keep: 2 },
  { unit: 140, block: 3, landmarks: 1500, strongest: 1500, keep: 1 },
] as const;
const TURNS = [-30, -22.5, -15, -7.5, 0, 7.5, 15, 22.5, 30];
const SCALES = [0.72, 0.8, 0.89, 1, 1.12, 1.25, 1.38];
/** In the coarsest cells: a little over a fifth of the frame. */
const MOST_SHIFT = 8;
const LEAST_CORRELATION = 0.5;
const SMALLEST_SIDE = 32;
const MOST_OBLONG = 3;
const SLICE_MS = 12;

interface Level {
  edges: Edges;
  landmarks: Landmarks;
  strongest: Landmarks;
}

interface Candidate extends Alignment {
  correlation: number;
}

function* levelsOf(image: GreyImage): Pausable<Level[]> {
  const levels: Level[] = [];
  let copy = image;
  for (const { unit, block, landmarks: count, strongest } of [...LEVELS].reverse()) {
    copy = yield* shrink(copy, unit);
    const edges = yield* edgesOf(copy);
    const landmarks = yield* landmarksOf(edges, block, count);
    levels.unshift({ edges, landmarks, strongest: landmarks.subarray(0, 4 * strongest) });
  }
  return levels;
}

/** Landmarks as they lie on the other photo: in its cells, with their directions turned. */
function laid(landmarks: Landmarks, { width, height, unit }: Edges, pose: Alignment): Float32Array {
  const turn = pose.turn * RADIANS_PER_DEGREE;
  const [a, b] = [Math.cos(turn) * pose.scale * unit, Math.sin(turn) * pose.scale * unit];
  const [c, d] = [Math.cos(2 * turn), Math.sin(2 * turn)];
  const [left, top] = [pose.x * unit + width / 2 - 0.5, pose.y * unit + height / 2 - 0.5];
  const placed = new Float32Array(landmarks.length);
  for (let at = 0; at < landmarks.length; at += 4) {
    const x = landmarks[at] as number;
    const y = landmarks[at + 1] as number;
    const cos = landmarks[at + 2] as number;
    const sin = landmarks[at + 3] as number;
    placed[at] = left + a * x - b * y;
    placed[at + 1] = top + b * x + a * y;
    placed[at + 2] = c * cos - d * sin;
    placed[at + 3] = d * cos + c * sin;
  }
  return placed;
}

/** From -1 to 1. A landmark that falls outside the other photo counts against it. */
function correlate(landmarks: Landmarks, edges: Edges, pose: Alignment): number {
  const { width, height, cos, sin } = edges;
  const placed = laid(landmarks, edges, pose);
  let [shared, own, other] = [0, 0, 0];
  for (let at = 0; at < placed.length; at += 4) {
    const x = placed[at] as number;
    const y = placed[at + 1] as number;
    const ownCos = placed[at + 2] as number;
    const ownSin = placed[at + 3] as number;
    own += ownCos * ownCos + ownSin * ownSin;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const above = (y | 0) * width + (x | 0);
    const below = above + width;
    const right = x - (x | 0);
    const down = y - (y | 0);
    const d = right * down;
    const c = down - d;
    const b = right - d;
    const a = 1 - right - c;
    const otherCos =
      a * (cos[above] as number) +
      b * (cos[above + 1] as number) +
      c * (cos[below] as number) +
      d * (cos[below + 1] as number);
    const otherSin =
      a * (sin[above] as number) +
      b * (sin[above + 1] as number) +
      c * (sin[below] as number) +
      d * (sin[below + 1] as number);
    shared += ownCos * otherCos + ownSin * otherSin;
    other += otherCos * otherCos + otherSin * otherSin;
  }
  return shared / (Math.sqrt(own * other) || 1);
}

/** The best whole-cell shift at one turn and scale. Each landmark votes on every shift at once. */
function bestShift(landmarks: Landmarks, edges: Edges, pose: Alignment): Candidate {
  const { width, height, unit, cos, sin } = edges;
  const side = 2 * MOST_SHIFT + 1;
  const votes = new Float32Array(side * side);
  const placed = laid(landmarks, edges, pose);
  for (let at = 0; at < placed.length; at += 4) {
    const left = Math.round(placed[at] as number) - MOST_SHIFT;
    const top = Math.round(placed[at + 1] as number) - MOST_SHIFT;
    const ownCos = placed[at + 2] as number;
    const ownSin = placed[at + 3] as number;
    const first = Math.max(0, -left);
    const count = Math.min(side, width - left) - first;
    for (let row = Math.max(0, -top), rows = Math.min(side, height - top); row < rows; row++) {
      let cell = (top + row) * width + left + first;
      for (let vote = row * side + first, end = vote + count; vote < end; vote++, cell++) {
        votes[vote] =
          (votes[vote] as number) + ownCos * (cos[cell] as number) + ownSin * (sin[cell] as number);
      }
    }
  }
  const best = votes.indexOf(Math.max(...votes));
  const [x, y] = [((best % side) - MOST_SHIFT) / unit, (Math.floor(best / side) - MOST_SHIFT) / unit];
  return { ...pose, x, y, correlation: correlate(landmarks, edges, { ...pose, x, y }) };
}

/** Roughly how far from the centre a head's outline lies, so that a turn or a scale can be stepped like a shift. */
const REACH = 0.35;
const STEPS: ((pose: Alignment, by: number) => Partial<Alignment>)[] = [
  ({ x }, by) => ({ x: x + by }),
  ({ y }, by) => ({ y: y + by }),
  ({ scale }, by) => ({ scale: scale * Math.exp(by / REACH) }),
  ({ turn }, by) => ({ turn: turn + by / REACH / RADIANS_PER_DEGREE }),
];
const MOST_ROUNDS = 6;

/** Taken both ways, so that edges which only one of the photos has count against the match. */
function bothWays(from: Level, to: Level, pose: Alignment, which: 'landmarks' | 'strongest'): number {
  const forth = correlate(from[which], to.edges, pose);
  return (forth + correlate(to[which], from.edges, reverseAlignment(pose))) / 2;
}

/** Climbs to the nearest peak of the correlation. */
function* refine(from: Level, to: Level, start: Alignment): Pausable<Candidate> {
  const tried = (pose: Alignment): Candidate => ({
    ...pose,
    correlation: bothWays(from, to, pose, 'strongest'),
  });
  let best = tried(start);
  for (const cells of [1, 0.4]) {
    for (let round = 0, last; round < MOST_ROUNDS && best !== last; round++) {
      last = best;
      for (const step of STEPS) {
        for (const sign of [1, -1]) {
          const next = tried({ ...best, ...step(best, (sign * cells) / to.edges.unit) });
          yield;
          if (next.correlation <= best.correlation) continue;
          best = next;
          break;
        }
      }
    }
  }
  return best;
}

const bestOf = (candidates: Candidate[], count: number): Candidate[] =>
  candidates.sort((a, b) => b.correlation - a.correlation).slice(0, count);

function* search(from: GreyImage, to: GreyImage): Pausable<Alignment | undefined> {
  const [froms, tos] = [yield* levelsOf(from), yield* levelsOf(to)];
  const shapes = { from_aspect: from.width / from.height, to_aspect: to.width / to.height };
  let candidates: Candidate[] = [];
  for (const [index, { keep }] of LEVELS.entries()) {
    const [first, second] = [froms[index] as Level, tos[index] as Level];
    const found: Candidate[] = [];
    if (index === 0) {
      for (const pose of TURNS.flatMap((turn) => SCALES.map((scale) => ({ turn, scale, x: 0, y: 0 })))) {
        found.push(bestShift(first.strongest, second.edges, { ...shapes, ...pose }));
        yield;
      }
    }
    for (const candidate of candidates) found.push(yield* refine(first, second, candidate));
    candidates = bestOf(found, keep);
  }
  const { correlation, ...alignment } = candidates[0] as Candidate;
  // A head's outline alone matches from the front and from behind, so the verdict takes in the weaker edges too.
  const agreement = (level: number): number =>
    bothWays(froms[level] as Level, tos[level] as Level, alignment, 'landmarks');
  return (agreement(1) + agreement(2)) / 2 >= LEAST_CORRELATION ? alignment : undefined;
}

function isUsable({ data, width, height }: GreyImage): boolean {
  if (data.length !== width * height) {
    throw new RangeError(
      `A grey image of ${width} by ${height} has one value a pixel, not ${data.length} in all.`,
    );
  }
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  return short >= SMALLEST_SIDE && long <= short * MOST_OBLONG;
}

/** How `from` lies on `to`, or nothing when they do not clearly match. It lets the screen run every few milliseconds. */
export async function findAlignment(from: GreyImage, to: GreyImage): Promise<Alignment | undefined> {
  if (!isUsable(from) || !isUsable(to)) return undefined;
  const work = search(from, to);
  for (let since = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() - since < SLICE_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    since = Date.now();
  }
}
