import { z } from 'zod';
import { freeText, idSchema, optionalNumber } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import type { CloseUp } from './schema';
import type { Rows } from '../ledger/rows';
import { angleCodeSchema } from '../../values/angles';
import { shotsToMove, whereabouts, withIdsInput } from '../photo/shots';
import { movingSites, siteIdAfterMove } from '../site/move';
import { invalid } from '../../values/refusal';
import type { Ledger } from '../ledger/ledger';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { draft, newInEncounter, noBody, routesOf, rule, type Ref } from '../ledger/rule';
import { addSite, removeSiteIfUnused, siteLabelInput } from '../site/writes';
import { dropChangedScale } from '../density/scale';
import { moving, refile, removeFromDraft } from '../ledger/refile';
import { insertCurrent, makingCurrent, settle } from '../ledger/rivals';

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

function refuseStrayPin(
  ledger: Ledger,
  encounter: Rows['encounters'],
  siteId: string,
  photoId: string | null,
): void {
  const site = ledger.get('sites', siteId);
  if (site.patient_id !== encounter.patient_id) {
    throw invalid({ field: 'site_id', message: "The site is not one of this patient's." });
  }
  if (photoId === null) return;
  const photo = ledger.get('global_photos', photoId);
  if (photo.encounter_id !== encounter.id) {
    throw invalid({
      field: 'global_photo_id',
      message: 'The photo that it is pinned on is not in this encounter. It may have been refiled.',
    });
  }
  if (photo.angle_code !== site.angle_code) {
    throw invalid({
      field: 'site_id',
      message: "The photo that it is pinned on is not on its site's angle. It may have been refiled.",
    });
  }
}

/** A close-up is never lost with its photo. Parted from it by a move or a deletion, it stays, unplaced. */
export function unpinIfApart(ledger: Ledger, closeUp: CloseUp): void {
  const photo = closeUp.global_photo_id ? ledger.find('global_photos', closeUp.global_photo_id) : undefined;
  const together =
    photo?.encounter_id === closeUp.encounter_id &&
    photo.angle_code === ledger.get('sites', closeUp.site_id).angle_code;
  if (!together) ledger.update('close_ups', closeUp, { global_photo_id: null });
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
      /** Makes the site too unless it exists, so that a refused close-up leaves no empty one behind. */
      new_site: z.object({ label: siteLabelInput, angle_code: angleCodeSchema }).optional(),
    }),
    refs: ({ encounter_id, site_id, global_photo_id, new_site }) => [
      { table: 'encounters', id: encounter_id },
      ...pinRefs({ site_id: new_site ? undefined : site_id, global_photo_id }),
    ],
    apply(step) {
      const { ledger, now } = step;
      const { new_site, ...body } = step.body;
      const encounter = draft(ledger, body.encounter_id);
      if (new_site && !ledger.find('sites', body.site_id)) {
        addSite({ ...step, id: body.site_id }, { ...new_site, patient_id: encounter.patient_id });
      }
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
      dropChangedScale(ledger, closeUp);
    },
  }),

  /** Moves a close-up, with its other shots and its density, to another site or draft, which may be another patient's. */
  'close_up.refile': rule({
    ...routes.act('refile'),
    permission: 'document',
    body: z.object({
      encounter_id: idSchema.optional(),
      site_id: idSchema.optional(),
      with_ids: withIdsInput,
    }),
    refs: ({ encounter_id, site_id }) => [
      ...(encounter_id ? [{ table: 'encounters', id: encounter_id } as const] : []),
      ...pinRefs({ site_id }),
    ],
    describe: () => ({ title: 'Refiled close-up' }),
    apply({ ledger, id, body: { encounter_id, site_id, with_ids }, now }) {
      const closeUp = ledger.get('close_ups', id);
      draft(ledger, closeUp.encounter_id);
      const target = draft(ledger, encounter_id ?? closeUp.encounter_id);
      if (site_id) refuseStrayPin(ledger, target, site_id, null);
      const site = ledger.get('sites', closeUp.site_id);
      const destination = whereabouts(target.id, site_id ?? siteIdAfterMove(site, target, site.angle_code));
      const here = (row: CloseUp): string => whereabouts(row.encounter_id, row.site_id);
      if (destination === here(closeUp)) return;
      const shots = ledger.where('close_ups', (row) => here(row) === here(closeUp));
      const move = { target, site_id, leaves: target.id !== closeUp.encounter_id, now };
      const going = moving('close_ups', shotsToMove(closeUp, shots, destination, with_ids), move);
      movingSites(ledger, () => refile(ledger, going));
    },
  }),

  'close_up.make_current': makingCurrent('close_ups'),

  'close_up.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'close_ups', id),
  }),
};
