import { z } from 'zod';
import { idSchema, line } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { plainDigits } from '../../values';
import { refuseImpossibleDate } from '../ledger/dates';
import { newInChart, removal, routesOf, rule, type Step } from '../ledger/rule';

const routes = routesOf('conditions');
const ONSET = 'Onset needs a year of four digits, with or without a month (2024 or 2024-03).';

const conditionInput = z.object({
  name: line('Condition', LIMITS.shortText),
  onset: z
    .string(ONSET)
    .max(20, { abort: true, error: ONSET })
    .overwrite((typed) => plainDigits(typed).trim())
    .regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/, ONSET)
    .nullish(),
});

/** A year or a month is possible if any day of it is. */
function refuseImpossibleOnset(
  step: Step<unknown>,
  patientId: string,
  onset: string | null | undefined,
): void {
  if (!onset) return;
  const { birth_date } = step.ledger.get('patients', patientId);
  const day = birth_date.startsWith(onset) ? birth_date : `${onset}-01-01`.slice(0, 10);
  refuseImpossibleDate(step, patientId, 'onset', 'Onset', day);
}

export const conditionWrites = {
  'condition.create': rule({
    ...routes.create,
    permission: 'assess',
    body: conditionInput.extend({ patient_id: idSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    apply(step) {
      const { patient_id, name, onset = null } = step.body;
      refuseImpossibleOnset(step, patient_id, onset);
      step.ledger.insert('conditions', { ...newInChart(step, patient_id), name, onset });
    },
  }),

  'condition.update': rule({
    ...routes.update,
    permission: 'assess',
    body: conditionInput.partial(),
    apply(step) {
      const { ledger, id, body } = step;
      const condition = ledger.get('conditions', id);
      refuseImpossibleOnset(step, condition.patient_id, body.onset);
      ledger.update('conditions', condition, body);
    },
  }),

  'condition.delete': removal('conditions', 'assess'),
};
