import { describe, expect, it } from 'vitest';
import {
  baselineNote,
  changeFromBaseline,
  chartTrends,
  counterpartOf,
  entrySummary,
  lastScoreBefore,
  layOutChart,
  pairedEvidence,
  resultOf,
  reviseDefinition,
  revisionInput,
  scoreAsText,
  sharedBaselines,
  sharedTrends,
  totalInWords,
  viewsOf,
  visitsOf,
} from '../..';
import { FFASS } from '../../instruments/definitions/ffass';
import { SALT } from '../../instruments/definitions/salt';
import { clinic, INSTRUMENTS } from '../../testing/clinic';

const baselineAt = (result, rest = {}) => ({
  kind: 'earliest',
  instrument_version: '1',
  date: '2026-01-06',
  score_id: 'baseline',
  inputs: null,
  result,
  ...rest,
});
const later = (result) => ({ result, date: '2026-06-01' });
const everywhere = (percent) => ({ vertex: percent, right: percent, left: percent, posterior: percent });
const ZEROS = Object.fromEntries(FFASS.items.map(({ id }) => [id, 0]));
const REVISED = reviseDefinition(
  FFASS,
  revisionInput.parse({ reason: 'Table 2', points: { eyebrows: [0, 1, 2] } }),
  'Test Lead',
);

/** A patient with a signed score each year from 2022. */
function history(allInputs, instrument_code = 'SALT') {
  const at = clinic();
  const named = { patient_id: at.patient.id, instrument_code };
  const scores = allInputs.map((inputs, index) => {
    const encounter = at.encounter(`${2022 + index}-01-06`);
    const evidence_ids = [at.photo(encounter).id];
    const score = at.create('score.create', {
      encounter_id: encounter.id,
      instrument_code,
      inputs,
      evidence_ids,
    });
    at.sign(encounter);
    return score;
  });
  const trend = () => chartTrends(at.chart(), INSTRUMENTS)[0];
  return {
    at,
    scores,
    trend,
    choose: (body) => at.create('baseline.choose', { ...named, ...body }),
    outside: (date, result) =>
      at.create('outside_score.create', { ...named, date, result, source: 'Letter' }),
    strike: ({ id, encounter_id }, inputs) =>
      at.create('addendum.create', {
        encounter_id,
        text: 'Wrong',
        in_error_id: id,
        correction: inputs && { id: at.newId(), inputs },
      }),
    details: ({ points, baseline } = trend()) =>
      points.map(({ definition, score }) => changeFromBaseline(definition, score, baseline)?.detail),
  };
}

describe('change from baseline', () => {
  it.each([
    [68, 29.6, '−38.4 points', '56.4% below baseline (68.0)'],
    [80, 40.4, '−39.6 points', '49.5% below baseline (80.0)'],
    [80.1, 40.1, '−40.0 points', '49.9% below baseline (80.1)'],
    [20, 30, '+10.0 points', '50.0% above baseline (20.0)'],
    [0.3, 0.1, '−0.2 points', '66.6% below baseline (0.3)'],
    [0.3, 0.5, '+0.2 points', '66.6% above baseline (0.3)'],
    [40, 0, '−40.0 points', '100.0% below baseline (40.0)'],
    [0, 12, '+12.0 points', 'Above baseline (0.0)'],
    [12, 12, 'No change', 'Same as baseline (12.0)'],
  ])('from %s to %s reads "%s, %s"', (from, result, headline, detail) => {
    expect(changeFromBaseline(SALT, later(result), baselineAt(from))).toMatchObject({ headline, detail });
  });

  it('works the baseline out again under a later version, which an outside total does not allow', () => {
    const baseline = baselineAt(1, { inputs: { ...ZEROS, eyebrows: 2 } });
    expect(changeFromBaseline(REVISED, later(3), baseline)).toMatchObject({
      base: 2,
      points: 1,
      detail: '50.0% above baseline (2.0, worked out again under version 1.1)',
    });
    expect(changeFromBaseline(REVISED, later(3), baselineAt(1, { kind: 'outside' }))).toMatchObject({
      headline: 'Not compared',
      points: null,
    });
  });

  it('is not worked out for an unfinished entry', () => {
    expect(changeFromBaseline(SALT, later(null), baselineAt(68))).toBeUndefined();
  });

  it('marks an outside baseline, and says "since" to a patient who cannot see the baseline', () => {
    const detail = (kind) => changeFromBaseline(SALT, later(20), baselineAt(40, { kind })).detail;
    expect(detail('outside')).toBe('50.0% below outside baseline (40.0)');
    expect(detail('first_shared')).toBe('50.0% lower since 6 Jan 2026 (40.0)');
  });
});

describe('a chosen baseline', () => {
  const FOUR = [40, 80, 54, 30.2].map(everywhere);

  it('follows its corrections, for the patient too, and gives earlier visits no change', () => {
    const { at, scores, choose, strike, details, trend } = history(FOUR);
    choose({ score_id: scores[1].id });
    strike(scores[1], everywhere(81));
    strike(at.chart().score_entries.at(-1), everywhere(82));
    const expected = [
      undefined,
      'Change is measured from this score',
      '34.1% below baseline (82.0)',
      '63.1% below baseline (82.0)',
    ];
    expect(details()).toEqual(expected);
    expect(counterpartOf(trend().points[0], trend())).toBeUndefined();
    const visits = visitsOf(at.chart());
    const baselines = sharedBaselines(at.chart(), visits, [SALT]);
    expect(details(sharedTrends({ visits, baselines, definitions: [SALT] })[0])).toEqual(expected);
  });

  it('says that it has changed when it is struck with no correction', () => {
    const { scores, choose, strike, trend } = history(FOUR);
    choose({ score_id: scores[1].id });
    expect(baselineNote(trend().baseline)).toBeUndefined();
    strike(scores[1]);
    expect(trend().baseline).toMatchObject({ kind: 'earliest', result: 40 });
    expect(scoreAsText(trend().points[1], trend())).toContain('The baseline has changed');
  });

  it('is offered as the last score up to the day that a treatment starts', () => {
    const { scores, outside, trend } = history(FOUR);
    const letter = outside('2021-05-01', 10);
    const before = (start_date) => lastScoreBefore(trend(), { start_date });
    expect(before('2023-01-06').score_id).toBe(scores[1].id);
    expect(before('2023-01-05').score_id).toBe(scores[0].id);
    expect(before('2021-06-01').outside_score_id).toBe(letter.id);
    expect(before('2020-01-01')).toBeUndefined();
  });

  it('from outside leaves the earliest clinic photos to pair with', () => {
    const { scores, choose, outside, trend } = history(FOUR);
    choose({ outside_score_id: outside('2021-05-01', 90).id });
    expect(counterpartOf(trend().points[3], trend())).toMatchObject({
      name: 'Earliest clinic photos',
      score: { id: scores[0].id },
    });
  });
});

describe('a trend', () => {
  it('marks drafts and each outside score, plots zero, and leaves unfinished totals out', () => {
    const { at, outside, trend } = history([everywhere(68)]);
    at.salt(at.encounter('2026-06-01'), { vertex: 50 });
    at.salt(at.encounter('2026-09-01'), everywhere(0));
    outside('2021-03-01', 90);
    outside('2020-03-01', 95);
    const [total, eachView] = viewsOf(trend());
    expect(total).toMatchObject({ min: 0, max: 100 });
    expect(total.series[0].values.map(({ value, mark }) => `${value} ${mark}`)).toEqual([
      '95 outside',
      '90 outside',
      '68 signed',
      '0 draft',
    ]);
    expect(eachView.series[0].values.map(({ value }) => value)).toEqual([68, 50, 0]);
  });

  it('can begin with an outside score', () => {
    const { outside, trend } = history([]);
    outside('2021-03-01', 90);
    expect(viewsOf(trend())[0].series[0].values).toMatchObject([{ value: 90 }]);
  });

  it("breaks the line of totals at a new version, joins centimetres, and gives each score its own version's range", () => {
    const visits = [FFASS, FFASS, REVISED].map((definition, index) => {
      const inputs = { ...ZEROS, frontal_cm: index };
      const score = {
        id: `${index}`,
        instrument_code: 'FFASS',
        instrument_version: definition.version,
        inputs,
      };
      return {
        date: `202${index}-01-01`,
        source: 'clinic',
        state: 'signed',
        scores: [{ ...score, result: resultOf(definition, inputs) }],
      };
    });
    const [trend] = sharedTrends({ visits, definitions: [FFASS, REVISED], baselines: [] });
    expect(
      viewsOf(trend).map(({ label, max, series }) => [
        label,
        max,
        series[0].values.map(({ joined }) => joined),
      ]),
    ).toEqual([
      ['Total', 26, [false, true, false]],
      ['Sub-scores', 22, [false, true, false]],
      ['Centimetres', 2.5, [false, true, true]],
    ]);
    expect(trend.points.map(totalInWords)).toEqual(['0.0 of 25', '4.0 of 25', '4.0 of 26']);
  });

  it('gives each hairline distance a named line, on an axis that shows 5 mm', () => {
    const distances = (glabella_cm) => ({ glabella_cm, temple_left_cm: 4, temple_right_cm: 4 });
    const [view] = viewsOf(history([distances(7), distances(7.5)], 'HAIRLINE').trend());
    const { lines } = layOutChart(view, [], { left: 0, right: 300, top: 0, bottom: 148 });
    const [front, left, right] = lines;
    expect(front.dots[0].y - front.dots[1].y).toBeGreaterThan(12);
    expect(lines.map(({ tag }) => tag.text)).toEqual(['Front', 'Left', 'Right']);
    expect(Math.abs(left.tag.y - right.tag.y)).toBeGreaterThan(12);
  });

  it('shows a grade by its name, with no total and no change', () => {
    const { trend, details } = history([{ grade: 4 }, { grade: 6 }], 'NORWOOD');
    expect(
      trend().points.map(({ definition, score }) => [entrySummary(definition, score.inputs), score.result]),
    ).toEqual([
      ['III', null],
      ['III vertex', null],
    ]);
    expect(details()).toEqual([undefined, undefined]);
    const [{ ticks, names }] = viewsOf(trend());
    expect(ticks.map((tick) => names[tick])).toEqual(['I', 'III', 'III vertex', 'VII']);
  });

  it('pairs close-ups by site, whatever they are called', () => {
    const at = clinic();
    const [first, second] = [at.site('Patch'), at.site('Edge')];
    function scoredOn(date) {
      const encounter = at.encounter(date);
      const photo = at.photo(encounter);
      at.salt(encounter, undefined, {
        evidence_ids: [first, second].map((site) => at.closeUp(photo, site).id),
      });
      at.sign(encounter);
    }
    scoredOn('2026-01-06');
    at.write('site.update', first.id, { label: 'Old patch' });
    at.write('site.update', second.id, { label: 'Patch' });
    scoredOn('2026-06-06');
    const [earlier, latest] = chartTrends(at.chart(), INSTRUMENTS)[0].points;
    expect(
      pairedEvidence(earlier.score, latest.score, null).map((pair) => [
        pair.earlier.site_label,
        pair.later.site_label,
      ]),
    ).toEqual([
      ['Patch', 'Old patch'],
      ['Edge', 'Patch'],
    ]);
  });

  it('gives a score as text with its inputs, its change and the note', () => {
    const { at, trend } = history([everywhere(68)]);
    at.salt(at.encounter());
    expect(scoreAsText(trend().points[1], trend()).split('\n')).toEqual([
      'SALT: 29.6 of 100',
      '6 Jan 2027 (draft), rated by Test Clinician',
      '- Vertex: 50% (estimated)',
      '- Right: 20% (estimated)',
      '- Left: 20% (estimated)',
      '- Posterior: 10% (estimated)',
      'Working: 0.40 × 50 + 0.18 × 20 + 0.18 × 20 + 0.24 × 10 = 29.6',
      'Change: −38.4 points, 56.4% below baseline (68.0) of 6 Jan 2022',
      'Severity of Alopecia Tool, version 1; 0 supporting photos',
      'For documentation only; not a diagnosis or treatment recommendation.',
    ]);
  });
});
