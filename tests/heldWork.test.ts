import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileIntoNewDraft } from '@/services/sync/filing';
import { addendumOf, photoWorkIn, withChartNumber } from '@/services/sync/outbox/notices';
import { serverForFile } from '../apps/server/src/testing';
import { clinicWithDraft, offline } from './testing/device';

const server = await serverForFile();

async function workOnASignedEncounter() {
  const clinic = await clinicWithDraft(server);
  const { phone, clinician, patient, draft } = clinic;
  const photo = await clinician.addPhoto(draft);
  await phone.open(patient.id);
  phone.network = offline;
  await phone.write('encounter.update', draft.id, { notes: 'Written offline' });
  const closeUp = await phone.addCloseUp(patient.id, draft.id, photo.id);
  await phone.add('density.create', { closeup_id: closeUp, hairs_per_cm2: 88 });
  await phone.addScore(draft.id, [photo.id, closeUp]);
  await clinician.sign(draft);
  await phone.reconnect();
  await phone.launch();
  return clinic;
}

test('edits to an encounter signed meanwhile are discarded from it and held in one notice', async () => {
  const { phone, patient } = await workOnASignedEncounter();
  expect((await phone.open(patient.id)).chart).toMatchObject({
    encounters: [{ notes: '' }],
    close_ups: [],
    score_entries: [],
  });
  expect(phone.notices).toMatchObject([{ kind: 'signed', items: { length: 4 } }]);
});

test('held work moves into a new draft, with a copy of the photo that it was pinned to', async () => {
  const { phone, clinician, patient } = await workOnASignedEncounter();
  const id = await fileIntoNewDraft(phone.engine, phone.notices[0]!, randomUUID);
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
  const closeUp = await phone.addCloseUp(patient.id, draft.id, photo.id);
  await phone.addScore(draft.id, [photo.id, closeUp]);
  const stranded = await phone.add('density.create', { closeup_id: earlier.id, hairs_per_cm2: 88 });
  await clinician.write('encounter.discard', draft.id);
  await phone.reconnect();

  await fileIntoNewDraft(phone.engine, phone.notices[0]!, randomUUID);
  await phone.wait(0);
  const chart = await clinician.chart(patient);
  expect(chart.encounters).toMatchObject([{ date: draft.date }]);
  expect(chart.close_ups).toMatchObject([{ global_photo_id: null, upload_state: 'stored' }]);
  expect(chart.score_entries).toMatchObject([{ evidence_ids: [chart.close_ups[0].id] }]);
  expect(phone.items).toMatchObject([{ write: { id: stranded } }]);
});

test('an addendum takes the held text and numbers, and leaves the photos in the notice', async () => {
  const { phone } = await workOnASignedEncounter();
  const notice = phone.notices[0]!;
  expect(addendumOf(notice, phone.engine.store.held.instruments!)).toMatch(
    /^Written offline\n\n.*88 hairs\/cm²\n\nSALT score\. Total 29\.6/,
  );
  expect(photoWorkIn(notice.items).map(({ write }) => write.kind)).toEqual([
    'close_up.create',
    'density.create',
  ]);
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
  await phone.engine.outbox.retry(notice.items, withChartNumber(notice, 'B-2', randomUUID));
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
