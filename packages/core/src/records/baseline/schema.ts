import { z } from 'zod';
import { date, id, inChart } from '../ledger/columns';

/** A clinician's choice of baseline: one of the patient's scores, or else a score from outside. */
export const baselineChoiceSchema = z.object({
  ...inChart,
  instrument_code: z.string(),
  instrument_version: z.string(),
  score_id: id.nullable(),
  outside_date: date.nullable(),
  outside_result: z.number().nullable(),
  outside_source: z.string().nullable(),
});
export type BaselineChoice = z.infer<typeof baselineChoiceSchema>;

declare module '../ledger/rows' {
  interface Rows {
    baselines: BaselineChoice;
  }
}
