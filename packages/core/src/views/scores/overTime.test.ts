import { describe, expect, it } from 'vitest';
import {
  changeFromBaseline,
  chartTrends,
  resultOf,
  reviseDefinition,
  revisionInput,
  scoreAsText,
  trendOf,
  viewsOf,
} from '../..';
import { clinic, INSTRUMENTS, refusalOf } from '../../testing/clinic';
import { FFASS } from '../../instruments/definitions/ffass';
import { SALT } from '../../instruments/definitions/salt';

const baselineAt = (result, rest = {}) => ({
  kind: 'earliest',
  instrument_version: '1',
  date: '2026-01-06',
  score_id: 'baseline',
  result,
  ...rest,
});
const revise = (base, changes) =>
  reviseDefinition(base, revisionInput.parse({ reason: 'Checked against table 2', ...changes }), 'Test Lead');
const band = (grade, from, points = grade) => ({ grade, from, points });
const ZEROS = Object.fromEntries(FFASS.items.map(({ id }) => [id, 0]));

describe('change from baseline', () => {
  it.each([
    [68, 29.6, '−38.4 points', '56% below baseline (68.0)'],
    [20, 30, '+10.0 points', '50% above baseline (20.0)'],
    [0.3, 0.1, '−0.2 points', '67% below baseline (0.3)'],
    [40, 0, '−40.0 points', '100% below baseline (40.0)'],
    [100, 0.4, '−99.6 points', '99.6% below baseline (100.0)'],
    [80, 80.1, '+0.1 points', '0.13% above baseline (80.0)'],
    [0, 12, '+12.0 points', 'Above baseline (0.0)'],
    [12, 12, 'No change', 'Same as baseline (12.0)'],
  ])('from %s to %s reads "%s, %s"', (from, result, headline, detail) => {
    expect(changeFromBaseline(SALT, { result }, baselineAt(from))).toMatchObject({ headline, detail });
  });

  it('is not worked out across versions, nor for an unfinished entry', () => {
    const other = baselineAt(68, { instrument_version: '2' });
    expect(changeFromBaseline(SALT, { result: 20 }, other)).toMatchObject({
      headline: 'Not compared',
      points: null,
    });
    expect(changeFromBaseline(SALT, { result: null }, baselineAt(68))).toBeUndefined();
  });

  it('marks an outside baseline, and says "since" to a patient who cannot see the baseline', () => {
    const detail = (kind) => changeFromBaseline(SALT, { result: 20 }, baselineAt(40, { kind })).detail;
    expect(detail('outside')).toBe('50% below outside baseline (40.0)');
    expect(detail('first_shared')).toBe('50% lower since 6 Jan 2026 (40.0)');
  });
});

describe('a trend', () => {
  function twoVisits() {
    const practice = clinic();
    const first = practice.encounter('2026-01-06');
    practice.salt(first, { vertex: 80, right: 60, left: 60, posterior: 60 });
    practice.sign(first);
    const second = practice.encounter('2027-01-06');
    practice.salt(second, undefined, { evidence_by_item: { vertex: [practice.photo(second).id] } });
    return { practice, trend: () => chartTrends(practice.chart(), INSTRUMENTS)[0] };
  }

  it('marks drafts and outside scores, plots zero, and leaves unfinished totals out', () => {
    const { practice, trend } = twoVisits();
    practice.salt(practice.encounter('2026-06-01'), { vertex: 50 });
    practice.salt(practice.encounter('2026-09-01'), { vertex: 0, right: 0, left: 0, posterior: 0 });
    practice.create('baseline.choose', {
      patient_id: practice.patient.id,
      instrument_code: 'SALT',
      outside_date: '2025-03-01',
      outside_result: '90',
      outside_source: 'Referral letter',
    });
    const [total, eachView] = viewsOf(trend());
    expect(total).toMatchObject({ min: 0, max: 100 });
    expect(total.series[0].values.map(({ value, mark }) => [value, mark])).toEqual([
      [90, 'outside'],
      [68, 'signed'],
      [0, 'draft'],
      [29.6, 'draft'],
    ]);
    expect(eachView.series[0].values.map(({ value }) => value)).toEqual([80, 50, 0, 50]);
  });

  it('breaks the line of totals at a new version, but joins measured centimetres', () => {
    const versions = [FFASS, revise(FFASS, { points: { eyebrows: [0, 1, 2] } })];
    const visits = [0, 0, 1].map((which, index) => {
      const inputs = { ...ZEROS, frontal_cm: index };
      const { version } = versions[which];
      const score = { id: `${index}`, instrument_code: 'FFASS', instrument_version: version, inputs };
      const scores = [{ ...score, result: resultOf(versions[which], inputs) }];
      return { date: `202${index}-01-01`, source: 'clinic', state: 'signed', scores };
    });
    const views = viewsOf(trendOf('FFASS', visits, undefined, versions));
    expect(
      views.map(({ label, max, series }) => [label, max, series[0].values.map(({ joined }) => joined)]),
    ).toEqual([
      ['Total', 26, [false, true, false]],
      ['Sub-scores', 22, [false, true, false]],
      ['Centimetres', 20, [false, true, true]],
    ]);
  });

  it('gives a score as text with its inputs, its change and the note', () => {
    const trend = twoVisits().trend();
    expect(scoreAsText(trend.points[1], trend).split('\n')).toEqual([
      'SALT: 29.6 of 100',
      '6 Jan 2027 (draft), rated by Test Clinician',
      '- Vertex: 50%',
      '- Right: 20%',
      '- Left: 20%',
      '- Posterior: 10%',
      'Working: 0.40 × 50 + 0.18 × 20 + 0.18 × 20 + 0.24 × 10 = 29.6',
      'Change: −38.4 points, 56% below baseline (68.0) of 6 Jan 2026',
      'Severity of Alopecia Tool, version 1; 1 supporting photo',
      'For documentation only; not a diagnosis or treatment recommendation.',
    ]);
  });
});

describe('a correction to a definition', () => {
  it('makes the next version with a new range, and leaves the old one alone', () => {
    const next = revise(FFASS, {
      points: { eyebrows: ['0', ' 1,5 ', '7 / 2'] },
      bands: { frontal_cm: [band(1, 0, 2), band(2, '1,5 cm', 4)] },
    });
    expect(next).toMatchObject({ version: '2', verification: 'corrected', range_min: 2, range_max: 21.5 });
    expect(next.verification_note).toMatch(
      /^Test Lead corrected version 1 \(Frontal recession; Eyebrow loss\)[^]*unverified/,
    );
    const inputs = { ...ZEROS, frontal_cm: 1.2, eyebrows: 1 };
    expect([resultOf(next, inputs), resultOf(FFASS, inputs)]).toEqual([3.5, 4.5]);
  });

  it.each([
    [{ points: { eyebrows: [0, 'half', 1] } }, 'Eyebrow loss, Partial'],
    [{ points: { eyebrows: [0, -1, 1] } }, 'Eyebrow loss, Partial'],
    [{ points: { eyebrows: [0, '1/0', 1] } }, 'Eyebrow loss, Partial'],
    [{ points: { eyebrows: [0, 1] } }, 'each of its 3 answers'],
    [{ points: { lashes: [0] } }, 'no item "lashes"'],
    [{ points: { eyebrows: [0, '0.50', 1] } }, 'Change at least one'],
    [{ bands: { frontal_cm: [band(1, 1)] } }, 'must start at 0'],
    [{ bands: { frontal_cm: [band(0, 0), band(1, 3), band(2, 2)] } }, 'grade 2 must start above grade 1'],
    [{ bands: { frontal_cm: [band(0, 0), band(1, 30)] } }, 'from 0 to 20'],
  ])('refuses %j', (changes, message) => {
    expect(refusalOf(() => revise(FFASS, changes)).message).toContain(message);
  });

  it('is refused for SALT', () => {
    expect(refusalOf(() => revise(SALT, {})).message).toBe('SALT is fixed and cannot be corrected.');
  });
});
