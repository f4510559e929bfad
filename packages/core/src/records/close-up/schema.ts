import { z } from 'zod';
import { id, inEncounter, supersedable } from '../ledger/columns';
import { photoRecordSchema, photoSchema } from '../photo/schema';

export const closeUpSchema = photoRecordSchema.extend({
  ...inEncounter,
  ...supersedable,
  site_id: id,
  /** Null once the photo it was pinned to is deleted, or has moved without it. */
  global_photo_id: id.nullable(),
  x: z.number(),
  y: z.number(),
  magnification: z.int().nullable(),
  device_note: z.string(),
  /** The site's label at signing. */
  signed_label: z.string().nullable(),
});
export type CloseUp = z.infer<typeof closeUpSchema>;

export const sharedCloseUpSchema = photoSchema.extend(
  closeUpSchema.pick({ site_id: true, global_photo_id: true, x: true, y: true, magnification: true }).shape,
);

declare module '../ledger/rows' {
  interface Rows {
    close_ups: CloseUp;
  }
}
