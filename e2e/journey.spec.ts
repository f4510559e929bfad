import { test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { sendQueuedMail } from '../apps/server/src/resources/notifications/updateMail';
import { startInbox } from '../apps/server/src/platform/mail/testing/inbox';
import { startTestServer } from '../apps/server/src/testing/server';
import { button, expect, expectAccessible, press } from './testing';
import { addVisit, drawings, importFile, storedRows } from './testing/photos';

const EMAIL = 'patient@test.example';
const PLACE = 'TEST-HOME-LOCATION';
let inbox, server, origin;
/** What reaches the server's sockets. The API cannot show it, since it serves photos without metadata. */
const arrived: Buffer[] = [];

// A server of its own, because the shared one sends no mail.
test.beforeAll(async () => {
  inbox = await startInbox();
  server = await startTestServer({ env: { SMTP_URL: inbox.url } });
  server.app.server.on('connection', (socket) => socket.on('data', (chunk) => arrived.push(chunk)));
  origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  server.services.config.publicUrl = origin;
});

test.afterAll(async () => {
  const closing = server.close();
  server.app.server.closeAllConnections();
  await Promise.all([closing, inbox.close()]);
});

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** The mail that a release or a retake request brings. The server's timer is run by hand. */
async function news() {
  await sendQueuedMail(server.services);
  return inbox.next(EMAIL);
}

/** The names of all rows and files that the app keeps in this browser. */
const namesOnDevice = (page: Page) =>
  page.evaluate(async () => {
    const answer = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const names = [];
    for (const store of ['rows', 'files']) {
      const db = await answer(indexedDB.open(`dermomap-${store}`));
      for (const key of await answer(db.transaction(store).objectStore(store).getAllKeys()))
        names.push(`${store}/${key}`);
      db.close();
    }
    return names;
  });

test('from an invitation by mail to home photos, a retake and the end of access', async ({
  page,
  context,
  browser,
}) => {
  test.slow();
  const { clinician } = await server.newPractice();
  const patient = await clinician.addPatient();
  const { encounter } = await addVisit(clinician, patient, '2026-01-06');
  const clinic = await (await browser.newContext()).newPage();

  await test.step('the clinician invites from the patient’s page', async () => {
    await clinic.goto(`${origin}/app`);
    await field(clinic, 'E-mail').fill(clinician.user.email);
    await press(clinic, /Get a magic link/, 'Send the link');
    await clinic.goto((await inbox.next(clinician.user.email)).link);
    await press(clinic, 'Sign in', /Test Patient/, 'Invite to companion');
    await field(clinic, 'E-mail').fill(EMAIL);
    await press(clinic, 'Send invitation', 'Done');
  });

  await test.step('a resent invitation replaces the first', async () => {
    const first = await inbox.next(EMAIL);
    await press(clinic, new RegExp(EMAIL), 'Resend by e-mail', 'Done');
    await page.goto(first.link);
    await expect(page.getByText(/no longer works|expired/)).toBeVisible();
  });

  await test.step('the patient accepts from the mail', async () => {
    await page.goto((await inbox.next(EMAIL)).link);
    await field(page, 'Date of birth').fill(patient.birth_date);
    await press(page, 'Continue', 'I agree');
    await field(page, 'Your name').fill('Test Patient');
    await field(page, 'Password').fill('test-password-1');
    await press(page, 'Accept invitation');
    await expect(page.getByText('No visits shared yet')).toBeVisible();
  });

  await test.step('a mail that names nothing leads to the released visit', async () => {
    await clinician.signAndRelease(encounter, 'See you in June');
    const { subject, text, link } = await news();
    expect(subject + text).not.toMatch(/Test Patient|June|January/);
    await page.goto(link);
    await expect(page.getByTestId('visit')).toHaveText([/6 January 2026/]);
    await expect(page.getByText('See you in June')).toBeVisible();
  });

  await test.step('six photos sent offline arrive on reconnecting', async () => {
    await page.getByRole('tab', { name: 'Photos' }).click();
    await press(page, 'Add home photos', 'Start');
    await expect(button(page, 'Take photo')).toBeEnabled();
    await context.setOffline(true);
    for (let view = 0; view < 6; view++) await press(page, 'Take photo', /^Use (photo|it anyway)/);
    await field(page, 'Note for the clinic (optional)').fill('Taken by the window');
    await press(page, 'Send to the clinic');
    await expect(page.getByTestId('receipt')).toContainText('Waiting to send');
    expect((await clinician.chart(patient)).encounters).toHaveLength(1);
    await context.setOffline(false);
    await expect(page.getByTestId('receipt')).toContainText('Received');
    await storedRows(clinician, patient, 'global_photos', 7);
  });

  await test.step('the clinician reviews the set and asks for one angle again', async () => {
    await clinic.goto(`${origin}/app/patients`);
    await clinic.getByRole('tab', { name: /Review/ }).click();
    await expect(clinic.getByText('1 home set waiting')).toBeVisible();
    await expectAccessible(clinic);
    await press(clinic, /6 photos/);
    await expect(clinic.getByText('Taken by the window')).toBeVisible();
    await press(clinic, 'Retake');
    await clinic.getByRole('checkbox', { name: 'Posterior' }).click();
    await field(clinic, 'Reason').fill('Too dark');
    await press(clinic, 'Ask for a retake');
    await expect(clinic.getByText('Retake requested: Posterior')).toBeVisible();
    await press(clinic, 'Back');
    await expect(clinic.getByText('Nothing to review')).toBeVisible();
    await expect
      .poll(async () => (await clinician.chart(patient)).retake_requests.flatMap((each) => each.views))
      .toEqual([{ angle_code: 'posterior', label: null }]);
  });

  await test.step('the patient imports a retake, and its location stays on the device', async () => {
    const [scalp] = await drawings();
    const gps = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: PLACE };
    const located = await sharp(scalp).withExif({ IFD3: gps }).toBuffer();
    expect(located.includes(PLACE)).toBe(true);

    await page.goto((await news()).link);
    await expect(page.getByText('Please take again: back of the head')).toBeVisible();
    await press(page, 'Retake now', 'Start');
    arrived.length = 0;
    await importFile(page, 'home.jpg', located);
    await press(page, /^Use (photo|it anyway)/, 'Send to the clinic');
    await expect(page.getByTestId('receipt')).toHaveText([/Received.*Back of the head/, /Reviewed/]);

    await storedRows(clinician, patient, 'global_photos', 8);
    const sent = Buffer.concat(arrived);
    expect(['JFIF\0', 'Exif\0', PLACE, 'home.jpg'].filter((mark) => sent.includes(mark))).toEqual(['JFIF\0']);
  });

  await test.step('revoking clears the patient’s device', async () => {
    const held = async () =>
      (await namesOnDevice(page)).filter((name) => name.includes(patient.id) && !name.includes('.views.'));
    expect((await held()).join()).toMatch(/rows\/.*files\//);
    await clinic.goto(`${origin}/app/patients/${patient.id}`);
    await press(clinic, /Has access/, 'Revoke access');
    await expect(clinic.getByText('Revoked', { exact: true })).toBeVisible();
    await page.reload();
    await expect(page.getByText('Your access has ended')).toBeVisible();
    await expect.poll(held).toEqual([]);
  });
  await clinic.context().close();
});
