import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withChartNumber, withToday } from '@/services/sync/outbox/notices';
import { untilSent } from '@/services/sync/untilSent';
import { ok, serverForFile, sha256Of, tinyJpeg } from '../apps/server/src/testing';
import { clinicWithDraft, offline, problem } from './testing/device';

const server = await serverForFile();

async function workOnASignedEncounter() {
  const clinic = await clinicWithDraft(server);
  const { phone, clinician, patient, draft } = clinic;
  const photo = await clinician.addPhoto(draft);
  await phone.open(patient.id);
  phone.network = offline;
  await phone.write('encounter.update', draft.id, { notes: 'Written offline' });
  const closeUp = await phone.addCloseUp(draft.id, photo.id);
  await phone.add('density.create', { closeup_id: closeUp, hairs_per_cm2: 88 });
  await phone.addScore(draft.id, [photo.id, closeUp]);
  await clinician.sign(draft);
  await phone.reconnect();
  await phone.launch();
  await phone.device.resume();
  return clinic;
}

test('edits to an encounter signed meanwhile are discarded from it and held in one notice', async () => {
  const { phone, patient } = await workOnASignedEncounter();
  expect((await phone.open(patient.id)).chart).toMatchObject({
    encounters: [{ notes: '' }],
    close_ups: [],
    sites: [],
    score_entries: [],
  });
  expect(phone.notices).toMatchObject([{ kind: 'signed', items: { length: 4 } }]);
});

test('held work moves into a new draft, with a copy of the photo that it was pinned to', async () => {
  const { phone, clinician, patient } = await workOnASignedEncounter();
  const id = await phone.file();
  await phone.wait(0);
  expect(phone.items).toEqual([]);
  const chart = await clinician.chart(patient);
  const photo = chart.global_photos.find((row) => row.encounter_id === id);
  expect(photo.upload_state).toBe('stored');
  expect(chart.encounters).toContainEqual(expect.objectContaining({ id, notes: 'Written offline' }));
  expect(chart).toMatchObject({
    close_ups: [{ global_photo_id: photo.id, upload_state: 'stored', x: 0.4 }],
    density_entries: [{ encounter_id: id, hairs_per_cm2: 88 }],
    score_entries: [{ result: 29.6, evidence_ids: [photo.id, chart.close_ups[0].id] }],
  });
});

test('a close-up whose draft and global photo were discarded meanwhile is filed with no pin', async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  const photo = await clinician.addPhoto(draft);
  const earlier = await clinician.addCloseUp(photo);
  await phone.open(patient.id);
  phone.network = offline;
  const closeUp = await phone.addCloseUp(draft.id, photo.id);
  await phone.addScore(draft.id, [photo.id, closeUp]);
  const stranded = await phone.add('density.create', { closeup_id: earlier.id, hairs_per_cm2: 88 });
  await clinician.write('encounter.discard', draft.id);
  await phone.reconnect();

  await phone.file();
  await phone.wait(0);
  const chart = await clinician.chart(patient);
  expect(chart.encounters).toMatchObject([{ date: draft.date }]);
  expect(chart.close_ups).toMatchObject([{ global_photo_id: null, upload_state: 'stored' }]);
  expect(chart.score_entries).toMatchObject([{ evidence_ids: [chart.close_ups[0].id] }]);
  expect(phone.items).toMatchObject([{ write: { id: stranded } }]);
});

test('an addendum takes the held text and numbers, and leaves the photos in the notice', async () => {
  const { phone } = await workOnASignedEncounter();
  const { text, writes, filed } = phone.addendaFor()!;
  expect(text).toMatch(/^Written offline\n\n.*88\shairs\/cm²\n\nSALT score\. Total 29\.6/);
  await phone.engine.outbox.submit(writes, [], filed);
  expect(phone.notices[0]!.items.map(({ write }) => write.kind)).toEqual([
    'close_up.create',
    'density.create',
  ]);
  expect(phone.addendaFor()).toBeUndefined();
});

test('a held addendum is filed with its score correction, or with its answers in words if that is too late', async () => {
  const inputs = { vertex: 60, right: 20, left: 20, posterior: 10 };
  for (const tooLate of [false, true]) {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    const score = await clinician.addScore(draft);
    await phone.open(patient.id);
    phone.network = offline;
    await phone.sign(patient.id, draft.id);
    const addendum = () => ({
      encounter_id: draft.id,
      text: 'Mistyped',
      in_error_id: score.id,
      correction: { id: randomUUID(), inputs },
    });
    await phone.add('addendum.create', addendum());
    await clinician.sign(draft);
    if (tooLate) await clinician.add('addendum.create', addendum());
    await phone.reconnect();
    await phone.open(patient.id);

    const { writes, filed } = phone.addendaFor()!;
    await phone.engine.outbox.submit(writes, [], filed);
    await phone.wait(0);
    const chart = await clinician.chart(patient);
    expect(phone.items).toEqual([]);
    expect(chart.score_entries.map(({ result }) => result).sort()).toEqual([29.6, 33.6]);
    expect(chart.addenda.some(({ text }) => text.includes('Corrected answers: Vertex 60'))).toBe(tooLate);
  }
});

test('a refused refile is told as a move that did not happen', async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  const [photo, other] = [await clinician.addPhoto(draft), await clinician.addEncounter(patient)];
  await phone.open(patient.id);
  ok(await clinician.write('encounter.discard', other.id));
  await phone.write('global_photo.refile', photo.id, { encounter_id: other.id });
  await phone.wait(0);
  expect(phone.notices).toMatchObject([{ kind: 'not_moved' }]);
});

test('notes that a signature overtakes are held, and can become an addendum', async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  await clinician.sign(draft);
  await phone.open(patient.id);
  const write = { kind: 'encounter.update', id: draft.id, body: { notes: 'Half a sentence' } } as const;
  expect(await phone.engine.outbox.submitOrHold([write])).toBe('held');
  expect(phone.notices).toMatchObject([
    { kind: 'signed', first: { subject: { patient_name: patient.display_name } } },
  ]);
  expect(phone.addendaFor()?.text).toBe('Half a sentence');
});

test('a close-up whose photo went to another patient is held for its own, and filed unplaced', async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  const photo = await clinician.addPhoto(draft);
  const elsewhere = await clinician.addEncounter(await clinician.addPatient());
  ok(await clinician.write('global_photo.refile', photo.id, { encounter_id: elsewhere.id }));
  for (const id of [patient.id, elsewhere.patient_id]) await phone.open(id);
  const [id, bytes, new_site] = [
    randomUUID(),
    await tinyJpeg(),
    { label: 'Scar edge', angle_code: 'vertex' } as const,
  ];
  const pin = {
    encounter_id: draft.id,
    site_id: randomUUID(),
    global_photo_id: photo.id,
    x: 0.2,
    y: 0.3,
    new_site,
  };
  await phone.engine.outbox.submitOrHold(
    [{ kind: 'close_up.create', id, body: { ...pin, sha256: sha256Of(bytes) } }],
    [{ id, bytes }],
  );
  expect(phone.notices).toMatchObject([{ kind: 'photo_moved', first: { patient_ids: [patient.id] } }]);

  expect(await phone.file()).toBe(draft.id);
  await phone.wait(0);
  expect(await clinician.chart(patient)).toMatchObject({
    sites: [{ label: 'Scar edge' }],
    close_ups: [{ encounter_id: draft.id, global_photo_id: null, x: 0.2, upload_state: 'stored' }],
  });
});

test.each(['deleted', 'added twice'])(
  'work for a patient who was %s is filed under another, whole',
  async (cause) => {
    const { phone, practice, clinician, patient } = await clinicWithDraft(server);
    const right = await clinician.addPatient();
    phone.network = offline;
    const patient_id = cause === 'deleted' ? patient.id : await phone.addPatient(right.chart_no);
    const visit = await phone.add('encounter.create', { patient_id, date: '2026-04-05', notes: 'Patchy' });
    const [left, wrongSide] = [await phone.addPhoto(visit, 'left'), await phone.addPhoto(visit, 'right')];
    await phone.add('density.create', {
      closeup_id: await phone.addCloseUp(visit, left, 'left'),
      hairs_per_cm2: 88,
    });
    await phone.write('global_photo.swap', left, { with_id: wrongSide });
    await phone.addScore(visit, [left]);
    await phone.sign(patient_id, visit);
    await phone.add('addendum.create', { encounter_id: visit, text: 'Also itchy' });
    await phone.add('trend_label.create', { patient_id, date: '2026-04-05', text: 'Began here' });
    const pinnedOn = phone.view(patient_id).chart.global_photos.find(({ id }) => id === left)!;
    if (cause === 'deleted') ok(await practice.admin.write('patient.delete', patient.id));
    await phone.reconnect();

    while (phone.notices.length > 0) await phone.file(right.id);
    await phone.wait(0);
    expect(phone.items).toEqual([]);
    const chart = await clinician.chart(right);
    const photo = chart.global_photos.find(({ sha256 }) => sha256 === pinnedOn.sha256);
    expect(chart.global_photos.map(({ angle_code }) => angle_code).sort()).toEqual(['left', 'right']);
    expect(photo).toMatchObject({ angle_code: 'right', upload_state: 'stored' });
    expect(chart).toMatchObject({
      encounters: [{ date: '2026-04-05', state: 'draft', notes: 'Patchy\n\nAlso itchy' }],
      sites: [{ label: 'Crown 1', angle_code: 'right' }],
      close_ups: [{ global_photo_id: photo.id, upload_state: 'stored' }],
      density_entries: [{ hairs_per_cm2: 88 }],
      score_entries: [{ result: 29.6, evidence_ids: [photo.id] }],
      trend_labels: [{ text: 'Began here' }],
    });
  },
);

test("a visit from a device whose clock is a year ahead stays on screen, and goes with today's date", async () => {
  const { phone, clinician, patient } = await clinicWithDraft(server);
  Object.assign(phone, { network: offline, clockError: 365 * 86_400_000 });
  await phone.launch();
  const [wrong, now] = [phone.device.connection.serverTime(), new Date().toISOString()];
  const visit = await phone.add('encounter.create', { patient_id: patient.id, date: wrong.slice(0, 10) });
  const [id, bytes] = [randomUUID(), await tinyJpeg()];
  await phone.write(
    'global_photo.create',
    id,
    { encounter_id: visit, angle_code: 'left', sha256: sha256Of(bytes), captured_at: wrong },
    [{ id, bytes }],
  );
  await phone.reconnect();
  expect(phone.notices).toMatchObject([{ kind: 'date', items: { length: 2 } }]);
  expect(phone.view(patient.id).chart.global_photos).toHaveLength(1);

  const notice = phone.notices[0]!;
  await phone.engine.outbox.retry(notice.items, withToday(notice, now.slice(0, 10), now));
  await phone.wait(0);
  const chart = await clinician.chart(patient);
  expect(chart.encounters).toContainEqual(expect.objectContaining({ id: visit, date: now.slice(0, 10) }));
  expect(chart.global_photos).toMatchObject([{ upload_state: 'stored', undated: true }]);
});

test("an export waits for its patient's unsent work, or says why it cannot", async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  phone.network = offline;
  await phone.addPhoto(draft.id);
  await expect(untilSent(phone.engine, patient.id)).rejects.toThrow(/^1 change .* cannot be reached/);
  await untilSent(phone.engine, randomUUID());
  phone.network = async () => problem(507, 'storage_full');
  await expect(untilSent(phone.engine)).rejects.toThrow('Test storage_full.');
  expect(phone.device.connection.state.getState().online).toBe(true);
  phone.network = (_request, pass) => pass();
  await untilSent(phone.engine, patient.id);
  expect((await clinician.chart(patient)).global_photos).toMatchObject([{ upload_state: 'stored' }]);

  await clinician.sign(draft);
  phone.network = offline;
  await phone.write('encounter.update', draft.id, { notes: 'Too late' });
  await phone.wait(0);
  phone.network = (_request, pass) => pass();
  await expect(untilSent(phone.engine, patient.id)).rejects.toThrow('could not be saved');
});

test('a repeated chart number is corrected without losing the visit', async () => {
  const { phone, clinician, patient } = await clinicWithDraft(server);
  phone.network = offline;
  const patient_id = await phone.addPatient(patient.chart_no);
  const visit = await phone.add('encounter.create', { patient_id, date: '2026-03-02' });
  await phone.reconnect();
  await phone.addPhoto(visit);
  expect(phone.view(patient_id).chart.global_photos).toHaveLength(1);
  expect(phone.notices).toMatchObject([{ kind: 'chart_number', items: { length: 3 } }]);

  const notice = phone.notices[0]!;
  await phone.engine.outbox.retry(notice.items, withChartNumber(notice, 'B-2'));
  await phone.wait(0);
  expect(phone.items).toEqual([]);
  expect(await clinician.chart({ id: patient_id })).toMatchObject({
    patient: { chart_no: 'B-2' },
    global_photos: [{ upload_state: 'stored' }],
  });
});

test("a signature that missed a colleague's change is refused with its release, until it is made again", async () => {
  const { phone, practice, patient, draft } = await clinicWithDraft(server);
  phone.network = offline;
  await phone.sign(patient.id, draft.id);
  await phone.write('encounter.release', draft.id);
  await practice.staff.write('encounter.update', draft.id, { notes: 'Added meanwhile' });
  await phone.reconnect();
  expect(phone.notices).toMatchObject([{ kind: 'review', items: { length: 2 } }]);

  expect((await phone.open(patient.id)).chart.encounters).toMatchObject([
    { state: 'draft', released: false },
  ]);
  await phone.sign(patient.id, draft.id);
  await phone.wait(0);
  expect(phone.items).toEqual([]);
});
