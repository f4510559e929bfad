import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { calendarDateOf } from '../../values/dates';
import { slotOrder } from '../../values/slots';
import { groupedBy, sortedBy } from '../../values/lists';
import { sharedEncounterSchema, type Encounter } from '../../records/encounter/schema';
import { photoSchema, type Photo } from '../../records/photo/schema';
import { sharedPart } from '../../records/ledger/kind';
import type { Chart } from '../../records/ledger/rows';
import { sharedCloseUpSchema, type CloseUp } from '../../records/close-up/schema';
import { sharedGlobalPhotoSchema, type GlobalPhoto } from '../../records/global-photo/schema';
import { siteFinder } from '../../records/site/sites';
import { visitScoreSchema, visitScoresOf, type ScoredImage } from './scores';

// A visit is an encounter as it counts: in trends, outlines, Compare, reports and the companion.
// Its fields are an allow-list, safe to show a patient once it is released. Notes and addenda are never among them.

export const visitPhotoSchema = photoSchema.extend({ angle_code: angleCodeSchema });
const extraPhotoSchema = photoSchema.extend({ angle_code: z.null(), label: z.string() });

/** Its `global_photo_id` is null unless it is pinned to one of the visit's photos. */
export const visitCloseUpSchema = sharedCloseUpSchema.extend({
  angle_code: angleCodeSchema,
  site_label: z.string(),
});

export const visitSchema = sharedEncounterSchema.extend({
  photos: z.array(visitPhotoSchema),
  extra_photos: z.array(extraPhotoSchema),
  close_ups: z.array(visitCloseUpSchema),
  scores: z.array(visitScoreSchema),
});

export type Visit = z.infer<typeof visitSchema>;
export type VisitPhoto = z.infer<typeof visitPhotoSchema>;
export type VisitCloseUp = z.infer<typeof visitCloseUpSchema>;
export type ExtraPhoto = z.infer<typeof extraPhotoSchema>;

export function photoOf(photo: Photo): Photo {
  return sharedPart(photoSchema, photo);
}

/** The photo as one of a visit's six angles: a list of one, or of none for an extra photo. */
export function anglePhotoOf(photo: GlobalPhoto): VisitPhoto[] {
  return photo.angle_code ? [{ ...photoOf(photo), angle_code: photo.angle_code }] : [];
}

/** The reverse: a list of one for an extra photo. */
export function extraPhotoOf(photo: GlobalPhoto): ExtraPhoto[] {
  return photo.label ? [{ ...photoOf(photo), angle_code: null, label: photo.label }] : [];
}

/** A visit as its patient gets it: an earlier shot is a score's evidence only if the clinician has confirmed it. */
export function sharedVisit(visit: Visit, confirmed: readonly string[] = visit.shared_shot_ids): Visit {
  const scores = visit.scores.map((score) => ({
    ...score,
    evidence: score.evidence.filter(({ id, earlier_shot }) => !earlier_shot || confirmed.includes(id)),
  }));
  return { ...visit, scores };
}

/** When a visit was signed and, if the server got the signature on another day, when that was. */
export function signingTimes(
  { signed_at, signed_device_at }: Pick<Encounter, 'signed_at' | 'signed_device_at'>,
  dayOf: (instant: string) => string = (instant) => calendarDateOf(new Date(instant)),
): { signed: string; received?: string } | undefined {
  if (!signed_at) return undefined;
  const apart = signed_device_at && dayOf(signed_device_at) !== dayOf(signed_at);
  return apart ? { signed: signed_device_at, received: signed_at } : { signed: signed_at };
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

/** A chart never changes, and one screen asks for its visits many times. */
const workedOut = new WeakMap<Chart, Visit[]>();

/**
 * The patient's visits, oldest first, with their current photos and scores. Left out: empty drafts, and whatever is
 * superseded, entered in error or has a refused file. A superseded photo still shows as a score's evidence.
 */
export function visitsOf(chart: Chart): Visit[] {
  const visits = workedOut.get(chart) ?? workOutVisits(chart);
  workedOut.set(chart, visits);
  return [...visits];
}

function workOutVisits(chart: Chart): Visit[] {
  const inError = idsInError(chart);
  const siteOf = siteFinder(chart.sites);
  const sound = (photo: Photo): boolean => !inError.has(photo.id) && photo.upload_state !== 'failed';
  const byEncounter = (row: { encounter_id: string }): string => row.encounter_id;
  const photosIn = groupedBy(sortedBy(chart.global_photos.filter(sound), slotOrder), byEncounter);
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

  function citedIn(encounterId: string, ids: Set<string>): ScoredImage[] {
    const cited = ({ id }: Photo): boolean => ids.has(id);
    const photos = photosIn(encounterId)
      .filter(cited)
      .map((row) => ({
        ...sharedPart(sharedGlobalPhotoSchema, row),
        site_id: null,
        site_label: null,
        earlier_shot: row.superseded,
      }));
    const closeUps = closeUpsIn(encounterId)
      .filter(cited)
      .flatMap((row) =>
        closeUpOf(row, []).map(({ angle_code, site_id, site_label }) => ({
          ...photoOf(row),
          angle_code,
          label: null,
          site_id,
          site_label,
          earlier_shot: row.superseded,
        })),
      );
    return [...photos, ...closeUps];
  }

  return inDateOrder(chart.encounters).flatMap((encounter) => {
    const { id, state, notes, overwritten_notes } = encounter;
    const current = photosIn(id).filter((row) => !row.superseded);
    const photos = current.flatMap(anglePhotoOf);
    const close_ups = closeUpsIn(id).flatMap((row) => (row.superseded ? [] : closeUpOf(row, photos)));
    const entries = scoresIn(id);
    const held = [notes.trim(), overwritten_notes, photosIn(id), closeUpsIn(id), entries];
    if (
      (state === 'draft' && encounter.source === 'clinic' && held.every(({ length }) => length === 0)) ||
      inError.has(id)
    )
      return [];
    const images = citedIn(id, new Set(entries.flatMap((entry) => entry.evidence_ids)));
    return {
      ...sharedPart(sharedEncounterSchema, encounter),
      photos,
      extra_photos: current.flatMap(extraPhotoOf),
      close_ups,
      scores: visitScoresOf(encounter, entries, images),
    };
  });
}
