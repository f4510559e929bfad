import { z } from 'zod';
import { angleCodeSchema, ANGLES } from '../../values/angles';
import { groupedBy, sortedBy } from '../../values/lists';
import { sharedEncounterSchema, type Encounter } from '../../records/encounter/schema';
import { photoSchema, type Photo } from '../../records/photo/schema';
import { sharedScoreSchema, type ScoreEntry } from '../../records/score/schema';
import { sharedPart } from '../../records/ledger/kind';
import type { Chart } from '../../records/ledger/rows';
import { sharedCloseUpSchema, type CloseUp } from '../../records/close-up/schema';
import { sharedGlobalPhotoSchema, type GlobalPhoto } from '../../records/global-photo/schema';
import { siteFinder } from '../../records/site/sites';

// A visit is an encounter as it counts: in trends, outlines, Compare, reports and the companion.
// Its fields are an allow-list, safe to show a patient once it is released. Notes and addenda are never among them.

export const visitPhotoSchema = sharedGlobalPhotoSchema;

/** Its `global_photo_id` is null unless it is pinned to one of the visit's photos. */
export const visitCloseUpSchema = sharedCloseUpSchema.extend({
  angle_code: angleCodeSchema,
  site_label: z.string(),
});

export const visitScoreSchema = sharedScoreSchema.extend({
  /** `site_label` is null for a global photo. No `item_ids` means that it supports the whole score. */
  evidence: z.array(
    visitPhotoSchema.extend({ site_label: z.string().nullable(), item_ids: z.array(z.string()) }),
  ),
  /** A photo that it rested on was entered in error, or its file was refused. */
  evidence_in_error: z.boolean(),
  corrected: z.boolean(),
});

export const visitSchema = sharedEncounterSchema.extend({
  photos: z.array(visitPhotoSchema),
  close_ups: z.array(visitCloseUpSchema),
  scores: z.array(visitScoreSchema),
});

export type Visit = z.infer<typeof visitSchema>;
export type VisitPhoto = z.infer<typeof visitPhotoSchema>;
export type VisitCloseUp = z.infer<typeof visitCloseUpSchema>;
export type VisitScore = z.infer<typeof visitScoreSchema>;

export function photoOf(photo: Photo): Photo {
  return sharedPart(photoSchema, photo);
}

export function visitPhotoOf(photo: GlobalPhoto): VisitPhoto {
  return sharedPart(sharedGlobalPhotoSchema, photo);
}

/** A visit's close-up of a site. Where a merge has left it two, the later. */
export function closeUpIn({ close_ups }: Visit, siteId: string): VisitCloseUp | undefined {
  return close_ups.filter((closeUp) => closeUp.site_id === siteId).at(-1);
}

/** The scores, photos and encounters that an addendum marks "entered in error". */
export function idsInError(chart: Pick<Chart, 'addenda'>): Set<string> {
  return new Set(chart.addenda.flatMap((addendum) => addendum.in_error_id ?? []));
}

/** Oldest first: by date, then in the order that the server received them. */
export function inDateOrder(encounters: readonly Encounter[]): Encounter[] {
  return sortedBy(encounters, ({ date, created_at, id }) => date + created_at + id);
}

/**
 * The patient's visits, oldest first, with their current photos and scores. Left out: empty drafts, and whatever is
 * superseded, entered in error or has a refused file. A superseded photo still shows as a score's evidence.
 */
export function visitsOf(chart: Chart): Visit[] {
  const inError = idsInError(chart);
  const siteOf = siteFinder(chart.sites);
  const sound = (photo: Photo): boolean => !inError.has(photo.id) && photo.upload_state !== 'failed';
  const byEncounter = (row: { encounter_id: string }): string => row.encounter_id;
  const photosIn = groupedBy(
    sortedBy(chart.global_photos.filter(sound), (row) => ANGLES[row.angle_code].sort),
    byEncounter,
  );
  const closeUpsIn = groupedBy(
    sortedBy(chart.close_ups.filter(sound), (row) => row.seq),
    byEncounter,
  );
  const scoresIn = groupedBy(
    sortedBy(
      chart.score_entries.filter((row) => !row.superseded && !inError.has(row.id)),
      (row) => row.seq,
    ),
    byEncounter,
  );

  function closeUpOf(closeUp: CloseUp, photos: VisitPhoto[]): VisitCloseUp[] {
    const site = siteOf(closeUp.site_id);
    if (!site) return [];
    const global_photo_id = photos.find(({ id }) => id === closeUp.global_photo_id)?.id ?? null;
    const place = {
      site_id: site.id,
      site_label: closeUp.signed_label ?? site.label,
      angle_code: site.angle_code,
    };
    return [{ ...sharedPart(sharedCloseUpSchema, closeUp), ...place, global_photo_id }];
  }

  function scoreOf(entry: ScoreEntry): VisitScore {
    const cited = (photo: Photo): boolean => entry.evidence_ids.includes(photo.id);
    const evidence = [
      ...photosIn(entry.encounter_id)
        .filter(cited)
        .map((photo) => ({ ...photo, site_label: null })),
      ...closeUpsIn(entry.encounter_id)
        .filter(cited)
        .flatMap((closeUp) => closeUpOf(closeUp, [])),
    ].map((photo) => ({
      ...photoOf(photo),
      angle_code: photo.angle_code,
      site_label: photo.site_label,
      item_ids: Object.keys(entry.evidence_by_item).filter((item) =>
        entry.evidence_by_item[item]?.includes(photo.id),
      ),
    }));
    const flags = {
      evidence_in_error: evidence.length < entry.evidence_ids.length,
      corrected: entry.addendum_id !== null,
    };
    return { ...sharedPart(sharedScoreSchema, entry), evidence, ...flags };
  }

  return inDateOrder(chart.encounters).flatMap((encounter) => {
    const { id, state } = encounter;
    const photos = photosIn(id)
      .filter((row) => !row.superseded)
      .map(visitPhotoOf);
    const close_ups = closeUpsIn(id).flatMap((row) => (row.superseded ? [] : closeUpOf(row, photos)));
    const scores = scoresIn(id).map(scoreOf);
    const empty =
      state === 'draft' &&
      encounter.notes.trim() === '' &&
      photos.length + close_ups.length + scores.length === 0;
    if (empty || inError.has(id)) return [];
    return [{ ...sharedPart(sharedEncounterSchema, encounter), photos, close_ups, scores }];
  });
}
