import { z } from 'zod';
import { id, instant } from '../ledger/columns';

export const uploadStateSchema = z.enum(['queued', 'uploading', 'stored', 'failed']);

/** All that is needed to show a photo. Width and height are upright, and null until the file is decoded. */
export const photoSchema = z.object({
  id,
  media_key: z.string().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  captured_at: instant,
  upload_state: uploadStateSchema,
});
export type Photo = z.infer<typeof photoSchema>;

/** A global photo's or close-up's own record. */
export const photoRecordSchema = photoSchema.extend({
  sha256: z.string(),
  /** The file had no time of its own, so `captured_at` is when it was added. */
  undated: z.boolean(),
  /** Where and when it was last refiled from, so that moving it back leaves the shots that it found. */
  moved_from: z.string().nullable(),
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
