import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { id, inChart } from '../ledger/columns';

/** An angle, or the label of an extra photo. */
export const homeViewSchema = z.object({
  angle_code: angleCodeSchema.nullable(),
  label: z.string().nullable(),
});
export type HomeView = z.infer<typeof homeViewSchema>;

/** A clinician's request for some views of a home set to be taken again. With no views left, it is called off. */
export const retakeRequestSchema = z.object({
  ...inChart,
  /** The set's encounter, which this outlives. */
  set_id: id,
  /** Null, like the name, where 0.1.0 kept none. */
  author_id: id.nullable(),
  author_name: z.string().nullable(),
  views: z.array(homeViewSchema),
  reason: z.string(),
  /** The `seq` of the last set that had arrived. Only a later one answers the request. */
  after_seq: z.int(),
});
export type RetakeRequest = z.infer<typeof retakeRequestSchema>;

export const sharedRetakeSchema = retakeRequestSchema.pick({
  id: true,
  set_id: true,
  created_at: true,
  author_name: true,
  reason: true,
});

declare module '../ledger/rows' {
  interface Rows {
    retake_requests: RetakeRequest;
  }
}
