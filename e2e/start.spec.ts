import { gzipSync } from 'node:zlib';
import { expect, signIn, test } from './testing';

const SCREENS = /\/screens-\w+\.js$/;

// The worker would fetch the screens too, and answer in the server's place.
test.use({ serviceWorkers: 'block' });

test('a link opened while signed out reaches sign-in without the other screens', async ({ page }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.goto('/app/patients/new');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  expect(fetched.filter((url) => SCREENS.test(url))).toEqual([]);
});

test('a link stays in the address while the screens load, and opens after a failed load', async ({
  page,
  practice,
}) => {
  await signIn(page, practice.clinician);
  const asked = new Promise((resolve) => void page.route(SCREENS, resolve, { times: 1 }));
  await page.goto('/app/patients/new', { waitUntil: 'commit' });
  const route = await asked;
  await expect(page).toHaveURL(/\/patients\/new$/);

  await route.abort();
  await expect(page.getByLabel('Chart number')).toBeVisible();
  await expect(page).toHaveURL(/\/patients\/new$/);
});

test('the script that loads before sign-in is under 0.6 MB, gzipped', async ({ page, request }) => {
  await page.goto('/app/');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  const names = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const scripts = await Promise.all(
    names.filter((name) => name.endsWith('.js')).map(async (url) => (await request.get(url)).body()),
  );
  expect(gzipSync(Buffer.concat(scripts)).length).toBeGreaterThan(100_000);
  expect(gzipSync(Buffer.concat(scripts)).length).toBeLessThan(600_000);
});
