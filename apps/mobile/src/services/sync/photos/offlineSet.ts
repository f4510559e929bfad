import { visitsOf, type MediaSize, type Photo, type Visit } from '@dermomap/core';
import type { Copy } from '../replica/copies';

function latestOfEach<Image>(images: Image[], place: (image: Image) => string): Image[] {
  return [...new Map(images.map((image) => [place(image), image])).values()];
}

/** The latest photo of each angle and close-up of each site: the outlines and ghosts of the next visit. */
function guidesFrom(visits: Visit[]): Photo[] {
  return [
    ...latestOfEach(
      visits.flatMap((visit) => visit.photos),
      (photo) => photo.angle_code,
    ),
    ...latestOfEach(
      visits.flatMap((visit) => visit.close_ups),
      (closeUp) => closeUp.site_id,
    ),
  ];
}

/** What to fetch ahead so that a follow-up, or a companion, works offline. Most needed first. */
export function offlineSetOf({ chart, record }: Copy): { photo: Photo; size: MediaSize }[] {
  const visits = record?.visits ?? visitsOf(chart);
  const clinic = visits.filter((visit) => visit.source === 'clinic');
  const chosen = new Set((record?.baselines ?? chart.baselines).map((baseline) => baseline.score_id));
  const scored = clinic.filter((visit) => visit.scores.length > 0);
  const baselines = [
    ...clinic.slice(0, 1),
    ...scored.filter((visit, index) => index === 0 || visit.scores.some(({ id }) => chosen.has(id))),
  ];
  const photos = [
    ...guidesFrom(clinic),
    // An open draft is guided by the visits before it.
    ...guidesFrom(clinic.filter((visit) => visit.state === 'signed')),
    ...baselines.flatMap((visit) => visit.photos),
    ...(record ? [...visits].reverse().flatMap((visit) => [...visit.photos, ...visit.close_ups]) : []),
    ...(record?.receipts.slice(-1).flatMap((receipt) => receipt.photos) ?? []),
  ];
  const once = latestOfEach(photos, (photo) => photo.id);
  return (['preview', 'thumb'] as const).flatMap((size) => once.map((photo) => ({ photo, size })));
}
