import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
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
      for (const { 0: word, index } of text.data.matchAll(/\w+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const [first, second] = range.getClientRects();
        if (second || (first?.right > innerWidth && !scrolls(text.parentElement))) broken.push(word);
      }
    }
    return broken;
  });

test('each view has the note, fits 200% text and has nothing serious from axe', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  const note = page.getByText('For documentation only').filter({ visible: true });
  for (const path of ['home', 'progress', 'photos', 'profile', 'home-photos', `visits/${released.id}`]) {
    await page.goto(`/app/${path}`);
    for (const [colorScheme, scale] of [
      ['light', 1],
      ['dark', 2],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
      await expect(note).toHaveCSS('font-size', `${12 * scale}px`);
      await expectAccessible(page);
      expect(await brokenWords(page), path).toEqual([]);
    }
  }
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
