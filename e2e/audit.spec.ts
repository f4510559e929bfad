import { button, expect, expectAccessible, press, signIn, test } from './testing';
import { addressOf, addVisit } from './testing/photos';

test.use({ timezoneId: 'UTC' });

test('check 12: after a photo is viewed, the audit log shows the actor, view_image and the time', async ({
  page,
  browser,
  practice,
}) => {
  const viewer = await practice.addMember('staff', { name: 'Test Viewer' });
  const { encounter } = await addVisit(
    practice.clinician,
    await practice.clinician.addPatient(),
    '2026-07-06',
  );
  const started = Date.now();
  await signIn(page, viewer);
  await page.goto(addressOf(encounter, 'map/vertex'));
  await expect(page.getByTestId('map').locator('img').last()).toHaveJSProperty('naturalWidth', 600);

  const office = await (await browser.newContext()).newPage();
  await signIn(office, practice.admin);
  await office.goto('/app/admin/audit');
  await office.getByLabel('Search the audit log').fill('view_image');
  await expect(button(office, /Test clinician/)).toHaveCount(0);
  const entry = button(office, /Test Viewer/).first();
  await expect(entry).toContainText('view_image');
  const [time] = (await entry.innerText()).match(/\d+ \w{3} \d{4}, \d\d:\d\d:\d\d/)!;
  const logged = Date.parse(`${time} UTC`);
  // The time is shown in whole seconds.
  expect(logged).toBeGreaterThan(started - 1000);
  expect(logged).toBeLessThanOrEqual(Date.now());
  await expectAccessible(office);
  await office.context().close();
});

test("a deleted patient's name, or an entry, leads to who has seen them, with no name in any address", async ({
  page,
  practice,
  open,
}) => {
  for (const [display_name, name] of [
    ['García, Test', 'First Viewer'],
    ['Other, Test', 'Second Viewer'],
  ]) {
    const viewer = await practice.addMember('staff', { name });
    const patient = await practice.clinician.addPatient({ display_name });
    const photo = await practice.clinician.addPhoto(await practice.clinician.addEncounter(patient));
    await viewer.get(`/media/${photo.media_key}`);
    await practice.admin.write('patient.delete', patient.id);
  }
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await open('/admin/audit', practice.admin);
  await page.getByLabel('Search the audit log').fill('garcia view_image');
  await press(page, /Who has seen García/);
  await expect(page.getByTestId('viewer').filter({ hasText: 'First Viewer' })).toContainText(
    'Saw a photo once.',
  );
  await expect(button(page, /First Viewer/)).toContainText(/view_image.*García/);
  await expect(button(page, /Second Viewer|Other, Test/)).toHaveCount(0);

  await page.goto('/app/admin/audit');
  await press(page, /Second Viewer/, 'Audit log of this patient');
  await expect(button(page, /First Viewer/)).toHaveCount(0);
  await expect(button(page, /Second Viewer/)).toBeVisible();
  expect(addresses.join()).not.toMatch(/garc/i);
});
