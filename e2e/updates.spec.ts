import { randomBytes } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildApp } from '../apps/server/src/app';
import { hashPassword } from '../apps/server/src/resources/accounts/passwords';
import { startTestServer } from '../apps/server/src/testing/server';
import { button, expect, test as base } from './testing';

const SCRIPTS = '_expo/static/js/web';
const PASSWORD = 'test-password-1';

/** Gives the scripts new names, as a new build does, and removes the old ones. Returns the new entry's name. */
function rebuild(root: string) {
  const scripts = readdirSync(join(root, SCRIPTS));
  const renamed = (text: string) =>
    text.replace(/((?:entry|screens)-|"index\.html",revision:")[0-9a-f]{32}/g, `$1${hash}`);
  const hash = randomBytes(16).toString('hex');
  for (const file of ['index.html', 'sw.js', ...scripts.map((name) => join(SCRIPTS, name))]) {
    const text = readFileSync(join(root, file), 'utf8');
    rmSync(join(root, file));
    writeFileSync(join(root, renamed(file)), renamed(text));
  }
  return `entry-${hash}.js`;
}

const test = base.extend<{ site: { email: string; deploy(): string } }>({
  async site({ page }, use) {
    const server = await startTestServer();
    const { services } = server;
    const webRoot = join(server.storage.folder, 'web');
    cpSync(services.config.webRoot, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const app = await buildApp({ ...services, config: { ...services.config, webRoot, logLevel: 'silent' } });
    const { staff } = await server.newPractice();
    await services.db
      .updateTable('users')
      .set({ password_hash: await hashPassword(PASSWORD) })
      .execute();
    await page.goto(`${await app.listen({ host: '127.0.0.1', port: 0 })}/app/`);
    await use({ email: staff.user.email, deploy: () => rebuild(webRoot) });
    await page.close();
    app.server.closeAllConnections();
    await app.close();
    await server.close();
  },
});

const running = (page: Page, entry: string) => page.locator(`script[src$="${entry}"]`);
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

test('a new build is offered to a page in use, and opens by itself after a reload', async ({
  page,
  site,
}) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await field(page, 'E-mail').pressSequentially('half');
  const second = site.deploy();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const offer = button(page, 'A new version is ready. Reload');
  await expect(offer).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('half');
  await offer.click();
  await expect(running(page, second)).toBeAttached();

  const third = site.deploy();
  await page.reload();
  await expect(running(page, third)).toBeAttached();
});

test.describe('before the app is cached', () => {
  test.use({ serviceWorkers: 'block' });

  test("signing in works though the old build's screens have gone from the server", async ({
    page,
    site,
  }) => {
    await field(page, 'E-mail').fill(site.email);
    await field(page, 'Password').fill(PASSWORD);
    const next = site.deploy();
    await button(page, 'Sign in').click();
    await expect(page.getByText('No patients yet')).toBeVisible();
    await expect(running(page, next)).toBeAttached();
  });
});
