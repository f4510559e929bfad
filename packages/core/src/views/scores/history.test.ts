import { expect, it } from 'vitest';
import { conditionLine, treatmentLine } from '../..';
import { clinic, refusalOf } from '../../testing/clinic';

function patient() {
  const at = clinic();
  return { at, add: (kind, body) => at.create(kind, { patient_id: at.patient.id, ...body }) };
}
const OUTSIDE = { instrument_code: 'SALT', date: '2024-05-05', result: '90%', source: 'Letter' };
const OUTSIDE_BASELINE = {
  instrument_code: 'SALT',
  outside_date: '2023-05-05',
  outside_result: '72,5',
  outside_source: 'Notes',
};

it.each([
  ['2024-03', 'onset March 2024'],
  [' ٢٠٢٤ ', 'onset 2024'],
  ['1988', 'onset 1988'],
  [null, 'onset not recorded'],
])('takes the onset %j', (onset, words) => {
  expect(conditionLine(patient().add('condition.create', { name: 'Alopecia areata', onset }))).toBe(
    `Alopecia areata, ${words}`,
  );
});

it('records a treatment, and later its end', () => {
  const { at, add } = patient();
  const { id } = add('treatment.create', {
    name: 'Baricitinib',
    dose: '4 mg daily',
    start_date: '2026-01-06',
  });
  const line = () => treatmentLine(at.chart().treatments[0]);
  expect(line()).toBe('Baricitinib 4 mg daily, since 6 Jan 2026');
  at.write('treatment.update', id, { end_date: '2027-06-01', dose: '' });
  expect(line()).toBe('Baricitinib, 6 Jan 2026 to 1 Jun 2027');
  expect(refusalOf(() => at.write('treatment.update', id, { end_date: '2026-01-05' })).errors[0].field).toBe(
    'end_date',
  );
});

it.each([
  ['trend_label.create', { text: 'Biopsy' }, 'date'],
  ['outside_score.create', OUTSIDE, 'date'],
  ['baseline.choose', OUTSIDE_BASELINE, 'outside_date'],
  ['treatment.create', { name: 'Minoxidil' }, 'start_date'],
  ['condition.create', { name: 'Alopecia areata' }, 'onset'],
])('refuses %s before the birth or in the future, by field', (kind, body, field) => {
  for (const date of ['1988-02-01', '2027-02-01', '9999-12-31']) {
    const sent = { ...body, [field]: field === 'onset' ? date.slice(0, 7) : date };
    expect(refusalOf(() => patient().add(kind, sent)).errors).toMatchObject([{ field }]);
  }
});

it('keeps every outside score when another becomes the baseline, and reads "90%"', () => {
  const { at, add } = patient();
  const first = add('outside_score.create', OUTSIDE);
  add('baseline.choose', { instrument_code: 'SALT', outside_score_id: first.id });
  const choice = add('baseline.choose', OUTSIDE_BASELINE);
  expect(at.write('baseline.choose', choice.id, { patient_id: at.patient.id, ...OUTSIDE_BASELINE })).toEqual(
    [],
  );
  expect(at.chart().outside_scores.map(({ result }) => result)).toEqual([90, 72.5]);

  at.write('outside_score.delete', choice.outside_score_id);
  expect(at.chart()).toMatchObject({ baselines: [], outside_scores: [first] });
});
