import { z } from 'zod';
import { angleCodeSchema, ANGLES } from '../angles';
import { groupedBy, sortedBy } from '../lists';
import {
  encounterSchema,
  photoSchema,
  scoreEntrySchema,
  type Chart,
  type CloseUp,
  type Encounter,
  type GlobalPhoto,
  type Photo,
  type ScoreEntry,
} from '../records/chart';
import { siteFinder } from './sites';

// A visit is an encounter as it counts: in trends, outlines, Compare, reports and the companion.
// Its fields are an allow-list, safe to show a patient once it is released. Notes and addenda are never among them.

export const visitPhotoSchema = photoSchema.extend({ angle_code: angleCodeSchema });

export const visitCloseUpSchema = visitPhotoSchema.extend({
  site_id: z.string(),
  site_label: z.string(),
  /** Null unless it is pinned to one of the visit's photos. */
  global_photo_id: z.string().nullable(),
  x: z.number(),
  y: z.number(),
  magnification: z.int().nullable(),
});

export const visitScoreSchema = scoreEntrySchema
  .pick({
    id: true,
    instrument_code: true,
    instrument_version: true,
    inputs: true,
    result: true,
    entered_by_name: true,
  })
  .extend({
    /** `site_label` is null for a global photo. No `item_ids` means that it supports the whole score. */
    evidence: z.array(
      visitPhotoSchema.extend({ site_label: z.string().nullable(), item_ids: z.array(z.string()) }),
    ),
    /** A photo that it rested on was entered in error, or its file was refused. */
    evidence_in_error: z.boolean(),
    corrected: z.boolean(),
  });

export const visitSchema = encounterSchema
  .pick({
    id: true,
    date: true,
    source: true,
    state: true,
    released: true,
    release_message: true,
    signed_by_name: true,
  })
  .extend({
    photos: z.array(visitPhotoSchema),
    close_ups: z.array(visitCloseUpSchema),
    scores: z.array(visitScoreSchema),
  });

export type Visit = z.infer<typeof visitSchema>;
export type VisitPhoto = z.infer<typeof visitPhotoSchema>;
export type VisitCloseUp = z.infer<typeof visitCloseUpSchema>;
export type VisitScore = z.infer<typeof visitScoreSchema>;

export function photoOf({ id, media_key, width, height, captured_at, upload_state }: Photo): Photo {
  return { id, media_key, width, height, captured_at, upload_state };
}

export function visitPhotoOf(photo: GlobalPhoto): VisitPhoto {
  return { ...photoOf(photo), angle_code: photo.angle_code };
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
    const { x, y, magnification } = closeUp;
    const global_photo_id = photos.find(({ id }) => id === closeUp.global_photo_id)?.id ?? null;
    const place = {
      site_id: site.id,
      site_label: closeUp.signed_label ?? site.label,
      angle_code: site.angle_code,
    };
    return [{ ...photoOf(closeUp), ...place, global_photo_id, x, y, magnification }];
  }

  function scoreOf(entry: ScoreEntry): VisitScore {
    const { id, instrument_code, instrument_version, inputs, result, entered_by_name } = entry;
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
    return { id, instrument_code, instrument_version, inputs, result, entered_by_name, evidence, ...flags };
  }

  return inDateOrder(chart.encounters).flatMap((encounter) => {
    const { id, date, source, state, released, release_message, signed_by_name } = encounter;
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
    return [
      { id, date, source, state, released, release_message, signed_by_name, photos, close_ups, scores },
    ];
  });
}
