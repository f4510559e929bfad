import { z } from 'zod';
import { inChart } from '../ledger/columns';

/** What a clinician says the patient has. The app never infers one. */
export const conditionSchema = z.object({
  ...inChart,
  name: z.string(),
  /** When this episode began: a year (`2024`) or a month (`2024-03`). */
  onset: z.string().nullable(),
});
export type Condition = z.infer<typeof conditionSchema>;

declare module '../ledger/rows' {
  interface Rows {
    conditions: Condition;
  }
}
