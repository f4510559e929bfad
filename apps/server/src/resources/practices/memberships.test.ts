import { expect, onTestFinished, test } from 'vitest';
import { newEmail, outcome, password, serverWithInbox, tokenOf } from '../accounts/testing/server';
import { DAY } from '../accounts/tokens';
import { ok } from '../../testing';

const { server, inbox, as, login, founder, accept } = await serverWithInbox();
const invite = (admin, fields = {}) =>
  admin.post('/memberships', { email: newEmail(), role: 'staff', in_person: true, ...fields });
const pathOf = async (admin, { user }) =>
  `/memberships/${ok(await admin.get('/memberships')).items.find(({ user_id }) => user_id === user.id).id}`;

test('a mailed invitation is hidden from its sender, works once, and proves the address', async () => {
  const { admin } = await server.newPractice();
  const email = newEmail();
  expect(ok(await invite(admin, { email, in_person: false }))).toMatchObject({
    delivery: 'mailed',
    link: null,
    status: 'invited',
  });
  const { token } = await inbox.next(email);
  expect(ok(await accept(token, { email }))).toMatchObject({
    user: { email_verified: true },
    memberships: [{ role: 'staff' }],
  });
  expect(outcome(await accept(token))).toBe('422 link_invalid');
});

test('when the mail fails, the link can be handed over and proves nothing', async () => {
  const { admin } = await server.newPractice();
  const email = newEmail();
  inbox.state.down = true;
  onTestFinished(() => void (inbox.state.down = false));
  const invited = await invite(admin, { email, in_person: false });
  expect(invited.body.delivery).toBe('mail_failed');
  expect(ok(await accept(tokenOf(invited), { email })).user.email_verified).toBe(false);
});

test('resending ends the old link, revoking ends the new one, and seven days end any', async () => {
  const { admin } = await server.newPractice();
  const first = await invite(admin);
  const second = await admin.post(`/memberships/${first.body.id}/resend`, { in_person: true });
  expect(outcome(await accept(tokenOf(first)))).toBe('422 link_invalid');
  ok(await admin.delete(`/memberships/${first.body.id}`));
  expect(outcome(await accept(tokenOf(second)))).toBe('422 link_invalid');
  const third = await invite(admin);
  server.advance(7 * DAY);
  expect(outcome(await accept(tokenOf(third)))).toBe('422 link_invalid');
});

test('an invitation never signs in to or resets an existing account, and a matching address attaches nothing', async () => {
  const { admin } = await server.newPractice();
  const { email } = await founder();
  const token = tokenOf(await invite(admin, { email }));
  expect(outcome(await accept(token, { email, password: 'a-new-password-2' }))).toBe('422 invalid');
  expect(ok(await login(email)).memberships).toHaveLength(2);
  expect(ok(await accept(token, { email, password, name: undefined })).memberships).toHaveLength(3);
});

test('a new account needs a password of ten characters', async () => {
  const token = tokenOf(await invite((await server.newPractice()).admin));
  expect((await accept(token, { password: 'short' })).body.errors[0].field).toBe('password');
  ok(await accept(token));
});

test('of two people who accept one link at once, one gets in', async () => {
  const token = tokenOf(await invite((await server.newPractice()).admin));
  expect((await Promise.all([accept(token), accept(token)])).map(outcome).sort()).toEqual([
    '200',
    '422 link_invalid',
  ]);
});

test('inviting a clinician beyond the seats warns, and does not block', async () => {
  const { client } = await founder();
  expect(ok(await invite(client)).warning).toBeNull();
  const invited = await invite(client, { role: 'clinician' });
  expect(invited.body.warning).toContain('1 seat');
  ok(await accept(tokenOf(invited)));
  expect(ok(await client.patch('/practice', { seat_count: ' 2 ', retention_days: '30' }))).toMatchObject({
    seat_count: 2,
    seats_used: 2,
    seats_invited: 0,
    retention_days: 30,
  });
});

test('deactivation is per practice, and can be undone', async () => {
  const [here, there] = [await server.newPractice(), await server.newPractice()];
  const { staff, admin } = here;
  ok(await staff.post('/invitations/attach', { token: tokenOf(await invite(there.admin)) }));
  const list = async ({ id }) => outcome(await staff.get('/patients', { 'x-practice-id': id }));
  const path = await pathOf(admin, staff);
  ok(await admin.post(`${path}/deactivate`));
  expect([await list(here), await list(there)]).toEqual(['401 deactivated', '200']);
  ok(await admin.post(`${path}/reactivate`));
  expect(await list(here)).toBe('200');
});

test('the last active admin stays, also when two remove each other at once', async () => {
  const { admin, addMember } = await server.newPractice();
  const own = await pathOf(admin, admin);
  expect(outcome(await admin.post(`${own}/deactivate`))).toBe('409 last_admin');
  expect(outcome(await admin.patch(own, { role: 'staff' }))).toBe('409 last_admin');
  const second = await addMember('admin');
  const other = await pathOf(admin, second);
  const answers = await Promise.all([admin.post(`${other}/deactivate`), second.post(`${own}/deactivate`)]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('only a clinician is clinical lead, and nobody holds a role twice', async () => {
  const { admin } = await server.newPractice();
  const member = as(ok(await accept(tokenOf(await invite(admin)))));
  const path = await pathOf(admin, member);
  expect(outcome(await admin.patch(path, { clinical_lead: true }))).toBe('422 invalid');
  expect(ok(await admin.patch(path, { role: 'clinician', clinical_lead: true })).clinical_lead).toBe(true);
  expect(ok(await admin.patch(path, { role: 'staff' })).clinical_lead).toBe(false);
  ok(await admin.post(`${path}/add-role`, { role: 'admin' }));
  expect(outcome(await admin.patch(path, { role: 'admin' }))).toBe('409 role_held');
  ok(await member.get('/practice'));
});
