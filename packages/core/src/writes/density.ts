import { z } from 'zod';
import { idSchema, optionalNumber, requiredNumber } from '../fields';
import { LIMITS } from '../limits';
import { draft, newInEncounter, noBody, routesOf, rule } from './rule';
import { insertCurrent, settle } from './supersede';

const routes = routesOf('density_entries');

export const densityInput = z.object({
  hairs_per_cm2: requiredNumber({ label: 'Hairs per cm²', min: 0, max: LIMITS.densityPerCm2 }),
  fu_per_cm2: optionalNumber({
    label: 'Follicular units per cm²',
    min: 0,
    max: LIMITS.densityPerCm2,
  }).optional(),
  thin_pct: optionalNumber({ label: 'Thin hairs', min: 0, max: 100, unit: '%' }).optional(),
});

export const densityWrites = {
  'density.create': rule({
    ...routes.create,
    permission: 'document',
    body: densityInput.extend({ closeup_id: idSchema }),
    refs: (body) => [{ table: 'close_ups', id: body.closeup_id }],
    apply(step) {
      const { ledger, body } = step;
      const encounter = draft(ledger, ledger.get('close_ups', body.closeup_id).encounter_id);
      insertCurrent(ledger, 'density_entries', {
        ...body,
        ...newInEncounter(step, encounter),
        fu_per_cm2: body.fu_per_cm2 ?? null,
        thin_pct: body.thin_pct ?? null,
      });
    },
  }),

  'density.update': rule({
    ...routes.update,
    permission: 'document',
    body: densityInput.partial(),
    apply({ ledger, id, body }) {
      const entry = ledger.get('density_entries', id);
      draft(ledger, entry.encounter_id);
      ledger.update('density_entries', entry, body);
    },
  }),

  'density.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply({ ledger, id }) {
      const encounter = draft(ledger, ledger.get('density_entries', id).encounter_id);
      ledger.remove('density_entries', id);
      settle(ledger, 'density_entries', encounter.id);
    },
  }),
};
