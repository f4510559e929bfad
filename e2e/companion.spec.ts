import type { Page } from '@playwright/test';
import { ok, type Client } from '../apps/server/src/testing/client';
import { expect, expectAccessible, signIn, test } from './testing';

let patient, released;

test.use({ viewport: { width: 320, height: 700 } });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function visitOn(clinician: Client, date: string) {
  const encounter = await clinician.add('encounter.create', { patient_id: patient.id, date });
  await clinician.addPhoto(encounter);
  return encounter;
}

test.beforeEach(async ({ page, practice }) => {
  patient = await practice.clinician.addPatient();
  released = await visitOn(practice.clinician, '2026-01-06');
  await practice.clinician.signAndRelease(released);
  await practice.clinician.sign(await visitOn(practice.clinician, '2026-02-06'));
  await signIn(page, await practice.addCompanion(patient));
});

test('check 11: only the released encounter is listed, until it is withdrawn', async ({ page, practice }) => {
  await expect(page.getByTestId('visit')).toHaveText([/6 January 2026/]);
  ok(await practice.clinician.post(`/encounters/${released.id}/withdraw`, {}));
  await page.reload();
  await expect(page.getByText('No visits shared yet')).toBeVisible();
});

test('hands-free takes six views on one tap; sent offline, they arrive and one is asked for again', async ({
  page,
  context,
  practice,
}) => {
  // The sequence's seconds pass quickly.
  await page.evaluate(() => {
    const real = setInterval;
    Object.assign(window, { setInterval: (work, ms) => real(work, ms === 1000 ? 20 : ms) });
  });
  await page.getByRole('tab', { name: 'Photos' }).click();
  await press(page, 'Add home photos');
  await page.getByRole('radio', { name: /on my own/ }).click();
  await press(page, 'Start');
  await expect(page.getByRole('radio', { name: /^Shot/ })).toHaveCount(18, { timeout: 45_000 });
  await context.setOffline(true);
  await press(page, 'Send to the clinic');
  await expect(page.getByTestId('receipt')).toContainText('Waiting to send');
  await context.setOffline(false);
  await expect(page.getByTestId('receipt')).toContainText('Received', { timeout: 20_000 });

  const set = (await practice.clinician.chart(patient)).encounters.find(({ source }) => source === 'patient');
  const request = { retake_angles: ['posterior'], retake_reason: 'Too dark' };
  ok(await practice.clinician.post(`/encounters/${set.id}/review`, request));
  await page.goto('/app/home');
  await press(page, 'Retake now');
  await press(page, 'Start');
  await press(page, 'Take photo');
  await page.getByRole('button', { name: /^Use (photo|it anyway)/ }).click();
  await press(page, 'Send to the clinic');
  await expect(page.getByTestId('receipt')).toHaveText([/Received.*Back of the head/, /Reviewed/]);
});

test('each view has the note and nothing serious from axe, in light and dark', async ({ page }) => {
  for (const path of ['home', 'progress', 'photos', 'profile', 'home-photos', `visits/${released.id}`]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.goto(`/app/${path}`);
      await expect(page.getByText('For documentation only').filter({ visible: true })).toHaveCount(1);
      await expectAccessible(page);
    }
  }
});

test('hidden photos show once tapped', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('switch', { name: /Hide photos/ }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await press(page, 'Show hidden photo');
  await expect(page.getByRole('button', { name: 'Show hidden photo', exact: true })).toHaveCount(0);
});

test('a clinician previews a visit and releases it with a message', async ({ page, browser, practice }) => {
  const visit = await visitOn(practice.clinician, '2026-03-06');
  await practice.clinician.sign(visit);
  const clinic = await browser.newPage();
  await signIn(clinic, practice.clinician);
  await clinic.goto(`/app/patients/${patient.id}/encounters/${visit.id}/release`);
  await clinic.getByLabel(/Message to the patient/).fill('See you in June');
  await expect(clinic.getByTestId('preview')).toContainText('See you in June');
  await Promise.all([clinic.waitForResponse('**/release'), press(clinic, 'Release')]);
  await page.reload();
  await expect(page.getByText('See you in June')).toBeVisible();
  await clinic.close();
});
