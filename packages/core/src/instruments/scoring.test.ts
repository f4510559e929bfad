import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  breakdownOf,
  BUILT_IN_DEFINITIONS,
  contradictionsIn,
  definitionSchema,
  estimateFromQuadrants,
  formatResult,
  rangeOf,
  readInputs,
  resultOf,
  entrySummary,
  workingOf,
} from '..';
import { refusalOf } from '../testing/clinic';
import { FFASS } from './definitions/ffass';
import { HAIRLINE } from './definitions/hairline';
import { LPPAI } from './definitions/lppai';
import { SALT } from './definitions/salt';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const inOrder = (definition, values) =>
  Object.fromEntries(values.map((value, index) => [definition.items[index].id, value]));
const shown = (definition, values) =>
  formatResult(definition, resultOf(definition, inOrder(definition, values)));
const halfUp = (numerator, denominator) => Math.floor((2 * numerator + denominator) / (2 * denominator));
const upTo = (max) => fc.integer({ min: 0, max });
const several = (count, arbitrary) => fc.array(arbitrary, { minLength: count, maxLength: count });
const NO_INFLAMMATION = [0, 0, 0, 0, 0, 0, 0, 0];

describe('SALT', () => {
  it.each([
    [[50, 20, 20, 10], '29.6'],
    [[0, 0, 0, 0], '0.0'],
    [[0, 7.5, 0, 0], '1.4'],
    [[0, 2.5, 0, 10], '2.9'],
    [[49, 51, 51, 50], '50.0'],
    [[100, 100, 100, 100], '100.0'],
  ])('gives %j a total of %s', (values, total) => {
    expect(shown(SALT, values)).toBe(total);
  });

  it('agrees with a calculation in whole hundredths', () => {
    const agrees = fc.property(several(4, upTo(10_000)), (hundredths) => {
      const [vertex, right, left, posterior] = hundredths;
      const tenths = halfUp(40 * vertex + 18 * right + 18 * left + 24 * posterior, 1000);
      expect(
        shown(
          SALT,
          hundredths.map((value) => value / 100),
        ),
      ).toBe((tenths / 10).toFixed(1));
    });
    fc.assert(agrees, SEEDED);
  });

  it('shows in its working when the total was rounded', () => {
    expect(workingOf(SALT, inOrder(SALT, [49, 51, 51, 50]))).toBe(
      '0.40 × 49 + 0.18 × 51 + 0.18 × 51 + 0.24 × 50 = 49.96, rounded to 50.0',
    );
    expect(workingOf(SALT, inOrder(SALT, [50, 20, 20, 10]))).toMatch(/= 29\.6$/);
  });

  it("weights a side's quadrants by their shares, and waits for all four", () => {
    const { quadrants } = SALT.items[1];
    expect(estimateFromQuadrants(quadrants, [100, 0, 0, 0])).toBe(27.8);
    expect(estimateFromQuadrants(quadrants, [0, 100, 0, 0])).toBe(22.2);
    expect(estimateFromQuadrants(quadrants, [50, 50, 50, undefined])).toBeNull();
  });
});

describe('LPPAI', () => {
  it.each([
    [[1, 0, 0, 0, 0, 0, 0, 0], '0.33'],
    [[1, 0, 0, 0, 1, 1, 0, 0], '1.00'],
    [[1, 1, 0, 1, 2, 2, 0, 2], '3.83'],
    [[2, 1, 0, 1, 2, 2, 1, 1], '5.92'],
    [[3, 3, 3, 3, 3, 3, 1, 2], '10.00'],
  ])('gives %j a total of %s', (values, total) => {
    expect(shown(LPPAI, values)).toBe(total);
  });

  it('agrees with a calculation in whole twelfths', () => {
    const agrees = fc.property(several(6, upTo(3)), upTo(1), upTo(2), (graded, pull, spreading) => {
      const twelfths = 4 * graded.reduce((a, b) => a + b) + 30 * pull + 9 * spreading;
      expect(shown(LPPAI, [...graded, pull, spreading])).toBe((halfUp(100 * twelfths, 12) / 100).toFixed(2));
    });
    fc.assert(agrees, SEEDED);
  });

  it('gives a group its sub-total only once the group is answered', () => {
    const groups = breakdownOf(LPPAI, inOrder(LPPAI, [2, 1, 0, 1]));
    expect(groups.map(({ subtotal }) => subtotal)).toEqual([1, null, null, null]);
    expect(groups.map(({ max }) => max)).toEqual([3, 3, 2.5, 1.5]);
    expect(groups[0].lines.map(({ points }) => points)).toEqual(['2/3', '1/3', '0']);
  });
});

describe('FFASS', () => {
  it('keeps extent and inflammation apart, and adds them', () => {
    const values = [3, 2, 2, 1, 1, 1, 1, 1, 1, 1, 0, 0];
    expect(breakdownOf(FFASS, inOrder(FFASS, values)).map(({ subtotal }) => subtotal)).toEqual([10.5, 1.4]);
    expect(shown(FFASS, values)).toBe('11.9');
  });

  it.each([
    [0, 0],
    [0.01, 1],
    [0.99, 1],
    [1, 2],
    [2.99, 2],
    [3, 3],
    [4.99, 3],
    [5, 4],
    [6.99, 4],
    [7, 5],
    [20, 5],
  ])('puts %s cm in grade %s', (cm, grade) => {
    expect(shown(FFASS, [cm, 0, 0, 0, ...NO_INFLAMMATION])).toBe((2 * grade).toFixed(1));
    expect(shown(FFASS, [0, cm, 0, 0, ...NO_INFLAMMATION])).toBe(grade.toFixed(1));
    expect(shown(FFASS, [0, 0, cm, 0, ...NO_INFLAMMATION])).toBe(grade.toFixed(1));
  });

  it('agrees with a calculation in whole tenths', () => {
    const grade = (mm) => [1, 10, 30, 50, 70].filter((start) => mm >= start).length;
    const tenthsPerStep = [5, 1, 1, 5, 5, 1, 1, 3, 3];
    const agrees = fc.property(several(3, upTo(200)), several(9, upTo(2)), (mm, choices) => {
      const recession = 20 * grade(mm[0]) + 10 * grade(mm[1]) + 10 * grade(mm[2]);
      const tenths = choices.reduce((sum, choice, index) => sum + choice * tenthsPerStep[index], recession);
      expect(shown(FFASS, [...mm.map((value) => value / 10), ...choices])).toBe((tenths / 10).toFixed(1));
    });
    fc.assert(agrees, SEEDED);
  });

  it('queries a pair that contradicts itself, either way round', () => {
    expect(contradictionsIn(FFASS, { pain_severity: 0, pain_frequency: 2 })).toEqual([
      'Pain, severity is "None", but Pain, frequency is "Daily".',
    ]);
    expect(contradictionsIn(FFASS, { pruritus_severity: 1, pruritus_frequency: 0 })).toHaveLength(1);
    expect(contradictionsIn(FFASS, { pain_severity: 0, pain_frequency: 0, pruritus_severity: 0 })).toEqual(
      [],
    );
  });

  it('says that its points are unverified', () => {
    expect(FFASS).toMatchObject({ verification: 'unverified', needs_approval: true });
    expect(FFASS.verification_note).toContain('unverified');
  });
});

describe.each([SALT, LPPAI, FFASS])('$code', (definition) => {
  const zeros = inOrder(
    definition,
    definition.items.map(() => 0),
  );

  it('has no total while any one item is blank', () => {
    for (const { id } of definition.items) {
      for (const blank of [undefined, null, '', '  ']) {
        expect(resultOf(definition, readInputs(definition, { ...zeros, [id]: blank }))).toBeNull();
      }
    }
  });

  it('shows a total of zero as a number', () => {
    expect(entrySummary(definition, zeros)).toMatch(/^0\.0+$/);
  });

  it('has the range that its items add up to', () => {
    const { items, decimals, range_min: min, range_max: max } = definition;
    expect(rangeOf(items, decimals)).toEqual({ min, max });
  });

  it('refuses a bad input with the name of its item', () => {
    for (const { id, label } of definition.items) {
      for (const bad of [-1, 101, 'much', true, [1], NaN]) {
        const { errors } = refusalOf(() => readInputs(definition, { [id]: bad }));
        expect(errors).toEqual([{ field: `inputs.${id}`, message: expect.stringContaining(label) }]);
      }
    }
    expect(refusalOf(() => readInputs(definition, { crown: 1 })).message).toContain('"crown"');
  });
});

it('reads inputs as people type them', () => {
  const typed = { vertex: ' 50 % ', right: '12,5', left: '1.01', posterior: '７' };
  expect(readInputs(SALT, typed)).toEqual({ vertex: 50, right: 12.5, left: 1.01, posterior: 7 });
});

it('keeps hairline distances as measurements with no total', () => {
  const inputs = readInputs(HAIRLINE, { glabella_cm: '6,5 cm', temple_left_cm: 4, temple_right_cm: 0 });
  expect(resultOf(HAIRLINE, inputs)).toBeNull();
  expect(entrySummary(HAIRLINE, inputs)).toBe('6.5 · 4 · 0 cm');
});

it('holds every built-in definition as plain data', () => {
  for (const definition of BUILT_IN_DEFINITIONS) {
    expect(definitionSchema.parse(JSON.parse(JSON.stringify(definition)))).toEqual(definition);
  }
});
