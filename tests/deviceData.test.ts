import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { rosterOf } from '@/services/sync/replica/view';
import {
  deactivate,
  fullRecord,
  ok,
  reactivate,
  revokeLinks,
  serverForFile,
  sha256Of,
  tinyJpeg,
} from '../apps/server/src/testing';
import { clinicWithDraft, offline, online, problem, TestDevice } from './testing/device';

const server = await serverForFile();
const DAY_MS = 86_400_000;
const userData = (phone: TestDevice) =>
  [...phone.rows.keys(), ...phone.files.keys()].filter((name) => name.includes('.'));
const filesOf = (phone: TestDevice, id: string) =>
  [...phone.files.keys()].filter((name) => name.includes(id));

describe('sign-in', () => {
  test('ten calls with an expired token cause one refresh', async () => {
    const { phone } = await clinicWithDraft(server);
    server.advance(DAY_MS);
    await Promise.all(Array.from({ length: 10 }, () => phone.engine.api.get('/roster')));
    expect(phone.sent.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  });

  test.each(['request', 'reply'])('a refresh whose %s is lost does not sign out', async (lost) => {
    const { phone } = await clinicWithDraft(server);
    server.advance(DAY_MS);
    phone.network = async (request, pass) => {
      if (request.url !== '/auth/refresh') return pass();
      if (lost === 'reply') await pass();
      return offline(request, pass);
    };
    await expect(phone.engine.api.get('/roster')).rejects.toMatchObject({ code: 'unreachable' });
    phone.network = online;
    await expect(phone.engine.api.get('/roster')).resolves.toHaveProperty('items');
  });

  test('a wrong password for another account does not end the sign-in', async () => {
    const { phone } = await clinicWithDraft(server);
    const login = { email: 'nobody@test.example', password: 'not the password' };
    await expect(phone.engine.api.post('/auth/login', login)).rejects.toMatchObject({ status: 401 });
    await phone.device.refreshAccount();
    expect(phone.state.status).toBe('signed_in');
  });

  test('unsent work outlives an expired sign-in, and is never shown to or sent as another user', async () => {
    const { phone, practice, clinician, patient, draft } = await clinicWithDraft(server);
    phone.network = async () => problem(401, 'unauthenticated');
    await phone.write('encounter.update', draft.id, { notes: 'Mine' });
    await expect.poll(() => phone.state).toMatchObject({ status: 'signed_out', ended: 'expired' });
    expect(userData(phone)).toEqual([expect.stringContaining('.outbox.')]);

    phone.network = online;
    await phone.signIn(practice.staff);
    await phone.wait(0);
    expect((await phone.open(patient.id)).chart.encounters[0]?.notes).toBe('');
    await phone.device.signOut();

    await phone.signIn(clinician);
    await phone.wait(0);
    expect((await clinician.chart(patient)).encounters[0].notes).toBe('Mine');
  });

  test('signing out clears the copy, unsent photos included, also on a full device', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.network = offline;
    await phone.addPhoto(draft.id);
    phone.quota = 0;
    await phone.device.signOut();
    expect(userData(phone)).toEqual([]);
    expect(phone.secrets.tokens).toBeUndefined();
  });

  test('deactivation clears that practice only, and signs out with the last one', async () => {
    const { phone, practice, clinician } = await clinicWithDraft(server);
    const second = await server.newPractice();
    await second.addMember('staff', { as: clinician });
    await phone.signIn(clinician);

    await deactivate(server.services, clinician.user.id, practice.id);
    await phone.engine.fetcher.roster().catch(() => undefined);
    await expect.poll(() => userData(phone).filter((name) => name.includes(practice.id))).toEqual([]);
    expect(phone.engine.workspace.id).toBe(second.id);

    await deactivate(server.services, clinician.user.id, second.id);
    await phone.engine.fetcher.roster().catch(() => undefined);
    await expect.poll(() => phone.state).toMatchObject({ status: 'signed_out', ended: 'deactivated' });
    expect(userData(phone)).toEqual([]);
  });

  test('unsent work outlives a deactivation and a sign-out elsewhere, and is sent on reactivation', async () => {
    const { phone, practice, clinician, patient, draft } = await clinicWithDraft(server);
    await (await server.newPractice()).addMember('staff', { as: clinician });
    await phone.signIn(clinician);
    phone.network = offline;
    const id = await phone.addPhoto(draft.id);

    await deactivate(server.services, clinician.user.id, practice.id);
    await phone.reconnect();
    await expect.poll(() => phone.state.engines).toHaveLength(1);
    await phone.device.signOut();
    expect(userData(phone).map((name) => name.split('.')[2])).toEqual(['outbox', 'photos', 'photos']);

    await reactivate(server.services, clinician.user.id, practice.id);
    await phone.signIn(clinician);
    await phone.reconnect();
    expect((await practice.staff.chart(patient)).global_photos).toMatchObject([
      { id, upload_state: 'stored' },
    ]);
  });
});

describe('the key', () => {
  test('a failed keychain read makes no new key and wipes nothing', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.network = offline;
    await phone.addPhoto(draft.id);
    const { loadKey } = phone.keychain;
    phone.keychain.loadKey = () => Promise.reject(new Error('User interaction is not allowed.'));
    await phone.launch();
    expect(phone.state.status).toBe('unreadable');
    phone.keychain.loadKey = loadKey;
    await phone.device.start();
    expect(phone.items).toHaveLength(1);
  });

  test('data restored without its key is kept until the user erases it', async () => {
    const { phone } = await clinicWithDraft(server);
    const before = userData(phone);
    phone.secrets.key = undefined;
    await phone.launch();
    expect([phone.state.status, phone.secrets.key, userData(phone)]).toEqual([
      'key_missing',
      undefined,
      before,
    ]);
    await phone.device.eraseAndStart();
    expect([phone.state.status, userData(phone)]).toEqual(['signed_out', []]);
  });
});

describe('copies and photos', () => {
  test('charts beyond the cap go with their photos, least recently opened first, unless they have unsent work', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server, { mostCharts: 2 });
    phone.network = async ({ method }, pass) => (method === 'GET' ? pass() : problem(503, 'busy'));
    await phone.write('encounter.update', draft.id, { notes: 'Unsent' });
    const [reopened, oldest, latest] = await Promise.all([1, 2, 3].map(() => clinician.addPatient()));
    const photo = await clinician.addCloseUp(await clinician.addPhoto(await clinician.addEncounter(oldest)));
    for (const { id } of [reopened, oldest]) await phone.open(id);
    await phone.engine.prefetch(oldest.id);
    await expect.poll(() => filesOf(phone, photo.id)).toHaveLength(2);
    await phone.launch();
    for (const { id } of [reopened, latest]) await phone.open(id);

    expect(await phone.engine.store.storedPatientIds()).toEqual([patient.id, reopened.id, latest.id].sort());
    expect(filesOf(phone, photo.id)).toEqual([]);
    expect(phone.view(oldest.id).partial).toBe(true);
  });

  test('the cache keeps under its cap, and never evicts an unsent photo', async () => {
    const { phone, clinician, draft } = await clinicWithDraft(server, { photoCacheBytes: 1_000 });
    phone.network = async ({ url }, pass) => (url === '/media' ? problem(503, 'busy') : pass());
    const unsent = await phone.addPhoto(draft.id);
    for (let count = 0; count < 8; count++)
      await phone.engine.photos.open(await clinician.addPhoto(draft), 'preview');
    const cached = () =>
      [...phone.files]
        .filter(([name]) => name.includes('cached'))
        .reduce((sum, [, bytes]) => sum + bytes.length - 28, 0);
    await expect.poll(cached).toBeLessThanOrEqual(1_000);
    expect(cached()).toBeGreaterThan(0);
    expect(await phone.engine.photos.original(unsent)).toBeDefined();
  });

  test('a deleted patient leaves the list and the device, with their photos', async () => {
    const { phone, practice, clinician, patient, draft } = await clinicWithDraft(server);
    const photo = await clinician.addPhoto(draft);
    await phone.engine.fetcher.roster();
    await phone.open(patient.id);
    await phone.engine.prefetch(patient.id);
    await practice.admin.write('patient.delete', patient.id);
    await phone.engine.fetcher.roster();
    expect(rosterOf(phone.engine.store.held).entries).toEqual([]);
    expect(userData(phone).filter((name) => name.includes(patient.id) || name.includes(photo.id))).toEqual(
      [],
    );
  });

  test('after the server is restored, a chart is fetched again though its revision is the same', async () => {
    const { phone, practice, patient, draft } = await clinicWithDraft(server);
    await phone.engine.fetcher.roster();
    const { db } = server.services;
    await db.updateTable('encounters').set({ notes: 'Restored' }).where('id', '=', draft.id).execute();
    await db
      .updateTable('rosters')
      .set({ epoch: randomUUID() })
      .where('practice_id', '=', practice.id)
      .execute();
    await phone.engine.fetcher.roster();
    expect((await phone.open(patient.id)).chart.encounters).toMatchObject([{ notes: 'Restored' }]);
  });

  test('a member who is now only an admin keeps no chart or photo', async () => {
    const { phone, practice, clinician, patient, draft } = await clinicWithDraft(server);
    await clinician.addPhoto(draft);
    await phone.open(patient.id);
    await phone.engine.prefetch(patient.id);
    await deactivate(server.services, clinician.user.id, practice.id);
    await practice.addMember('admin', { as: clinician });
    await phone.signIn(clinician);
    await expect.poll(() => userData(phone).filter((name) => /copy|cached/.test(name))).toEqual([]);
  });

  test('a draft with photo bytes survives closing the app, and leaves no file once cleared', async () => {
    const { phone } = await clinicWithDraft(server);
    const draft = { note: 'Half done', shots: [new Uint8Array([1, 2, 3])] };
    await phone.engine.drafts.write('set', draft);
    await phone.launch();
    expect(await phone.engine.drafts.read('set')).toEqual(draft);
    expect(phone.engine.drafts.unsaved.getState().length).toBe(1);
    await phone.engine.drafts.write('set', undefined);
    expect([phone.files.size, phone.engine.drafts.unsaved.getState().length]).toEqual([0, 0]);
  });

  test('unfinished answers count as work that signing out would delete, and a remembered choice does not', async () => {
    const { phone } = await clinicWithDraft(server);
    await phone.engine.drafts.write('device', { magnification: 20 });
    for (const vertex of ['5', '50'])
      await phone.engine.drafts.write('scores', { vertex }, { title: 'SALT' });
    expect(phone.engine.drafts.unsaved.getState().length).toBe(1);
    await phone.launch();
    expect(phone.engine.drafts.unsaved.getState().length).toBe(1);
    await phone.engine.drafts.write('scores', undefined);
    expect(phone.engine.drafts.unsaved.getState().length).toBe(0);
  });
});

describe('a companion', () => {
  async function companionOpen() {
    const practice = await server.newPractice();
    const record = await fullRecord(practice);
    const phone = await TestDevice.signedIn(server, record.companion);
    await phone.open(record.patient.id);
    await phone.engine.prefetch(record.patient.id);
    return { ...record, practice, phone };
  }

  test('shows an unsent home set as waiting, and hides one being taken back', async () => {
    const { phone, patient, homeSet } = await companionOpen();
    phone.network = offline;
    const [id, bytes, patient_id] = [randomUUID(), await tinyJpeg(), patient.id];
    const photos = [{ id, angle_code: 'left' as const, sha256: sha256Of(bytes) }];
    const sent = await phone.write(
      'home_set.send',
      randomUUID(),
      { patient_id, date: '2026-05-01', photos },
      [{ id, bytes }],
    );
    await phone.write('home_set.take_back', homeSet.id, { patient_id });
    expect(phone.view(patient_id).record?.receipts).toMatchObject([{ id: sent, status: 'waiting' }]);
    await phone.reconnect();
    expect((await phone.open(patient_id)).record?.receipts).toMatchObject([{ id: sent, status: 'received' }]);
  });

  test('keeps nothing of a record that it leaves, not even unsent photos, and stays in its other workspace', async () => {
    const { phone, practice, patient, companion } = await companionOpen();
    await practice.addMember('staff', { as: companion });
    await phone.device.refreshAccount();
    await phone.engine.drafts.write('set', { shots: [new Uint8Array([1, 2, 3])] });
    ok(await companion.post(`/companion/patients/${patient.id}/leave`));
    await phone.device.forgetCompanion(patient.id);
    expect(userData(phone).filter((name) => name.includes(patient.id))).toEqual([]);
    expect(phone.engine.workspace.kind).toBe('clinic');
  });

  test("loses a withdrawn visit's photos, and everything once its link is revoked", async () => {
    const { phone, practice, patient, released, companion } = await companionOpen();
    await expect.poll(() => filesOf(phone, released.photo.id)).toHaveLength(2);
    await practice.clinician.write('encounter.withdraw', released.encounter.id);
    await phone.open(patient.id);
    expect(filesOf(phone, released.photo.id)).toEqual([]);

    await revokeLinks(server.services, companion.user.id);
    await phone.open(patient.id).catch(() => undefined);
    await expect.poll(() => userData(phone)).toEqual([]);
  });
});
