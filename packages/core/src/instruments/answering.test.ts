import { expect, it } from 'vitest';
import { absentBlanks, contradictionsIn, readTyped, withAbsent, withAnswer } from '..';
import { FFASS } from './definitions/ffass';
import { LPPAI } from './definitions/lppai';
import { SALT } from './definitions/salt';

const restAbsent = (definition, group, typed) =>
  withAbsent(definition, typed, absentBlanks(definition, group, typed));

it('reads what it can of the answers, and names the item of each that it cannot', () => {
  expect(readTyped(SALT, { vertex: '1.', right: '', left: '120' })).toEqual({
    inputs: { vertex: 1 },
    problems: { left: 'Left must be from 0 to 100.' },
  });
});

it.each([
  [{}, 'pain_severity', '0', { pain_frequency: '0' }],
  [{}, 'pain_frequency', '0', { pain_severity: '0' }],
  [{}, 'hyperkeratosis_severity', '0', { hyperkeratosis_extent: '0' }],
  [{}, 'hyperkeratosis_extent', '0', {}],
  [{}, 'pain_severity', '1', {}],
  [{ pain_severity: '0', pain_frequency: '0' }, 'pain_frequency', '2', { pain_severity: '0' }],
  [{ pain_frequency: '2' }, 'pain_severity', '0', { pain_frequency: '2' }],
  [{ erythema_severity: '0', erythema_extent: '0' }, 'erythema_severity', '1', { erythema_extent: '' }],
])('after %j, answering %s with %s leaves %j beside it', (typed, id, text, others) => {
  expect(withAnswer(FFASS, typed, id, text)).toEqual({ [id]: text, ...others });
});

it("answers only a group's blanks as absent, and none that another answer says is there", () => {
  expect(restAbsent(LPPAI, 'symptoms', { pain: '2' })).toEqual({ pruritus: '0', pain: '2', burning: '0' });
  expect(restAbsent(LPPAI, 'pull', {})).toEqual({});
  expect(restAbsent(FFASS, 'extent', {})).toEqual({});
  expect(restAbsent(FFASS, 'inflammation', { erythema_severity: '1', pain_severity: '2' })).toEqual({
    ...{ erythema_severity: '1', hyperkeratosis_severity: '0', hyperkeratosis_extent: '0' },
    ...{ pruritus_severity: '0', pruritus_frequency: '0', pain_severity: '2' },
  });
});

it('queries a sign that is absent yet has an extent, but not a mild one of little extent', () => {
  expect(contradictionsIn(FFASS, { hyperkeratosis_severity: 0, hyperkeratosis_extent: 1 })).toEqual([
    'Hyperkeratosis, severity is "None", but Hyperkeratosis, extent is "25 to 75%".',
  ]);
  expect(contradictionsIn(FFASS, { erythema_severity: 0, erythema_extent: 2 })).toHaveLength(1);
  expect(contradictionsIn(FFASS, { erythema_severity: 1, erythema_extent: 0 })).toEqual([]);
});
