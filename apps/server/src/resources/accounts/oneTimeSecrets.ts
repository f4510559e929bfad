// Magic links, mailed codes and second-factor challenges: each proves one thing, once, for a few minutes.
import { randomInt } from 'node:crypto';
import { invalid, Refusal } from '@dermomap/core';
import type { Tables } from '../../platform/db/schema';
import type { Services } from '../../platform/store/services';
import { limitingWrongTries } from './limits';
import { digestOf, fromNow, keyedDigest, MINUTE, newToken } from './tokens';

export const SECRET_MINUTES = 15;
const CODE_TRIES = 5;

export type Secret = Tables['passes'];
/** A secret that admits someone. */
export type Redeemed = Secret & { user_id: string };

/** There is one secret at a time for each purpose and subject: an address, or a user's id. */
type Slot = { purpose: Secret['purpose']; subject: string };

/** Replaces the earlier link and code. A secret with no user admits nobody, but takes as long to make. */
export async function issueSecret(
  services: Services,
  { purpose, subject }: Slot,
  user_id: string | null,
  pending: Secret['pending'] = null,
): Promise<{ token: string; code: string }> {
  const id = keyedDigest(services, purpose, subject);
  const token = newToken();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const secret = {
    purpose,
    user_id,
    pending,
    token_hash: digestOf(token),
    code_hash: keyedDigest(services, id, code),
    tries: 0,
    expires_at: fromNow(services, SECRET_MINUTES * MINUTE),
  };
  await services.db
    .insertInto('passes')
    .values({ id, ...secret })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(secret))
    .execute();
  return { token, code };
}

/** Deletes the secret that fits and gives it, so that of two requests only one gets it. */
export function spendSecret(
  services: Services,
  fits: Partial<Pick<Secret, 'id' | 'purpose' | 'token_hash' | 'code_hash'>>,
): Promise<Redeemed | undefined> {
  return services.db
    .deleteFrom('passes')
    .where((row) => row.and(fits))
    .where('expires_at', '>', fromNow(services))
    .where('user_id', 'is not', null)
    .returningAll()
    .$narrowType<{ user_id: string }>()
    .executeTakeFirst();
}

/** Spends a magic link. */
export async function redeemLink(services: Services, token: string, ip: string): Promise<Redeemed> {
  const secret = await limitingWrongTries(services, [['failureFromNetwork', ip]], () =>
    spendSecret(services, { purpose: 'sign_in', token_hash: digestOf(token) }),
  );
  if (secret) return secret;
  throw new Refusal(
    'link_invalid',
    /* i18n */ 'This link has expired, was used, or was replaced by a newer one.',
  );
}

/** Spends a typed code. Wrong tries use up the code but not the link beside it. */
export async function redeemCode(
  services: Services,
  { purpose, subject }: Slot,
  code: string,
  ip: string,
): Promise<Redeemed> {
  const id = keyedDigest(services, purpose, subject);
  async function attempt(): Promise<Redeemed | undefined> {
    const tried = await services.db
      .updateTable('passes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('id', '=', id)
      .where('tries', '<', CODE_TRIES)
      .returning('id')
      .executeTakeFirst();
    return tried && spendSecret(services, { id, code_hash: keyedDigest(services, id, code) });
  }
  const secret = await limitingWrongTries(
    services,
    [
      ['wrongCode', id],
      ['failureFromNetwork', ip],
    ],
    attempt,
  );
  if (secret) return secret;
  throw invalid({
    field: 'code',
    message: /* i18n */ 'That code is wrong or used up. Check the newest mail, or ask for another.',
  });
}
