import { describe, expect, it } from 'vitest';
import {
  BUILT_IN_DEFINITIONS,
  nextRevisionOf,
  resultOf,
  reviseDefinition,
  revisionInput,
  versionsOf,
} from '..';
import { refusalOf } from '../testing/clinic';
import { FFASS } from './definitions/ffass';
import { SALT } from './definitions/salt';

const revise = (base, changes) =>
  reviseDefinition(base, revisionInput.parse({ reason: 'Checked against table 2', ...changes }), 'Test Lead');
const band = (grade, from, points = grade) => ({ grade, from, points });
const ZEROS = Object.fromEntries(FFASS.items.map(({ id }) => [id, 0]));

describe('a correction to a definition', () => {
  it('makes the next version with a new range, and leaves the old one alone', () => {
    const next = revise(FFASS, {
      points: { eyebrows: ['0', ' 1,5 ', '7 / 2'] },
      bands: { frontal_cm: [band(1, 0, 2), band(2, '1,5 cm', 4)] },
    });
    expect(next).toMatchObject({ version: '1.1', revised: true, range_min: 2, range_max: 21.5 });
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

  it('leaves FFASS unverified until the lead says that every item was checked', () => {
    const corrected = revise(FFASS, { points: { eyebrows: [0, 1, 2] } });
    expect(corrected.verification).toBe('unverified');
    const checked = revise(corrected, { checked_against_paper: true });
    expect(checked).toMatchObject({ version: '1.2', verification: 'checked', items: corrected.items });
    expect(revise(checked, { points: { eyebrows: [0, 1, 3] } }).verification).toBe('unverified');
  });

  it('never takes a version that is or could be shipped, and sorts before the next shipped one', () => {
    for (const { version } of BUILT_IN_DEFINITIONS) expect(version).toMatch(/^(1|20\d\d)$/);
    const held = ['1', '1.2', '1.10', '2', '2.1', '2028', '2028.1'].map((version) => ({
      code: 'FFASS',
      version,
    }));
    expect(versionsOf(held, 'FFASS')).toEqual(held.toReversed());
    expect(['1', '1.9', '2'].map(nextRevisionOf)).toEqual(['1.1', '1.10', '2.1']);
  });

  it('records a check of a grade, which has no points to correct', () => {
    const ludwig = versionsOf(BUILT_IN_DEFINITIONS, 'LUDWIG')[0];
    expect(revise(ludwig, { checked_against_paper: true })).toMatchObject({
      verification: 'checked',
      range_max: 3,
    });
    expect(refusalOf(() => revise(ludwig, { points: { grade: [1, 2, 3] } })).message).toContain('no points');
  });

  it('is refused for SALT', () => {
    expect(refusalOf(() => revise(SALT, {})).message).toBe('SALT is fixed and cannot be corrected.');
  });
});
