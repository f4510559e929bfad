/** What automatic lining-up compares: which way the edges of a photo run, at a few small sizes. */

/** A byte per pixel, row by row. */
export interface GreyImage {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

/** Work that can be put down at each `yield`, so that it never holds the screen. */
export type Pausable<Result> = Generator<void, Result, void>;

/**
 * Each cell's gradient with its angle doubled, so that light on dark matches dark on light, and divided by its own
 * strength plus the mean, so that neither exposure nor skin tone counts.
 */
export interface Edges {
  width: number;
  height: number;
  /** Cells to the unit of an alignment. */
  unit: number;
  cos: Float32Array;
  sin: Float32Array;
}

/** A large photo is sampled, not read whole: this many pixels each way in a cell average its noise well enough. */
const MOST_SAMPLES = 5;

/** A copy of about `unit` by `unit` cells' area, each cell the mean of the pixels that it covers. */
export function* shrink({ data, width, height }: GreyImage, unit: number): Pausable<GreyImage> {
  const pitch = Math.sqrt(width * height) / unit;
  const [columns, rows] = [Math.round(width / pitch), Math.round(height / pitch)];
  const samples = Math.min(MOST_SAMPLES, Math.ceil(pitch) + 1);
  const places = (count: number, side: number): Int32Array =>
    Int32Array.from({ length: count * samples }, (_, at) => ((at + 0.5) * side) / (count * samples));
  const [across, down] = [places(columns, width), places(rows, height)];
  const cells = new Float32Array(columns * rows);
  for (let y = 0; y < down.length; y++) {
    const line = (down[y] as number) * width;
    for (let x = 0, cell = Math.floor(y / samples) * columns; x < across.length; cell++) {
      let sum = 0;
      for (const end = x + samples; x < end; x++) sum += data[line + (across[x] as number)] as number;
      cells[cell] = (cells[cell] as number) + sum / (samples * samples);
    }
    yield;
  }
  return { data: cells, width: columns, height: rows };
}

export function* edgesOf({ data, width, height }: GreyImage): Pausable<Edges> {
  const [cos, sin, strengths] = [0, 0, 0].map(() => new Float32Array(width * height)) as [
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  let total = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const falling = (data[at + width + 1] as number) - (data[at - width - 1] as number);
      const rising = (data[at - width + 1] as number) - (data[at + width - 1] as number);
      const dx = falling + rising + 2 * ((data[at + 1] as number) - (data[at - 1] as number));
      const dy = falling - rising + 2 * ((data[at + width] as number) - (data[at - width] as number));
      cos[at] = dx * dx - dy * dy;
      sin[at] = 2 * dx * dy;
      total += strengths[at] = Math.sqrt(dx * dx + dy * dy);
    }
    yield;
  }
  const mean = total / (width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (const end = at + width; at < end; at++) {
      const strength = strengths[at] as number;
      if (strength === 0) continue;
      const share = 1 / (strength * (strength + mean));
      cos[at] = (cos[at] as number) * share;
      sin[at] = (sin[at] as number) * share;
    }
    yield;
  }
  return { width, height, unit: Math.sqrt(width * height), cos, sin };
}

/** Edges worth matching, as four numbers each: the place in an alignment's units, then the doubled direction. */
export type Landmarks = Float32Array;

/** The strongest cell of each small block, then the strongest of those. The frame's rim is mostly room, and is left. */
export function* landmarksOf(edges: Edges, block: number, count: number): Pausable<Landmarks> {
  const { width, height, unit, cos, sin } = edges;
  const found: { at: number; strength: number }[] = [];
  for (let top = 1; top + block < height; top += block) {
    for (let left = 1; left + block < width; left += block) {
      const [dx, dy] = [(left + block / 2) / width - 0.5, (top + block / 2) / height - 0.45];
      if ((dx / 0.5) ** 2 + (dy / 0.44) ** 2 > 1) continue;
      let [at, strength] = [0, 0];
      for (let row = top * width + left, last = row + block * width; row < last; row += width) {
        for (let cell = row; cell < row + block; cell++) {
          const here = (cos[cell] as number) ** 2 + (sin[cell] as number) ** 2;
          if (here <= strength) continue;
          at = cell;
          strength = here;
        }
      }
      if (strength > 0) found.push({ at, strength });
    }
    yield;
  }
  const strongest = found.sort((a, b) => b.strength - a.strength).slice(0, count);
  return Float32Array.from(
    strongest.flatMap(({ at }) => [
      ((at % width) + 0.5 - width / 2) / unit,
      (Math.floor(at / width) + 0.5 - height / 2) / unit,
      cos[at] as number,
      sin[at] as number,
    ]),
  );
}
