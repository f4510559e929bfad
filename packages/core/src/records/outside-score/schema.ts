import { z } from 'zod';
import { date, inChart } from '../ledger/columns';

/** A total from before this record or from elsewhere. It has no inputs and no photos. */
export const outsideScoreSchema = z.object({
  ...inChart,
  instrument_code: z.string(),
  instrument_version: z.string(),
  date,
  result: z.number(),
  source: z.string(),
});
export type OutsideScore = z.infer<typeof outsideScoreSchema>;

declare module '../ledger/rows' {
  interface Rows {
    outside_scores: OutsideScore;
  }
}
