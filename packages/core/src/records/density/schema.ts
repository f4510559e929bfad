import { z } from 'zod';
import { hairCountSchema } from '../../imaging/counting';
import { id, inEncounter, supersedable } from '../ledger/columns';

export const densityEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  closeup_id: id,
  /** Null only for a count on a close-up with no calibration. */
  hairs_per_cm2: z.number().nullable(),
  fu_per_cm2: z.number().nullable(),
  thin_pct: z.number().nullable(),
  /** The marks and the scale that the values come from. Null when they were typed. */
  count: hairCountSchema.nullable(),
});
export type DensityEntry = z.infer<typeof densityEntrySchema>;

declare module '../ledger/rows' {
  interface Rows {
    density_entries: DensityEntry;
  }
}
