import { expect, test } from './testing';

test('with no mail server, an address typed in the patient form leads to a QR code', async ({
  page,
  open,
}) => {
  await open('/patients/new');
  await page.getByLabel(/name/i).first().fill('Test Patient');
  await page.getByLabel(/Date of birth/).fill('1980-01-01');
  await page.getByLabel(/Chart/).fill('77');
  await page.getByLabel(/^Sex/).selectOption({ index: 1 });
  await page.getByLabel(/invite e-mail/).fill('patient@test.example');
  await page.getByRole('button', { name: /^Save|^Add/ }).click();
  await expect(page.getByText('Hand it over instead')).toBeVisible();
  await page.getByRole('button', { name: 'Show QR code' }).first().click();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Hand it over instead')).toHaveCount(0);
});
