import { describe, expect, test } from 'vitest';
import {
  answerHistories,
  awaitingReview,
  chartOfRecord,
  companionPhotoIds,
  openRetakes,
  recentCheckIn,
  replayPending,
  slotName,
  updatesOf,
  withUnsentSets,
} from '../..';
import { refusalOf } from '../../testing/clinic';
import { COLLEAGUE, family } from '../../testing/family';

const ASK = { retake_angles: ['posterior', 'vertex'], retake_reason: 'Too dark' };
const stillAsked = (record) => openRetakes(record).flatMap(({ views }) => views.map(slotName));

describe('a retake request', () => {
  test('stays open for the views not yet sent again, and names the set that has the others', () => {
    const { send, review, record } = family();
    const set = send(['vertex', 'posterior', 'Eyebrows']);
    send(['posterior']);
    review(set, { ...ASK, retake_labels: ['Eyebrows'] });
    expect(stillAsked(record())).toEqual(['Vertex', 'Posterior', 'Eyebrows']);
    const again = send(['vertex', 'eyebrows'], { date: '2020-01-01' });
    expect(stillAsked(record())).toEqual(['Posterior']);
    expect(record().receipts[0]!.retakes[0]!.views[0]!.answered_in).toMatchObject({ id: again.id });
  });

  test('does not ask again for what was resent when its reason changes', () => {
    const { send, review, write, record } = family();
    const set = send();
    review(set, ASK);
    send(['vertex']);
    review(set, { ...ASK, retake_reason: 'Too dim' });
    expect(openRetakes(record())).toMatchObject([
      { reason: 'Too dim', views: [{ angle_code: 'posterior' }] },
    ]);
    write('retake_request.update', openRetakes(record())[0]!.id, { retake_reason: 'Blurred' }, COLLEAGUE);
    expect(openRetakes(record())).toMatchObject([
      { reason: 'Blurred', views: [{ angle_code: 'posterior' }] },
    ]);
  });

  test("outlives a colleague's review, until it is called off", () => {
    const { send, review, write, record } = family();
    const set = send();
    review(set, ASK);
    review(set, {}, COLLEAGUE);
    review(set, { retake_angles: [] }, COLLEAGUE);
    expect(stillAsked(record())).toEqual(['Vertex', 'Posterior']);
    write('retake_request.update', openRetakes(record())[0]!.id, { retake_angles: [] });
    expect(record().receipts[0]!.retakes).toEqual([]);
  });

  test('is settled by a later clinic visit once that is released', () => {
    const { send, review, encounter, photo, release, record } = family();
    review(send(), ASK);
    const visit = encounter('2027-01-07');
    photo(visit);
    expect(stillAsked(record())).toEqual(['Vertex', 'Posterior']);
    release(visit);
    expect(stillAsked(record())).toEqual(['Posterior']);
  });
});

test('a reply shows with its author, signs and releases nothing, and can be withdrawn', () => {
  const { send, review, write, record, ledger } = family();
  const set = send();
  review(set, { reply: ' Thank you. ' });
  const [reply] = record().receipts[0]!.replies;
  expect(reply).toMatchObject({ text: 'Thank you.', author_name: 'Test Clinician' });
  expect(ledger.get('encounters', set.id)).toMatchObject({ state: 'draft', released: false });
  write('home_review.withdraw', reply!.id);
  expect(record().receipts).toMatchObject([{ status: 'reviewed', replies: [] }]);
});

test('the last receipt is the last one sent, however old its photos are', () => {
  const { send, review, record } = family();
  review(send());
  send(['vertex'], { date: '2019-05-05' });
  expect(record().receipts.map(({ status }) => status)).toEqual(['reviewed', 'received']);
});

test('a discarded set leaves its receipt and its request, and the patient is told', () => {
  const { send, review, write, record } = family();
  const set = send(['vertex'], { patient_note: 'Hello', answers: { LPPAI: { pain: 2 } } });
  review(set, ASK);
  write('encounter.discard', set.id);
  expect(record().receipts).toMatchObject([
    { status: 'removed', photos: [], patient_note: '', can_take_back: false },
  ]);
  expect(stillAsked(record())).toEqual(['Vertex', 'Posterior']);
  expect(updatesOf(record())).toMatchObject([{ kind: 'altered', opened: false }]);
});

describe('a home photo refiled to a sibling', () => {
  function refiled() {
    const home = family();
    const set = home.send();
    const id = set.photos[0].id;
    const refile = (to) =>
      home.write('global_photo.refile', id, { encounter_id: home.encounter('2027-01-06', to).id });
    refile(home.sibling);
    return { ...home, set, id, refile };
  }

  test('stays a home photo, and both receipts are true', () => {
    const { record, sibling, chart, id, ledger } = refiled();
    const photo = ledger.get('global_photos', id);
    expect([photo.origin, ledger.get('encounters', photo.encounter_id).source]).toEqual([
      'patient',
      'patient',
    ]);
    expect(record().receipts).toMatchObject([{ status: 'moved', moved_count: 1, photos: [] }]);
    expect(record(sibling).receipts).toMatchObject([
      { status: 'received', moved_here: true, photos: [{ id }] },
    ]);
    expect([awaitingReview(chart()).length, awaitingReview(chart(sibling)).length]).toEqual([0, 1]);
  });

  test('shows to nobody but its sender before a release', () => {
    const { record, sibling, chart, id } = refiled();
    expect(record(sibling, { id: 'stranger', openings: [] }).receipts).toEqual([]);
    expect(['stranger', 'parent'].map((reader) => companionPhotoIds(chart(sibling), reader).has(id))).toEqual(
      [false, true],
    );
  });

  test('goes back into the set that it came in', () => {
    const { record, sibling, patient, refile, set, id } = refiled();
    refile(patient);
    expect(record().receipts).toMatchObject([
      { id: set.id, status: 'received', moved_count: 0, photos: [{ id }] },
    ]);
    expect([record(sibling).receipts, updatesOf(record())]).toEqual([[], []]);
  });
});

describe('a check-in', () => {
  const answers = { LPPAI: { pruritus: 2, pain: 0 } };

  test('needs no photo, is no score, and is offered to the form for 14 days', () => {
    const { send, chart, record } = family();
    const set = send([], { answers });
    expect(awaitingReview(chart())).toMatchObject([{ id: set.id, photo_count: 0 }]);
    expect(chart().score_entries).toEqual([]);
    const offered = ['2027-01-04', '2027-01-07', '2027-01-19', '2027-01-22'].map(
      (date) => recentCheckIn(chart(), 'LPPAI', date)?.inputs,
    );
    expect(offered).toEqual([undefined, answers.LPPAI, answers.LPPAI, undefined]);

    send([], { answers: { LPPAI: { pruritus: 1 } } });
    const histories = answerHistories(record()).map(({ item, given }) => [
      item.id,
      given.map(({ value }) => value),
    ]);
    expect(histories).toEqual([
      ['pruritus', [2, 1]],
      ['pain', [0]],
    ]);
  });

  test.each([
    [{ LPPAI: { scalp_erythema: 1 } }, 'answers.LPPAI.scalp_erythema'],
    [{ LPPAI: { pain: 4 } }, 'answers.LPPAI.pain'],
    [{ constructor: { name: 1 } }, 'answers.constructor.name'],
    [{ LPPAI: {} }, 'photos'],
  ])('%j is refused by field', (bad, field) => {
    expect(refusalOf(() => family().send([], { answers: bad })).errors).toMatchObject([{ field }]);
  });
});

test.each(['1980-01-01', '2027-01-09'])(
  'a set dated %s, before the birth or in the future, is refused by field',
  (date) => {
    expect(refusalOf(() => family().send(['vertex'], { date })).errors).toMatchObject([{ field: 'date' }]);
  },
);

test("a companion shows its unsent work over the server's record", () => {
  const { send, review, record, parent, patient, newId, file } = family();
  review(send(), ASK);
  const taken = send(['left']);
  const seen = record();
  const body = { patient_id: patient.id, date: '2027-01-06' };
  const writes = [
    { kind: 'home_set.take_back', id: seen.receipts[0]!.id, body },
    { kind: 'home_set.take_back', id: taken.id, body },
    {
      kind: 'home_set.send',
      id: newId(),
      body: { ...body, photos: [{ id: newId(), angle_code: 'vertex', ...file() }] },
    },
    { kind: 'home_set.send', id: newId(), body: { ...body, answers: { LPPAI: { pain: 1 } } } },
  ] as const;
  const pending = writes.map((write) => ({ write, queued_at: '2027-01-06T12:00:00.000Z' }));
  const { ledger, pendingIds } = replayPending([chartOfRecord(seen)], pending, {
    actor: parent,
    instruments: [],
  });
  const shown = withUnsentSets(seen, ledger.chart(patient.id)!, pendingIds);
  expect(shown.receipts.map(({ status }) => status)).toEqual(['reviewed', 'waiting', 'waiting']);
  expect(stillAsked(shown)).toEqual(['Posterior']);
});
