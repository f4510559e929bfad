// The one way from a proved identity to a session, so that nothing gets round the second factor.
import {
  challengeSchema,
  NO_PRACTICE_MESSAGE,
  secondFactorRequired,
  sessionSchema,
  type Account,
  type Challenge,
  type PassedChallenge,
  type Session,
} from '@dermomap/core';
import type { FastifyReply } from 'fastify';
import { HttpProblem } from '../../platform/problems/problems';
import type { Services } from '../../platform/store/services';
import { accountOf, atomically, auditAccount, practicesOf, setPassword } from './accounts';
import {
  addSecondFactor,
  issueChallenge,
  openChallenge,
  spendChallenge,
  spendFactorCode,
} from './secondFactor';
import { startSession } from './sessions';

/** How the user proved who they are, and the new password that they chose on the way. */
type Proof = { method: 'password' | 'magic_link' | 'invitation' | 'setup'; password_hash?: string };

async function admitted({ db }: Services, userId: string): Promise<Account> {
  const account = await accountOf(db, userId);
  if (practicesOf(account).length === 0) throw new HttpProblem(403, 'no_practice', NO_PRACTICE_MESSAGE);
  return account;
}

/** The password changes only together with a sign-in that succeeds. */
function openSession(
  services: Services,
  userId: string,
  proof: { method?: string; password_hash?: string },
): Promise<Session> {
  return atomically(services, async (inside) => {
    if (proof.password_hash) await setPassword(inside, userId, proof.password_hash);
    await auditAccount(inside, userId, 'sign_in', { detail: { method: proof.method } });
    return startSession(inside, userId);
  });
}

/** A session, or a challenge if the account needs a second factor. Answers 403 if nothing admits it. */
export async function signIn(services: Services, userId: string, proof: Proof): Promise<Session | Challenge> {
  const account = await admitted(services, userId);
  return account.user.second_factor || secondFactorRequired(account)
    ? issueChallenge(services, 'second_factor', account.user, proof)
    : openSession(services, userId, proof);
}

export async function passChallenge(
  services: Services,
  token: string,
  code: string,
): Promise<PassedChallenge> {
  const challenge = await openChallenge(services, 'second_factor', token);
  const { user } = await admitted(services, challenge.user_id);
  let recovery_codes: string[] = [];
  if (user.second_factor) {
    await spendFactorCode(services, user.id, code);
    await spendChallenge(services, challenge);
  } else recovery_codes = await addSecondFactor(services, challenge, code);
  return { ...(await openSession(services, user.id, challenge.pending ?? {})), recovery_codes };
}

/** The answers of a route that calls `signIn`. */
export const SIGN_IN_RESPONSES = { 200: sessionSchema, 202: challengeSchema };

export function withStatus(reply: FastifyReply, outcome: Session | Challenge): Session | Challenge {
  reply.statusCode = 'challenge' in outcome ? 202 : 200;
  return outcome;
}
