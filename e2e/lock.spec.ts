import type { Page } from '@playwright/test';
import { expect, expectAccessible, PASSWORD, test } from './testing';
import { button } from './testing/photos';

async function prove(page: Page, password: string, name: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, name).click();
}

test('the app locks when idle and on a reload, keeps typed text, and unlocks offline', async ({
  page,
  context,
  open,
}) => {
  const locked = page.getByText('Dermomap is locked');
  await page.clock.install();
  await open('/settings');
  await page.getByRole('switch', { name: /App lock/ }).click();
  await prove(page, PASSWORD, 'Turn on');
  await expect(page.getByText('Lock when idle for')).toBeVisible();
  await page.getByRole('tab', { name: /Patients/ }).click();
  await button(page, 'Add patient').first().click();
  const name = page.getByRole('textbox', { name: /name/i });
  await name.fill('Half typed');

  await context.setOffline(true);
  await page.clock.fastForward('05:01');
  await expect(locked).toBeVisible();
  await expect(name).toHaveCount(0);
  await expectAccessible(page);
  await prove(page, 'not-the-password', 'Unlock');
  await expect(page.getByText('That password is not right.')).toBeVisible();
  await prove(page, PASSWORD, 'Unlock');
  await expect(name).toHaveValue('Half typed');

  await context.setOffline(false);
  await page.goto('/app/patients');
  await expect(locked).toBeVisible();
});
