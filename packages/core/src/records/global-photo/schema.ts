import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { inEncounter, supersedable } from '../ledger/columns';
import { photoRecordSchema, photoSchema } from '../photo/schema';

export const globalPhotoSchema = photoRecordSchema.extend({
  ...inEncounter,
  ...supersedable,
  /** Null for an extra photo, which has a label in its place. */
  angle_code: angleCodeSchema.nullable(),
  label: z.string().nullable(),
  /** Who took it. A home set's receipt shows only the patient's own. */
  origin: z.enum(['clinic', 'patient']),
});
export type GlobalPhoto = z.infer<typeof globalPhotoSchema>;

export const sharedGlobalPhotoSchema = photoSchema.extend(
  globalPhotoSchema.pick({ angle_code: true, label: true }).shape,
);

declare module '../ledger/rows' {
  interface Rows {
    global_photos: GlobalPhoto;
  }
}
