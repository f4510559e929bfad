import { expect, test } from 'vitest';
import { cameOfAgeSince, lastClinicianWarning, practiceInput, usualRelation } from '.';

test.each([
  ['2009-03-10', '2027-03-09', 'guardian'],
  ['2009-03-10', '2027-03-10', 'self'],
  ['2008-02-29', '2026-02-28', 'guardian'],
  ['2008-02-29', '2026-03-01', 'self'],
  ['', '2027-03-10', 'self'],
])('born on %j, on %s the usual invitee is the %s', (born, today, relation) => {
  expect(usualRelation(born, today)).toBe(relation);
});

test("an adult's guardian needs no review", () => {
  expect(cameOfAgeSince('2027-03-09', '2009-03-10', '2027-03-10')).toBe(true);
  expect(cameOfAgeSince('2027-03-10', '2009-03-10', '2030-01-01')).toBe(false);
});

test('losing the only clinician or the only clinical lead is warned of', () => {
  const lead = { id: 'a', role: 'clinician', status: 'active', clinical_lead: true };
  const other = { ...lead, id: 'b', clinical_lead: false };
  expect(lastClinicianWarning(lead, [lead, { ...other, status: 'invited' }])).toContain('only clinician');
  expect(lastClinicianWarning(lead, [lead, other])).toContain('only clinical lead');
  expect(lastClinicianWarning(other, [lead, other])).toBeNull();
});

test('a time zone is taken as typed, and refused by name if there is none such', () => {
  const { time_zone } = practiceInput.shape;
  expect(time_zone.parse(' america/new york ')).toBe('America/New_York');
  expect(() => time_zone.parse('Madrid')).toThrow('Time zone must be');
});
