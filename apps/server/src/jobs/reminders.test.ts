import { inLanguage } from '@dermomap/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../platform/mail/testing/inbox';
import { reminderMessage } from '../resources/notifications/messages';
import { sendQueuedMail } from '../resources/notifications/updateMail';
import { ok, startTestServer, type TestServerOptions } from '../testing';
import { sendReminders } from './reminders';

const inbox = await startInbox();
afterAll(inbox.close);

/** A patient in Los Angeles whose photos fall due on 29 April 2026. Sessions last, since the clock only goes back. */
async function due(options: TestServerOptions = {}) {
  const time = { now: '2026-06-01T20:00:00Z' };
  const clock = () => new Date(time.now);
  const server = await startTestServer({ env: { SMTP_URL: inbox.url }, clock, ...options });
  onTestFinished(server.close);
  const practice = await server.newPractice('MARKER Clinic');
  await server.services.db.updateTable('practices').set({ time_zone: 'America/Los_Angeles' }).execute();
  async function addPatient(follower?) {
    const patient = await practice.clinician.addPatient({ display_name: 'MARKER Patient' });
    const companion = await practice.addCompanion(patient, follower);
    const set = await companion.addHomeSet(patient);
    ok(await practice.clinician.post(`/patients/${patient.id}/home-plan`, { home_interval_days: 28 }));
    return { patient, companion, set };
  }
  const first = await addPatient();
  const { email } = first.companion.user;
  return {
    ...first,
    server,
    practice,
    addPatient,
    clock,
    email,
    /** How many mails the follower has had after a run at this time. */
    async mailsAt(now: string, servers = [server]) {
      time.now = now;
      await Promise.all(servers.map(({ services }) => sendReminders(services)));
      return inbox.unreadBy(email).length;
    },
    followUps: async () => ok(await practice.staff.get('/follow-ups')).items,
  };
}

test("a reminder goes in the practice's daytime when photos are due, once more a week later, and names nobody", async () => {
  const { mailsAt, email, followUps, patient } = await due();
  const times = [
    '04-28T20',
    '04-29T10',
    '04-29T16',
    '04-30T16',
    '05-06T15',
    '05-07T03',
    '05-07T16',
    '05-20T16',
  ];
  const counts = [];
  for (const time of times) counts.push(await mailsAt(`2026-${time}:00:00Z`));
  expect(counts).toEqual([0, 0, 1, 1, 1, 1, 2, 2]);
  expect(JSON.stringify(inbox.unreadBy(email))).not.toContain('MARKER');
  expect(await followUps()).toEqual([
    {
      patient_id: patient.id,
      due_on: '2026-04-29',
      retake: null,
      reminded_at: '2026-05-07T16:00:00.000Z',
      no_mail: null,
    },
  ]);
});

test("two servers send one mail for a parent's two children, in the parent's language", async () => {
  const { server, clock, mailsAt, addPatient, companion, email } = await due();
  await addPatient(companion);
  await server.services.db.updateTable('users').set({ language: 'es' }).execute();
  const second = await startTestServer({ env: { SMTP_URL: inbox.url }, clock, storage: server.storage });
  onTestFinished(second.close);
  expect(await mailsAt('2026-04-29T20:00:00Z', [server, second])).toBe(1);
  expect((await inbox.next(email)).subject).toBe(
    (await inLanguage('es', () => reminderMessage('', ''))).subject,
  );
});

test('a reminder that could not be sent goes with the next run', async () => {
  const { mailsAt } = await due();
  inbox.state.down = true;
  await expect(mailsAt('2026-04-29T20:00:00Z').finally(() => (inbox.state.down = false))).rejects.toThrow();
  expect(await mailsAt('2026-04-29T20:05:00Z')).toBe(1);
});

test("a mail program's one press stops reminders, and the patient can resume them", async () => {
  const sent = [];
  const { server, mailsAt, companion, followUps } = await due({
    mailer: { check: async () => true, send: async (mail) => sent.push(mail) },
  });
  await mailsAt('2026-04-29T20:00:00Z');
  const { pathname, search } = new URL(sent[0].headers['List-Unsubscribe'].slice(1, -1));
  const press = (url: string) =>
    server.app.inject({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: 'List-Unsubscribe=One-Click',
    });
  expect((await press(`${pathname}${search}x`)).json()).toMatchObject({ code: 'link_invalid' });
  expect((await press(pathname + search)).statusCode).toBe(200);
  await mailsAt('2026-05-08T20:00:00Z');
  expect([sent.length, (await followUps())[0].no_mail]).toEqual([1, 'paused']);

  ok(await companion.put('/reminders', { paused: false }));
  await mailsAt('2026-05-08T20:05:00Z');
  expect(sent).toHaveLength(2);
});

test('the follow-up list says why a patient cannot be mailed', async () => {
  const refusal = Object.assign(new Error('No such user'), { command: 'RCPT TO', responseCode: 550 });
  const { server, mailsAt, followUps, companion, patient } = await due({
    mailer: { check: async () => true, send: () => Promise.reject(refusal) },
  });
  await mailsAt('2026-05-01T20:00:00Z');
  expect(await followUps()).toMatchObject([{ no_mail: 'refused', reminded_at: null }]);
  await server.services.db
    .updateTable('users')
    .set({ email_verified: false })
    .where('id', '=', companion.user.id)
    .execute();
  expect(await followUps()).toMatchObject([{ no_mail: 'unconfirmed' }]);
  await companion.post(`/companion/patients/${patient.id}/leave`);
  expect(await followUps()).toMatchObject([{ no_mail: 'no_access' }]);
  expect(await (await due({ env: {} })).followUps()).toMatchObject([{ no_mail: 'no_mail_server' }]);
});

test('an open retake is listed until it is sent, and a request, a reply and a discard are each mailed', async () => {
  const { server, practice, patient, set, companion, followUps, email } = await due();
  const { clinician } = practice;
  ok(await clinician.post(`/patients/${patient.id}/home-plan`, { home_interval_days: null }));
  const mailsAfter = async (answer) => {
    ok(await answer);
    await sendQueuedMail(server.services);
    return inbox.unreadBy(email).length;
  };
  const review = (body) => mailsAfter(clinician.post(`/encounters/${set.id}/review`, body));
  expect(await review({})).toBe(0);
  expect(await review({ retake_angles: ['vertex'], retake_reason: 'Dark' })).toBe(1);
  expect(await review({ reply: 'Thank you' })).toBe(2);
  expect(await mailsAfter(clinician.delete(`/encounters/${set.id}`))).toBe(3);
  expect(await followUps()).toMatchObject([
    { due_on: null, retake: { set_id: set.id, views: [{ angle_code: 'vertex' }] } },
  ]);
  await companion.addHomeSet(patient);
  expect(await followUps()).toEqual([]);
});
