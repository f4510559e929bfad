import { z } from 'zod';
import { id, inEncounter, instant, supersedable } from '../ledger/columns';

export const scoreEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  instrument_code: z.string(),
  instrument_version: z.string(),
  /** Answered items only. */
  inputs: z.record(z.string(), z.number()),
  /** Null while an item is blank, and for an instrument with no total. */
  result: z.number().nullable(),
  evidence_ids: z.array(id),
  evidence_by_item: z.record(z.string(), z.array(id)),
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
  result: true,
  entered_by_name: true,
});

declare module '../ledger/rows' {
  interface Rows {
    score_entries: ScoreEntry;
  }
}
