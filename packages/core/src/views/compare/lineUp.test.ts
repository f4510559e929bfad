import { describe, expect, test } from 'vitest';
import { alignmentBetween, carriedPin, imageOf, pairsToLineUp, sharedAlignments, subjectsOf } from '../..';
import { datedByImage, timeBetween, visitName, visitsOf } from '../..';
import { clinic, refusalOf } from '../../testing/clinic';

const shift = (x) => ({ from_aspect: 1, to_aspect: 1, scale: 1, turn: 0, x, y: 0 });

function threeVisits() {
  const practice = clinic();
  const encounters = ['2026-01-06', '2026-04-06', '2026-07-06'].map((date) => practice.encounter(date));
  const photos = encounters.map((encounter) => practice.photo(encounter));
  const body = (from, to, x, by_hand = false) => ({
    ...{ photos: 'global_photos', from_photo_id: from.id, to_photo_id: to.id },
    ...{ alignment: shift(x), by_hand },
  });
  const lineUp = (...pair) => practice.create('alignment.create', body(...pair));
  const shiftOf = (from, to, pairs = practice.chart().alignments) =>
    alignmentBetween(pairs, from.id, to.id)?.x;
  return { ...practice, encounters, photos, body, lineUp, shiftOf };
}

describe('an alignment', () => {
  test('carries a pin either way and over the visits between, and keeps it on the photo', () => {
    const {
      photos: [a, b, c],
      lineUp,
      shiftOf,
      chart,
    } = threeVisits();
    expect(carriedPin(chart().alignments, a.id, c.id, { x: 0.5, y: 0.2 })).toEqual({ x: 0.5, y: 0.2 });
    lineUp(a, b, 0.125);
    lineUp(c, b, -0.25);
    expect([shiftOf(a, c), shiftOf(c, a)]).toEqual([0.375, -0.375]);
    expect(carriedPin(chart().alignments, a.id, c.id, { x: 0.9, y: 0.25 })).toEqual({ x: 1, y: 0.25 });
  });

  test('by hand replaces what was there, also after signing, and a late automatic one does not undo it', () => {
    const {
      photos: [a, b],
      encounters,
      lineUp,
      shiftOf,
      sign,
      chart,
    } = threeVisits();
    encounters.forEach(sign);
    lineUp(a, b, 0.1);
    lineUp(b, a, 0.2, true);
    lineUp(a, b, 0.3, true);
    expect(chart().alignments).toHaveLength(1);
    lineUp(a, b, 0.1);
    expect(shiftOf(a, b)).toBe(0.3);
  });

  test('can be sent twice, but not with other content, and never joins two patients', () => {
    const {
      photos: [a, b],
      lineUp,
      body,
      write,
      photo,
      encounter,
      addPatient,
    } = threeVisits();
    const { id } = lineUp(a, b, 0.1);
    expect(write('alignment.create', id, body(a, b, 0.1))).toEqual([]);
    expect(refusalOf(() => write('alignment.create', id, body(a, b, 0.2))).code).toBe('id_taken');
    const stranger = photo(encounter('2026-07-06', addPatient()));
    expect(refusalOf(() => lineUp(a, stranger, 0)).message).toMatch(/same patient/);
  });

  test('goes when its photo is deleted or leaves the patient', () => {
    const {
      photos: [a, b, c],
      encounters,
      lineUp,
      write,
      chart,
      addPatient,
    } = threeVisits();
    lineUp(a, b, 0.1);
    lineUp(a, c, 0.1);
    write('global_photo.delete', b.id);
    expect(chart().alignments).toHaveLength(1);
    write('encounter.refile', encounters[2].id, { patient_id: addPatient().id });
    expect(chart().alignments).toEqual([]);
  });

  test('reaches a patient without naming an unreleased photo between two of theirs', () => {
    const {
      photos: [a, b, c],
      lineUp,
      shiftOf,
      chart,
    } = threeVisits();
    lineUp(a, b, 0.125);
    lineUp(b, c, 0.25);
    const shared = sharedAlignments(chart().alignments, new Set([a.id, c.id]));
    expect(JSON.stringify(shared)).not.toContain(b.id);
    expect(shiftOf(a, c, shared)).toBe(0.375);
    expect(sharedAlignments(chart().alignments, new Set([a.id]))).toEqual([]);
  });

  test('is sought with the last earlier photo, and again after a retake', () => {
    const {
      photos: [, b, c],
      encounters,
      lineUp,
      chart,
      photo,
    } = threeVisits();
    const sought = () => pairsToLineUp(chart(), encounters[2].id).map(({ from, to }) => [from.id, to.id]);
    expect(sought()).toEqual([[b.id, c.id]]);
    lineUp(b, c, 0.1);
    expect(sought()).toEqual([]);
    const retaken = photo(encounters[2]);
    expect(sought()).toEqual([[b.id, retaken.id]]);
  });
});

describe('Compare', () => {
  test.each([
    ['2025-01-06', '2026-07-06', '1 year 6 months'],
    ['2025-01-06', '2026-06-30', '1 year 5 months'],
    ['2025-01-06', '2027-01-06', '2 years'],
    ['2025-01-06', '2026-01-05', '11 months 30 days'],
    ['2026-03-28', '2026-03-30', '2 days'],
  ])('from %s to %s is %s', (earlier, later, words) => {
    expect(timeBetween(earlier, later)).toBe(words);
  });

  test('dates an old library photo in a home set by its own day', () => {
    const [first, second] = visitsOf(threeVisits().chart());
    const photos = [{ ...second.photos[0], captured_at: '2011-05-04T12:00:00Z' }];
    const dated = datedByImage([first, { ...second, source: 'patient', photos }], 'vertex');
    expect(dated.map(({ date }) => date.slice(0, 7))).toEqual(['2011-05', '2026-01']);
  });

  test('tells two visits of one day apart, and offers extra photos after the angles', () => {
    const { encounter, create, file, chart } = threeVisits();
    const brows = create('global_photo.create', {
      encounter_id: encounter('2026-07-06').id,
      label: 'eyebrows',
      ...file(),
    });
    const visits = visitsOf(chart());
    expect(visits.slice(1).map((visit) => visitName(visits, visit))).toEqual([
      '6 Apr 2026',
      '6 Jul 2026, 1 of 2',
      '6 Jul 2026, 2 of 2',
    ]);
    const subjects = subjectsOf(visits, []);
    expect(subjects.map(({ label }) => label)).toEqual(['Vertex', 'Eyebrows']);
    expect(imageOf(visits[3], subjects[1].key)?.id).toBe(brows.id);
  });
});
