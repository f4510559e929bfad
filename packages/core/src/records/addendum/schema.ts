import { z } from 'zod';
import { id, inEncounter } from '../ledger/columns';

export const addendumSchema = z.object({
  ...inEncounter,
  author_id: id,
  author_name: z.string(),
  text: z.string(),
  /** The score, photo, close-up or encounter that it marks "entered in error". */
  in_error_id: id.nullable(),
});
export type Addendum = z.infer<typeof addendumSchema>;

declare module '../ledger/rows' {
  interface Rows {
    addenda: Addendum;
  }
}
