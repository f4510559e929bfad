import { describe, expect, test } from 'vitest';
import { rosterOf } from '@/services/sync/replica/view';
import { serverForFile } from '../apps/server/src/testing';
import { clinicWithDraft, delayed, offline, online, problem, type Network } from './testing/device';

const server = await serverForFile();
const YEAR_MS = 365 * 86_400_000;
const isWrite = ({ method }: { method: string }) => method !== 'GET';

describe('sending', () => {
  test('a whole visit for a new patient, made offline, is stored after the app is closed and reopened', async () => {
    const { phone, clinician } = await clinicWithDraft(server);
    phone.network = offline;
    const id = await phone.addPatient();
    const visit = await phone.add('encounter.create', { patient_id: id, date: '2026-03-02' });
    const photo = await phone.addPhoto(visit);
    const closeUp = await phone.addCloseUp(visit, photo);
    await phone.addScore(visit, [photo, closeUp]);
    await phone.sign(id, visit);
    await phone.write('encounter.release', visit);
    expect([...phone.view(id).pendingIds]).toEqual(expect.arrayContaining([id, visit, photo, closeUp]));
    expect(
      rosterOf(phone.engine.store.held).entries.find((entry) => entry.id === id)?.last_encounter_date,
    ).toBe('2026-03-02');

    phone.network = online;
    await phone.launch();
    await phone.wait(0);

    expect(phone.items).toEqual([]);
    expect(await clinician.chart({ id })).toMatchObject({
      encounters: [{ state: 'signed', released: true }],
      global_photos: [{ upload_state: 'stored' }],
      close_ups: [{ upload_state: 'stored' }],
      score_entries: [{ result: 29.6 }],
    });
    expect([...phone.files.keys()].filter((name) => name.includes('unsent'))).toEqual([]);
  });

  test('a failing upload is retried after 5 s, 30 s, 2 min, then every 10 min, while text goes ahead', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    const tries: number[] = [];
    phone.network = async ({ url }, pass) =>
      url === '/media' && tries.push(phone.elapsed / 1000) ? problem(503, 'busy') : pass();
    await phone.addPhoto(draft.id);
    await phone.write('encounter.update', draft.id, { notes: 'Sent first' });
    await phone.wait(1_400_000);
    expect(tries).toEqual([0, 5, 35, 155, 755, 1355]);
    expect((await clinician.chart(patient)).encounters[0].notes).toBe('Sent first');
  });

  test('an edit made while a request is under way stays pending, and is then sent', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    const first = delayed(isWrite, offline);
    phone.network = first.network;
    await phone.write('encounter.update', draft.id, { notes: 'One' });
    await first.arrived;
    await phone.write('encounter.update', draft.id, { notes: 'Two' });
    first.release();
    await phone.wait(0);
    expect(phone.view(patient.id).pendingIds).toContain(draft.id);
    await phone.reconnect();
    expect((await clinician.chart(patient)).encounters[0].notes).toBe('Two');
  });

  test.each<[string, Network]>([
    ['a lost reply', (request, pass) => pass().then(() => offline(request, pass))],
    ['a server error', async () => problem(500, 'internal')],
    ['a Wi-Fi login page', async () => new Response('<html>', { headers: { 'content-type': 'text/html' } })],
    ["a proxy's 404", async () => new Response('Not found', { status: 404 })],
  ])('after %s a write stays pending, and is then stored once', async (_fault, network) => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    phone.network = network;
    const score = await phone.addScore(draft.id);
    await phone.wait(60_000);
    expect(phone.view(patient.id).pendingIds).toContain(score);
    expect(phone.notices).toEqual([]);
    await phone.reconnect();
    expect(phone.items).toEqual([]);
    expect((await clinician.chart(patient)).score_entries).toHaveLength(1);
  });

  test('the queue drains when the server is in reach, though the network flag says offline', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.device.connection.hint(false);
    await phone.addPhoto(draft.id);
    await phone.wait(0);
    expect(phone.items).toEqual([]);
    expect(phone.device.connection.state.getState().online).toBe(true);
  });

  test('check 10: two close-ups are pending offline, and stored within 10 s of reconnecting an hour later', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    const photo = await clinician.addPhoto(draft);
    await phone.open(patient.id);
    phone.network = offline;
    const capture = () => phone.addCloseUp(draft.id, photo.id);
    const closeUps = [await capture(), await capture()];
    await phone.wait(3_600_000);
    expect([...phone.view(patient.id).pendingIds]).toEqual(expect.arrayContaining(closeUps));

    // The system gives no word that the network is back.
    phone.network = online;
    await phone.wait(10_000);
    await expect.poll(() => phone.items, { timeout: 20_000 }).toEqual([]);
    expect((await clinician.chart(patient)).close_ups).toMatchObject([
      { upload_state: 'stored' },
      { upload_state: 'stored' },
    ]);
  });

  test('a refused file fails by name, and the rest go through', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    await phone.addPhoto(draft.id, 'left', Buffer.from('not an image'));
    const sound = await phone.addPhoto(draft.id);
    await phone.wait(0);
    expect(phone.items).toMatchObject([
      { lane: 'file', subject: { row: { angle_code: 'left' } }, hold: { message: expect.any(String) } },
    ]);
    expect((await clinician.chart(patient)).global_photos).toContainEqual(
      expect.objectContaining({ id: sound, upload_state: 'stored' }),
    );
  });

  test('a write that keeps failing holds up only its own patient, until it is set aside', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.network = async ({ method }, pass) => (method === 'PATCH' ? problem(500, 'internal') : pass());
    await phone.write('encounter.update', draft.id, { notes: 'Stuck' });
    await phone.addScore(draft.id);
    await phone.addPatient();
    await phone.wait(0);
    expect(phone.items.map(({ write }) => write.kind)).toEqual(['encounter.update', 'score.create']);
    await phone.engine.outbox.setAside(phone.items[0]!);
    await phone.wait(0);
    expect(phone.items).toMatchObject([{ hold: { code: 'set_aside' } }]);
  });

  test.each([YEAR_MS, -YEAR_MS])('a clock that is %i ms out does not reorder work', async (error) => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    phone.network = offline;
    await phone.write('encounter.update', draft.id, { notes: 'Earlier' });
    await phone.addPhoto(draft.id);
    phone.clockError = error;
    await phone.launch();
    await phone.write('encounter.update', draft.id, { notes: 'Later' });
    const later = await phone.addPhoto(draft.id);
    await phone.reconnect();
    const chart = await clinician.chart(patient);
    expect(chart.encounters[0].notes).toBe('Later');
    expect(chart.global_photos.filter((photo) => !photo.superseded)).toMatchObject([{ id: later }]);
  });

  test('deleting a photo before its file has gone leaves nothing behind', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.network = offline;
    await phone.write('global_photo.delete', await phone.addPhoto(draft.id));
    await phone.reconnect();
    expect(phone.items).toEqual([]);
  });

  test('a full device says so, and queues nothing', async () => {
    const { phone, draft } = await clinicWithDraft(server);
    phone.fill(500);
    await expect(phone.addPhoto(draft.id)).rejects.toThrow('Free some storage');
    expect([phone.items, phone.files.size]).toEqual([[], 0]);
  });

  test("a full device still shows the server's latest", async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    await clinician.write('encounter.update', draft.id, { notes: 'Latest' });
    phone.fill();
    expect((await phone.open(patient.id)).chart.encounters).toMatchObject([{ notes: 'Latest' }]);
  });

  test('on a full device, cached photos make way for a new one, and the app still opens', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    for (let count = 0; count < 12; count++)
      await phone.engine.photos.open(await clinician.addPhoto(draft), 'preview');
    await phone.open(patient.id);
    phone.network = offline;
    phone.fill();
    const id = await phone.addPhoto(draft.id);
    phone.fill();
    await phone.launch();
    expect(await phone.engine.photos.original(id)).toBeDefined();
  });
});

describe('what a screen shows', () => {
  test('unsent writes of every resource survive a refresh', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    const patient_id = patient.id;
    phone.network = (request, pass) => (isWrite(request) ? offline : online)(request, pass);
    await phone.write('patient.update', patient_id, { display_name: 'Renamed' });
    await phone.write('encounter.update', draft.id, { notes: 'Unsent' });
    const closeUp = await phone.addCloseUp(draft.id, await phone.addPhoto(draft.id));
    await phone.write('close_up.update', closeUp, { x: 0.1 });
    await phone.write(
      'density.update',
      await phone.add('density.create', { closeup_id: closeUp, hairs_per_cm2: 90 }),
      { thin_pct: 5 },
    );
    await phone.write('score.delete', await phone.addScore(draft.id));
    const score_id = await phone.addScore(draft.id);
    await phone.sign(patient_id, draft.id);
    await phone.add('baseline.choose', { patient_id, instrument_code: 'SALT', score_id });
    await phone.add('addendum.create', { encounter_id: draft.id, text: 'Later' });
    await phone.write('encounter.release', draft.id);
    const before = phone.view(patient_id).chart;

    const label = await clinician.add('trend_label.create', {
      patient_id,
      date: '2026-01-01',
      text: 'Colleague',
    });
    const after = (await phone.open(patient_id)).chart;
    expect(after).toEqual({ ...before, revision: expect.any(Number), trend_labels: [label] });
  });

  test('an acknowledged write stays when an older copy arrives late and the connection then drops', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    await clinician.addScore(draft);
    const stale = delayed(
      ({ url }) => url.includes('/chart'),
      (request, pass) => (isWrite(request) ? online : offline)(request, pass),
    );
    phone.network = stale.network;
    const refresh = phone.engine.fetcher.patient(patient.id).catch(() => undefined);
    await stale.arrived;
    await phone.write('encounter.update', draft.id, { notes: 'Acknowledged' });
    await phone.wait(0);
    stale.release();
    await refresh;
    await phone.launch();
    await phone.engine.store.load([patient.id]);
    expect(phone.items).toEqual([]);
    expect(phone.view(patient.id).chart.encounters[0]?.notes).toBe('Acknowledged');
  });

  test("with one patient's reply delayed, another's chart holds only their own capture", async () => {
    const { phone, clinician, patient: other, draft } = await clinicWithDraft(server);
    const slow = await clinician.addPatient();
    const late = delayed(({ url }) => url.includes(slow.id));
    phone.network = late.network;
    const opening = phone.open(slow.id);
    await late.arrived;
    const photo = await phone.addPhoto(draft.id);
    late.release();
    expect((await opening).chart.global_photos).toEqual([]);
    expect(phone.view(other.id).chart).toMatchObject({
      patient: { id: other.id },
      global_photos: [{ id: photo }],
    });
  });

  test('a photo refiled offline leaves one chart and shows in the other', async () => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    phone.network = offline;
    const photo = await phone.addPhoto(draft.id);
    const patient_id = await phone.addPatient();
    const encounter_id = await phone.add('encounter.create', { patient_id, date: '2026-03-02' });
    await phone.write('global_photo.refile', photo, { encounter_id });
    expect(phone.view(patient.id).chart.global_photos).toEqual([]);
    expect(phone.view(patient_id).chart.global_photos).toHaveLength(1);
    await phone.reconnect();
    expect((await clinician.chart({ id: patient_id })).global_photos).toMatchObject([
      { upload_state: 'stored' },
    ]);
  });
});
