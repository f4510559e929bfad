import { describe, expect, it } from 'vitest';
import { replacedNotesOf, signingDigest } from '..';
import { clinic, CLINICIAN, refusalOf } from '../testing/clinic';

describe('notes from two people', () => {
  const NURSE = { ...CLINICIAN, user_id: 'nurse', name: 'Test Nurse', roles: ['staff'] };
  const ALLERGY = 'Allergic to minoxidil';

  function nursesNote() {
    const at = clinic();
    const encounter = at.encounter();
    at.write('encounter.update', encounter.id, { notes: ALLERGY, seen_notes: '' }, NURSE);
    const type = (body, actor?) => at.write('encounter.update', encounter.id, body, actor);
    return { at, encounter, type, replaced: () => replacedNotesOf(at.chart().encounters[0]) };
  }

  it.each([
    ['unseen', { notes: 'Patchy', seen_notes: '' }],
    ['by a line that only contains it', { notes: `${ALLERGY}? No.`, seen_notes: '' }],
    ['typed over', { notes: 'Patchy', seen_notes: ALLERGY }],
    ['through the API', { notes: 'Patchy' }],
  ])('keep the text replaced %s, with its author', (_, body) => {
    const { type, replaced } = nursesNote();
    type(body);
    expect(replaced()).toHaveLength(1);
    type({ notes: 'Patch', seen_notes: body.notes });
    expect(replaced()).toEqual([{ text: ALLERGY, author_id: 'nurse', author_name: 'Test Nurse' }]);
  });

  it('keep nothing when a colleague only adds words, or the author edits their own', () => {
    const { type, replaced } = nursesNote();
    type({ notes: 'Allergic to latex', seen_notes: ALLERGY }, NURSE);
    type({ notes: 'Allergic to natural latex. Patchy.', seen_notes: 'Allergic to latex' });
    expect(replaced()).toEqual([]);
  });

  it('put replaced text under the signature, and leave its removal to its author', () => {
    const { at, encounter, type, replaced } = nursesNote();
    type({ notes: 'Patchy', seen_notes: '' });
    const digest = signingDigest(at.chart(), encounter.id);
    expect(refusalOf(() => at.write('encounter.drop_note', encounter.id, { text: ALLERGY })).status).toBe(
      403,
    );
    at.write('encounter.drop_note', encounter.id, { text: ALLERGY }, NURSE);
    expect(replaced()).toEqual([]);
    expect(signingDigest(at.chart(), encounter.id)).not.toBe(digest);
  });
});

describe("an encounter's date", () => {
  it.each([
    ['2027-01-08', 'Date cannot be in the future.'],
    ['1988-03-12', "Date cannot be before the patient's date of birth."],
  ])('cannot be %s, when it is made or changed', (date, message) => {
    const at = clinic();
    const encounter = at.encounter();
    for (const write of [
      () => at.encounter(date),
      () => at.write('encounter.update', encounter.id, { date }),
    ]) {
      expect(refusalOf(write).errors).toEqual([{ field: 'date', message }]);
    }
  });

  it("has a day's grace at each end", () => {
    const at = clinic();
    expect(['2027-01-07', '1988-03-13'].map((date) => at.encounter(date).date)).toEqual([
      '2027-01-07',
      '1988-03-13',
    ]);
  });
});
