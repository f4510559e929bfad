import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ok } from '../apps/server/src/testing/client';
import { pagesOf } from '../apps/server/src/testing/exported';
import { addScoredPatient } from '../apps/server/src/testing/scoredPatient';
import { button, expect, expectAccessible, test } from './testing';
import { storedRows } from './testing/photos';

async function choose(page: Page, label: string, files: { name: string; buffer: Buffer }[]) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await choosing).setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}

test('a list is imported once its dates are settled, and the form then asks about a namesake', async ({
  page,
  open,
  practice,
}) => {
  await open('/patients', practice.staff);
  await button(page, 'Import a list').click();
  const buffer = Buffer.from(
    'Who;Number;DOB\nAda Quill;007;03/04/2020\nBo Reed;008;05/06/1981\nCy Lane;007;07/08/1982',
  );
  await choose(page, 'Choose a file', [{ name: 'list.csv', buffer }]);
  await page.getByLabel('Full name').selectOption({ label: 'Who: Ada Quill' });
  await expect(page.getByText('Say which column holds the chart number.').first()).toBeVisible();
  await page.getByLabel('Chart number').selectOption({ label: 'Number: 007' });
  await expect(page.getByText('can be read two ways').first()).toBeVisible();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByText('Chart number 007 is also in row 2.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Bo Reed' }).click();
  await button(page, 'Add 1 patient').click();
  await button(page, 'Go to patients').click();
  await expect(page.getByTestId('patient-row')).toHaveText([/Ada Quill3\sApr\s2020 · #007/]);

  await button(page, 'Add patient').click();
  await page.getByLabel('Name', { exact: true }).fill('Quill, Ada');
  await page.getByLabel('Date of birth').fill('2020-04-03');
  await page.getByLabel('Sex').selectOption('female');
  await page.getByLabel('Chart number', { exact: true }).fill('9');
  await page.getByLabel('Companion invite e-mail').fill('parent@test.example');
  await expect(page.getByRole('radio', { name: 'A guardian' })).toBeChecked();
  await button(page, 'Save patient').click();
  await button(page, 'Open that record').click();
  await expect(page.getByRole('heading', { name: 'Ada Quill' })).toBeVisible();
  expect(ok(await practice.staff.get('/patients')).items).toHaveLength(1);
});

test('18 camera files from three days become three visits in at most 30 taps', async ({
  page,
  open,
  practice,
}) => {
  const { clinician } = practice;
  const days = ['2021-03-04', '2022-05-06', '2023-07-08'];
  const angles = ['Frontal', 'Vertex', 'Left', 'Right', 'Posterior', 'Midline part'];
  const shot = async (index: number) => ({
    name: `IMG_${index}.JPG`,
    buffer: await sharp({
      create: { width: 90, height: 120, channels: 3, background: { r: index * 12, g: 90, b: 60 } },
    })
      .withExif({
        IFD2: { DateTimeOriginal: `${days[index % 3]?.replaceAll('-', ':')} 10:${10 + index}:00` },
      })
      .jpeg()
      .toBuffer(),
  });
  const files = await Promise.all(Array.from({ length: 18 }, (_, index) => shot(index)));
  const patient = await clinician.addPatient();
  await open(`/patients/${patient.id}`);
  await page.evaluate(() =>
    addEventListener('pointerup', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true),
  );

  await page.getByRole('button', { name: 'Add old photos' }).click();
  await choose(page, 'Choose files', [{ name: 'notes.txt', buffer: Buffer.from('Not a photo') }, ...files]);
  await expect(page.getByText('1 file skipped')).toBeVisible();
  for (let index = 0; index < 18; index++) {
    await expect(page.getByText(`Photo ${index + 1} of 18`)).toBeVisible();
    await page
      .getByRole('radio', { name: angles[index % 6], exact: true })
      .click({ clickCount: index === 0 ? 2 : 1 });
  }
  await expectAccessible(page);
  await button(page, 'File 18 photos in 3 visits').click();
  const photos = await storedRows(clinician, patient, 'global_photos', 18);
  expect(Number(await page.evaluate(() => sessionStorage.taps))).toBeLessThanOrEqual(30);
  const { encounters } = await clinician.chart(patient);
  const dayOf = ({ encounter_id }) => encounters.find(({ id }) => id === encounter_id).date;
  expect(
    photos.filter((photo) => !photo.superseded && photo.captured_at.startsWith(dayOf(photo).slice(0, 7))),
  ).toHaveLength(18);
  expect(encounters.map(({ date }) => date).sort()).toEqual(days);

  await page.getByRole('button', { name: 'Add old photos' }).click();
  const undated = await sharp(files[1]!.buffer).jpeg().toBuffer();
  await choose(page, 'Choose files', [files[0]!, { name: 'scan.jpg', buffer: undated }]);
  await expect(page.getByText('IMG_0.JPG is already in this record.')).toBeVisible();
  await page.getByRole('radio', { name: 'Close-up…' }).click();
  await page.getByLabel("New site's label").fill('Scar edge');
  await page.getByLabel("New site's angle").getByRole('radio', { name: 'Vertex' }).click();
  await button(page, 'Use a new site').click();
  await page.getByLabel('Date', { exact: true }).fill(days[0]!);
  await button(page, 'Use this date').click();
  await button(page, 'File 1 photo in 1 visit').click();
  const [closeUp] = await storedRows(clinician, patient, 'close_ups', 1);
  expect(dayOf(closeUp!)).toBe(days[0]);
});

test('a summary waits for unsent work, shows its page, and is saved with the statement', async ({
  page,
  open,
  practice,
}) => {
  const { patient } = await addScoredPatient(practice.clinician, {
    codes: ['SALT'],
    visits: 2,
    angles: ['vertex'],
  });
  await open(`/patients/${patient.id}`);
  await page.route(`**/patients/${patient.id}`, (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await button(page, 'Edit patient').click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed Offline');
  await button(page, 'Save patient').click();
  await page.getByRole('button', { name: 'Reports and exports' }).click();
  await page.getByLabel('Statement').fill('Seen twice here.');
  await button(page, 'Preview the PDF').click();
  await expect(page.getByText('Not exported')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Preview the PDF').click();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await expectAccessible(page);
  const saving = page.waitForEvent('download');
  await button(page, 'Save PDF').click();
  expect(await pagesOf(readFileSync(await (await saving).path()))).toEqual([
    expect.stringMatching(/Renamed Offline.*Seen twice here/),
  ]);
});
