import { describe, expect, it } from 'vitest';
import {
  baselineOf,
  companionPhotoIds,
  companionRecord,
  earlierClinicVisits,
  firstPhotoOf,
  nearby,
  pinsOf,
  summaryOf,
  visitsOf,
} from '../..';
import { clinic, CLINICIAN, INSTRUMENTS, SALT_INPUTS } from '../../testing/clinic';

const [SALT] = INSTRUMENTS;
const PRACTICE = { id: 'practice', name: 'Test Clinic', phone: '' };

function signedVisit(at, date, vertex = 50) {
  const encounter = at.encounter(date);
  const photo = at.photo(encounter);
  const score = at.salt(encounter, { ...SALT_INPUTS, vertex }, { evidence_by_item: { vertex: [photo.id] } });
  at.sign(encounter);
  return { encounter, photo, score };
}

function sendHomeSet(at, date) {
  const photo = { id: at.newId(), angle_code: 'vertex', ...at.file() };
  const patient = { ...CLINICIAN, roles: [], companion_of: [at.patient.id] };
  return {
    photo,
    encounter: at.create('home_set.send', { patient_id: at.patient.id, date, photos: [photo] }, patient),
  };
}

const strike = (at, { encounter }, in_error_id, correction) =>
  at.create('addendum.create', {
    encounter_id: encounter.id,
    text: 'Entered in error',
    in_error_id,
    correction,
  });

describe('the same-site distance', () => {
  it('includes 0.03 exactly and offers the nearest first', () => {
    const [edge, close, beyond] = [0.53, 0.51, 0.5301].map((x) => ({ x, y: 0.5 }));
    expect(nearby([edge, close, beyond], { x: 0.5, y: 0.5 })).toEqual([close, edge]);
  });
});

describe('pins', () => {
  it('are hollow where a site was last captured, until it is captured again', () => {
    const at = clinic();
    const [kept, archived] = [at.site('Kept'), at.site('Archived')];
    const first = at.photo(at.encounter('2026-01-01'));
    at.closeUp(first, kept, 0.2, 0.2);
    at.closeUp(first, archived, 0.8, 0.8);
    at.closeUp(at.photo(at.encounter('2026-06-01')), kept, 0.3, 0.3);
    at.write('site.update', archived.id, { archived: true });

    const today = at.encounter();
    const photo = at.photo(today);
    expect(pinsOf(at.chart(), today.id)).toMatchObject([{ state: 'hollow', label: 'Kept', x: 0.3 }]);
    at.closeUp(photo, kept, 0.35, 0.3);
    expect(pinsOf(at.chart(), today.id)).toMatchObject([{ state: 'filled', x: 0.35 }]);
    at.photo(today);
    expect(pinsOf(at.chart(), today.id)).toMatchObject([{ state: 'unplaced' }]);
  });
});

describe('an outline', () => {
  it('comes from the latest earlier clinic visit: not a home set, a later visit or a photo in error', () => {
    const at = clinic();
    const wanted = signedVisit(at, '2026-01-01');
    const struck = signedVisit(at, '2026-02-01');
    strike(at, struck, struck.photo.id);
    sendHomeSet(at, '2026-03-01');
    signedVisit(at, '2026-12-01');
    const backDated = at.encounter('2026-06-01');
    expect(firstPhotoOf(earlierClinicVisits(at.chart(), backDated.id), 'vertex').photo.id).toBe(
      wanted.photo.id,
    );
  });
});

describe('the patient list', () => {
  it('counts neither an empty draft nor a home set as an encounter', () => {
    const at = clinic();
    signedVisit(at, '2026-01-01');
    sendHomeSet(at, '2026-03-01');
    at.encounter('2026-06-01');
    expect(summaryOf(at.chart())).toMatchObject({
      last_encounter_date: '2026-01-01',
      unsigned_count: 0,
      to_review: [],
    });
  });
});

describe('"entered in error"', () => {
  it('replaces a score by its correction, on the same photos, and leaves the original as signed', () => {
    const at = clinic();
    const visit = signedVisit(at, '2026-01-01');
    strike(at, visit, visit.score.id, { id: at.newId(), inputs: { ...SALT_INPUTS, vertex: 0 } });
    expect(visitsOf(at.chart())[0].scores).toMatchObject([
      { result: 9.6, corrected: true, evidence: [{ id: visit.photo.id }] },
    ]);
    expect(at.ledger.get('score_entries', visit.score.id)).toEqual(visit.score);
  });

  it('flags a score that rests on such a photo', () => {
    const at = clinic();
    const visit = signedVisit(at, '2026-01-01');
    strike(at, visit, visit.photo.id);
    expect(visitsOf(at.chart())[0]).toMatchObject({
      photos: [],
      scores: [{ evidence: [], evidence_in_error: true }],
    });
  });
});

describe('the baseline', () => {
  it('is the earliest signed clinic score by encounter date, until another is chosen', () => {
    const at = clinic();
    const later = signedVisit(at, '2026-06-01');
    const earlier = signedVisit(at, '2026-03-01');
    at.salt(at.encounter('2026-01-01'));
    const { encounter: home } = sendHomeSet(at, '2025-01-01');
    at.salt(home);
    at.sign(home);
    const baseline = () => baselineOf(at.chart(), visitsOf(at.chart()), SALT);
    const choose = (choice) =>
      at.create('baseline.choose', { patient_id: at.patient.id, instrument_code: 'SALT', ...choice });

    expect(baseline()).toMatchObject({ kind: 'earliest', score_id: earlier.score.id });
    choose({ score_id: later.score.id });
    expect(baseline()).toMatchObject({ kind: 'chosen', score_id: later.score.id });
    choose({ outside_date: '2024-05-05', outside_result: '72,5', outside_source: 'Referral letter' });
    expect(baseline()).toMatchObject({ kind: 'outside', result: 72.5 });
  });
});

describe('the companion record', () => {
  it('holds released visits and receipts only, and counts change from the first released score', () => {
    const at = clinic();
    const hidden = signedVisit(at, '2026-01-01', 90);
    const shared = signedVisit(at, '2026-06-01');
    at.write('encounter.release', shared.encounter.id);
    const home = sendHomeSet(at, '2026-07-01');
    const addedByClinic = at.photo(home.encounter, 'left');

    const record = companionRecord(at.chart(), PRACTICE, INSTRUMENTS);
    expect(record.visits.map(({ id }) => id)).toEqual([shared.encounter.id]);
    expect(record.baselines).toMatchObject([{ kind: 'first_shared', date: '2026-06-01' }]);
    for (const id of [hidden.encounter.id, hidden.score.id, addedByClinic.id])
      expect(JSON.stringify(record)).not.toContain(id);
    expect(companionPhotoIds(at.chart(), 'patient')).toEqual(new Set([shared.photo.id, home.photo.id]));
  });
});
