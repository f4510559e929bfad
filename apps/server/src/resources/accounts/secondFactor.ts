// An account's authenticator app and recovery codes. Adding one ends the account's other sessions, so that every
// session of an account with a second factor has passed it.
import { randomInt } from 'node:crypto';
import { invalid, Refusal, type Account, type Challenge } from '@dermomap/core';
import { Secret as Key, TOTP } from 'otpauth';
import type { Services } from '../../platform/store/services';
import { atomically, auditAccount, endOtherSessions } from './accounts';
import { limitingWrongTries } from './limits';
import { issueSecret, spendSecret, type Redeemed, type Secret } from './oneTimeSecrets';
import { digestOf, fromNow, keyedDigest } from './tokens';

const RECOVERY_CODES = 10;
/** Without the letters and digits that are mistaken for each other. */
const RECOVERY_LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

type Purpose = 'second_factor' | 'add_second_factor';

/** The app's secret is worked out from a seed and the server's key, so the database alone gives no codes. */
function authenticator(services: Services, seed: string, label = ''): TOTP {
  const bytes = Buffer.from(keyedDigest(services, 'authenticator', seed), 'base64url');
  return new TOTP({ issuer: 'Dermomap', label, secret: Key.fromHex(bytes.toString('hex', 0, 20)) });
}

/** The half minute that a code is for, if that is this one or next to it. */
function stepOf(services: Services, seed: string, token: string): number | undefined {
  if (!/^\d{6}$/.test(token)) return undefined;
  const [app, timestamp] = [authenticator(services, seed), services.clock().getTime()];
  const drift = app.validate({ token, timestamp, window: 1 });
  return drift === null ? undefined : app.counter({ timestamp }) + drift;
}

/** Runs a check of a code within the account's limits, and refuses by field if it fails. */
async function demandCode<Found>(
  services: Services,
  userId: string,
  check: () => Promise<Found | undefined>,
): Promise<Found> {
  const found = await limitingWrongTries(
    services,
    [
      ['wrongSecondFactor', userId],
      ['wrongSecondFactorInADay', userId],
    ],
    check,
  );
  if (found !== undefined) return found;
  throw invalid({
    field: 'code',
    message: /* i18n */ 'That code is wrong or was used. Try the next one that your app shows.',
  });
}

/** Takes a code from the account's app, or one of its recovery codes. Neither works twice. */
export async function spendFactorCode(services: Services, user_id: string, code: string): Promise<void> {
  const { db } = services;
  await demandCode(services, user_id, async () => {
    const factor = await db
      .selectFrom('second_factors')
      .select('seed')
      .where('user_id', '=', user_id)
      .executeTakeFirst();
    const last_step = factor && stepOf(services, factor.seed, code);
    if (last_step !== undefined) {
      return db
        .updateTable('second_factors')
        .set({ last_step })
        .where('user_id', '=', user_id)
        .where('last_step', '<', last_step)
        .returning('user_id')
        .executeTakeFirst();
    }
    const spent = await db
      .deleteFrom('recovery_codes')
      .where('id', '=', keyedDigest(services, 'recovery', user_id, code))
      .returning('user_id')
      .executeTakeFirst();
    if (spent) await auditAccount(services, user_id, 'use_recovery_code');
    return spent;
  });
}

/** Replaces the account's recovery codes. Call it in a transaction. */
export async function newRecoveryCodes(inside: Services, user_id: string): Promise<string[]> {
  const letter = (): string => RECOVERY_LETTERS.charAt(randomInt(RECOVERY_LETTERS.length));
  const codes = Array.from({ length: RECOVERY_CODES }, () => Array.from({ length: 10 }, letter).join(''));
  await inside.db.deleteFrom('recovery_codes').where('user_id', '=', user_id).execute();
  await inside.db
    .insertInto('recovery_codes')
    .values(codes.map((code) => ({ id: keyedDigest(inside, 'recovery', user_id, code), user_id })))
    .execute();
  return codes.map((code) => `${code.slice(0, 5)}-${code.slice(5)}`);
}

/** For an account with no app yet, the challenge's own digest is the seed of the one that it offers. */
export async function issueChallenge(
  services: Services,
  purpose: Purpose,
  { id, email, second_factor }: Account['user'],
  pending?: Secret['pending'],
): Promise<Challenge> {
  const { token } = await issueSecret(services, { purpose, subject: id }, id, pending);
  const app = authenticator(services, digestOf(token), email);
  return {
    challenge: token,
    setup: second_factor ? null : { secret: app.secret.base32, uri: app.toString() },
  };
}

const expired = (): Refusal => new Refusal('link_invalid', /* i18n */ 'That took too long. Start again.');

/** A wrong code leaves the challenge open, so it is only read here. */
export async function openChallenge(services: Services, purpose: Purpose, token: string): Promise<Redeemed> {
  const challenge = await services.db
    .selectFrom('passes')
    .selectAll()
    .where((row) => row.and({ purpose, token_hash: digestOf(token) }))
    .where('expires_at', '>', fromNow(services))
    .$narrowType<{ user_id: string }>()
    .executeTakeFirst();
  if (!challenge) throw expired();
  return challenge;
}

export async function spendChallenge(services: Services, { token_hash }: Redeemed): Promise<void> {
  if (!(await spendSecret(services, { token_hash }))) throw expired();
}

/** Adds the app that a challenge offered, given a code from it, and gives the recovery codes. */
export async function addSecondFactor(
  services: Services,
  challenge: Redeemed,
  code: string,
  keepSession = '',
): Promise<string[]> {
  const { user_id, token_hash: seed } = challenge;
  const last_step = await demandCode(services, user_id, async () => stepOf(services, seed, code));
  return atomically(services, async (inside) => {
    await spendChallenge(inside, challenge);
    const added = await inside.db
      .insertInto('second_factors')
      .values({ user_id, seed, last_step })
      .onConflict((conflict) => conflict.doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (!added) throw expired();
    await endOtherSessions(inside, user_id, keepSession);
    await auditAccount(inside, user_id, 'add_second_factor');
    return newRecoveryCodes(inside, user_id);
  });
}

/** Also ends every session but `keep`: the lost phone that held the app may be signed in too. */
export function removeSecondFactor(
  services: Services,
  userId: string,
  { keep = '', byOperator = false } = {},
): Promise<void> {
  return atomically(services, async (inside) => {
    await inside.db.deleteFrom('second_factors').where('user_id', '=', userId).execute();
    await inside.db.deleteFrom('recovery_codes').where('user_id', '=', userId).execute();
    await endOtherSessions(inside, userId, keep);
    await auditAccount(inside, userId, 'remove_second_factor', { actor_id: byOperator ? null : userId });
  });
}
