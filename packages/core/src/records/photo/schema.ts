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
