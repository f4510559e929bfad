import { URI } from 'otpauth';
import { expect, test, vi } from 'vitest';
import { resetSecondFactorCommand } from '../../cli/accounts';
import { allRows, ok, type Answer } from '../../testing';
import { newEmail, outcome, password, serverWithInbox, tokenOf } from './testing/server';

const { server, anonymous, inbox, as, login, founder, accept } = await serverWithInbox();

/** The authenticator app's next code. */
function codeFor({ uri }) {
  server.advance(30_000);
  return URI.parse(uri).generate({ timestamp: server.services.clock().getTime() });
}
const pass = ({ body }: Answer, code: string) =>
  anonymous.post('/auth/second-factor', { challenge: body.challenge, code });

async function founderWithApp() {
  const account = await founder();
  const { challenge, setup } = ok(await account.client.post('/auth/authenticator', { password }));
  const { recovery_codes } = ok(
    await account.client.post('/auth/authenticator/confirm', { challenge, code: codeFor(setup) }),
  );
  return { ...account, setup, recovery_codes };
}

async function magicLink(email: string, fields = {}) {
  ok(await anonymous.post('/auth/magic-link', { email }));
  return anonymous.post('/auth/magic-link', { token: (await inbox.next(email)).token, ...fields });
}

test('with an app added, a password gives only a challenge, and each code works once', async () => {
  const { email, setup } = await founderWithApp();
  const asked = await login(email);
  expect([asked.status, asked.body]).toEqual([202, { challenge: expect.any(String), setup: null }]);
  expect((await pass(asked, '12345')).body.errors).toMatchObject([{ field: 'code' }]);

  const code = codeFor(setup);
  ok(await as(ok(await pass(asked, `${code.slice(0, 3)} ${code.slice(3)}`))).get('/patients'));
  expect(outcome(await pass(asked, codeFor(setup)))).toBe('422 link_invalid');
  expect(outcome(await pass(await login(email), code))).toBe('422 invalid');
  expect(JSON.stringify(await allRows(server.services))).not.toContain(setup.secret);
});

test('adding an app needs a code from it, and signs out other devices', async () => {
  const { email, client } = await founder();
  const other = as(ok(await login(email)));
  expect(outcome(await client.post('/auth/authenticator', { password: 'wrong' }))).toBe('422 invalid');
  const { challenge, setup } = ok(await client.post('/auth/authenticator', { password }));
  const confirm = (code: string) => client.post('/auth/authenticator/confirm', { challenge, code });
  expect(outcome(await confirm('abcdef'))).toBe('422 invalid');
  expect(outcome(await pass({ body: { challenge } }, codeFor(setup)))).toBe('422 link_invalid');
  ok(await other.get('/auth/me'));

  expect(ok(await confirm(codeFor(setup))).recovery_codes).toHaveLength(10);
  expect(outcome(await other.get('/auth/me'))).toBe('401 unauthenticated');
  expect(ok(await client.get('/auth/me')).user.second_factor).toBe(true);
});

test('a recovery code works once, until new ones are made', async () => {
  const {
    email,
    client,
    recovery_codes: [first, second, third],
  } = await founderWithApp();
  ok(await pass(await login(email), ` ${first.toUpperCase()} `));
  expect(outcome(await pass(await login(email), first))).toBe('422 invalid');
  const [fresh] = ok(await client.post('/auth/recovery-codes', { password, code: second })).recovery_codes;
  expect(outcome(await pass(await login(email), third))).toBe('422 invalid');

  ok(await client.post('/auth/authenticator/remove', { password, code: fresh }));
  expect(outcome(await login(email))).toBe('200');
});

test('ten wrong codes stop even the right one, whatever challenge it comes with', async () => {
  const { email, setup } = await founderWithApp();
  const asked = await login(email);
  for (let tries = 0; tries < 10; tries++) await pass(asked, 'wrong');
  expect(outcome(await pass(await login(email), codeFor(setup)))).toBe('429 rate_limited');
});

test('a mailbox alone neither signs in nor changes the password', async () => {
  const { email, client, setup } = await founderWithApp();
  const asked = await magicLink(email, { new_password: 'chosen-by-mail' });
  expect(outcome(await login(email, 'chosen-by-mail'))).toBe('401 wrong_credentials');
  ok(await client.get('/auth/me'));

  ok(await pass(asked, codeFor(setup)));
  expect(outcome(await login(email, 'chosen-by-mail'))).toBe('202');
});

test("the operator's command removes the app and ends the account's sessions", async () => {
  const { email, client } = await founderWithApp();
  vi.spyOn(console, 'log').mockReturnValue();
  await resetSecondFactorCommand(server.services.config, email);
  expect(outcome(await client.get('/auth/me'))).toBe('401 unauthenticated');
  expect(outcome(await login(email))).toBe('200');
});

test('an admin can require it only once they have one', async () => {
  const { client } = await founder();
  expect(outcome(await client.patch('/practice', { second_factor_required: true }))).toBe(
    '409 second_factor_required',
  );
});

test('with the factor required, no route that gives or renews a session skips it', async () => {
  const { client: admin } = await founderWithApp();
  const email = newEmail();
  const invite = async (role: string) => tokenOf(await admin.post('/memberships', { role }));
  ok(await admin.post('/memberships', { email, role: 'staff' }));
  const earlier = ok(await accept((await inbox.next(email)).token, { email }));
  ok(await admin.patch('/practice', { second_factor_required: true }));

  const asked = { status: 202, body: { challenge: expect.any(String), setup: expect.anything() } };
  const refused = (status: number, code: string) => ({ status, body: { code } });
  const founding = {
    practice_name: 'Other',
    billing_contact: 'x',
    seat_count: 1,
    name: 'X',
    email,
    password,
  };
  // Each is given all that it asks for, but a second factor.
  const attempts: Record<string, [() => Promise<Answer>, object][]> = {
    '/auth/login': [[() => login(email), asked]],
    '/auth/magic-link': [
      [() => magicLink(email), asked],
      [
        async () => {
          ok(await anonymous.post('/auth/magic-link', { email }));
          return anonymous.post('/auth/magic-link', { email, code: (await inbox.next(email)).code });
        },
        asked,
      ],
    ],
    '/auth/refresh': [[() => anonymous.post('/auth/refresh', earlier), refused(401, 'needs_second_factor')]],
    '/auth/second-factor': [[async () => pass(await login(email), 'none'), refused(422, 'invalid')]],
    '/auth/setup': [
      [() => anonymous.post('/auth/setup', { token: 'used', ...founding }), refused(422, 'link_invalid')],
    ],
    '/invitations/accept': [
      [async () => accept(await invite('staff')), asked],
      [async () => accept(await invite('admin'), { email, name: undefined }), asked],
    ],
  };
  const { paths } = ok(await anonymous.get('/openapi.json'));
  const givingTokens = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ responses }) => /"(refresh_)?token"/.test(JSON.stringify(responses))),
  );
  expect(givingTokens.sort()).toEqual(Object.keys(attempts));
  for (const [path, ways] of Object.entries(attempts)) {
    for (const [attempt, expected] of ways) {
      const answer = await attempt();
      expect(answer, path).toMatchObject(expected);
      expect(answer.body, path).not.toHaveProperty('token');
    }
  }
  expect(outcome(await as(earlier).get('/patients'))).toBe('401 needs_second_factor');

  // Setting one up lets this sign-in through, and does not bring the earlier one back.
  const setUp = await login(email);
  const session = ok(await pass(setUp, codeFor(setUp.body.setup)));
  expect(session.recovery_codes).toHaveLength(10);
  ok(await anonymous.post('/auth/refresh', session));
  expect(outcome(await anonymous.post('/auth/refresh', earlier))).toBe('401 unauthenticated');
});
