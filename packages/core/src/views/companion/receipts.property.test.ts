import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyWrite, awaitingReview, ledgerOf, openRetakes, Refusal } from '../..';
import { CLINICIAN, INSTRUMENTS } from '../../testing/clinic';
import { COLLEAGUE, family } from '../../testing/family';

const VIEWS = ['vertex', 'left', 'right'];
const ACTS = [
  'send',
  'send',
  'take back',
  'review',
  'retake',
  'reword',
  'refile',
  'move',
  'delete',
  'discard',
  'connect',
];

const stepSchema = fc.record({
  act: fc.constantFrom(...ACTS),
  device: fc.nat(1),
  offline: fc.boolean(),
  pick: fc.nat(50),
  views: fc.subarray(VIEWS, { minLength: 1 }),
});

function accepted(action: () => unknown): boolean {
  try {
    action();
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** Plays the steps, keeping its own account of what happened, and holds every receipt against that. */
function play(steps, reached: Set<string>) {
  const home = family();
  const { ledger, write, parent, newId } = home;
  const children = [home.patient, home.sibling];
  const devices = [CLINICIAN, COLLEAGUE].map((actor) => ({ actor, queue: [] as (() => unknown)[] }));
  const sent = new Map<string, { child: string; photoIds: string[] }>();
  const reviews: { set: string; child: string; reply: string }[] = [];
  const requests: { id: string; child: string; views: string[]; reason: string; earlierSets: string[] }[] =
    [];
  const rows = (table) => ledger.where(table, () => true);
  const setsOf = (child) => rows('home_sets').flatMap((set) => (set.patient_id === child ? set.set_id : []));

  /** What a clinic device does, decided from what it sees now and perhaps delivered later. */
  function clinicWork({ act, pick, views }, actor) {
    const among = (list) => list[pick % list.length];
    const set = among(rows('encounters').filter(({ source }) => source === 'patient'));
    const photo = among(rows('global_photos'));
    const other = (row) => children.find(({ id }) => id !== row.patient_id)!;
    const request = among(requests);
    const words = `Words ${newId()}`;
    if (act === 'reword' && request)
      return () =>
        write('retake_request.update', request.id, { retake_reason: words }, actor) &&
        (request.reason = words);
    if (act === 'refile' && photo)
      return () =>
        write(
          'global_photo.refile',
          photo.id,
          { encounter_id: home.encounter('2027-01-06', other(photo)).id },
          actor,
        );
    if (act === 'delete' && photo) return () => write('global_photo.delete', photo.id, {}, actor);
    if (act === 'move' && set)
      return () => write('encounter.refile', set.id, { patient_id: other(set).id }, actor);
    if (act === 'discard' && set) return () => write('encounter.discard', set.id, {}, actor);
    if ((act !== 'review' && act !== 'retake') || !set) return undefined;
    const body =
      act === 'retake' ? { retake_angles: views, retake_reason: words } : { reply: pick % 2 ? words : '' };
    return () => {
      const asked = write('home_set.review', set.id, body, actor).find(
        ({ table }) => table === 'retake_requests',
      );
      const child = ledger.get('encounters', set.id).patient_id;
      reviews.push({ set: set.id, child, reply: body.reply ?? '' });
      if (asked?.before) requests.find(({ id }) => id === asked.id)!.reason = words;
      else if (asked)
        requests.push({ id: asked.id, child, views, reason: words, earlierSets: setsOf(child) });
    };
  }

  function check(child) {
    const record = home.record(child);
    const photos = rows('global_photos').filter((photo) => photo.patient_id === child.id);
    const ids = (list) => list.map(({ id }) => id).sort();
    expect(ids(record.receipts.flatMap((receipt) => receipt.photos))).toEqual(ids(photos));
    expect(photos.every((photo) => photo.origin === 'patient')).toBe(true);

    const own = [...sent].filter(([, set]) => set.child === child.id);
    expect(record.receipts.flatMap((receipt) => (receipt.moved_here ? [] : receipt.id))).toEqual(
      own.map(([id]) => id),
    );
    for (const receipt of record.receipts) {
      const { id, status, moved_count, removed_count } = receipt;
      const looks = reviews.filter((review) => review.set === id && review.child === child.id);
      const left = photos.filter((photo) => photo.encounter_id === id);
      reached.add(status);
      if (left.length > 0) expect(status).toBe(looks.length > 0 ? 'reviewed' : 'received');
      else expect(['moved', 'removed']).toContain(status);
      expect(receipt.replies.map(({ text }) => text)).toEqual(looks.flatMap(({ reply }) => reply || []));
      if (!receipt.moved_here) {
        const { photoIds } = sent.get(id)!;
        expect(left.length + moved_count + removed_count).toBe(photoIds.length);
        const elsewhere = photoIds.filter(
          (photoId) =>
            ledger.find('global_photos', photoId)?.patient_id === children.find((one) => one !== child)!.id,
        );
        expect(moved_count).toBeGreaterThanOrEqual(elsewhere.length);
      }
      const trial = { kind: 'home_set.take_back', id, body: { patient_id: child.id } } as const;
      const context = {
        actor: parent,
        now: '2027-01-07T00:00:00Z',
        instruments: INSTRUMENTS,
        side: 'server',
      } as const;
      expect(accepted(() => applyWrite(ledgerOf(children.map(home.chart)), trial, context))).toBe(
        receipt.can_take_back,
      );
    }

    const open = requests
      .filter((request) => request.child === child.id)
      .map(({ id, reason, views, earlierSets }) => {
        const since = photos.filter((photo) => !earlierSets.includes(photo.encounter_id));
        return {
          id,
          reason,
          views: views.filter((view) => !since.some((photo) => photo.angle_code === view)),
        };
      })
      .filter(({ views }) => views.length > 0);
    const shown = openRetakes(record).map(({ id, reason, views }) => ({
      id,
      reason,
      views: views.map((view) => view.angle_code),
    }));
    expect(new Set(shown)).toEqual(new Set(open));
    expect(ids(awaitingReview(home.chart(child)))).toEqual(
      ids(record.receipts.filter(({ status }) => status === 'received')),
    );
  }

  for (const step of steps) {
    const child = children[step.pick % 2]!;
    const { actor, queue } = devices[step.device]!;
    if (step.act === 'send') {
      accepted(() => {
        const set = home.send(step.views, { date: step.offline ? '2019-05-05' : '2027-01-06' }, child);
        sent.set(set.id, { child: child.id, photoIds: set.photos.map(({ id }) => id) });
      });
    } else if (step.act === 'take back') {
      const [id, set] = [...sent][step.pick % sent.size] ?? [];
      if (set && accepted(() => write('home_set.take_back', id, { patient_id: set.child }, parent)))
        sent.delete(id!);
    } else {
      const work = clinicWork(step, actor);
      if (work) queue.push(work);
      if (!step.offline || step.act === 'connect') queue.splice(0).forEach(accepted);
    }
    children.forEach(check);
  }
}

test('a receipt is true after any order of sends, take-backs, reviews, retakes, refiles and discards', () => {
  const reached = new Set<string>();
  fc.assert(
    fc.property(fc.array(stepSchema, { minLength: 15, maxLength: 30 }), (steps) => play(steps, reached)),
    { seed: 15, numRuns: 60 },
  );
  expect([...reached].sort()).toEqual(['moved', 'received', 'removed', 'reviewed']);
});
