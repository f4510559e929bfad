import { hashPassword } from '../apps/server/src/resources/accounts/passwords';
import { restorableServer } from '../tests/testing/restorable';
import { expect, PASSWORD, press, test } from './testing';

test('after a restore the signed visit comes back, the release waits, and lost work stays readable', async ({
  page,
}) => {
  const server = await restorableServer({ listen: true });
  const { clinician, staff } = await server.newPractice();
  await server.services.db
    .updateTable('users')
    .set({ password_hash: await hashPassword(PASSWORD) })
    .execute();
  const patient = await clinician.addPatient();
  const visit = await clinician.addEncounter(patient);
  await clinician.addPhoto(visit);
  const signIn = async () => {
    await page.getByLabel('E-mail', { exact: true }).fill(clinician.user.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await press(page, 'Sign in');
    await page.waitForURL(/patients$/);
  };
  await server.backUp();

  await staff.addEncounter(patient, { date: '2026-04-01', notes: 'Allergic to minoxidil' });
  await page.goto(`${server.origin}/app/`);
  await signIn();
  await page.goto(`${server.origin}/app/patients/${patient.id}/encounters/${visit.id}`);
  await page.getByLabel('Notes', { exact: true }).fill('Written after the backup');
  const stored = async () => (await clinician.get(`/encounters/${visit.id}`)).body;
  await expect.poll(stored).toMatchObject({ notes: 'Written after the backup' });
  await page.goto(`${page.url()}/sign`);
  await press(page, 'Sign');
  await expect.poll(stored).toMatchObject({ state: 'signed' });
  await page.goto(`${server.origin}/app/patients/${patient.id}/encounters/${visit.id}/release`);
  await page.getByRole('button', { name: /^Release/ }).click();
  await expect.poll(stored).toMatchObject({ released: true });
  await page.goto(`${server.origin}/app/sync`);
  await expect(page.getByText('Everything is uploaded')).toBeVisible();

  // The sign-in is newer than the backup, so the restore ends it too.
  await server.restore();
  await page.reload();
  await signIn();
  await page.getByRole('button', { name: /Show uploads$/ }).click();
  await expect(page.getByText(/^It went back to /)).toBeVisible();
  await expect(page.getByText('This encounter is no longer released')).toBeVisible();
  await expect(page.getByText('Allergic to minoxidil')).toBeVisible();
  await expect
    .poll(stored)
    .toMatchObject({ state: 'signed', notes: 'Written after the backup', released: false });
  await expect(page.getByText('Everything is uploaded')).toBeHidden();
  await page.close();
  await server.close();
});
