import { z } from 'zod';
import { date, id, inChart, instant } from '../ledger/columns';

/**
 * That a set came from home, and what it held. Its content is an encounter, which the clinic may discard or move.
 * This record stays with the patient, so that their receipt can say what became of the set.
 */
export const homeSetSchema = z.object({
  ...inChart,
  /** The id of its encounter. */
  set_id: id,
  date,
  /** Its place among the patient's sets, in the order that the server received them. */
  seq: z.int(),
  sent_by: id.nullable(),
  photo_ids: z.array(id),
  /** The photos, or the whole encounter, that the clinic moved to another patient. */
  moved_ids: z.array(id),
  /** For a set that the clinic brought here from another patient: the set that it was sent as. */
  moved_from: id.nullable(),
  /** When the clinic last discarded it, or moved any of it away. */
  altered_at: instant.nullable(),
});
export type HomeSet = z.infer<typeof homeSetSchema>;

export const sharedHomeSetSchema = homeSetSchema.pick({
  date: true,
  seq: true,
  created_at: true,
  altered_at: true,
});

declare module '../ledger/rows' {
  interface Rows {
    home_sets: HomeSet;
  }
}
