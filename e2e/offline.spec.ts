import type { BrowserContext, Page } from '@playwright/test';
import { drawScalp } from '../apps/server/src/demo/drawing';
import { ok } from '../apps/server/src/testing/client';
import type { TestPractice } from '../apps/server/src/testing/server';
import { plainFormsIn } from '../tests/testing/markers';
import { button, expect, signIn, test } from './testing';
import { openFollowUp, shoot, THREE } from './testing/map';

const MARKER = 'Markerwell';

/** All that the page can find in its origin's storage, but for the app's own cached files. */
async function storageOf(page: Page) {
  const places = await page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const bytesOf = (value: unknown) => [
      ...(value instanceof Uint8Array ? value : new TextEncoder().encode(JSON.stringify(value))),
    ];
    const found: [string, number[]][] = [
      ['web storage', bytesOf([{ ...localStorage }, { ...sessionStorage }, document.cookie])],
    ];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        keys.forEach((key, index) => found.push([String(key), bytesOf(values[index])]));
      }
    }
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys())
        if (!new URL(url).pathname.startsWith('/app/')) found.push([`cached response ${url}`, []]);
    return found;
  });
  return places.map(([name, bytes]): [string, Uint8Array] => [name, Uint8Array.from(bytes)]);
}

/** Lets the test move the clock on by an hour without meeting the app lock. */
async function passTimeUnlocked(context: BrowserContext, { admin }: TestPractice) {
  ok(await admin.patch('/practice', { lock_minutes: 120 }));
  await context.clock.install();
}

for (const [when, hour, reopen] of [
  ['at once', false, false],
  ['after an hour', true, false],
  ['after the app is reopened', false, true],
]) {
  test(`check 10: two close-ups taken offline are pending, and stored within a minute of reconnecting ${when}`, async ({
    page,
    context,
    practice,
  }) => {
    if (hour) await passTimeUnlocked(context, practice);
    const { patient, holdAt } = await openFollowUp(page, practice, []);
    await expect(button(page, 'Add pin')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const uploads = async () =>
      (await practice.clinician.chart(patient)).close_ups.map((row) => row.upload_state);

    await context.setOffline(true);
    await expect(page.getByText(/^Offline\./)).toBeVisible();
    for (const count of [1, 2]) {
      await holdAt(THREE[count - 1]);
      await shoot(page);
      await expect(page).toHaveURL(/map\/vertex$/);
      await expect(page.getByTestId('pin-filled')).toHaveCount(count);
    }
    if (hour) for (let step = 0; step < 6; step++) await context.clock.fastForward('10:00');
    if (reopen) {
      const address = page.url();
      await page.close();
      page = await context.newPage();
      await page.goto(address);
    }
    const pending = page.getByLabel('Upload pending').filter({ visible: true });
    await expect(pending).toHaveCount(2);
    expect(await uploads()).toEqual([]);

    await context.setOffline(false);
    await expect.poll(uploads, { timeout: 60_000 }).toEqual(['stored', 'stored']);
    await expect(pending).toHaveCount(0);
  });
}

test('offline work is stored encrypted, survives an hour and a reopening, and uploads on reconnecting', async ({
  page,
  context,
  practice,
}) => {
  const { clinician } = practice;
  const patient = await clinician.addPatient({ display_name: `Test ${MARKER}` });
  await practice.addCompanion(patient);
  const encounter = await clinician.addEncounter(patient, { notes: MARKER });
  const photo = await clinician.addPhoto(encounter, { bytes: await drawScalp({ width: 300 }) });
  await clinician.sign(encounter);
  await passTimeUnlocked(context, practice);
  await signIn(page, clinician);
  await page.goto(`/app/patients/${patient.id}/encounters/${encounter.id}/release`);
  await page.getByRole('textbox').fill(`${MARKER} message`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(async () => (await storageOf(page)).some(([name]) => name.includes(`cached.${photo.id}`)))
    .toBe(true);

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Release/ }).click();
  await expect(page.getByText('Offline. 1 change waiting to upload')).toBeVisible();
  await expect(page.getByText('This browser has not promised to keep unsent work.')).toBeVisible();

  const sizes = await Promise.all(
    ['thumb', 'preview'].map((size) => clinician.get(`/media/${photo.media_key}?size=${size}`)),
  );
  const places = await storageOf(page);
  expect(plainFormsIn(places, { texts: [MARKER], images: sizes.map(({ bytes }) => bytes) })).toEqual([]);
  expect(places.filter(([name]) => name.startsWith('cached response'))).toEqual([]);

  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/app/sync');
  await expect(reopened.getByText('Release to the companion')).toBeVisible();
  for (let step = 0; step < 6; step++) await context.clock.fastForward('10:00');
  await context.setOffline(false);
  await expect(reopened.getByText('Everything is uploaded')).toBeVisible({ timeout: 60_000 });
  expect((await clinician.chart(patient)).encounters).toMatchObject([
    { released: true, release_message: `${MARKER} message` },
  ]);
});

test('a second tab takes over, and the first can take back', async ({ page, context, practice }) => {
  await signIn(page, practice.staff);
  const second = await context.newPage();
  await second.goto('/app/sync');
  await expect(second.getByText('Everything is uploaded')).toBeVisible();
  await page.getByRole('button', { name: 'Use it here' }).click();
  await expect(second.getByText('Dermomap is open in another tab')).toBeVisible();
});

test('plain HTTP away from localhost explains why HTTPS is needed', async ({ page, server }) => {
  await page.route('http://clinic.test/**', async (route) => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill({ response: await page.request.get(server.origin + pathname) });
  });
  await page.goto('http://clinic.test/app/');
  await expect(page.getByText('This address needs HTTPS')).toBeVisible();
});
