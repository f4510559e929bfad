import { z } from 'zod';
import { exact } from '../../instruments/engine';
import { calendarDate, idSchema, line } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import { readNumber } from '../../values/typedNumber';
import { refuseImpossibleDate } from '../ledger/dates';
import { newInChart, noBody, routesOf, rule, type Step } from '../ledger/rule';
import { instrumentInput, usableInstrument } from '../score/instrument';
import type { OutsideScore } from './schema';

const routes = routesOf('outside_scores');

export const outsideScoreInput = instrumentInput.extend({
  patient_id: idSchema,
  date: calendarDate('Date'),
  result: z.union([z.number(), z.string().max(40)], 'Total must be a number.'),
  source: line('Source', LIMITS.shortText),
});
type Given = z.output<typeof outsideScoreInput>;
type Checked = Omit<OutsideScore, 'id' | 'practice_id' | 'created_at'>;

/** The total is read against the version that it was made with. `prefix` leads the names of refused fields. */
export function checkedOutsideScore(step: Step<unknown>, given: Given, prefix = ''): Checked {
  const { patient_id, date, source } = given;
  const {
    code,
    name,
    version,
    has_total,
    decimals,
    range_min: min,
    range_max: max,
    items,
  } = usableInstrument(step, given);
  if (!has_total) throw invalid({ field: 'instrument_code', message: `${name} has no total to record.` });
  const unit = items.every((item) => item.kind === 'number' && item.unit === '%') ? '%' : 'points';
  const { value, problem } = readNumber(given.result, { label: 'Total', min, max, unit });
  if (value == null) throw invalid({ field: `${prefix}result`, message: problem ?? 'Total is required.' });
  refuseImpossibleDate(step, patient_id, `${prefix}date`, 'Date', date);
  const result = exact(value).round(decimals).valueOf();
  return { patient_id, instrument_code: code, instrument_version: version, date, result, source };
}

export function repeatsOutsideScore(step: Step<unknown>, id: string, given: Given): boolean {
  const row = step.ledger.find('outside_scores', id);
  const checked = row && checkedOutsideScore(step, { instrument_version: row.instrument_version, ...given });
  return (
    !!checked && Object.entries(checked).every(([field, value]) => row[field as keyof Checked] === value)
  );
}

export const outsideScoreWrites = {
  'outside_score.create': rule({
    ...routes.create,
    permission: 'assess',
    body: outsideScoreInput,
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    repeats: (step) => repeatsOutsideScore(step, step.id, step.body),
    apply: (step) =>
      step.ledger.insert('outside_scores', {
        ...newInChart(step, step.body.patient_id),
        ...checkedOutsideScore(step, step.body),
      }),
  }),

  'outside_score.update': rule({
    ...routes.update,
    permission: 'assess',
    body: outsideScoreInput.omit({ patient_id: true, instrument_code: true }).partial(),
    apply(step) {
      const row = step.ledger.get('outside_scores', step.id);
      const {
        instrument_version = row.instrument_version,
        date = row.date,
        result = row.result,
        source = row.source,
      } = step.body;
      step.ledger.update(
        'outside_scores',
        row,
        checkedOutsideScore(step, { ...row, instrument_version, date, result, source }),
      );
    },
  }),

  /** If it was the baseline, the earliest signed clinic score is again. */
  'outside_score.delete': rule({
    ...routes.remove,
    permission: 'assess',
    body: noBody,
    apply({ ledger, id }) {
      for (const choice of ledger.where('baselines', (row) => row.outside_score_id === id))
        ledger.remove('baselines', choice.id);
      ledger.remove('outside_scores', ledger.get('outside_scores', id).id);
    },
  }),
};
