import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HEADERS } from '@dermomap/core';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { accessJournalist } from '../../jobs/backup/accessJournal';
import { backUp } from '../../jobs/backup/backup';
import { restore } from '../../jobs/backup/restore';
import { trustedTime } from '../../jobs/scheduling/trustedTime';
import { readConfig } from '../../platform/settings/config';
import { Client, newStorage, ok, startTestServer } from '../../testing';
import { startSession } from '../accounts/sessions';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});
afterEach(() => void vi.mocked(statfs).mockReset());

const GB = 2 ** 30;
const leaveFree = (bytes: number) =>
  vi.mocked(statfs).mockResolvedValue({ bsize: 1, blocks: 500 * GB, bavail: bytes } as never);

async function clinic() {
  const storage = await newStorage({ embedded: true });
  onTestFinished(storage.remove);
  const server = await startTestServer({ storage, env: { BACKUP_DIR: join(storage.folder, 'backups') } });
  onTestFinished(server.close);
  const practice = await server.newPractice();
  const patient = await practice.clinician.addPatient({ display_name: 'Ana Reyes' });
  const encounter = await practice.clinician.addEncounter(patient);
  return { server, patient, encounter, file: join(storage.folder, 'a.backup'), ...practice };
}

test('the admin is told when there has been no good backup for two days', async () => {
  const { server, admin, file } = await clinic();
  const backupAfter = async (days: number) => {
    server.advance(days * DAY_MS);
    const { token } = await startSession(server.services, admin.user.id);
    return ok(await new Client(server.transport, { ...admin.user, token }).get('/upkeep')).backup;
  };
  expect(await backupAfter(0)).toEqual({ nightly: true, last_good_at: null, overdue: true, failure: null });
  const { taken_at } = await backUp(server.services.config, file);
  expect(await backupAfter(1.9)).toMatchObject({ last_good_at: taken_at, overdue: false });
  expect(await backupAfter(0.2)).toMatchObject({ last_good_at: taken_at, overdue: true });
});

test('as a disk fills, the admin is told, and then uploads stop while notes and viewing go on', async () => {
  const { admin, clinician, encounter } = await clinic();
  const stored = await clinician.addPhoto(encounter);
  leaveFree(11 * GB);
  expect(ok(await admin.get('/upkeep')).nearly_full).toEqual([]);
  leaveFree(9 * GB);
  expect(ok(await admin.get('/upkeep')).nearly_full).toEqual(['data', 'backups']);
  await clinician.addPhoto(encounter);

  leaveFree(0.49 * GB);
  const waiting = await clinician.addPhoto(encounter, { upload: false });
  expect((await clinician.upload(waiting.id, waiting.bytes)).body).toMatchObject({
    status: 507,
    code: 'storage_full',
  });
  ok(await clinician.write('encounter.update', encounter.id, { notes: 'Still saved' }));
  ok(await clinician.get(`/media/${stored.media_key}`));
  leaveFree(GB);
  ok(await clinician.upload(waiting.id, waiting.bytes));
});

test('after a restore, the admin sees to when, what came back, which files are missing and what to do again', async () => {
  const before = await clinic();
  const { server, patient, encounter, file } = before;
  const { services } = server;
  const released = await before.clinician.addEncounter(patient, { date: '2026-01-05' });
  await before.clinician.signAndRelease(released);
  await before.addCompanion(patient);
  const midUpload = await before.clinician.addPhoto(encounter, { upload: false });
  await before.clinician.sign(encounter);
  const [leaver, returner] = [
    await before.addMember('staff', { name: 'Lee Leaver' }),
    await before.addMember('staff'),
  ];
  const other = await server.newPractice();
  const { taken_at } = await backUp(services.config, file);

  const members = ok(await before.admin.get('/memberships')).items;
  const pathOf = ({ user }: Client) =>
    `/memberships/${members.find(({ user_id }) => user_id === user.id).id}`;
  const [link] = ok(await before.clinician.get(`/companion-links?patient_id=${patient.id}`)).items;
  ok(await before.clinician.write('encounter.withdraw', released.id));
  ok(await before.clinician.delete(`/companion-links/${link.id}`));
  for (const path of [
    `${pathOf(leaver)}/deactivate`,
    `${pathOf(returner)}/deactivate`,
    `${pathOf(returner)}/reactivate`,
  ]) {
    ok(await before.admin.post(path));
  }
  await accessJournalist(services, services.config.backups!, await trustedTime(services))();

  const storage = await newStorage();
  onTestFinished(storage.remove);
  Object.assign(storage.env, {
    DERMOMAP_KEY_FILE: services.config.keyFile,
    BACKUP_DIR: services.config.backups!.folder,
  });
  await restore(readConfig(storage.env), file);
  const after = await startTestServer({ storage });
  onTestFinished(after.close);
  const [admin, clinician, stranger] = [before.admin, before.clinician, other.admin].map(
    ({ user }) => new Client(after.transport, user),
  );
  const report = async (of = admin) => ok(await of.get('/upkeep/restore'));
  expect(ok(await admin.get('/upkeep')).restore).toMatchObject({ backup_at: taken_at, recent: true });
  expect((await report()).to_do_again).toMatchObject([
    { action: 'withdraw', patient_name: 'Ana Reyes', visit_date: '2026-01-05', done: false },
    { action: 'revoke', patient_name: 'Ana Reyes', person: 'Test companion', done: false },
    { action: 'deactivate', person: 'Lee Leaver', done: false },
  ]);
  expect(await report(stranger)).toMatchObject({ came_back: [], missing_files: [], to_do_again: [] });
  ok(await admin.post(`${pathOf(leaver)}/deactivate`));
  expect((await report()).to_do_again.map(({ done }) => done)).toEqual([false, false, true]);

  const resending = clinician.with({ [HEADERS.resent]: '1' });
  const lostVisit = await resending.addEncounter(patient, { date: '2026-04-01' });
  await resending.addPhoto(lostVisit);
  await resending.sign(lostVisit);
  await clinician.addEncounter(patient, { date: '2026-05-01' });
  expect((await report()).came_back).toMatchObject([
    { patient_name: 'Ana Reyes', changes: 3, photos: 1, signatures: 1 },
  ]);

  expect((await report()).missing_files).toMatchObject([{ id: midUpload.id, visit_date: encounter.date }]);
  expect((await clinician.write('encounter.release', encounter.id)).body.code).toBe('uploads_pending');
  ok(await admin.post(`/upkeep/photos/${midUpload.id}/lost`));
  expect((await report()).missing_files).toEqual([]);
  ok(await clinician.write('encounter.release', encounter.id));
  ok(await clinician.upload(midUpload.id, midUpload.bytes));
});
