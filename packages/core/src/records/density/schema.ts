import { z } from 'zod';
import { id, inEncounter, supersedable } from '../ledger/columns';

export const densityEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  closeup_id: id,
  hairs_per_cm2: z.number(),
  fu_per_cm2: z.number().nullable(),
  thin_pct: z.number().nullable(),
});
export type DensityEntry = z.infer<typeof densityEntrySchema>;

declare module '../ledger/rows' {
  interface Rows {
    density_entries: DensityEntry;
  }
}
