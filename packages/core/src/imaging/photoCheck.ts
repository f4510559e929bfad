export type PhotoFlaw = 'dark' | 'bright' | 'blurred';

/** RGBA, a byte per channel, row by row. */
export interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

/** Scale a photo to this width before checking it: the limit on blur holds at this size only. */
export const PHOTO_CHECK_WIDTH = 320;

/** A pixel's level is that of its strongest channel, from 0 to 255. */
export interface PhotoMeasures {
  /** The level of the darkest small part. */
  black: number;
  /** The median level. It says as much about the person as about the photo, so it never flags one by itself. */
  middle: number;
  /** The level of the brightest small part. */
  highlight: number;
  /** From 0 to 1: the share of all channel values that are burnt out, with the centre counting most. */
  burnt: number;
  /** Fine detail over coarse detail where the photo has most of it, such as hair or the head's outline. */
  crispness: number;
}

/** A little above what white becomes three stops under. */
const DARKEST_HIGHLIGHT = 106;
/** A dim photo passes if it is of a dark subject in good light: then its middle holds up, and highlights stand out. */
const DARKEST_MIDDLE = 72;
const LEAST_RANGE = 25;
/** Too much light lifts the blacks too. Where they hold, a burnt-out part is more likely a window or a white wall. */
const TRUE_BLACK = 25;
const MOST_BURNT = { withBlacks: 0.15, without: 0.05 };
const LEAST_CRISPNESS = 0.26;

const BLACK_SHARE = 0.005;
const HIGHLIGHT_SHARE = 0.0005;
const BURNT_LEVEL = 250;
const TILE = 16;
const COARSE_STEP = 3;
const DETAILED_SHARE = 0.15;

function exposureOf({ data, width, height }: Pixels): Omit<PhotoMeasures, 'crispness'> {
  const counts = new Uint32Array(256);
  let [seen, burnt, total] = [0, 0, 0];
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const weight = (x + 1) * (width - x) * (y + 1) * (height - y);
      let level = 0;
      for (let channel = 0; channel < 3; channel++) {
        const value = data[(y * width + x) * 4 + channel] as number;
        if (value > level) level = value;
        if (value >= BURNT_LEVEL) burnt += weight;
      }
      counts[level] = (counts[level] as number) + 1;
      seen++;
      total += 3 * weight;
    }
  }
  function levelAt(share: number): number {
    let left = seen * share;
    return counts.findIndex((count) => (left -= count) <= 0);
  }
  return {
    black: levelAt(BLACK_SHARE),
    middle: levelAt(0.5),
    highlight: levelAt(1 - HIGHLIGHT_SHARE),
    burnt: burnt / total,
  };
}

function crispnessOf({ data, width, height }: Pixels): number {
  const bend = (at: number, step: number): number =>
    (data[at - step] as number) + (data[at + step] as number) - 2 * (data[at] as number);
  const row = width * 4;
  const tiles: { fine: number; coarse: number }[] = [];
  for (let top = COARSE_STEP; top + TILE + COARSE_STEP <= height; top += TILE) {
    for (let left = COARSE_STEP; left + TILE + COARSE_STEP <= width; left += TILE) {
      let [fine, coarse] = [0, 0];
      for (let y = top; y < top + TILE; y++) {
        for (let x = left + (y % 2); x < left + TILE; x += 2) {
          // The channels take turns, since a bald scalp can match the wall in one or two of them.
          const at = y * row + x * 4 + (y % 3);
          fine += bend(at, 4) ** 2 + bend(at, row) ** 2;
          coarse += bend(at, 4 * COARSE_STEP) ** 2 + bend(at, row * COARSE_STEP) ** 2;
        }
      }
      tiles.push({ fine, coarse });
    }
  }
  const detailed = tiles
    .sort((a, b) => b.coarse - a.coarse)
    .slice(0, Math.ceil(tiles.length * DETAILED_SHARE));
  const sum = (part: 'fine' | 'coarse'): number => detailed.reduce((total, tile) => total + tile[part], 0);
  return Math.sqrt(sum('fine') / (sum('coarse') || 1));
}

export function measurePhoto(pixels: Pixels): PhotoMeasures {
  return { ...exposureOf(pixels), crispness: crispnessOf(pixels) };
}

/** What would make a home photo hard to use; empty when nothing would. It advises and never blocks. */
export function checkPhoto(pixels: Pixels): PhotoFlaw[] {
  const { black, middle, highlight, burnt, crispness } = measurePhoto(pixels);
  const flaws: PhotoFlaw[] = [];
  const lit = middle >= DARKEST_MIDDLE && highlight - middle >= LEAST_RANGE;
  if (highlight < DARKEST_HIGHLIGHT && !lit) flaws.push('dark');
  if (burnt > MOST_BURNT[black <= TRUE_BLACK ? 'withBlacks' : 'without']) flaws.push('bright');
  if (crispness < LEAST_CRISPNESS) flaws.push('blurred');
  return flaws;
}
