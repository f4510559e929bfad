import { expect, test } from 'vitest';
import { deactivate, ok } from '../../testing';
import { newEmail, outcome, password, serverWithInbox } from './testing/server';
import { DAY, HOUR, MINUTE } from './tokens';

const { server, anonymous, as, login, founder } = await serverWithInbox();
const refresh = ({ refresh_token }) => anonymous.post('/auth/refresh', { refresh_token });

test('a password signs in however the address is typed, and the sign-in is audited', async () => {
  const { email, client } = await founder();
  const session = ok(await login(` ${email.toUpperCase()} `));
  expect(session.memberships.map(({ role }) => role).sort()).toEqual(['admin', 'clinician']);
  expect(ok(await client.get('/audit-events?action=sign_in')).items).toHaveLength(2);
});

test('passwords are stored as argon2id, and tokens only as digests', async () => {
  const { session } = await founder();
  const rows = (table) => server.services.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rows('users'), await rows('sessions')]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [password, session.token, session.refresh_token])
    expect(stored).not.toContain(secret.slice(-15));
});

test('an unknown address gets the same answer as a wrong password', async () => {
  const wrong = await login((await founder()).email, 'not the password');
  expect(outcome(wrong)).toBe('401 wrong_credentials');
  expect((await login(newEmail())).body).toEqual(wrong.body);
});

test('a deactivated member gets 401 on a request and a refresh, and 403 on signing in', async () => {
  const { email, session, client, practiceId } = await founder();
  await deactivate(server.services, session.user.id, practiceId);
  expect(outcome(await client.get('/patients'))).toBe('401 deactivated');
  expect(outcome(await refresh(session))).toBe('401 deactivated');
  expect((await login(email)).body).toMatchObject({
    status: 403,
    detail: 'Ask your practice admin for an invitation',
  });
});

test('an expired token is mended by a refresh, until the session has been idle for 30 days', async () => {
  const { session, client } = await founder();
  server.advance(HOUR);
  expect(outcome(await client.get('/auth/me'))).toBe('401 token_expired');
  const renewed = ok(await refresh(session));
  ok(await as(renewed).get('/auth/me'));
  server.advance(30 * DAY);
  expect(outcome(await refresh(renewed))).toBe('401 unauthenticated');
});

test('a repeated refresh gives the same pair, until that pair is used', async () => {
  const { session } = await founder();
  const replies = (await Promise.all(Array.from({ length: 10 }, () => refresh(session)))).map(ok);
  expect(new Set(replies.map(({ refresh_token }) => refresh_token)).size).toBe(1);
  server.advance(DAY);
  const late = ok(await refresh(session));
  ok(await as(late).get('/auth/me'));
  expect(outcome(await refresh(session))).toBe('401 unauthenticated');
  ok(await refresh(late));
});

test('a retired refresh token that turns up later ends the session', async () => {
  const { session } = await founder();
  const renewed = as(ok(await refresh(session)));
  ok(await renewed.get('/auth/me'));
  server.advance(10 * MINUTE);
  await refresh(session);
  expect(outcome(await renewed.get('/auth/me'))).toBe('401 unauthenticated');
});

test('signing out ends both tokens, on that device only', async () => {
  const { email, session, client } = await founder();
  const other = as(ok(await login(email)));
  expect(outcome(await client.post('/auth/logout'))).toBe('204');
  expect(outcome(await client.get('/auth/me'))).toBe('401 unauthenticated');
  expect(outcome(await refresh(session))).toBe('401 unauthenticated');
  ok(await other.get('/auth/me'));
});

test('changing the password needs the old one, and signs out other devices', async () => {
  const { email, client } = await founder();
  const other = as(ok(await login(email)));
  const new_password = 'another-password-2';
  expect(outcome(await client.post('/auth/password', { password: 'wrong', new_password }))).toBe(
    '422 invalid',
  );
  ok(await client.post('/auth/password', { password, new_password }));
  expect(outcome(await client.post('/auth/check-password', { password }))).toBe('422 invalid');
  expect(outcome(await client.post('/auth/check-password', { password: new_password }))).toBe('204');
  expect(outcome(await other.get('/auth/me'))).toBe('401 unauthenticated');
});

test('ten wrong passwords stop that address from that network for a while, and nobody else', async () => {
  const [{ email }, colleague] = [await founder(), await founder()];
  const guesses = await Promise.all(Array.from({ length: 14 }, () => login(email, 'a wrong guess')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  const refused = await login(email);
  expect(outcome(refused)).toBe('429 rate_limited');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  ok(await login(colleague.email));
  ok(await anonymous.post('/auth/login', { email, password }, { 'x-forwarded-for': '192.0.2.7' }));
  server.advance(15 * MINUTE);
  ok(await login(email));
});

test('successful sign-ins trip no limit', async () => {
  const { email } = await founder();
  const answers = await Promise.all(Array.from({ length: 15 }, () => login(email)));
  expect(new Set(answers.map(outcome))).toEqual(new Set(['200']));
});
