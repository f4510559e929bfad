import { randomInt } from 'node:crypto';
import { invalid, Refusal } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import type { Tables } from '../../platform/db/schema';
import { HttpProblem } from '../../platform/problems/problems';
import type { Mailer } from '../../platform/mail/mailer';
import type { Services } from '../../platform/store/services';
import { guessing, spend } from './limits';
import { digestOf, fromNow, keyedDigest, MINUTE, newToken } from './tokens';

export const PASS_MINUTES = 15;
const CODE_TRIES = 5;

type Pass = Tables['passes'];
type Addressed = { purpose: Pass['purpose']; email: string };

export function mailUnavailable(): HttpProblem {
  return new HttpProblem(503, 'mail_unavailable', 'The mail server cannot be reached. Try again later.');
}

/** The mailer, once it is known to work and the request is within its limits. None of this depends on an account. */
export async function mailerFor(services: Services, request: FastifyRequest, email: string): Promise<Mailer> {
  const { mailer } = services;
  if (!mailer) {
    const advice = 'Whoever runs it can reset a password.';
    throw new HttpProblem(409, 'no_mail', `This server is not set up to send mail. ${advice}`);
  }
  await spend(services, ['mailFromNetwork', request.ip]);
  await mailer.check().catch((err: unknown) => {
    request.log.error({ err }, 'The mail server cannot be reached.');
    throw mailUnavailable();
  });
  await spend(services, ['mailToAddress', email]);
  return mailer;
}

/** Replaces the address's earlier link and code. A pass with no user admits nobody, but takes as long to make. */
export async function issuePass(
  services: Services,
  { purpose, email }: Addressed,
  user_id: string | null,
): Promise<{ token: string; code: string }> {
  const id = keyedDigest(services, purpose, email);
  const token = newToken();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const pass = {
    purpose,
    user_id,
    token_hash: digestOf(token),
    code_hash: keyedDigest(services, id, code),
    tries: 0,
    expires_at: fromNow(services, PASS_MINUTES * MINUTE),
  };
  await services.db
    .insertInto('passes')
    .values({ id, ...pass })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(pass))
    .execute();
  return { token, code };
}

function live(services: Services, purpose: Pass['purpose']) {
  return services.db
    .deleteFrom('passes')
    .where('purpose', '=', purpose)
    .where('expires_at', '>', fromNow(services))
    .returning('user_id');
}

/** Spends a magic link, and gives its user's id. */
export async function redeemLink(services: Services, token: string, ip: string): Promise<string> {
  const userId = await guessing(services, [['failureFromNetwork', ip]], async () => {
    const pass = await live(services, 'sign_in').where('token_hash', '=', digestOf(token)).executeTakeFirst();
    return pass?.user_id ?? undefined;
  });
  if (userId) return userId;
  throw new Refusal('link_invalid', 'This link has expired, was used, or was replaced by a newer one.');
}

/** Spends a typed code, and gives its user's id. Wrong tries use up the code but not the link beside it. */
export async function redeemCode(
  services: Services,
  { purpose, email }: Addressed,
  code: string,
  ip: string,
): Promise<string> {
  const id = keyedDigest(services, purpose, email);
  async function attempt(): Promise<string | undefined> {
    const tried = await services.db
      .updateTable('passes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('id', '=', id)
      .where('tries', '<', CODE_TRIES)
      .returning('id')
      .executeTakeFirst();
    const pass = live(services, purpose).where((row) =>
      row.and({ id, code_hash: keyedDigest(services, id, code) }),
    );
    return (tried && (await pass.executeTakeFirst()))?.user_id ?? undefined;
  }
  const userId = await guessing(
    services,
    [
      ['wrongCode', id],
      ['failureFromNetwork', ip],
    ],
    attempt,
  );
  if (userId) return userId;
  throw invalid({
    field: 'code',
    message: 'That code is wrong or used up. Check the newest mail, or ask for another.',
  });
}
