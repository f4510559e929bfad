import { z } from 'zod';
import { alignmentSchema } from '../../imaging/alignment';
import { id, inChart } from '../ledger/columns';

/** How one of a patient's photos lies on another. Both are global photos, or both are close-ups. */
export const photoAlignmentSchema = z.object({
  ...inChart,
  from_photo_id: id,
  to_photo_id: id,
  alignment: alignmentSchema,
  by_hand: z.boolean(),
});
export type PhotoAlignment = z.infer<typeof photoAlignmentSchema>;

export const sharedAlignmentSchema = photoAlignmentSchema.pick({
  from_photo_id: true,
  to_photo_id: true,
  alignment: true,
  by_hand: true,
});
export type AlignedPair = z.infer<typeof sharedAlignmentSchema>;

declare module '../ledger/rows' {
  interface Rows {
    alignments: PhotoAlignment;
  }
}
