import { evidenceName, type Chart, type Photo, type TrendPoint, type Visit } from '@dermomap/core';
import type { Candidate } from './entry';

/** The visit's current photos and close-ups, and any replaced one that its scores still cite. */
export function candidatesOf(chart: Chart, visit: Visit | undefined): Candidate[] {
  if (!visit) return [];
  const current = [...visit.photos.map((photo) => ({ ...photo, site_label: null })), ...visit.close_ups];
  const all = new Map(
    [
      ...current,
      ...visit.scores
        .flatMap((score) => score.evidence)
        .flatMap(({ angle_code, ...photo }) => (angle_code ? { ...photo, angle_code } : [])),
    ].map((photo) => [photo.id, photo]),
  );
  return [...all.values()].flatMap((photo) => {
    const row = [...chart.global_photos, ...chart.close_ups].find(({ id }) => id === photo.id);
    if (!row) return [];
    const site_id = visit.close_ups.find(({ id }) => id === photo.id)?.site_id ?? null;
    return {
      label: null,
      earlier_shot: row.superseded,
      ...photo,
      site_id,
      created_at: row.created_at,
      superseded: row.superseded,
    };
  });
}

/** The baseline's photo of the same angle or site: the one that its score cited, if there is one. */
export function baselinePhotoFor(
  photo: Pick<Candidate, 'angle_code' | 'site_id' | 'site_label'>,
  baseline: TrendPoint | undefined,
): Photo | undefined {
  if (!baseline) return undefined;
  const { score, visit } = baseline;
  return (
    score.evidence.find((cited) => evidenceName(cited) === evidenceName(photo)) ??
    (photo.site_label === null
      ? visit.photos.find(({ angle_code }) => angle_code === photo.angle_code)
      : visit.close_ups.find(({ site_id }) => site_id === photo.site_id))
  );
}

export function candidateName(photo: Candidate): string {
  return evidenceName(photo) + (photo.superseded ? ' (replaced)' : '');
}
