import { expect, onTestFinished, test } from 'vitest';
import { ok } from '../../testing';
import { newEmail, outcome, serverWithInbox, tokenOf } from './testing/server';
import { MINUTE } from './tokens';

const { server, anonymous, inbox, as, login, founder, accept } = await serverWithInbox();
const magic = (body) => anonymous.post('/auth/magic-link', body);

async function mailed() {
  const account = await founder();
  expect(outcome(await magic({ email: account.email }))).toBe('202');
  return { ...account, ...(await inbox.next(account.email)) };
}

test('a magic link signs in once, and takes its code with it', async () => {
  const { email, token, code } = await mailed();
  expect(ok(await magic({ token })).user.email).toBe(email);
  expect(outcome(await magic({ token }))).toBe('422 link_invalid');
  expect(outcome(await magic({ email, code }))).toBe('422 invalid');
});

test('a magic link expires after 15 minutes', async () => {
  const { token } = await mailed();
  server.advance(15 * MINUTE);
  expect(outcome(await magic({ token }))).toBe('422 link_invalid');
});

test('a code typed with spaces recovers the password, and signs out other devices', async () => {
  const { email, code, client } = await mailed();
  ok(
    await magic({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}`, new_password: 'recovered-password' }),
  );
  ok(await login(email, 'recovered-password'));
  expect(outcome(await client.get('/auth/me'))).toBe('401 unauthenticated');
});

test('five wrong codes use up the code, but not the link', async () => {
  const { email, code, token } = await mailed();
  for (let tries = 0; tries < 5; tries += 1)
    await magic({ email, code: code === '000000' ? '000001' : '000000' });
  expect(outcome(await magic({ email, code }))).toBe('422 invalid');
  ok(await magic({ token }));
});

test('known and unknown addresses get the same answers, up to the same limit', async () => {
  const addresses = [(await founder()).email, newEmail()];
  const ask = async (email) => {
    const outcomes: string[] = [];
    for (let asked = 0; asked < 6; asked += 1) outcomes.push(outcome(await magic({ email })));
    return outcomes;
  };
  const expected = [...Array(5).fill('202'), '429 rate_limited'];
  expect(await Promise.all(addresses.map(ask))).toEqual([expected, expected]);
  expect(inbox.unreadBy(addresses[1])).toEqual([]);
});

test('a mail server that is down gives a clear error for any address', async () => {
  inbox.state.down = true;
  onTestFinished(() => void (inbox.state.down = false));
  for (const email of [(await founder()).email, newEmail()]) {
    expect(outcome(await magic({ email }))).toBe('503 mail_unavailable');
  }
});

test('an address from a link handed over gets no magic link until its owner confirms it', async () => {
  const email = newEmail();
  const { admin } = await server.newPractice();
  const token = tokenOf(await admin.post('/memberships', { email, role: 'staff', in_person: true }));
  const member = as(ok(await accept(token, { email })));
  ok(await magic({ email }));
  ok(await member.post('/auth/confirm-email'));
  const { subject, code } = await inbox.next(email);
  expect(subject).toContain('Confirm');
  expect(inbox.unreadBy(email)).toEqual([]);
  expect(outcome(await magic({ email, code }))).toBe('422 invalid');

  expect(ok(await member.post('/auth/confirm-email', { code })).user.email_verified).toBe(true);
  ok(await magic({ email }));
  ok(await magic({ token: (await inbox.next(email)).token }));
});
