import { DAY_MS, HEADERS } from '@dermomap/core';
import { expect, onTestFinished, test } from 'vitest';
import type { Platform } from '@/services/device/device';
import { serverForFile } from '../apps/server/src/testing';
import { clinicWithDraft, offline, online, problem, TestDevice } from './testing/device';
import { restorableServer } from './testing/restorable';

async function clinic(options?: Partial<Platform>) {
  const server = await restorableServer();
  onTestFinished(server.close);
  return { server, ...(await clinicWithDraft(server, options)) };
}

const missingOn = (phone: TestDevice, patientId: string) =>
  phone.engine.recovery.state.getState().missing[patientId];

test('a signed visit comes back with its files, ahead of newer work, and its release waits for the clinician', async () => {
  const { server, phone, clinician, patient, draft } = await clinic();
  phone.network = async ({ url }, pass) => (url === '/media' ? problem(503, 'busy') : pass());
  const midUpload = await phone.addPhoto(draft.id);
  await phone.wait(0);
  await server.backUp();
  await phone.reconnect();
  await phone.addCloseUp(draft.id, midUpload);
  await phone.addScore(draft.id, [midUpload]);
  await phone.write('encounter.update', draft.id, { notes: 'After the backup' });
  await phone.sign(patient.id, draft.id);
  await phone.write('encounter.release', draft.id);
  await phone.wait(0);
  expect(phone.items).toEqual([]);

  await server.restore();
  await phone.add('addendum.create', { encounter_id: draft.id, text: 'After the restore' });
  await phone.wait(0);
  await phone.device.resume();
  expect(await clinician.chart(patient)).toMatchObject({
    encounters: [{ state: 'signed', notes: 'After the backup', released: false }],
    global_photos: [{ upload_state: 'stored' }],
    close_ups: [{ upload_state: 'stored' }],
    score_entries: [{ result: 29.6 }],
    addenda: [{ text: 'After the restore' }],
  });
  expect(phone.notices).toMatchObject([
    { kind: 'restored', items: [{ write: { kind: 'encounter.release' } }] },
  ]);
  expect(phone.view(patient.id).chart.encounters).toMatchObject([{ released: false }]);
  expect(phone.engine.recovery.state.getState()).toMatchObject({ notice: { resent: 5 } });
  expect(missingOn(phone, patient.id)).toBeUndefined();
  const events = await server.services.db.selectFrom('audit_events').selectAll().execute();
  expect(events.filter(({ detail }) => detail.resent).map(({ action }) => action)).toContain('sign');
  expect(events.find(({ entity }) => entity === 'addendum')?.detail.resent).toBeUndefined();

  await phone.write('encounter.release', draft.id);
  await phone.wait(30_000);
  await expect.poll(() => phone.items).toEqual([]);
});

test("work that rests on a colleague's goes once theirs has, and theirs stays readable until then", async () => {
  const { server, practice, phone, clinician, patient } = await clinic();
  const nurse = await TestDevice.signedIn(server, practice.staff);
  await nurse.open(patient.id);
  await server.backUp();
  const visit = await nurse.add('encounter.create', {
    patient_id: patient.id,
    date: '2026-04-01',
    notes: 'Allergic',
  });
  const photo = await nurse.addPhoto(visit);
  await nurse.wait(0);
  await phone.open(patient.id);
  await phone.engine.prefetch(patient.id);
  await phone.addScore(visit, [photo]);
  await phone.sign(patient.id, visit);
  await phone.wait(0);
  nurse.network = offline;

  await server.restore();
  await phone.open(patient.id);
  await phone.device.resume();
  await phone.launch();
  expect(missingOn(phone, patient.id)).toMatchObject({
    compared: true,
    lines: expect.arrayContaining([expect.objectContaining({ title: 'Notes', content: 'Allergic' })]),
  });
  expect(await phone.engine.photos.open({ id: photo, media_key: null }, 'preview')).toBeInstanceOf(
    Uint8Array,
  );

  nurse.network = online;
  await nurse.open(patient.id);
  await nurse.wait(0);
  await phone.device.resume();
  await phone.wait(30_000);
  await expect.poll(() => missingOn(phone, patient.id)).toBeUndefined();
  expect(phone.items).toEqual([]);
  expect((await clinician.chart(patient)).encounters).toContainEqual(
    expect.objectContaining({ id: visit, state: 'signed' }),
  );
});

test('a patient added since the backup comes back, though the restore ended the sign-in', async () => {
  const { server, clinician } = await clinic();
  await server.backUp();
  const phone = await TestDevice.signedIn(server, clinician);
  const patient_id = await phone.addPatient();
  await phone.addPhoto(await phone.add('encounter.create', { patient_id, date: '2026-04-01' }));
  await phone.wait(0);

  await server.restore();
  await phone.device.refreshAccount().catch(() => undefined);
  await expect.poll(() => phone.state.status).toBe('signed_out');
  await phone.signIn(clinician);
  await phone.device.resume();
  expect((await clinician.chart({ id: patient_id })).global_photos).toMatchObject([
    { upload_state: 'stored' },
  ]);
  expect(phone.engine.recovery.state.getState().notice).toBeDefined();
});

test('a device that first signs in after a restore is told nothing, and sends nothing twice', async () => {
  const { server, clinician, patient, draft } = await clinic();
  await server.backUp();
  await server.restore();
  const phone = await TestDevice.signedIn(server, clinician);
  await phone.open(patient.id);
  await phone.write('encounter.update', draft.id, { notes: 'Once' });
  await phone.wait(0);
  await phone.launch();
  await phone.device.resume();
  expect(phone.engine.recovery.state.getState().notice).toBeUndefined();
  expect(phone.sent.filter(({ headers }) => headers[HEADERS.resent])).toEqual([]);
});

const shared = await serverForFile();
const kept = (phone: TestDevice) =>
  [...phone.rows.keys(), ...phone.files.keys()].filter((name) => name.includes('.sent.'));

test("sent work is kept for 7 days by the server's clock, and goes with its patient", async () => {
  const { phone, practice, patient, draft } = await clinicWithDraft(shared);
  await phone.addPhoto(draft.id);
  await phone.wait(0);
  expect(kept(phone)).toHaveLength(3);
  const atServerTime = (days: number) => {
    phone.network = async (_request, pass) => {
      const response = await pass();
      response.headers.set('date', new Date(Date.now() + days * DAY_MS).toUTCString());
      return response;
    };
    return phone.engine.fetcher.roster();
  };
  phone.clockError = 400 * DAY_MS;
  await phone.launch();
  await atServerTime(6.9);
  await phone.open(patient.id);
  expect(kept(phone)).toHaveLength(3);
  await atServerTime(7.1);
  await expect.poll(() => kept(phone)).toEqual([]);

  await phone.addPhoto(draft.id);
  await phone.wait(0);
  await practice.admin.write('patient.delete', patient.id);
  await phone.engine.fetcher.roster();
  expect(kept(phone)).toEqual([]);
});

test('kept originals stay within their limit, the oldest going first', async () => {
  const { phone, draft } = await clinicWithDraft(shared, { sentPhotoBytes: 700 });
  const ids = [];
  for (let count = 0; count < 4; count++) ids.push(await phone.addPhoto(draft.id));
  await phone.wait(0);
  const originals = await Promise.all(ids.map((id) => phone.engine.photos.original(id)));
  expect(originals.map(Boolean)).toEqual([false, false, true, true]);
});
