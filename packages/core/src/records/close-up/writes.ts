import { z } from 'zod';
import { freeText, idSchema, optionalNumber } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import type { CloseUp } from './schema';
import type { Encounter } from '../encounter/schema';
import { invalid } from '../../values/refusal';
import type { Ledger } from '../ledger/ledger';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { draft, newInEncounter, noBody, routesOf, rule, type Ref } from '../ledger/rule';
import { removeSiteIfUnused } from '../site/writes';
import { removeFromDraft } from '../ledger/refile';
import { insertCurrent, settle } from '../ledger/rivals';

const routes = routesOf('close_ups');
const fraction = (axis: string): z.ZodNumber =>
  z.number(`${axis} must be a fraction from 0 to 1.`).min(0).max(1);
const pinInput = z.object({
  site_id: idSchema,
  global_photo_id: idSchema,
  x: fraction('x'),
  y: fraction('y'),
});

export const closeUpDetailsInput = z
  .object({
    magnification: optionalNumber({
      label: 'Magnification',
      min: 1,
      max: 1000,
      unit: ['x', '×'],
      whole: true,
    }),
    device_note: freeText('Device note', LIMITS.shortText).trim(),
  })
  .partial();

type Pin = Partial<Pick<CloseUp, 'site_id' | 'global_photo_id'>>;

function pinRefs({ site_id, global_photo_id }: Pin): Ref[] {
  return [
    ...(site_id ? [{ table: 'sites', id: site_id } as const] : []),
    ...(global_photo_id ? [{ table: 'global_photos', id: global_photo_id } as const] : []),
  ];
}

function refuseStrayPin(ledger: Ledger, encounter: Encounter, siteId: string, photoId: string | null): void {
  const site = ledger.get('sites', siteId);
  if (site.patient_id !== encounter.patient_id) {
    throw invalid({ field: 'site_id', message: "The site is not one of this patient's." });
  }
  if (photoId === null) return;
  const photo = ledger.get('global_photos', photoId);
  if (photo.encounter_id !== encounter.id) {
    throw invalid({ field: 'global_photo_id', message: 'The global photo is not in this encounter.' });
  }
  if (photo.angle_code !== site.angle_code) {
    throw invalid({ field: 'site_id', message: 'The site is on another angle than the global photo.' });
  }
}

export const closeUpWrites = {
  'close_up.create': rule({
    ...routes.create,
    permission: 'document',
    body: photoFileInput.extend({
      encounter_id: idSchema,
      ...pinInput.shape,
      ...closeUpDetailsInput.shape,
      /** Null for one whose global photo is gone: it is stored unplaced. */
      global_photo_id: idSchema.nullable(),
    }),
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }, ...pinRefs(body)],
    apply(step) {
      const { ledger, body, now } = step;
      const encounter = draft(ledger, body.encounter_id);
      refuseStrayPin(ledger, encounter, body.site_id, body.global_photo_id);
      insertCurrent(ledger, 'close_ups', {
        ...body,
        ...newInEncounter(step, encounter),
        ...awaitingBytes(body, now),
        magnification: body.magnification ?? null,
        device_note: body.device_note ?? '',
        signed_label: null,
      });
    },
  }),

  'close_up.update': rule({
    ...routes.update,
    permission: 'document',
    body: pinInput.partial().extend(closeUpDetailsInput.shape),
    refs: pinRefs,
    apply({ ledger, id, body }) {
      const closeUp = ledger.get('close_ups', id);
      const encounter = draft(ledger, closeUp.encounter_id);
      refuseStrayPin(
        ledger,
        encounter,
        body.site_id ?? closeUp.site_id,
        body.global_photo_id ?? closeUp.global_photo_id,
      );
      ledger.update('close_ups', closeUp, body);
      settle(ledger, 'close_ups', encounter.id);
      removeSiteIfUnused(ledger, closeUp.site_id);
    },
  }),

  'close_up.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'close_ups', id),
  }),
};
