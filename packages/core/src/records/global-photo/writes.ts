import { angleCodeSchema } from '../../values/angles';
import { idSchema } from '../../values/fields';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { draft, newInEncounter, noBody, routesOf, rule } from '../ledger/rule';
import { refile, removeFromDraft } from '../ledger/refile';
import { insertCurrent } from '../ledger/rivals';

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
    describe: () => ({ title: 'Refiled photo' }),
    apply({ ledger, id, body, now }) {
      const photo = ledger.get('global_photos', id);
      draft(ledger, photo.encounter_id);
      const target = draft(ledger, body.encounter_id ?? photo.encounter_id);
      const move = {
        target,
        angle: body.angle_code ?? photo.angle_code,
        leaves: target.id !== photo.encounter_id,
        now,
      };
      if (move.leaves || move.angle !== photo.angle_code) refile(ledger, 'global_photos', photo, move);
    },
  }),

  'global_photo.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'global_photos', id),
  }),
};
