import { join } from 'node:path';
import { HEADERS } from '@dermomap/core';
import { accessJournalist } from '../apps/server/src/jobs/backup/accessJournal';
import { backUp } from '../apps/server/src/jobs/backup/backup';
import { restore } from '../apps/server/src/jobs/backup/restore';
import { trustedTime } from '../apps/server/src/jobs/scheduling/trustedTime';
import { readConfig } from '../apps/server/src/platform/settings/config';
import { hashPassword } from '../apps/server/src/resources/accounts/passwords';
import { Client, ok } from '../apps/server/src/testing/client';
import { startTestServer } from '../apps/server/src/testing/server';
import { newStorage, type Storage } from '../apps/server/src/testing/storage';
import { button, expect, expectAccessible, PASSWORD, press, test } from './testing';

/** Backs a practice up with a photo on its way, takes access away, and restores the backup into the storage. */
async function restoreInto(storage: Storage) {
  const lost = await startTestServer({ env: { BACKUP_DIR: join(storage.folder, 'backups') } });
  const { services } = lost;
  const { admin, clinician, addMember } = await lost.newPractice();
  const leaver = await addMember('staff', { name: 'Lee Leaver' });
  const patient = await clinician.addPatient({ display_name: 'Ana Reyes', chart_no: '4112' });
  const released = await clinician.addEncounter(patient, { date: '2026-01-05' });
  await clinician.signAndRelease(released);
  await clinician.addPhoto(await clinician.addEncounter(patient), { upload: false });
  await services.db
    .updateTable('users')
    .set({ password_hash: await hashPassword(PASSWORD) })
    .execute();
  const file = join(storage.folder, 'a.backup');
  await backUp(services.config, file);

  const { id } = ok(await admin.get('/memberships')).items.find(({ user_id }) => user_id === leaver.user.id);
  ok(await admin.post(`/memberships/${id}/deactivate`));
  ok(await clinician.write('encounter.withdraw', released.id));
  await accessJournalist(services, services.config.backups, await trustedTime(services))();
  Object.assign(storage.env, {
    DERMOMAP_KEY_FILE: services.config.keyFile,
    BACKUP_DIR: services.config.backups.folder,
  });
  await restore(readConfig(storage.env), file);
  return { lost, admin, clinician, patient };
}

test('after a restore the admin sees what came back and what to do again, and marks a file as lost', async ({
  page,
}) => {
  const storage = await newStorage();
  const { lost, admin, clinician, patient } = await restoreInto(storage);
  const server = await startTestServer({ storage });
  try {
    const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const device = new Client(server.transport, clinician.user, { [HEADERS.resent]: '1' });
    await device.addPhoto(await device.addEncounter(patient, { date: '2026-04-01' }));

    await page.goto(`${origin}/app/`);
    await page.getByLabel('E-mail', { exact: true }).fill(admin.user.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await press(page, 'Sign in');
    await page.waitForURL(/\/patients$/);
    await expect(page.getByText('No backup has been made')).toBeVisible();
    await expect(page.getByText(/The server was restored to \d/)).toBeVisible();

    await press(page, 'See what to do');
    await expect(page.getByText('Deactivate Lee Leaver')).toBeVisible();
    await expect(page.getByText('Withdraw the visit of 5 Jan 2026')).toBeVisible();
    await expect(page.getByText(/4112 · 1\sphoto · 1\sother\schange/)).toBeVisible();
    await expectAccessible(page);
    await press(page, /^Mark as lost: Ana Reyes/);
    await button(page, 'Mark as lost').click();
    await expect(page.getByText('No file is missing.')).toBeVisible();
  } finally {
    await page.context().close();
    const closing = Promise.all([server.close(), lost.close()]);
    server.app.server.closeAllConnections();
    await closing;
    await storage.remove();
  }
});
