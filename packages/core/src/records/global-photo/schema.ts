import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { inEncounter, supersedable } from '../ledger/columns';
import { photoSchema } from '../photo/schema';

export const globalPhotoSchema = photoSchema.extend({
  ...inEncounter,
  ...supersedable,
  angle_code: angleCodeSchema,
  sha256: z.string(),
  /** Who put it in this encounter. A home set's receipt shows only the patient's own. */
  origin: z.enum(['clinic', 'patient']),
});
export type GlobalPhoto = z.infer<typeof globalPhotoSchema>;

export const sharedGlobalPhotoSchema = photoSchema.extend({ angle_code: angleCodeSchema });

declare module '../ledger/rows' {
  interface Rows {
    global_photos: GlobalPhoto;
  }
}
