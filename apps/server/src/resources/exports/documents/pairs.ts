import {
  alignmentBetween,
  counterpartOf,
  evidenceName,
  formatAnswer,
  formatDate,
  isolated,
  placeOf,
  samePlace,
  type AlignedPair,
  type Evidence,
  type Photo,
  type Place,
  type Trend,
  type TrendPoint,
  type Visit,
} from '@dermomap/core';
import type { Tile } from '../pdf/photos';

export interface PhotoChoices {
  as_taken: boolean;
  tracings: boolean;
}

type Shown = Photo & Place & Partial<Pick<Evidence, 'item_ids' | 'traced'>>;

/** A visit's current photos: the angles, then the extra ones, then close-ups. */
export function photosOf({ photos, extra_photos, close_ups }: Visit): (Photo & Place)[] {
  return [
    ...[...photos, ...extra_photos].map((photo) => ({ ...photo, ...placeOf(photo) })),
    ...close_ups.map((closeUp) => ({ ...closeUp, label: null })),
  ];
}

/** A photo that supports just one item is titled with its answer. */
function titleOf(photo: Shown, { definition, score }: TrendPoint): string {
  const name = isolated(evidenceName(photo));
  const [item, ...others] = definition.items.filter(({ id }) => photo.item_ids?.includes(id));
  if (!item || others.length > 0) return name;
  const subject = item.label.toLowerCase().includes(name.toLowerCase())
    ? item.label
    : `${item.label} (${name})`;
  return `${subject}: ${formatAnswer(item, score.inputs[item.id])}`;
}

/**
 * The photos that scores rest on, each once, after the same place at the baseline where there is one. `others` adds
 * the rest of those visits' photos.
 */
export function pairsOf(
  scores: readonly { point: TrendPoint; trend: Trend }[],
  alignments: readonly AlignedPair[],
  { as_taken, tracings, others = false }: PhotoChoices & { others?: boolean },
): Tile[][] {
  const pairs = new Map<string, Tile[]>();
  function add(later: Shown, point: TrendPoint, trend: Trend): void {
    if (pairs.has(later.id)) return;
    const tileOf = (photo: Shown, of: TrendPoint, caption: string): Tile => ({
      ...{ photo, caption },
      title: titleOf(photo, of),
      tracing: tracings ? photo.traced?.tracing : undefined,
    });
    const before = counterpartOf(point, trend);
    const earlier: Shown | undefined =
      before &&
      [...before.score.evidence, ...photosOf(before.visit)].find((photo) => samePlace(photo, later));
    const alignment = earlier && !as_taken ? alignmentBetween(alignments, later.id, earlier.id) : undefined;
    const own = {
      ...tileOf(later, point, formatDate(point.visit.date) + (alignment ? ', lined up' : '')),
      alignment,
    };
    if (!before) return void pairs.set(later.id, [own]);
    const caption = `${before.name}, ${formatDate(before.visit.date)}`;
    const missing = { photo: undefined, title: isolated(evidenceName(later)), caption };
    pairs.set(later.id, [earlier ? tileOf(earlier, before, caption) : missing, own]);
  }
  for (const { point, trend } of scores) for (const photo of point.score.evidence) add(photo, point, trend);
  for (const { point, trend } of others ? scores : [])
    for (const photo of photosOf(point.visit)) add(photo, point, trend);
  return [...pairs.values()];
}

/** What has been done to the photos, for those who judge them. */
export function photoNotes(pairs: readonly Tile[][]): string {
  const tiles = pairs.flat();
  return [
    tiles.some((tile) => tile.alignment) &&
      'A photo marked "lined up" is shifted, turned and scaled to match the one beside it, and is otherwise unchanged.',
    tiles.some((tile) => tile.tracing) &&
      "Outlines are the clinician's tracing: dashed for the region, solid for each patch.",
  ]
    .filter(Boolean)
    .join(' ');
}
