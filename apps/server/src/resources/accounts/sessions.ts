import { randomUUID } from 'node:crypto';
import {
  NO_PRACTICE_MESSAGE,
  secondFactorRequired,
  type Account,
  type Session,
  type SignInCode,
} from '@dermomap/core';
import type { Tables } from '../../platform/db/schema';
import { HttpProblem } from '../../platform/problems/problems';
import type { Services } from '../../platform/store/services';
import { accountOf, atomically, auditAccount, practicesOf } from './accounts';
import { DAY, digestOf, fromNow, HOUR, keyedDigest, MINUTE, newToken } from './tokens';

const TOKEN_LIFE = HOUR;
const MEMBER_IDLE = 30 * DAY;
/** A patient may have no reason to open the app between visits. */
const COMPANION_IDLE = 180 * DAY;
/** A replaced refresh token that comes back this soon is a slow request, and later a stolen copy. */
const STRAGGLER_TIME = 5 * MINUTE;

const MESSAGES: Record<SignInCode, string> = {
  unauthenticated: 'Sign in to continue.',
  token_expired: 'The token has expired. Refresh it.',
  needs_second_factor: 'Your practice requires a second factor. Sign in again to set it up.',
  deactivated: `Your access has ended. ${NO_PRACTICE_MESSAGE}.`,
};
const refuse = (code: SignInCode): HttpProblem => new HttpProblem(401, code, MESSAGES[code]);

/** Both tokens start with their session's id, so one that was replaced can be told from one that never was. */
export function sessionIdOf(token: string): string {
  return token.split('.', 1)[0] ?? '';
}

function findSession(services: Services, token: string): Promise<Tables['sessions'] | undefined> {
  return services.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionIdOf(token))
    .where('expires_at', '>', fromNow(services))
    .executeTakeFirst();
}

/** The same seed always gives the same pair, so a repeated refresh gets the answer that the first one got. */
function issue(services: Services, id: string, seed: string, account: Account) {
  const token = `${id}.${keyedDigest(services, 'token', seed)}`;
  const refresh_token = `${id}.${keyedDigest(services, 'refresh', seed)}`;
  const row = {
    token_hash: digestOf(token),
    refresh_hash: digestOf(refresh_token),
    issued_at: fromNow(services),
    expires_at: fromNow(services, account.memberships.length > 0 ? MEMBER_IDLE : COMPANION_IDLE),
  };
  return { row, session: { ...account, token, refresh_token } };
}

/** It checks nothing: routes go through `signIn`. */
export async function startSession(services: Services, user_id: string): Promise<Session> {
  const id = randomUUID();
  const { row, session } = issue(services, id, newToken(), await accountOf(services.db, user_id));
  await services.db
    .insertInto('sessions')
    .values({ id, user_id, ...row })
    .execute();
  return session;
}

/** Both each request and each refresh pass here, so a practice's new demand reaches sessions that are already open. */
export async function activeAccount({ db }: Services, userId: string): Promise<Account> {
  const account = await accountOf(db, userId);
  if (practicesOf(account).length === 0) throw refuse('deactivated');
  if (secondFactorRequired(account) && !account.user.second_factor) throw refuse('needs_second_factor');
  return account;
}

/** The id of the user whose access token this is. Its first use retires the refresh token that it came from. */
export async function holderOf(services: Services, token: string): Promise<string> {
  const session = await findSession(services, token);
  if (!session) throw refuse('unauthenticated');
  const { id, user_id, token_hash, issued_at, previous_hash } = session;
  if (token_hash !== digestOf(token) || issued_at <= fromNow(services, -TOKEN_LIFE))
    throw refuse('token_expired');
  if (previous_hash) {
    await services.db
      .updateTable('sessions')
      .set({ previous_hash: null })
      .where((row) => row.and({ id, token_hash }))
      .execute();
  }
  return user_id;
}

function close(services: Services, { id, user_id }: Tables['sessions'], action: string): Promise<void> {
  return atomically(services, async (inside) => {
    await inside.db.deleteFrom('sessions').where('id', '=', id).execute();
    await auditAccount(inside, user_id, action);
  });
}

export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const stored = await findSession(services, refreshToken);
  if (!stored) throw refuse('unauthenticated');
  const given = digestOf(refreshToken);
  if (given !== stored.refresh_hash && given !== stored.previous_hash) {
    if (stored.issued_at < fromNow(services, -STRAGGLER_TIME)) await close(services, stored, 'token_reused');
    throw refuse('unauthenticated');
  }
  const { row, session } = issue(
    services,
    stored.id,
    refreshToken,
    await activeAccount(services, stored.user_id),
  );
  const rotated = await services.db
    .updateTable('sessions')
    .set({ ...row, previous_hash: given })
    .where('id', '=', stored.id)
    .where('refresh_hash', 'in', [given, row.refresh_hash])
    .returning('id')
    .executeTakeFirst();
  if (!rotated) throw refuse('unauthenticated');
  return session;
}

/** Takes either token, even an expired one. Ending a session that is already over is a success. */
export async function endSession(services: Services, token: string): Promise<void> {
  const stored = await findSession(services, token);
  if (stored && [stored.token_hash, stored.refresh_hash, stored.previous_hash].includes(digestOf(token))) {
    await close(services, stored, 'sign_out');
  }
}
