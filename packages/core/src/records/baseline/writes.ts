import type { z } from 'zod';
import { idSchema } from '../../values/fields';
import { derivedId } from '../../values/hash';
import { invalid } from '../../values/refusal';
import { newInChart, removal, routesOf, rule, type Step } from '../ledger/rule';
import { checkedOutsideScore, outsideScoreInput, repeatsOutsideScore } from '../outside-score/writes';
import { instrumentInput } from '../score/instrument';

const { date, result, source } = outsideScoreInput.shape;

/** Names a clinic score, names an outside score, or records an outside score and chooses it at once. */
const baselineInput = instrumentInput.extend({
  patient_id: idSchema,
  score_id: idSchema.nullish(),
  outside_score_id: idSchema.nullish(),
  outside_date: date.optional(),
  outside_result: result.optional(),
  outside_source: source.optional(),
});

type BaselineStep = Step<z.output<typeof baselineInput>>;

function refuseUnfit({ ledger, body }: BaselineStep, scoreId: string): void {
  const score = ledger.find('score_entries', scoreId);
  const encounter = score && ledger.find('encounters', score.encounter_id);
  const counts =
    encounter?.patient_id === body.patient_id &&
    encounter.state === 'signed' &&
    encounter.source === 'clinic' &&
    ledger.where('addenda', (row) => row.in_error_id === scoreId || row.in_error_id === encounter.id)
      .length === 0;
  if (!counts || score?.instrument_code !== body.instrument_code || score.superseded || !score.rated)
    throw invalid({
      field: 'score_id',
      message: "A baseline must be one of this patient's signed clinic scores.",
    });
}

function outsideScoreIn({ body }: BaselineStep): z.output<typeof outsideScoreInput> {
  const { outside_date, outside_result = '', outside_source } = body;
  if (!outside_date) throw invalid({ field: 'outside_date', message: 'Date is required.' });
  if (!outside_source) throw invalid({ field: 'outside_source', message: 'Source is required.' });
  return { ...body, date: outside_date, result: outside_result, source: outside_source };
}

function outsideScoreId(step: BaselineStep): string {
  const { ledger, body } = step;
  if (!body.outside_score_id) {
    const id = derivedId(step.id, 'outside score');
    const checked = checkedOutsideScore(step, outsideScoreIn(step), 'outside_');
    if (!repeatsOutsideScore(step, id, checked))
      ledger.insert('outside_scores', { ...newInChart(step, body.patient_id), ...checked, id });
    return id;
  }
  const outside = ledger.find('outside_scores', body.outside_score_id);
  if (outside?.patient_id === body.patient_id && outside.instrument_code === body.instrument_code)
    return outside.id;
  throw invalid({
    field: 'outside_score_id',
    message: "That is not one of this patient's outside scores on this instrument.",
  });
}

export const baselineWrites = {
  /** Replaces any earlier choice for the instrument. No score is removed with it. */
  'baseline.choose': rule({
    ...routesOf('baselines').create,
    permission: 'assess',
    body: baselineInput,
    refs: ({ patient_id, outside_score_id }) => [
      { table: 'patients', id: patient_id },
      ...(outside_score_id ? [{ table: 'outside_scores' as const, id: outside_score_id }] : []),
    ],
    repeats(step) {
      const { ledger, id, body } = step;
      const row = ledger.get('baselines', id);
      if (row.patient_id !== body.patient_id || row.instrument_code !== body.instrument_code) return false;
      const named = body.score_id ?? body.outside_score_id;
      if (named) return named === (row.score_id ?? row.outside_score_id);
      return repeatsOutsideScore(step, row.outside_score_id ?? '', outsideScoreIn(step));
    },
    apply(step) {
      const { ledger, body } = step;
      const { patient_id, instrument_code, score_id = null } = body;
      const row = { ...newInChart(step, patient_id), instrument_code, score_id };
      if (score_id) refuseUnfit(step, score_id);
      const outside_score_id = score_id ? null : outsideScoreId(step);
      const earlier = ledger.where(
        'baselines',
        (old) => old.patient_id === patient_id && old.instrument_code === instrument_code,
      );
      for (const old of earlier) ledger.remove('baselines', old.id);
      ledger.insert('baselines', { ...row, outside_score_id });
    },
  }),

  'baseline.reset': removal('baselines', 'assess'),
};
