import { z } from 'zod';
import { date, inChart } from '../ledger/columns';

/** One course at one dose, which scores are read against. */
export const treatmentSchema = z.object({
  ...inChart,
  name: z.string(),
  dose: z.string(),
  start_date: date,
  /** Null while it goes on. */
  end_date: date.nullable(),
});
export type Treatment = z.infer<typeof treatmentSchema>;

declare module '../ledger/rows' {
  interface Rows {
    treatments: Treatment;
  }
}
