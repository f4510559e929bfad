import { z } from 'zod';
import { calendarDate, idSchema, line } from '../../values/fields';
import { exact } from '../../instruments/engine';
import { LIMITS } from '../../values/limits';
import type { BaselineChoice } from './schema';
import { invalid } from '../../values/refusal';
import { readNumber } from '../../values/typedNumber';
import { newInChart, removal, routesOf, rule, type Step } from '../ledger/rule';
import { instrumentInput, usableInstrument } from '../score/writes';

const baselineInput = instrumentInput.extend({
  patient_id: idSchema,
  score_id: idSchema.optional(),
  outside_date: calendarDate('Date').optional(),
  outside_result: z.union([z.number(), z.string().max(40)], 'Total must be a number.').optional(),
  outside_source: line('Source', LIMITS.shortText).optional(),
});

type BaselineStep = Step<z.output<typeof baselineInput>>;
type Chosen = Pick<
  BaselineChoice,
  'instrument_version' | 'score_id' | 'outside_date' | 'outside_result' | 'outside_source'
>;

function ownScore({ ledger, body }: BaselineStep, scoreId: string): Chosen {
  const score = ledger.find('score_entries', scoreId);
  const encounter = score && ledger.find('encounters', score.encounter_id);
  const counts =
    encounter?.patient_id === body.patient_id &&
    encounter.state === 'signed' &&
    encounter.source === 'clinic' &&
    ledger.where('addenda', (row) => row.in_error_id === scoreId || row.in_error_id === encounter.id)
      .length === 0;
  if (!counts || score?.instrument_code !== body.instrument_code || score.superseded)
    throw invalid({
      field: 'score_id',
      message: "A baseline must be one of this patient's signed clinic scores.",
    });
  const outside = { outside_date: null, outside_result: null, outside_source: null };
  return { ...outside, instrument_version: score.instrument_version, score_id: scoreId };
}

function outsideScore(step: BaselineStep): Chosen {
  const { outside_date, outside_result, outside_source } = step.body;
  const { version, has_total, decimals, range_min: min, range_max: max } = usableInstrument(step, step.body);
  if (!has_total)
    throw invalid({ field: 'instrument_code', message: 'Plain measurements have no total to record.' });
  const { value, problem } = readNumber(outside_result, { label: 'Total', min, max });
  if (value == null) throw invalid({ field: 'outside_result', message: problem ?? 'Total is required.' });
  if (!outside_date) throw invalid({ field: 'outside_date', message: 'Date is required.' });
  if (!outside_source) throw invalid({ field: 'outside_source', message: 'Source is required.' });
  const total = exact(value).round(decimals).valueOf();
  return { instrument_version: version, score_id: null, outside_date, outside_result: total, outside_source };
}

export const baselineWrites = {
  /** Replaces any earlier choice for the instrument. */
  'baseline.choose': rule({
    ...routesOf('baselines').create,
    permission: 'assess',
    body: baselineInput,
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    apply(step) {
      const { ledger, body } = step;
      const { patient_id, instrument_code } = body;
      const row = { ...newInChart(step, patient_id), instrument_code };
      const chosen = body.score_id ? ownScore(step, body.score_id) : outsideScore(step);
      const earlier = ledger.where(
        'baselines',
        (old) => old.patient_id === patient_id && old.instrument_code === instrument_code,
      );
      for (const old of earlier) ledger.remove('baselines', old.id);
      ledger.insert('baselines', { ...row, ...chosen });
    },
  }),

  'baseline.reset': removal('baselines', 'assess'),
};
