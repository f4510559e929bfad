import { z } from 'zod';
import { inChart } from '../ledger/columns';

/**
 * What a home set is to hold beside its angles. The interval and the angles are on the patient. These are not, since
 * they hint at a condition and admins read the patient's row.
 */
export const homePlanSchema = z.object({
  ...inChart,
  /** Of the extra photos asked for. */
  labels: z.array(z.string()),
  /** The instruments whose patient-reported items the check-in asks. */
  instrument_codes: z.array(z.string()),
});
export type HomePlan = z.infer<typeof homePlanSchema>;

export const sharedHomePlanSchema = homePlanSchema.pick({ created_at: true, labels: true });

declare module '../ledger/rows' {
  interface Rows {
    home_plans: HomePlan;
  }
}
