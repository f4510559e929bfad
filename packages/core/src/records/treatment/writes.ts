import { z } from 'zod';
import { calendarDate, idSchema, line } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import { refuseImpossibleDate } from '../ledger/dates';
import { newInChart, removal, routesOf, rule, type Step } from '../ledger/rule';
import type { Treatment } from './schema';

const routes = routesOf('treatments');

const treatmentInput = z.object({
  name: line('Treatment', LIMITS.shortText),
  /** Light and surgery have none. */
  dose: z
    .preprocess((typed) => (typed === '' ? null : typed), line('Dose', LIMITS.shortText).nullable())
    .transform((dose) => dose ?? '')
    .optional(),
  start_date: calendarDate('Start'),
  end_date: calendarDate('End').nullish(),
});

/** The end may lie ahead, since a course can have a planned length. */
function refuseImpossiblePeriod(
  step: Step<{ start_date?: string }>,
  { patient_id, start_date, end_date }: Treatment,
): void {
  if (step.body.start_date) refuseImpossibleDate(step, patient_id, 'start_date', 'Start', start_date);
  if (end_date && end_date < start_date)
    throw invalid({ field: 'end_date', message: 'End cannot be before the start.' });
}

export const treatmentWrites = {
  'treatment.create': rule({
    ...routes.create,
    permission: 'assess',
    body: treatmentInput.extend({ patient_id: idSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    apply(step) {
      const { patient_id, name, dose = '', start_date, end_date = null } = step.body;
      const treatment = { ...newInChart(step, patient_id), name, dose, start_date, end_date };
      refuseImpossiblePeriod(step, treatment);
      step.ledger.insert('treatments', treatment);
    },
  }),

  'treatment.update': rule({
    ...routes.update,
    permission: 'assess',
    body: treatmentInput.partial(),
    apply(step) {
      const { ledger, id, body } = step;
      ledger.update('treatments', ledger.get('treatments', id), body);
      refuseImpossiblePeriod(step, ledger.get('treatments', id));
    },
  }),

  'treatment.delete': removal('treatments', 'assess'),
};
