import { z } from 'zod';
import { patientSchema } from '../../records/patient/schema';
import { photoSchema } from '../../records/photo/schema';
import type { Chart } from '../../records/ledger/rows';
import { awaitingReview } from '../companion/review';
import { inDateOrder, photoOf, visitsOf, type Visit } from '../visits/visits';

/** What lists show of a chart. The server stores it with each change, so that a list reads no charts. */
export const chartSummarySchema = z.object({
  last_encounter_date: z.string().nullable(),
  thumbnail: photoSchema.nullable(),
  unsigned_count: z.int(),
  /** Home sets that have fully arrived and are not yet reviewed, oldest first. */
  to_review: z.array(z.object({ id: z.string(), date: z.string(), photo_count: z.int() })),
});
export type ChartSummary = z.infer<typeof chartSummarySchema>;

export const rosterEntrySchema = patientSchema.extend(chartSummarySchema.shape);
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** What an admin gets, who sees demographics only. */
export const EMPTY_SUMMARY: ChartSummary = {
  last_encounter_date: null,
  thumbnail: null,
  unsigned_count: 0,
  to_review: [],
};

/** The chart as if it had these encounters only. */
function narrowed(chart: Chart, encounters: Chart['encounters']): Chart {
  const ids = new Set(encounters.map(({ id }) => id));
  const inside = <Row extends { encounter_id: string }>(rows: Row[]): Row[] =>
    rows.filter((row) => ids.has(row.encounter_id));
  const { global_photos, close_ups, score_entries } = chart;
  return {
    ...chart,
    encounters,
    global_photos: inside(global_photos),
    close_ups: inside(close_ups),
    score_entries: inside(score_entries),
  };
}

/** The drafts, and enough of the latest visits to hold a photo. Every write needs them, however long the record. */
function latestClinicVisits(chart: Chart): Visit[] {
  const all = inDateOrder(chart.encounters.filter(({ source }) => source === 'clinic'));
  for (let count = 2; ; count *= 4) {
    const from = Math.max(0, all.length - count);
    const visits = visitsOf(
      narrowed(
        chart,
        all.filter(({ state }, index) => index >= from || state === 'draft'),
      ),
    );
    const latest = all.slice(from);
    if (
      from === 0 ||
      visits.some(({ id, photos }) => photos.length > 0 && latest.some((one) => one.id === id))
    )
      return visits;
  }
}

export function summaryOf(chart: Chart): ChartSummary {
  const clinic = latestClinicVisits(chart);
  const photos = clinic.filter((visit) => visit.photos.length > 0).at(-1)?.photos ?? [];
  const thumbnail = photos.find((photo) => photo.angle_code === 'vertex') ?? photos[0];
  return {
    last_encounter_date: clinic.at(-1)?.date ?? null,
    thumbnail: thumbnail ? photoOf(thumbnail) : null,
    unsigned_count: clinic.filter((visit) => visit.state === 'draft').length,
    to_review: awaitingReview(
      narrowed(
        chart,
        chart.encounters.filter(({ source }) => source === 'patient'),
      ),
    ),
  };
}

/**
 * One page of `GET /roster?since=`. Pass `sync_token` as the next `since`: at once while `next` is set, and later to
 * get what has changed.
 */
export const rosterDeltaSchema = z.object({
  /** This page starts the whole list afresh, so whatever is held from before must go. */
  reset: z.boolean(),
  items: z.array(rosterEntrySchema),
  /** The ids of patients deleted since. */
  removed: z.array(z.string()),
  next: z.string().nullable(),
  sync_token: z.string(),
});
export type RosterDelta = z.infer<typeof rosterDeltaSchema>;
