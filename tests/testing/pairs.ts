import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { carryPoint, type Alignment, type AngleCode, type GreyImage, type Match } from '@dermomap/core';
import sharp from 'sharp';
import { drawScalp, HAIR_TONES, pinOn } from '../../apps/server/src/demo/drawing';
import type { HairTone, SkinTone, Spot } from '../../apps/server/src/demo/drawing';
import { seeded } from '../../apps/server/src/demo/drawing/random';

/** Two photos of one view, and spots that are truly the same on both. */
export interface Pair {
  from: GreyImage;
  to: GreyImage;
  matches: Match[];
}

/** As the app gives a photo to `findAlignment`. */
export async function greyOf(image: string | Buffer, gain = 1): Promise<GreyImage> {
  const small = sharp(image).resize(192).greyscale().linear(gain, 0);
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The mean miss, in percent of the long side of a portrait photo. */
export function errorOf(alignment: Alignment, matches: readonly Match[]): number {
  const misses = matches.map(({ from, to }) => {
    const { x, y } = carryPoint(alignment, from);
    return Math.hypot((x - to.x) * alignment.to_aspect, y - to.y);
  });
  return (100 * misses.reduce((sum, miss) => sum + miss)) / misses.length;
}

const SCANS = fileURLToPath(new URL('../../../shared/images/pairs', import.meta.url));
export const HAS_SCANS = existsSync(SCANS);

/** Renders of a scanned head. A pair's `view` is its first file, which all pairs of that view share. */
export function scannedPairs(): Promise<(Pair & { view: string })[]> {
  const lines = readFileSync(`${SCANS}/pairs.jsonl`, 'utf8').trim().split('\n');
  return Promise.all(
    lines.map(async (line) => {
      const pair: { from: string; to: string; points: [number, number, number, number][] } = JSON.parse(line);
      return {
        view: pair.from,
        from: await greyOf(`${SCANS}/${pair.from}`),
        to: await greyOf(`${SCANS}/${pair.to}`),
        matches: pair.points.map(([x, y, toX, toY]) => ({ from: { x, y }, to: { x: toX, y: toY } })),
      };
    }),
  );
}

const FACING: Record<AngleCode, Spot> = {
  frontal: { around: 0, up: 38 },
  vertex: { around: 0, up: 90 },
  left: { around: 95, up: 25 },
  right: { around: -95, up: 25 },
  posterior: { around: 180, up: 15 },
  midline_part: { around: 0, up: 60 },
};

/** Two visits of one drawn person: patches have changed, hair is combed anew, and the framing and light differ. */
export async function drawnPair(skin: SkinTone, angle: AngleCode, seed: number, tilt?: Spot): Promise<Pair> {
  const random = seeded(seed);
  const pick = <Item>(items: readonly Item[]): Item => items[Math.floor(random(0, items.length))] as Item;
  const hair = pick(Object.keys(HAIR_TONES) as HairTone[]);
  const look = { skin, hair, texture: pick(['straight', 'wavy', 'coiled'] as const) };
  const places = Array.from({ length: pick([0, 1, 2, 3, 4]) }, () => ({
    around: random(-180, 180),
    up: random(0, 85),
  }));
  const visit = (): Parameters<typeof drawScalp>[0] => ({
    ...{ angle, look, width: 384, seed: Math.floor(random(0, 1e6)) },
    loss: { patches: places.map((place) => ({ ...place, radiusCm: random(0.8, 3) })) },
  });
  const framing = {
    scale: random(0.85, 1.12),
    turn: random(-10, 10),
    x: random(-0.07, 0.07),
    y: random(-0.08, 0.08),
  };
  const { around, up } = FACING[angle];
  const spots = [-25, 25].flatMap((aside) =>
    [-20, 20].map((above) => ({ around: around + aside, up: up + above })),
  );
  return {
    from: await greyOf(await drawScalp(visit())),
    to: await greyOf(await drawScalp({ ...visit(), framing, tilt }), random(0.75, 1.15)),
    matches: spots.map((spot) => ({ from: pinOn(angle, spot), to: pinOn(angle, spot, framing, tilt) })),
  };
}
