import { alignmentBetween, formatDate, invalid, visitsOf, type Chart } from '@dermomap/core';
import type { Part } from '../pdf/layout';
import type { Gallery, Tile } from '../pdf/photos';
import { photosOf } from './pairs';

export interface ComparisonRequest {
  chart: Chart;
  photoIds: string[];
  as_taken: boolean;
}

const TILE_WIDTH = 240;
const MOST_IN_A_ROW = 4;

/** Photos side by side with their dates. It holds no name, and no label that someone typed. */
export function comparison(
  { chart, photoIds, as_taken }: ComparisonRequest,
  gallery: Gallery,
): { poster: Part; width: number; encounter_ids: string[] } {
  const all = visitsOf(chart).flatMap((visit) => photosOf(visit).map((photo) => ({ visit, photo })));
  const chosen = photoIds.map((id) => {
    const found = all.find(({ photo }) => photo.id === id);
    if (found?.photo.media_key) return found;
    throw invalid({
      field: 'photo_ids',
      message: "Each photo must be a current, uploaded one of this patient's.",
    });
  });
  const tiles = chosen.map(({ visit, photo }, index): Tile[] => {
    const alignment =
      index > 0 && !as_taken ? alignmentBetween(chart.alignments, photo.id, photoIds[0] ?? '') : undefined;
    const caption = [visit.source === 'patient' && 'Taken at home', alignment && 'Lined up']
      .filter(Boolean)
      .join(' · ');
    return [{ photo, alignment, title: formatDate(visit.date), caption }];
  });
  const perRow = Math.min(tiles.length, MOST_IN_A_ROW);
  return {
    poster: gallery.grid(tiles, perRow)(),
    width: perRow * TILE_WIDTH,
    encounter_ids: chosen.map(({ visit }) => visit.id),
  };
}
