export type PhotoFlaw = 'dark' | 'bright' | 'blurred';

/** RGBA, a byte per channel, row by row. */
export interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

/** Scale a photo to this width before checking it: the limit on blur holds at this size only. */
export const PHOTO_CHECK_WIDTH = 320;

/** None of these depends on the average tone, which says more about the person than about the photo. */
export interface PhotoMeasures {
  /** From 0 to 255: how bright the brightest small part is. */
  highlight: number;
  /** From 0 to 1: the share of the frame that is burnt out, with the middle counting most. */
  burnt: number;
  /** Fine detail over coarse detail where the photo has most of it, such as hair or the head's outline. */
  crispness: number;
}

/** Just above what white becomes three stops under. Any higher would flag dark skin against a dark wall. */
const DARKEST_HIGHLIGHT = 102;
const MOST_BURNT = 0.13;
const LEAST_CRISPNESS = 0.26;

const HIGHLIGHT_SHARE = 0.002;
const BURNT_LEVEL = 250;
const TILE = 16;
const COARSE_STEP = 3;
const DETAILED_SHARE = 0.15;

function exposureOf({ data, width, height }: Pixels): Pick<PhotoMeasures, 'highlight' | 'burnt'> {
  const counts = new Array<number>(256).fill(0);
  let [burnt, total] = [0, 0];
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const at = (y * width + x) * 4;
      const level = Math.max(data[at] as number, data[at + 1] as number, data[at + 2] as number);
      const weight = (x + 1) * (width - x) * (y + 1) * (height - y);
      counts[level] = (counts[level] as number) + 1;
      total += weight;
      if (level >= BURNT_LEVEL) burnt += weight;
    }
  }
  let highlight = 256;
  for (let left = ((width * height) / 4) * HIGHLIGHT_SHARE; left > 0;) left -= counts[--highlight] as number;
  return { highlight, burnt: burnt / total };
}

function crispnessOf({ data, width, height }: Pixels): number {
  // Green carries most of the detail, and is the sharpest channel of a camera's sensor.
  const bend = (at: number, step: number): number =>
    (data[at - step] as number) + (data[at + step] as number) - 2 * (data[at] as number);
  const row = width * 4;
  const tiles: { fine: number; coarse: number }[] = [];
  for (let top = COARSE_STEP; top + TILE + COARSE_STEP <= height; top += TILE) {
    for (let left = COARSE_STEP; left + TILE + COARSE_STEP <= width; left += TILE) {
      let [fine, coarse] = [0, 0];
      for (let y = top; y < top + TILE; y++) {
        for (let x = left + (y % 2); x < left + TILE; x += 2) {
          const at = y * row + x * 4 + 1;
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
  const { highlight, burnt, crispness } = measurePhoto(pixels);
  const flaws: PhotoFlaw[] = [];
  if (highlight < DARKEST_HIGHLIGHT) flaws.push('dark');
  if (burnt > MOST_BURNT) flaws.push('bright');
  if (crispness < LEAST_CRISPNESS) flaws.push('blurred');
  return flaws;
}
