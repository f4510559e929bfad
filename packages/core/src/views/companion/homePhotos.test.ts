import { describe, expect, test } from 'vitest';
import {
  comparableTotals,
  defaultPair,
  homeOutline,
  nextPhotosDue,
  OWN_PHOTO_LABEL,
  photoSeriesOf,
  plannedViews,
  reviewPairsOf,
  scoresInOrder,
  slotName,
  updatesOf,
} from '../..';
import { family } from '../../testing/family';

function planned(plan = {}) {
  const home = family();
  home.write('patient.plan_home_photos', home.patient.id, { home_interval_days: 28, ...plan });
  return home;
}

describe('next photos due', () => {
  test('counts from the last photos, whether from the clinic or from home', () => {
    const { visit, send, record } = planned();
    visit('2026-01-06');
    expect(nextPhotosDue(record())).toBe('2026-02-03');
    send(['vertex'], { date: '2026-03-10' });
    expect(nextPhotosDue(record())).toBe('2026-04-07');
  });

  test('is the day of the plan with no photos yet, and never without an interval', () => {
    expect(nextPhotosDue(planned().record())).toBe('2027-01-06');
    expect(nextPhotosDue(family().record())).toBeUndefined();
  });

  test("refused files, a check-in and a photo of the patient's choosing put nothing off", () => {
    const { visit, send, record, ledger } = planned();
    visit('2026-01-06');
    ledger.update('global_photos', ledger.get('global_photos', send().photos[0].id), {
      upload_state: 'failed',
    });
    send([], { answers: { LPPAI: { pain: 1 } } });
    send([OWN_PHOTO_LABEL]);
    expect(nextPhotosDue(record())).toBe('2026-02-03');
  });
});

test('a set has all six views unless the clinician chose some, and then the extra photos', () => {
  expect(plannedViews(planned().record())).toHaveLength(6);
  const { record } = planned({ home_angles: ['left', 'frontal'], labels: ['eyebrows', 'Eyebrows'] });
  expect(plannedViews(record()).map(slotName)).toEqual(['Frontal', 'Left', 'Eyebrows']);
});

test('the outline is from the latest released clinic visit that has the view', () => {
  const { visit, send, release, record } = family();
  visit('2026-01-06');
  visit('2026-02-06');
  release(send());
  expect(homeOutline(record(), { angle_code: 'vertex', label: null })?.date).toBe('2026-02-06');
  expect(homeOutline(record(), { angle_code: 'left', label: null })).toBeUndefined();
});

test('updates come in the order that they were shared, and a new message is unopened again', () => {
  const { visit, send, review, release, record, patient } = family();
  const recent = visit('2026-12-01');
  review(send(), { reply: 'Thank you' });
  const old = visit('2025-01-01');
  const updates = updatesOf(record());
  expect(updates.map(({ kind, id }) => (kind === 'release' ? id : kind))).toEqual([
    old.id,
    'reply',
    recent.id,
  ]);

  const unopened = () =>
    updatesOf(record(patient, { id: 'parent', openings: updates })).filter(({ opened }) => !opened);
  expect(unopened()).toEqual([]);
  release(recent, 'One more thing');
  expect(unopened()).toMatchObject([{ id: recent.id }]);
});

describe('the default pair in Progress', () => {
  const pairOf = (record) => defaultPair(photoSeriesOf(record)[0]!.frames)?.map((frame) => frame.date);

  test('is first against latest from the clinic, even when a home photo is newer', () => {
    const { visit, send, record } = family();
    for (const date of ['2026-01-06', '2026-02-06', '2026-03-06']) visit(date);
    send();
    expect(pairOf(record())).toEqual(['2026-01-06', '2026-03-06']);
  });

  test('never mixes the two, and never pairs a released home set with its own receipt', () => {
    const { visit, send, release, record } = family();
    visit('2026-01-06');
    release(send());
    expect(pairOf(record())).toBeUndefined();
  });

  test('holds no photo that was asked for again, or replaced by the clinic or on its own day', () => {
    const { send, review, photo, record } = family();
    const on = (date) => send(['vertex'], { date });
    review(on('2026-01-01'), { retake_angles: ['vertex'], retake_reason: 'Dark' });
    on('2026-02-01');
    const first = on('2026-02-01');
    const latest = on('2026-03-01');
    photo(on('2026-04-01'));
    expect(defaultPair(photoSeriesOf(record())[0]!.frames)?.map(({ id }) => id)).toEqual([
      first.id,
      latest.id,
    ]);
  });

  test('dates each photo of a set by its own day', () => {
    const { send, record } = family();
    const photos = [
      { angle_code: 'vertex', captured_at: '2011-05-05T12:00:00Z' },
      { angle_code: 'left', captured_at: '2019-05-05T12:00:00Z' },
      { angle_code: 'right', captured_at: '1970-01-01T00:00:00Z' },
    ];
    send(photos, { date: '2019-05-05' });
    expect(photoSeriesOf(record()).map(({ frames }) => frames[0]!.date)).toEqual([
      '2011-05-05',
      '2019-05-05',
      '2019-05-05',
    ]);
  });
});

test('two visits are labelled with one instrument, in whatever order their scores were entered', () => {
  const { encounter, salt, create, release, record } = family();
  const inputs = Object.fromEntries(
    [
      'pruritus',
      'pain',
      'burning',
      'scalp_erythema',
      'perifollicular_erythema',
      'perifollicular_scale',
      'pull_test',
      'spreading',
    ].map((id) => [id, 1]),
  );
  const lppai = ({ id }) => create('score.create', { encounter_id: id, instrument_code: 'LPPAI', inputs });
  const visits = [[salt, lppai], [lppai, salt], [salt]].map((scorers, at) => {
    const visit = encounter(`2026-0${at + 1}-01`);
    for (const score of scorers) score(visit);
    return release(visit).id;
  });
  const seen = record();
  expect(
    [...comparableTotals(seen, visits.slice(0, 2)).values()].map(({ definition }) => definition.code),
  ).toEqual(['SALT', 'SALT']);
  expect(seen.visits.map((visit) => scoresInOrder(seen, visit)[0]!.definition.code)).toEqual([
    'SALT',
    'SALT',
    'SALT',
  ]);
});

test('a reviewer sees each view beside the last time, and beside the last clinic visit', () => {
  const { visit, send, chart, record } = family();
  const clinic = visit('2026-01-06');
  const last = send(['vertex'], { date: '2026-06-01' });
  send(['vertex', 'Eyebrows']);
  const pairs = reviewPairsOf(chart(), record().receipts[1]!);
  expect(pairs.map(({ earlier }) => earlier.map(({ id }) => id))).toEqual([[last.id, clinic.id], []]);
});
