import { angleCodeSchema } from '../angles';
import { idSchema } from '../fields';
import { awaitingBytes, dropEvidence, photoFileInput } from './photoFile';
import { refilePhoto } from './refile';
import { draft, newInEncounter, noBody, routesOf, rule } from './rule';
import { insertCurrent, removeRival } from './supersede';

const routes = routesOf('global_photos');
const globalPhotoInput = photoFileInput.extend({ encounter_id: idSchema, angle_code: angleCodeSchema });

export const globalPhotoWrites = {
  'global_photo.create': rule({
    ...routes.create,
    permission: 'document',
    body: globalPhotoInput,
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }],
    apply(step) {
      const { ledger, body, now } = step;
      insertCurrent(ledger, 'global_photos', {
        ...newInEncounter(step, draft(ledger, body.encounter_id)),
        ...awaitingBytes(body, now),
        angle_code: body.angle_code,
        origin: 'clinic',
      });
    },
  }),

  /** Moves a photo, with its pins, to another angle or another draft, which may be another patient's. */
  'global_photo.refile': rule({
    ...routes.update,
    permission: 'document',
    body: globalPhotoInput.pick({ encounter_id: true, angle_code: true }).partial(),
    refs: (body) => (body.encounter_id ? [{ table: 'encounters', id: body.encounter_id }] : []),
    apply({ ledger, id, body, now }) {
      const photo = ledger.get('global_photos', id);
      draft(ledger, photo.encounter_id);
      const target = draft(ledger, body.encounter_id ?? photo.encounter_id);
      refilePhoto(ledger, photo, target, body.angle_code ?? photo.angle_code, now);
    },
  }),

  'global_photo.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply({ ledger, id }) {
      removeRival(ledger, 'global_photos', id);
      for (const closeUp of ledger.where('close_ups', (row) => row.global_photo_id === id)) {
        ledger.update('close_ups', closeUp, { global_photo_id: null });
      }
      dropEvidence(ledger, id);
    },
  }),
};
