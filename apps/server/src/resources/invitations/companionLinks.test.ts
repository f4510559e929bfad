import { expect, test } from 'vitest';
import { newEmail, outcome, serverWithInbox, tokenOf } from '../accounts/testing/server';
import { MINUTE } from '../accounts/tokens';
import { sendQueuedMail } from '../notifications/updateMail';
import { ok } from '../../testing';

const { server, anonymous, inbox, as, accept } = await serverWithInbox();
const agreed = { birth_date: '1980-05-17', consent: true };
const open = (token, birth_date?) => anonymous.post('/invitations/open', { token, birth_date });

async function clinic() {
  const practice = await server.newPractice('Marker Clinic');
  const patient = await practice.staff.addPatient({ display_name: 'Marker Name' });
  const invite = (fields = {}) =>
    practice.staff.post('/companion-links', { patient_id: patient.id, ...fields });
  const links = async () => ok(await practice.staff.get(`/companion-links?patient_id=${patient.id}`)).items;
  const ownAccount = async () => (await practice.staff.chart(patient)).patient.companion_user_id;
  return { ...practice, patient, invite, links, ownAccount, record: `/companion/patients/${patient.id}` };
}

test('neither the mail nor the link reveals anything before the right birth date', async () => {
  const { invite } = await clinic();
  const email = newEmail();
  ok(await invite({ email }));
  const mail = await inbox.next(email);
  expect(JSON.stringify(mail)).not.toContain('Marker');
  expect(ok(await open(mail.token))).toEqual({ kind: 'needs_birth_date' });
  expect((await open(mail.token, '1980-05-18')).body.detail).toContain('4 tries left');
  expect(ok(await open(mail.token, agreed.birth_date)).patient_name).toBe('Marker Name');
});

test('five wrong birth dates lock the invitation until it is resent', async () => {
  const { invite, links, staff } = await clinic();
  const invited = await invite();
  await Promise.all(Array.from({ length: 8 }, () => open(tokenOf(invited), '1990-01-01')));
  expect(outcome(await accept(tokenOf(invited), agreed))).toBe('422 link_invalid');
  expect(await links()).toMatchObject([{ invitation: 'locked' }]);
  ok(await accept(tokenOf(await staff.post(`/companion-links/${invited.body.id}/resend`)), agreed));
});

test('accepting needs the birth date and consent, which is recorded', async () => {
  const { invite, links, admin } = await clinic();
  const token = tokenOf(await invite());
  for (const field of Object.keys(agreed)) {
    expect((await accept(token, { ...agreed, [field]: undefined })).body.errors[0].field).toBe(field);
  }
  ok(await accept(token, agreed));
  expect(await links()).toMatchObject([{ status: 'active', consented_at: expect.any(String) }]);
  expect(ok(await admin.get('/audit-events?action=accept_invitation')).items).toMatchObject([
    { detail: { consent_version: 1 } },
  ]);
});

test("companion_user_id is the patient's own account, and revoking shows on the next request", async () => {
  const { invite, staff, ownAccount, record } = await clinic();
  const guardian = as(ok(await accept(tokenOf(await invite({ relation: 'guardian' })), agreed)));
  expect(await ownAccount()).toBeNull();
  const invited = await invite();
  const own = as(ok(await accept(tokenOf(invited), agreed)));
  expect(await ownAccount()).toBe(own.user.id);
  ok(await own.get(record));
  ok(await staff.delete(`/companion-links/${invited.body.id}`));
  expect(outcome(await own.get(record))).toBe('401 deactivated');
  expect(await ownAccount()).toBeNull();
  ok(await guardian.get(record));
});

test('a member can also be a guardian elsewhere, and leave', async () => {
  const { invite, links, record, id } = await clinic();
  const member = (await server.newPractice()).staff;
  ok(
    await member.post('/invitations/attach', {
      token: tokenOf(await invite({ relation: 'guardian' })),
      ...agreed,
    }),
  );
  const there = member.with({ 'x-practice-id': id });
  ok(await there.get(record));
  ok(await there.post(`${record}/leave`));
  expect(outcome(await there.get(record))).toBe('401 deactivated');
  expect(await links()).toMatchObject([{ status: 'left' }]);
  ok(await member.get('/patients'));
});

test("a deleted patient's invitation stops working", async () => {
  const { invite, admin, patient } = await clinic();
  const token = tokenOf(await invite());
  ok(await admin.write('patient.delete', patient.id));
  expect(outcome(await open(token))).toBe('422 link_invalid');
});

test('the mail after a release names nobody, outlasts an outage, and is sent once', async () => {
  const { patient, clinician, addCompanion, invite } = await clinic();
  const { email } = (await addCompanion(patient)).user;
  const unverified = ok(await accept(tokenOf(await invite({ relation: 'guardian' })), agreed)).user.email;
  const encounter = await clinician.addEncounter(patient);
  await clinician.addPhoto(encounter);
  inbox.state.down = true;
  await clinician.signAndRelease(encounter, 'Marker message');
  await Promise.allSettled([sendQueuedMail(server.services)]);
  expect(inbox.unreadBy(email)).toEqual([]);

  inbox.state.down = false;
  server.advance(3 * MINUTE);
  await Promise.all([sendQueuedMail(server.services), sendQueuedMail(server.services)]);
  expect(JSON.stringify(await inbox.next(email))).not.toContain('Marker');
  expect([...inbox.unreadBy(email), ...inbox.unreadBy(unverified)]).toEqual([]);
});

test('a request for a retake sends the same mail', async () => {
  const { patient, clinician, addCompanion } = await clinic();
  const companion = await addCompanion(patient);
  const { id } = await companion.addHomeSet(patient);
  ok(await clinician.write('home_set.review', id, { retake_angles: ['vertex'], retake_reason: 'Too dark' }));
  await sendQueuedMail(server.services);
  expect((await inbox.next(companion.user.email)).subject).toBe('Something new in Dermomap');
});
