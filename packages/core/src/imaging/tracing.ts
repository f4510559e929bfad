/**
 * Hair loss from outlines drawn on a photo. Only exactly rounded arithmetic is used, and weights are whole numbers,
 * so every engine gives the same figure.
 */
import { z } from 'zod';
import { cornerSchema, listOf, SPAN, type Corner } from './geometry';

/** Stored with each tracing. A change to the arithmetic takes a new number, and keeps the old one working. */
export const TRACING_METHOD = 1;
export const MOST_PATCHES = 60;
export const MOST_CORNERS = 200;

const GRID = 256;
const WEIGHT_UNIT = 1024;
/** Below a hundredth of the photo, the grid is too coarse to measure with. */
const FEWEST_REGION_CELLS = (GRID * GRID) / 100;

const outlineSchema = listOf(
  cornerSchema,
  MOST_CORNERS,
  `An outline can have at most ${MOST_CORNERS} corners.`,
).refine((corners) => corners.length >= 3, 'An outline needs at least 3 corners.');

const LOSS = "A patch's loss must be a whole percentage from 1 to 100.";

/** The shape alone, for stored rows. */
export const tracingSchema = z.object({
  method: z.literal(TRACING_METHOD, `A tracing's method must be ${TRACING_METHOD}.`),
  region: outlineSchema,
  patches: listOf(
    z.object({ outline: outlineSchema, loss: z.int(LOSS).min(1, LOSS).max(100, LOSS) }),
    MOST_PATCHES,
    `A tracing can have at most ${MOST_PATCHES} patches.`,
  ),
});

export type Tracing = z.infer<typeof tracingSchema>;
export type TracedPatch = Tracing['patches'][number];

/** What a client may send: a tracing that gives a figure. */
export const tracingInput = tracingSchema.refine((tracing) => tracedLoss(tracing) !== null, {
  path: ['region'],
  error: 'The traced region is too small to measure. Fit it over the scalp.',
  when: ({ issues }) => issues.length === 0,
});

/** The first row or column whose centre is at or past a place. */
const cellFrom = (place: number): number => Math.ceil((place * GRID) / SPAN - 0.5);

/** Visits each run of cells whose centres lie inside an outline, by non-zero winding. */
function eachRun(outline: readonly Corner[], visit: (first: number, end: number) => void): void {
  // A crossing is one number, so that a row sorts quickly: twice its column, plus 1 for an edge going down.
  const rows = new Map<number, number[]>();
  let [x0, y0] = outline.at(-1) ?? [0, 0];
  for (const [x1, y1] of outline) {
    const down = y1 > y0;
    const end = cellFrom(down ? y1 : y0);
    for (let row = cellFrom(down ? y0 : y1); row < end; row++) {
      const x = x0 + ((x1 - x0) * (((row + 0.5) * SPAN) / GRID - y0)) / (y1 - y0);
      const crossing = cellFrom(x) * 2 + (down ? 1 : 0);
      const others = rows.get(row);
      if (others) others.push(crossing);
      else rows.set(row, [crossing]);
    }
    [x0, y0] = [x1, y1];
  }
  for (const [row, crossings] of rows) {
    let [winding, first] = [0, 0];
    for (const crossing of crossings.sort((a, b) => a - b)) {
      const cell = row * GRID + (crossing >> 1);
      if (winding === 0) first = cell;
      winding += crossing & 1 ? 1 : -1;
      if (winding === 0) visit(first, cell);
    }
  }
}

interface Weights {
  /** 0 outside the region. */
  cells: Uint16Array;
  total: number;
}

/** A head is round, so a cell near the region's rim holds up to twice the scalp of one in its middle. */
function weigh(region: readonly Corner[]): Weights | null {
  let [count, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  eachRun(region, (first, end) => {
    const y = Math.floor(first / GRID);
    for (let x = first - y * GRID; x < end - y * GRID; x++) {
      count += 1;
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumXY += x * y;
      sumYY += y * y;
    }
  });
  const [midX, midY] = [sumX / count, sumY / count];
  const xx = sumXX / count - midX * midX;
  const xy = sumXY / count - midX * midY;
  const yy = sumYY / count - midY * midY;
  const spread = 4 * (xx * yy - xy * xy);
  if (count < FEWEST_REGION_CELLS || spread <= 0) return null;

  const weights = { cells: new Uint16Array(GRID * GRID), total: 0 };
  eachRun(region, (first, end) => {
    const row = Math.floor(first / GRID);
    const dy = row - midY;
    for (let cell = first; cell < end; cell++) {
      const dx = cell - row * GRID - midX;
      const r2 = (yy * dx * dx - 2 * xy * dx * dy + xx * dy * dy) / spread;
      const weight = Math.round(WEIGHT_UNIT / Math.sqrt(Math.max(0.25, 1 - r2)));
      weights.cells[cell] = weight;
      weights.total += weight;
    }
  });
  return weights;
}

/** While patches are drawn the region stays the same, and weighing it is most of the work. */
const weighed = new WeakMap<readonly Corner[], Weights | null>();

/**
 * The percentage of a view's scalp that has lost its hair, to one decimal, or null if the region is too small.
 * A patch counts only inside the region, and where patches overlap the highest loss counts, once.
 */
export function tracedLoss({ region, patches }: Pick<Tracing, 'region' | 'patches'>): number | null {
  if (!weighed.has(region)) weighed.set(region, weigh(region));
  const weights = weighed.get(region);
  if (!weights) return null;
  const losses = new Uint8Array(GRID * GRID);
  for (const { outline, loss } of [...patches].sort((a, b) => a.loss - b.loss)) {
    eachRun(outline, (first, end) => losses.fill(loss, first, end));
  }
  let lost = 0;
  for (let cell = 0; cell < losses.length; cell++) {
    if (losses[cell]) lost += (losses[cell] as number) * (weights.cells[cell] as number);
  }
  return Math.round((10 * lost) / weights.total) / 10;
}

/** An outline as SVG path data, for the screen and the PDF alike, on a photo drawn at this size. */
export function outlinePath(outline: readonly Corner[], width: number, height: number): string {
  const along = (place: number, side: number): number => Math.round((100 * place * side) / SPAN) / 100;
  return `M${outline.map(([x, y]) => `${along(x, width)} ${along(y, height)}`).join('L')}Z`;
}
