import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, test, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { startInbox } from '../apps/server/src/platform/mail/testing/inbox';
import { Client, ok, overHttp } from '../apps/server/src/testing/client';
import { newStorage } from '../apps/server/src/testing/storage';
import { button, expectAccessible, press } from './testing';

// One story on a server of its own, because it begins with an empty one.
test.describe.configure({ mode: 'serial' });

const main = fileURLToPath(new URL('../apps/server/src/cli/main.ts', import.meta.url));
const [email, password] = ['founder@test.example', 'test-password-1'];
let inbox, storage, server, setupLink, origin;

function dermomap(...args: string[]) {
  const env = { ...storage.env, PORT: '0', SMTP_URL: inbox.url, DERMOMAP_PASSWORD: password };
  return spawn(process.execPath, ['--import', 'tsx', main, ...args], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

test.use({ timezoneId: 'America/Chicago' });

test.beforeAll(async () => {
  [inbox, storage] = [await startInbox(), await newStorage()];
  server = dermomap('serve');
  for await (setupLink of createInterface(server.stdout)) if (setupLink.includes('/setup#')) break;
  origin = new URL(setupLink).origin;
});

test.afterAll(async () => {
  server.kill();
  await once(server, 'exit');
  await Promise.all([inbox.close(), storage.remove()]);
});

async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
}

async function signIn(page: Page, address = email) {
  await page.goto(`${origin}/app`);
  await fill(page, { 'E-mail': address, Password: password });
  await press(page, 'Sign in');
}

async function founder() {
  const { user, token } = ok(await new Client(overHttp(origin)).post('/auth/login', { email, password }));
  return new Client(overHttp(origin), { ...user, token });
}

async function confirm(page: Page, address: string) {
  await fill(page, { Code: (await inbox.next(address)).code });
  await press(page, 'Confirm');
}

test('the printed link sets up a practice, and its first user confirms their address', async ({ page }) => {
  await page.goto(setupLink);
  const practice = { 'Practice name': 'First Clinic', 'Billing contact': 'Test Billing' };
  await fill(page, { ...practice, 'Your name': 'Test Founder', 'E-mail': email, Password: 'short' });
  await press(page, 'Create practice');
  await expect(page.getByText('Password needs at least 10 characters.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { Password: password });
  await press(page, 'Create practice');
  await confirm(page, email);
  await page.waitForURL('**/patients');
  expect(ok(await (await founder()).get('/practice'))).toMatchObject({
    time_zone: 'America/Chicago',
    paper: 'letter',
  });

  await page.goto(setupLink);
  await expect(page.getByText('This server is already set up.')).toBeVisible();
});

test('a magic link still works after a scanner has loaded it twice with scripts on', async ({
  page,
  browser,
}) => {
  await page.goto(`${origin}/app`);
  await fill(page, { 'E-mail': email, Password: 'forgotten' });
  await press(page, 'Sign in');
  await expect(page.getByText('That e-mail and password do not match.')).toBeVisible();
  await expectAccessible(page);
  await press(page, /Get a magic link/);
  await press(page, 'Send the link');
  const { link } = await inbox.next(email);

  for (let loads = 0; loads < 2; loads += 1) {
    const scanner = await browser.newPage();
    await scanner.goto(link, { waitUntil: 'networkidle' });
    await expect(scanner.getByRole('heading', { name: 'Your magic link' })).toBeVisible();
    await scanner.close();
  }
  await page.goto(link);
  await press(page, 'Sign in');
  await page.waitForURL('**/patients');

  // It also gets past the lock, where a spent one leads to a new one.
  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, /Lock now/);
  await page.goto(link);
  await press(page, 'Sign in', 'Get a new link', 'Send the link');
  await page.goto((await inbox.next(email)).link);
  await press(page, 'Sign in');
  await expect(button(page, 'Add patient').first()).toBeVisible();
});

test('a patient opens a link handed over, gives the birth date, agrees and confirms their address', async ({
  page,
}) => {
  const clinic = await founder();
  const patient = await clinic.addPatient({ display_name: 'First Patient' });
  await page.goto(ok(await clinic.post('/companion-links', { patient_id: patient.id })).link);
  await fill(page, { 'Date of birth': '1980-05-18' });
  await press(page, 'Continue');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await expect(page.getByText(/First (Patient|Clinic)/)).toHaveCount(0);
  await fill(page, { 'Date of birth': '1980-05-17' });
  await press(page, 'Continue');
  await press(page, 'I agree');
  await fill(page, { 'Your name': 'First Patient', 'E-mail': 'patient@test.example', Password: password });
  await expectAccessible(page);
  await press(page, 'Accept invitation');
  await confirm(page, 'patient@test.example');
  await page.waitForURL('**/home');
});

test('a colleague joins by a link that needs no address, which its sender is warned not to spend', async ({
  page,
  browser,
}) => {
  await signIn(page);
  await page.waitForURL('**/patients');
  await page.goto(`${origin}/app/admin`);
  await press(page, 'Invite member');
  await button(page, 'Show a link or QR code').evaluate((element) => [element.click(), element.click()]);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();

  const link = await page.getByText('/invite#').innerText();
  await page.goto(link);
  await expect(page.getByText('You sent this invitation')).toBeVisible();
  await press(page, 'Leave it for them');
  await page.getByRole('tab', { name: /Admin/ }).click();
  await expect(button(page, /Invited by link/)).toHaveCount(1);

  const colleague = await browser.newPage();
  await colleague.goto(link);
  await fill(colleague, { 'Your name': 'First Nurse', 'E-mail': 'nurse@test.example', Password: password });
  await press(colleague, 'Accept invitation', 'Later');
  await colleague.waitForURL('**/patients');
  await colleague.close();
  await expect(button(page, /First Nurse.*Active/)).toBeVisible();
});

test('with a second practice the switcher appears, and nothing crosses over', async ({ page }) => {
  await once(dermomap('create-practice', '--practice', 'Second Clinic', '--email', email), 'exit');
  await signIn(page);
  await press(page, /First Clinic/);
  await page.waitForURL('**/patients');
  await page.goto(`${origin}/app/admin`);
  await expect(page.getByText('First Nurse')).toBeVisible();

  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, /Switch practice/);
  await expectAccessible(page);
  await press(page, /Second Clinic/);
  await page.waitForURL('**/patients');
  await expect(page.getByText(/First (Nurse|Patient|Clinic)/)).toHaveCount(0);
});

test('an admin adds an authenticator app and requires one, and a colleague sets theirs up to get back in', async ({
  page,
  browser,
}) => {
  async function scan(on: Page, finish: string) {
    const secret = (await on.getByTestId('authenticator-key').innerText()).replaceAll(' ', '');
    await fill(on, { Code: new TOTP({ secret }).generate() });
    await press(on, finish);
    const recovery = await on.getByTestId('recovery-code').first().innerText();
    await press(on, 'I have kept them');
    return recovery;
  }
  const colleague = await browser.newPage();
  await signIn(colleague, 'nurse@test.example');
  await press(colleague, 'Later');

  await signIn(page);
  await press(page, /First Clinic/);
  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, /Second factor/);
  await fill(page, { Password: password });
  await press(page, 'Continue');
  const recovery = await scan(page, 'Turn on');
  await page.getByRole('tab', { name: /Admin/ }).click();
  await page.getByRole('switch', { name: /Require a second factor/ }).click();
  await expect(page.getByRole('switch', { name: /Require a second factor/ })).toBeChecked();

  await colleague.reload();
  await expect(colleague.getByText('Your practice now requires a second factor.')).toBeVisible();
  await signIn(colleague, 'nurse@test.example');
  await scan(colleague, 'Continue');
  await press(colleague, 'Later');
  await colleague.waitForURL('**/patients');
  await colleague.close();

  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, 'Sign out');
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in', 'Use a recovery code');
  await fill(page, { 'Recovery code': recovery });
  await press(page, 'Continue');
  await expect(button(page, /First Clinic/)).toBeVisible();
});
