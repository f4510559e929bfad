import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { id, inChart } from '../ledger/columns';

export const siteSchema = z.object({
  ...inChart,
  label: z.string(),
  angle_code: angleCodeSchema,
  archived: z.boolean(),
  /** A merged site keeps its row, so that no signed close-up changes. */
  merged_into: id.nullable(),
  /** The sites that a refile made this one from, each with a hash of its patient and angle. Emptied at signing. */
  former_sites: z.array(z.object({ home: z.string(), id, label: z.string(), merged_into: id.nullable() })),
});
export type Site = z.infer<typeof siteSchema>;

declare module '../ledger/rows' {
  interface Rows {
    sites: Site;
  }
}
