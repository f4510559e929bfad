import { z } from 'zod';
import { tracingSchema } from '../../imaging/tracing';
import { date, id, inEncounter, instant, supersedable } from '../ledger/columns';

/** Outlines drawn on a photo, and the percent of its view's hair that they show lost. */
export const tracedSchema = z.object({ tracing: tracingSchema, percent: z.number() });
export type Traced = z.infer<typeof tracedSchema>;

export const scoreEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  instrument_code: z.string(),
  instrument_version: z.string(),
  /** Answered items only. */
  inputs: z.record(z.string(), z.number()),
  /** Who gave each answer and, for one taken from a patient's check-in, that check-in's date. */
  answered_by: z.record(z.string(), z.object({ name: z.string(), reported_on: date.nullable() })),
  /** False while it holds answers from staff that no clinician has saved. It then counts as no score. */
  rated: z.boolean(),
  /** Null until it is rated, while an item is blank, and for an instrument with no total. */
  result: z.number().nullable(),
  evidence_ids: z.array(id),
  evidence_by_item: z.record(z.string(), z.array(id)),
  /** By photo id, so that a tracing follows its photo and a retake inherits none. */
  tracings: z.record(z.string(), tracedSchema),
  entered_by: id,
  entered_by_name: z.string(),
  entered_at: instant,
  /** Set on a correction: the addendum that carries it. */
  addendum_id: id.nullable(),
});
export type ScoreEntry = z.infer<typeof scoreEntrySchema>;

export const sharedScoreSchema = scoreEntrySchema.pick({
  id: true,
  instrument_code: true,
  instrument_version: true,
  inputs: true,
  answered_by: true,
  result: true,
  entered_by_name: true,
});

declare module '../ledger/rows' {
  interface Rows {
    score_entries: ScoreEntry;
  }
}
