import { z } from 'zod';
import { idSchema, optionalNumber, requiredNumber } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import type { NumberRule } from '../../values/typedNumber';
import { draft, newInEncounter, noBody, routesOf, rule } from '../ledger/rule';
import { removeFromDraft } from '../ledger/refile';
import { insertCurrent } from '../ledger/rivals';

const routes = routesOf('density_entries');

const perCm2 = (...things: string[]): NumberRule['unit'] =>
  ['', ...things].flatMap((thing) => [`${thing}/cm2`, `${thing} per cm2`.trim(), thing]);

export const densityInput = z.object({
  hairs_per_cm2: requiredNumber({
    label: 'Hairs per cm²',
    min: 0,
    max: LIMITS.densityPerCm2,
    unit: perCm2('hairs'),
  }),
  fu_per_cm2: optionalNumber({
    label: 'Follicular units per cm²',
    min: 0,
    max: LIMITS.densityPerCm2,
    unit: perCm2('fu', 'units'),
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
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'density_entries', id),
  }),
};
