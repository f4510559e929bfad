import stringify from 'fast-json-stable-stringify';
import { z } from 'zod';
import { countedDensity, hairCountSchema, type Density } from '../../imaging/counting';
import { idSchema, optionalNumber, requiredNumber } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import type { NumberRule } from '../../values/typedNumber';
import { draft, newInEncounter, noBody, routesOf, rule } from '../ledger/rule';
import { removeFromDraft } from '../ledger/refile';
import { insertCurrent } from '../ledger/rivals';
import type { DensityEntry } from './schema';

const same = (a: object, b: object): boolean => stringify(a) === stringify(b);

const routes = routesOf('density_entries');

const perCm2 = (...things: string[]): NumberRule['unit'] =>
  ['', ...things].flatMap((thing) => [`${thing}/cm2`, `${thing} per cm2`.trim(), thing]);

const HAIRS = { label: 'Hairs per cm²', min: 0, max: LIMITS.densityPerCm2, unit: perCm2('hairs') };

/** The values as typed. */
export const densityInput = z.object({
  hairs_per_cm2: requiredNumber(HAIRS),
  fu_per_cm2: optionalNumber({
    label: 'Follicular units per cm²',
    min: 0,
    max: LIMITS.densityPerCm2,
    unit: perCm2('fu', 'units'),
  }).optional(),
  thin_pct: optionalNumber({ label: 'Thin hairs', min: 0, max: 100, unit: '%' }).optional(),
});

/** Typed values or a count. With a count, the values are worked out from it and any that were sent are ignored. */
const entryInput = densityInput
  .extend({ hairs_per_cm2: optionalNumber(HAIRS), count: hairCountSchema.nullable() })
  .partial();

type Values = Density & Pick<DensityEntry, 'count'>;

function refuseImpossible({ hairs_per_cm2: hairs, fu_per_cm2: units, thin_pct }: Density): void {
  if (hairs === null) throw invalid({ field: 'hairs_per_cm2', message: `${HAIRS.label} is required.` });
  if (units !== null && units > hairs) {
    const message = 'There cannot be more follicular units than hairs, since each unit has at least one.';
    throw invalid({ field: 'fu_per_cm2', message });
  }
  if (units === 0 && hairs > 0) {
    const message =
      'Hairs grow in follicular units, so this cannot be 0. Leave it empty if they were not counted.';
    throw invalid({ field: 'fu_per_cm2', message });
  }
  if (hairs === 0 && thin_pct)
    throw invalid({ field: 'thin_pct', message: 'With no hairs, none can be thin.' });
}

function valuesOf({ count, ...typed }: z.output<typeof entryInput>, before?: Values): Values {
  if (count) {
    const counted = countedDensity(count);
    if ((counted.hairs_per_cm2 ?? 0) > HAIRS.max) {
      const message = `This count gives more than ${HAIRS.max} hairs per cm². Check the frame and the calibration.`;
      throw invalid({ field: 'count', message });
    }
    return { ...counted, count };
  }
  const value = (field: keyof Density): number | null =>
    typed[field] === undefined ? (before?.[field] ?? null) : typed[field];
  const values = {
    hairs_per_cm2: value('hairs_per_cm2'),
    fu_per_cm2: value('fu_per_cm2'),
    thin_pct: value('thin_pct'),
  };
  // Marks stay only as long as the values are theirs.
  if (count === undefined && before?.count && same(values, countedDensity(before.count))) {
    return { ...values, count: before.count };
  }
  refuseImpossible(values);
  return { ...values, count: null };
}

export const densityWrites = {
  'density.create': rule({
    ...routes.create,
    permission: 'document',
    body: entryInput.extend({ closeup_id: idSchema }),
    refs: (body) => [{ table: 'close_ups', id: body.closeup_id }],
    repeats({ ledger, id, body }) {
      const entry = ledger.get('density_entries', id);
      return entry.closeup_id === body.closeup_id && same({ ...entry, ...valuesOf(body, entry) }, entry);
    },
    apply(step) {
      const { ledger, body } = step;
      const encounter = draft(ledger, ledger.get('close_ups', body.closeup_id).encounter_id);
      insertCurrent(ledger, 'density_entries', {
        ...newInEncounter(step, encounter),
        ...valuesOf(body),
        closeup_id: body.closeup_id,
      });
    },
  }),

  'density.update': rule({
    ...routes.update,
    permission: 'document',
    body: entryInput,
    apply({ ledger, id, body }) {
      const entry = ledger.get('density_entries', id);
      draft(ledger, entry.encounter_id);
      ledger.update('density_entries', entry, valuesOf(body, entry));
    },
  }),

  'density.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'density_entries', id),
  }),
};
