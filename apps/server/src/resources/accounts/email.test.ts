import { expect, test } from 'vitest';
import { ok } from '../../testing';
import { newEmail, outcome, password, serverWithInbox, tokenOf } from './testing/server';

const { server, anonymous, inbox, as, login, founder, accept } = await serverWithInbox();

test('a new address is confirmed there and announced to the old, whose links stop working', async () => {
  const { email: old, client } = await founder();
  const email = newEmail();
  ok(await anonymous.post('/auth/magic-link', { email: old }));
  const { token } = await inbox.next(old);
  expect(outcome(await client.post('/auth/email', { email, password: 'wrong' }))).toBe('422 invalid');
  ok(await client.post('/auth/email', { email, password }));
  const { code } = await inbox.next(email);
  expect(outcome(await login(email))).toBe('401 wrong_credentials');

  expect(ok(await client.post('/auth/email/confirm', { code })).user).toMatchObject({
    email,
    email_verified: true,
  });
  expect((await inbox.next(old)).text).toContain(email);
  ok(await login(email));
  expect(outcome(await login(old))).toBe('401 wrong_credentials');
  expect(outcome(await anonymous.post('/auth/magic-link', { token }))).toBe('422 link_invalid');
});

test("another account's address is refused only to whoever reads its mail", async () => {
  const [{ client }, { email }] = [await founder(), await founder()];
  expect(outcome(await client.post('/auth/email', { email, password }))).toBe('202');
  const answer = await client.post('/auth/email/confirm', { code: (await inbox.next(email)).code });
  expect(answer.body.detail).toContain('belongs to another account');
});

test('a code for the new address does not confirm the old, and a mistyped one is not told the new', async () => {
  const { admin } = await server.newPractice();
  const [typo, email] = [newEmail(), newEmail()];
  const member = as(
    ok(await accept(tokenOf(await admin.post('/memberships', { role: 'staff' })), { email: typo })),
  );
  ok(await member.post('/auth/email', { email, password }));
  const { code } = await inbox.next(email);
  expect(outcome(await member.post('/auth/confirm-email', { code }))).toBe('422 invalid');
  ok(await member.post('/auth/email/confirm', { code }));
  expect((await inbox.next(typo)).text).not.toContain(email);
});

test.each([
  ['anna@müller.example', 'Anna@xn--mller-kva.example'],
  ['r&d@demo.example', '\u200br&d@demo.example'],
])('%s gets its mail, and signs in as %j too', async (email, typed) => {
  const { admin } = await server.newPractice();
  ok(await admin.post('/memberships', { email, role: 'staff' }));
  ok(await accept((await inbox.next(email)).token, { email }));
  expect(ok(await login(typed)).user).toMatchObject({ email, email_verified: true });
});

test('a magic link changes no password for a patient who has left', async () => {
  const { staff } = await server.newPractice();
  const [patient, email] = [await staff.addPatient(), newEmail()];
  const claim = { birth_date: patient.birth_date, consent: true, email };
  ok(await staff.post('/companion-links', { patient_id: patient.id, email }));
  ok(
    await as(ok(await accept((await inbox.next(email)).token, claim))).post(
      `/companion/patients/${patient.id}/leave`,
    ),
  );

  ok(await anonymous.post('/auth/magic-link', { email }));
  const { token } = await inbox.next(email);
  expect(outcome(await anonymous.post('/auth/magic-link', { token, new_password: 'a-new-password' }))).toBe(
    '403 no_practice',
  );
  expect(outcome(await login(email, 'a-new-password'))).toBe('401 wrong_credentials');
  expect(outcome(await login(email))).toBe('403 no_practice');
});
