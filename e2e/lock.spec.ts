import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, PASSWORD, press, signIn, test } from './testing';

const locked = (page: Page) => page.getByText('Dermomap is locked');
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a team account locks after 15 idle minutes, keeps typed text, and unlocks offline with the current password', async ({
  page,
  context,
  open,
}) => {
  await page.clock.install();
  await open('/settings');
  await press(page, 'Change password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('another-password');
  await press(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.getByRole('tab', { name: /Patients/ }).click();
  await button(page, 'Add patient').first().click();
  await field(page, 'Name').fill('Half typed');

  await context.setOffline(true);
  await page.clock.fastForward('15:01');
  await expect(locked(page)).toBeVisible();
  await expectAccessible(page);
  // The question that this raises waits behind the lock.
  await page.evaluate(() => history.back());
  await press(page, 'Sign out');
  await expect(page.getByText('was typing something that is not saved')).toBeVisible();
  await expect(page.getByRole('dialog').or(field(page, 'Name'))).toHaveCount(0);

  await field(page, 'Password').pressSequentially(PASSWORD);
  for (const key of ['Escape', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByText('That password is not right.')).toBeVisible();
  await field(page, 'Password').fill('another-password');
  await press(page, 'Unlock', 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
});

test("a closed page locks at the practice's time, and a colleague can take over", async ({
  page,
  practice,
  open,
}) => {
  await practice.admin.patch('/practice', { lock_minutes: 2 });
  await page.clock.install();
  await signIn(page, practice.staff);
  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, 'Sign out');
  await open('/settings');
  await expect(page.getByText('after 2 idle minutes')).toBeVisible();

  await page.goto('about:blank');
  await page.clock.fastForward('02:01');
  await page.goto('/app/settings');
  await expect(locked(page)).toBeVisible();
  await press(page, 'Another user');
  await field(page, 'E-mail').fill(practice.staff.user.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await page.getByRole('tab', { name: /Settings/ }).click();
  await expect(page.getByText('Test staff')).toBeVisible();
  await expect(page.getByText('Test clinician')).toHaveCount(0);
});
