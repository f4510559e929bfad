import { z } from 'zod';
import { id, inChart } from '../ledger/columns';

/** That a clinician looked at a home set, with what they wrote back. Each look is a record of its own. */
export const homeReviewSchema = z.object({
  ...inChart,
  /** The set's encounter, which this outlives. */
  set_id: id,
  /** Null where 0.1.0 kept no name. */
  author_name: z.string().nullable(),
  /** The reply, or nothing. */
  text: z.string(),
  /** The clinic still sees a withdrawn reply. */
  withdrawn: z.boolean(),
});
export type HomeReview = z.infer<typeof homeReviewSchema>;

export const sharedReplySchema = homeReviewSchema.pick({
  id: true,
  created_at: true,
  author_name: true,
  text: true,
});

declare module '../ledger/rows' {
  interface Rows {
    home_reviews: HomeReview;
  }
}
