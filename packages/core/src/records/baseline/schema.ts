import { z } from 'zod';
import { id, inChart } from '../ledger/columns';

/** A clinician's choice of baseline: one of the patient's scores, or else a score from outside. */
export const baselineChoiceSchema = z.object({
  ...inChart,
  instrument_code: z.string(),
  score_id: id.nullable(),
  outside_score_id: id.nullable(),
});
export type BaselineChoice = z.infer<typeof baselineChoiceSchema>;

declare module '../ledger/rows' {
  interface Rows {
    baselines: BaselineChoice;
  }
}
