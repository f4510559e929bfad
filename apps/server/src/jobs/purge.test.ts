import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { memoryStore } from '../platform/blobs';
import { mediaKeyOf } from '../platform/images/library';
import type { Services } from '../platform/store/services';
import {
  allBlobs,
  allRows,
  fullRecord,
  ok,
  startTestServer,
  type TestPractice,
  type TestServer,
} from '../testing';
import { keepHouse } from './housekeeping';
import { trustedTime } from './scheduling/trustedTime';

const DAY_MS = 86_400_000;
let server: TestServer;
let practice: TestPractice;

beforeEach(async () => {
  server = await startTestServer();
  practice = await server.newPractice();
});
afterEach(() => server.close());

const retain = (retention_days: number | null, { db } = server.services) =>
  db.updateTable('practices').set({ retention_days }).execute();

/** One start of the server, with its clock this many days out. Each call is a round after that many days of running. */
async function start(clockOut = 0, services: Services = server.services) {
  let uptime = 0;
  const running = { ...services, clock: () => new Date(Date.now() + clockOut * DAY_MS + uptime) };
  const time = await trustedTime(running, () => uptime + performance.now());
  const log = { warn: vi.fn(), error: vi.fn() };
  async function round(days: number) {
    uptime = days * DAY_MS;
    await keepHouse(running, time, log as never);
    return log;
  }
  await round(0);
  return round;
}

/** The failures of a server that runs for so long. */
const keepHouseAfter = async (days: number, services?: Services) =>
  (await (await start(0, services))(days)).error.mock.calls;

const isKept = async ({ id }: { id: string }) =>
  Boolean(
    await server.services.db.selectFrom('patients').select('id').where('id', '=', id).executeTakeFirst(),
  );

async function deletedPatient() {
  const patient = await practice.staff.addPatient();
  ok(await practice.admin.delete(`/patients/${patient.id}`));
  return patient;
}

const restoreStatus = async ({ id }: { id: string }) =>
  (await practice.admin.post(`/patients/${id}/restore`)).status;

test('a deleted patient is hidden everywhere, and comes back whole when restored', async () => {
  const { patient, draft, companion } = await fullRecord(practice);
  const { revision, ...before } = await practice.staff.chart(patient);
  ok(await practice.admin.delete(`/patients/${patient.id}`));

  for (const url of [
    `/patients/${patient.id}`,
    `/encounters/${draft.encounter.id}`,
    `/media/${draft.photo.media_key}`,
  ]) {
    expect((await practice.staff.get(url)).status).toBe(404);
  }
  expect(ok(await practice.staff.get('/encounters')).items).toEqual([]);
  expect((await practice.staff.patch(`/encounters/${draft.encounter.id}`, { notes: 'x' })).status).toBe(404);
  expect((await companion.get(`/companion/patients/${patient.id}`)).status).toBe(401);
  expect(ok(await practice.admin.get('/patients?deleted=true')).items).toMatchObject([{ id: patient.id }]);

  expect(await restoreStatus(patient)).toBe(200);
  expect(await practice.staff.chart(patient)).toMatchObject(before);
});

test('nothing is purged without a retention period, or before it has passed', async () => {
  const [first, second] = [await practice.staff.addPatient(), await practice.staff.addPatient()];
  for (const { id } of [first, second]) ok(await practice.admin.delete(`/patients/${id}`));
  await keepHouseAfter(100);
  expect(await restoreStatus(first)).toBe(200);
  await retain(30);
  await keepHouseAfter(29);
  expect(await restoreStatus(second)).toBe(200);
  await keepHouseAfter(100);
  expect(ok(await practice.staff.get('/patients')).items).toHaveLength(2);
});

test('a purge leaves no row or file of the patient, apart from audit events that hold only ids', async () => {
  const kept = await fullRecord(practice, 'KEPT', 'Kept Patient');
  const [keptChart, keptFiles] = [await practice.staff.chart(kept.patient), await allBlobs(server.services)];
  const { patient, draft, companion } = await fullRecord(practice, 'GONE', 'GONE Patient');
  ok(await practice.staff.write('encounter.update', draft.encounter.id, { notes: 'GONE again' }, 'a-key'));
  const invitation = { patient_id: patient.id, relation: 'guardian', email: 'gone@test.example' };
  ok(await practice.staff.post('/companion-links', invitation));
  const interrupted = await practice.staff.addPhoto(draft.encounter, { upload: false });
  await server.services.blobs.put(`${mediaKeyOf(interrupted)}.original`, interrupted.bytes);
  ok(await practice.admin.delete(`/patients/${patient.id}`));
  await retain(30);

  expect(await Promise.all([keepHouseAfter(31), keepHouseAfter(31)])).toEqual([[], []]);

  const { audit_events, ...rest } = await allRows(server.services);
  expect(JSON.stringify(rest)).not.toMatch(
    new RegExp(`GONE|${patient.id}|${draft.photo.id}|${companion.user.id}`, 'i'),
  );
  expect(audit_events!.join()).not.toContain('GONE');
  expect(await allBlobs(server.services)).toEqual(keptFiles);
  expect(await practice.staff.chart(kept.patient)).toEqual(keptChart);
  expect(ok(await practice.admin.get('/audit-events?action=purge')).items).toMatchObject([
    { entity_id: patient.id, actor_id: null },
  ]);
});

describe('with a retention period of 30 days', () => {
  beforeEach(async () => {
    await retain(30);
    await start();
  });

  test('a start with the clock 400 days ahead purges nothing early, and nor do quick restarts', async () => {
    const patient = await deletedPatient();
    await start();
    await start(400);
    await (
      await start(400)
    )(29);
    await (
      await start(0)
    )(29);
    expect(await isKept(patient)).toBe(true);
  });

  test('a patient deleted under a clock 400 days behind still gets the whole period', async () => {
    const behind = await start(-400);
    server.advance(-400 * DAY_MS);
    const patient = await deletedPatient();
    await behind(1);
    await (
      await start(1)
    )(1);
    await (
      await start(2)
    )(20);
    expect(await isKept(patient)).toBe(true);
    await (
      await start(22)
    )(12);
    expect(await isKept(patient)).toBe(false);
  });

  test('days that the server was off count from the start after next, and the purge is logged', async () => {
    const patient = await deletedPatient();
    await start();
    await (
      await start(40)
    )(1);
    expect(await isKept(patient)).toBe(true);
    const { warn } = await (await start(41))(0);
    expect(await isKept(patient)).toBe(false);
    expect(warn.mock.calls).toEqual([
      [{ practice_id: practice.id, patient_id: patient.id }, 'A deleted patient was purged.'],
    ]);
  });

  test('a patient who is restored and deleted again starts a new period', async () => {
    const patient = await deletedPatient();
    const round = await start();
    await round(20);
    await restoreStatus(patient);
    ok(await practice.admin.delete(`/patients/${patient.id}`));
    await round(21);
    await round(50);
    expect(await isKept(patient)).toBe(true);
    await round(52);
    expect(await isKept(patient)).toBe(false);
  });
});

test('a guardian of two keeps their account when one is purged', async () => {
  const [purged, sibling] = [await practice.staff.addPatient(), await practice.staff.addPatient()];
  const guardian = await practice.addCompanion(sibling, await practice.addCompanion(purged));
  ok(await practice.admin.delete(`/patients/${purged.id}`));
  await retain(1);
  await keepHouseAfter(2);
  expect(await restoreStatus(purged)).toBe(404);
  expect((await guardian.get(`/companion/patients/${sibling.id}`)).status).toBe(200);
});

test('a device that missed the deletion is told to fetch its list afresh', async () => {
  const patient = await practice.staff.addPatient();
  const { sync_token } = ok(await practice.staff.get('/roster'));
  ok(await practice.admin.delete(`/patients/${patient.id}`));
  await retain(1);
  await keepHouseAfter(2);
  expect(ok(await practice.staff.get(`/roster?since=${sync_token}`))).toMatchObject({
    reset: true,
    items: [],
  });
});

test('files that could not be removed at first go in a later round', async () => {
  const blobs = memoryStore();
  const flaky = await startTestServer({ blobs });
  const { clinician } = await flaky.newPractice();
  const photo = await clinician.addPhoto(await clinician.addEncounter(await clinician.addPatient()));

  blobs.fail();
  ok(await clinician.delete(`/global-photos/${photo.id}`));
  expect(await keepHouseAfter(0, flaky.services)).not.toEqual([]);
  blobs.succeed();
  expect(await allBlobs(flaky.services)).not.toEqual([]);
  await keepHouseAfter(0, flaky.services);
  expect(await allBlobs(flaky.services)).toEqual([]);
  await flaky.close();
});
