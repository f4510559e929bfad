import { ANGLES } from '../../values/angles';
import { recordKind, STAYS } from '../ledger/kind';
import { globalPhotoSchema, sharedGlobalPhotoSchema } from './schema';
import { globalPhotoWrites } from './writes';

export const globalPhotoKind = recordKind('global_photos', {
  entity: 'global_photo',
  schema: globalPhotoSchema,
  references: { encounter_id: 'encounters' },
  writes: globalPhotoWrites,
  describe: (photo) => ({ title: `${ANGLES[photo.angle_code].label} photo` }),
  place: (photo) => photo.angle_code,
  signed: (photo) => (photo.superseded ? undefined : [photo.angle_code, photo.sha256]),
  refiling: {
    ...STAYS,
    arrive: (_ledger, photo, { angle, leaves }) => ({
      angle_code: angle,
      origin: leaves ? 'clinic' : photo.origin,
    }),
  },
  strikable: true,
  shared: sharedGlobalPhotoSchema,
});
