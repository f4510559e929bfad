import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { ok, type Client } from '../apps/server/src/testing/client';
import { expect, expectAccessible, press, signIn, test } from './testing';
import { approveAll } from './testing/scores';

let patient, released, companion;

test.use({ viewport: { width: 320, height: 700 } });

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
  companion = await practice.addCompanion(patient);
  await signIn(page, companion);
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
  await page.getByRole('radio', { name: 'Quick' }).click();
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
  await page.getByRole('radio', { name: /on my own/ }).click();
  await expect(page.getByRole('radio', { name: 'Quick' })).toBeChecked();
  await page.getByRole('radio', { name: /Someone helps/ }).click();
  await press(page, 'Start');
  await press(page, 'Take photo');
  await page.getByRole('button', { name: /^Use (photo|it anyway)/ }).click();
  await press(page, 'Send to the clinic');
  await expect(page.getByTestId('receipt')).toHaveText([/Received.*Back of the head/, /Reviewed/]);
});

/** Words that are broken across lines, or run past the window outside a row that scrolls sideways. */
const brokenWords = (page: Page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const scrolls = (box) =>
      box && (getComputedStyle(box).overflowX === 'auto' || scrolls(box.parentElement));
    while (texts.nextNode()) {
      const text = texts.currentNode as Text;
      // An e-mail address is longer than a line.
      if (text.data.includes('@')) continue;
      for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const [first, second] = range.getClientRects();
        if (second || (first?.right > innerWidth && !scrolls(text.parentElement))) broken.push(word);
      }
    }
    return broken;
  });

test('in Spanish, each screen names the patient, has the note, fits 200% text and passes axe', async ({
  page,
  context,
  practice,
}) => {
  const { clinician } = practice;
  await approveAll(clinician);
  await practice.addCompanion(await clinician.addPatient({ display_name: 'Other Child' }), companion);
  const scored = await visitOn(clinician, '2026-03-06');
  await clinician.addScore(scored);
  await clinician.signAndRelease(scored, 'Hasta pronto');
  const plan = { home_interval_days: 28, labels: ['Eyebrows'], instrument_codes: ['FFASS'] };
  ok(await clinician.post(`/patients/${patient.id}/home-plan`, plan));
  await companion.add('home_set.send', {
    patient_id: patient.id,
    date: '2026-03-20',
    answers: { LPPAI: { pain: 2 } },
  });
  const set = await companion.addHomeSet(patient);
  ok(
    await clinician.post(`/encounters/${set.id}/review`, {
      reply: 'Gracias',
      retake_angles: ['vertex'],
      retake_reason: 'Poca luz',
    }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const note = page.getByText('Solo con fines de documentación').filter({ visible: true });
  const paths = [
    'home',
    'progress',
    'photos',
    'profile',
    'home-photos',
    'check-in',
    `visits/${scored.id}`,
    `sets/${set.id}`,
  ];
  for (const [at, path] of paths.entries()) {
    await page.emulateMedia({ colorScheme: at % 2 ? 'dark' : 'light' });
    await page.goto(`/app/${path}`);
    await expect(page.getByText(patient.display_name).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(note).toHaveCSS('font-size', '24px');
    await expectAccessible(page);
    expect(await brokenWords(page), path).toEqual([]);
  }
});

test('a set over the daily limit stays among the sets, and a late take-back leaves no error', async ({
  page,
  context,
  practice,
}) => {
  const early = await companion.addHomeSet(patient);
  await page.goto('/app/photos');
  await expect(page.getByTestId('receipt')).toContainText('Received');
  await context.setOffline(true);
  await press(page, 'Take back', 'Take back and delete', 'Add home photos', /one photo of your choosing/);
  await press(page, 'Take photo');
  await expect(page.getByText('View 1 of 1')).toBeVisible();
  await press(page, 'Take photo', /^Use (photo|it anyway)/, 'Send to the clinic');
  await expect(page.getByTestId('receipt')).toContainText('Waiting to send');

  ok(await practice.clinician.post(`/encounters/${early.id}/review`, {}));
  for (let set = 0; set < 3; set++) {
    const photos = Array.from({ length: set ? 12 : 11 }, (_, at) => ({
      id: randomUUID(),
      label: `Spot ${at}`,
      sha256: '0'.repeat(64),
    }));
    await companion.add('home_set.send', { patient_id: patient.id, date: '2026-04-02', photos });
  }
  await context.setOffline(false);
  await expect(page.getByTestId('receipt').first()).toContainText(
    /Not sent.*Your own photo.*36 photos in 24 hours/,
  );
  await expect(page.getByTestId('receipt').last()).toContainText('Reviewed');
  await expect(page.getByTestId('receipt').last()).not.toContainText('Take back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Leave the companion');
  await expect(page.getByText(/not sent yet are deleted/)).toBeVisible();
  await page.goto('/app/photos');
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(/not sent/i)).toHaveCount(0);
});

test('a set that was stopped shows on Home, keeps a view left out by mistake, and can be taken back', async ({
  page,
}) => {
  await press(page, 'Add home photos');
  await press(page, 'Start');
  await press(page, 'Take photo');
  await page.getByRole('button', { name: /^Use (photo|it anyway)/ }).click();
  await expect(page.getByText('View 2 of 6')).toBeVisible();
  await page.goto('/app/home');
  await page.getByRole('button', { name: /not sent yet.*1 of 6 views/ }).click();
  for (const name of ['Leave this view out', 'Undo', 'Send to the clinic']) await press(page, name);
  await expect(page.getByTestId('receipt')).toContainText(/Received.*Hairline/);
  await expect(page.getByRole('button', { name: 'Add home photos' })).toBeVisible();
  for (const name of ['Take back', 'Take back and delete']) await press(page, name);
  await expect(page.getByText('No home photos yet')).toBeVisible();
});

test('leaving the only record signs out with no error', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of ['Leave the companion', 'Leave']) await press(page, name);
  await expect(page.getByText('You have left the companion')).toBeVisible();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await expect(page.getByText('Your access has ended')).toHaveCount(0);
});

test('the downloaded record holds a PDF and the released photos only', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my record/ }).click();
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe('dermomap-record.zip');
  expect(Object.keys(unzipSync(await readFile(await saved.path())))).toEqual([
    'Your record.pdf',
    expect.stringMatching(/^2026-01-06 .*\.jpg$/),
  ]);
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
