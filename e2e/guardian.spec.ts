import type { Page } from '@playwright/test';
import { button, expect, signIn, test } from './testing';
import { addVisit } from './testing/photos';

async function switchTo(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: /Profile|Settings/ }).click();
  await button(page, /Switch practice or record/).click();
  await button(page, name).click();
}

test("a guardian of two children, who is also staff, sends one child's photos to that child only", async ({
  page,
  context,
  practice,
}) => {
  const { clinician, staff } = practice;
  const [first, second] = [
    await clinician.addPatient({ display_name: 'First Child' }),
    await clinician.addPatient({ display_name: 'Second Child' }),
  ];
  await clinician.signAndRelease((await addVisit(clinician, first, '2026-01-06')).encounter);
  await signIn(page, staff);
  for (const child of [first, second]) await practice.addCompanion(child, staff);
  await page.reload();

  await switchTo(page, /Second Child/);
  await expect(page.getByText('No visits shared yet')).toBeVisible();
  await switchTo(page, /First Child/);
  await expect(page.getByTestId('visit')).toHaveText([/6 January 2026/]);
  await context.setOffline(true);
  for (const name of ['Add home photos', 'Start', 'Take photo', /^Use (photo|it anyway)/])
    await button(page, name).click();
  for (let view = 2; view <= 6; view++) {
    await expect(page.getByText(`View ${view} of 6`)).toBeVisible();
    await button(page, /^Skip/).click();
  }
  await button(page, 'Send to the clinic').click();
  await expect(page.getByTestId('receipt')).toContainText('Waiting to send');

  await switchTo(page, /Second Child/);
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByText('No home photos yet')).toBeVisible();
  await context.setOffline(false);
  const storedAtHome = async (child) =>
    (await clinician.chart(child)).global_photos.filter(
      ({ origin, upload_state }) => origin !== 'clinic' && upload_state === 'stored',
    );
  await expect.poll(() => storedAtHome(first)).toHaveLength(1);
  expect(await storedAtHome(second)).toEqual([]);
});
