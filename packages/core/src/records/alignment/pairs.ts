import { carryPoint, chainAlignments, reverseAlignment, type Alignment } from '../../imaging/alignment';
import type { Point } from '../../imaging/geometry';
import { groupedBy, sortedBy } from '../../values/lists';
import { sharedPart } from '../ledger/kind';
import { sharedAlignmentSchema, type AlignedPair } from './schema';

const reversed = ({ from_photo_id, to_photo_id, alignment, by_hand }: AlignedPair): AlignedPair => ({
  from_photo_id: to_photo_id,
  to_photo_id: from_photo_id,
  alignment: reverseAlignment(alignment),
  by_hand,
});

type Neighbours = (photoId: string) => AlignedPair[];
const indexes = new WeakMap<readonly AlignedPair[], Neighbours>();

/** A person's marks come first. The rest of the order only makes every device choose alike. */
function neighboursIn(pairs: readonly AlignedPair[]): Neighbours {
  const known = indexes.get(pairs);
  if (known) return known;
  const bothWays = pairs.flatMap((pair) => [pair, reversed(pair)]);
  const from = groupedBy(bothWays, (pair) => pair.from_photo_id);
  const neighbours: Neighbours = (id) =>
    sortedBy(from(id), (pair) => `${Number(!pair.by_hand)}${pair.to_photo_id}`);
  indexes.set(pairs, neighbours);
  return neighbours;
}

/** Each photo that one can be lined up with, by the fewest steps, nearest first. */
function* reachedFrom(pairs: readonly AlignedPair[], start: string): Generator<AlignedPair> {
  const neighbours = neighboursIn(pairs);
  const reached = new Map<string, AlignedPair | undefined>([[start, undefined]]);
  for (const [id, soFar] of reached) {
    for (const step of neighbours(id)) {
      if (reached.has(step.to_photo_id)) continue;
      const whole = {
        from_photo_id: start,
        to_photo_id: step.to_photo_id,
        alignment: soFar ? chainAlignments(soFar.alignment, step.alignment) : step.alignment,
        by_hand: step.by_hand && (soFar?.by_hand ?? true),
      };
      reached.set(step.to_photo_id, whole);
      yield whole;
    }
  }
}

/** How one photo lies on another: as stored, or through the photos between them. Give it `chart.alignments`. */
export function alignmentBetween(
  pairs: readonly AlignedPair[],
  fromPhotoId: string,
  toPhotoId: string,
): Alignment | undefined {
  for (const pair of reachedFrom(pairs, fromPhotoId))
    if (pair.to_photo_id === toPhotoId) return pair.alignment;
  return undefined;
}

/** A pin's place on another photo, kept on that photo. With no alignment it stays at the same fractions. */
export function carriedPin(
  pairs: readonly AlignedPair[],
  fromPhotoId: string | null | undefined,
  toPhotoId: string | null | undefined,
  pin: Point,
): Point {
  const alignment = fromPhotoId && toPhotoId ? alignmentBetween(pairs, fromPhotoId, toPhotoId) : undefined;
  const { x, y } = alignment ? carryPoint(alignment, pin) : pin;
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** The alignments among the photos that a patient may see. A hidden photo between two is bridged, and never named. */
export function sharedAlignments(
  pairs: readonly AlignedPair[],
  photoIds: ReadonlySet<string>,
): AlignedPair[] {
  const seen = (id: string): boolean => photoIds.has(id);
  const shared = pairs.filter((pair) => seen(pair.from_photo_id) && seen(pair.to_photo_id));
  const throughHidden = pairs.filter((pair) => !seen(pair.from_photo_id) || !seen(pair.to_photo_id));
  const bridged = new Set<string>();
  for (const id of [...photoIds].sort()) {
    if (bridged.has(id)) continue;
    for (const pair of reachedFrom(throughHidden, id)) {
      if (!seen(pair.to_photo_id)) continue;
      bridged.add(pair.to_photo_id);
      const ends = [id, pair.to_photo_id];
      if (!shared.some((one) => ends.includes(one.from_photo_id) && ends.includes(one.to_photo_id))) {
        shared.push(pair);
      }
    }
  }
  return shared.map((pair) => sharedPart(sharedAlignmentSchema, pair));
}
