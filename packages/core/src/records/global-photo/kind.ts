import { slotKey, slotName } from '../../values/slots';
import { movedFrom, whereabouts } from '../photo/shots';
import { recordKind, STAYS } from '../ledger/kind';
import { globalPhotoSchema, sharedGlobalPhotoSchema } from './schema';
import { globalPhotoWrites } from './writes';

export const globalPhotoKind = recordKind('global_photos', {
  entity: 'global_photo',
  schema: globalPhotoSchema,
  references: { encounter_id: 'encounters' },
  writes: globalPhotoWrites,
  describe: (photo) => ({ title: `${slotName(photo)} photo` }),
  place: slotKey,
  signed: (photo) => [photo.angle_code, photo.label, photo.sha256, photo.superseded],
  refiling: {
    ...STAYS,
    arrive: (_ledger, photo, { slot, leaves, now }) =>
      slot || leaves
        ? { ...slot, moved_from: movedFrom(whereabouts(photo.encounter_id, slotKey(photo)), now) }
        : {},
  },
  strikable: true,
  shared: sharedGlobalPhotoSchema,
});
