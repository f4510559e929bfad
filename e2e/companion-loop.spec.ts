import { readFileSync } from 'node:fs';
import { test, type Page } from '@playwright/test';
import { sendReminders } from '../apps/server/src/jobs/reminders';
import { startInbox } from '../apps/server/src/platform/mail/testing/inbox';
import { sendQueuedMail } from '../apps/server/src/resources/notifications/updateMail';
import { ok } from '../apps/server/src/testing/client';
import { startTestServer } from '../apps/server/src/testing/server';
import { button, expect, expectAccessible, press } from './testing';
import { addVisit } from './testing/photos';
import { answer, approveAll, encounterPath } from './testing/scores';

const EMAIL = 'paciente@test.example';
const SPANISH = JSON.parse(readFileSync('packages/core/src/locales/es.json', 'utf8'));
const es = (english: string): string => SPANISH[english];
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
let inbox, server, origin;

test.use({ locale: 'es-MX' });

// A server of its own, because the shared one sends no mail.
test.beforeAll(async () => {
  inbox = await startInbox();
  server = await startTestServer({ env: { SMTP_URL: inbox.url } });
  origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  server.services.config.publicUrl = origin;
});

test.afterAll(async () => {
  const closing = server.close();
  server.app.server.closeAllConnections();
  await Promise.all([closing, inbox.close()]);
});

test('in Spanish, from a QR code to a reminder, a check-in, a reply and the symptoms in LPPAI', async ({
  page,
  browser,
}) => {
  const { clinician } = await server.newPractice();
  const patient = await clinician.addPatient();
  await approveAll(clinician);
  await clinician.signAndRelease((await addVisit(clinician, patient, '2026-01-06')).encounter);
  const plan = {
    home_interval_days: 28,
    home_angles: ['vertex'],
    labels: ['Eyebrows'],
    instrument_codes: ['LPPAI'],
  };
  ok(await clinician.post(`/patients/${patient.id}/home-plan`, plan));
  const clinic = await (
    await browser.newContext({ locale: 'en-US', viewport: { width: 1280, height: 800 } })
  ).newPage();
  let reminder;

  await test.step('the patient joins by the link in a QR code, and confirms their address', async () => {
    await page.goto(ok(await clinician.post('/companion-links', { patient_id: patient.id })).link);
    await field(page, es('Date of birth')).fill(patient.birth_date);
    await press(page, es('Continue'), es('I agree'));
    await field(page, es('Your name')).fill('Test Patient');
    await field(page, es('E-mail')).fill(EMAIL);
    await field(page, es('Password')).fill('test-password-1');
    await press(page, es('Accept invitation'));
    await field(page, es('Code')).fill((await inbox.next(EMAIL)).code);
    await press(page, es('Confirm'));
    await expect(page.getByTestId('visit')).toContainText(`${es('New')}6 de enero de 2026`);
  });

  await test.step('the reminder comes, and the clinic sees who is overdue', async () => {
    // The zone in which it is now noon. These names count hours west of Greenwich.
    const west = new Date().getUTCHours() - 12;
    const time_zone = `Etc/GMT${west < 0 ? '' : '+'}${west}`;
    await server.services.db.updateTable('practices').set({ time_zone }).execute();
    await sendReminders(server.services);
    reminder = await inbox.next(EMAIL);
    expect(reminder.subject).toBe(es('A reminder from Dermomap'));

    await clinic.goto(`${origin}/app`);
    await field(clinic, 'E-mail').fill(clinician.user.email);
    await press(clinic, /Get a magic link/, 'Send the link');
    await clinic.goto((await inbox.next(clinician.user.email)).link);
    await press(clinic, 'Sign in');
    await clinic.waitForURL(/patients$/);
    await clinic.goto(`${origin}/app/review`);
    await expect(clinic.getByTestId('follow-up')).toContainText(/overdue since 3 Feb 2026.*Last reminded/);
  });

  await test.step('the patient sends photos with a check-in', async () => {
    await page.goto(reminder.link);
    await press(page, es('Add home photos'), es('Start'));
    const use = new RegExp(`^(${es('Use photo')}|${es('Use it anyway')})`);
    await press(page, es('Take photo'), use, es('Take photo'), use);
    await answer(page, es('How much does your scalp itch?'), es('Moderate')).click();
    await answer(page, es('How much does your scalp hurt?'), es('None')).click();
    await expectAccessible(page);
    await press(page, es('Send to the clinic'));
    await expect(page.getByTestId('receipt')).toContainText(
      new RegExp(`${es('Received')}.*${es('Eyebrows')}`),
    );
  });

  await test.step('the clinician replies, and sees that the reply was opened', async () => {
    await clinic.reload();
    await press(clinic, /2 photos/);
    await expect(clinic.getByTestId('pair').first()).toContainText('6 Jan 2026 · clinic');
    await expect(clinic.getByTestId('answers')).toContainText('PruritusModerate');
    await expectAccessible(clinic);
    await press(clinic, 'Reply');
    await clinic.getByRole('textbox', { name: 'Reply' }).fill('Gracias, nos vemos en junio.');
    await press(clinic, 'Send reply');
    await expect(clinic.getByTestId('reply')).toContainText('Not opened yet');

    await sendQueuedMail(server.services);
    await page.goto((await inbox.next(EMAIL)).link);
    await expect(page.getByTestId('reply')).toContainText(new RegExp(`${es('New')}Gracias.*Test clinician`));
    await Promise.all([page.waitForResponse('**/openings'), page.getByTestId('reply').click()]);
    await clinic.reload();
    await expect(clinic.getByTestId('reply')).toContainText('Opened by Test Patient');
  });

  await test.step('one tap takes the symptoms into LPPAI', async () => {
    const today = new Date().toLocaleDateString('sv');
    const encounter = await clinician.addEncounter(patient, { date: today });
    await clinic.goto(`${origin}/app${encounterPath(encounter)}/score/LPPAI`);
    await expect(clinic.getByText(/^Reported by the patient on/)).toBeVisible();
    await expect(answer(clinic, 'Pruritus', 'Moderate')).not.toBeChecked();
    await press(clinic, 'Use these answers');
    await expect(answer(clinic, 'Pruritus', 'Moderate')).toBeChecked();
    await expect(answer(clinic, 'Pain', 'Absent')).toBeChecked();
  });

  await test.step('one press stops the reminders', async () => {
    await page.goto(/^http\S+stop-reminders\S+/m.exec(reminder.text)![0]);
    await press(page, es('Stop reminders'));
    await button(page, es('Open Dermomap')).click();
    await page.getByRole('tab', { name: es('Profile') }).click();
    await expect(page.getByRole('switch', { name: new RegExp(es('Remind me by e-mail')) })).not.toBeChecked();
  });
});
