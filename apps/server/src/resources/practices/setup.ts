import { randomUUID } from 'node:crypto';
import { Refusal, type Challenge, type Session } from '@dermomap/core';
import { atomically, draftUser } from '../accounts/accounts';
import { needsSetup } from '../accounts/firstStart';
import { signIn } from '../accounts/signIn';
import { DAY, digestOf, fromNow, linkTo, newToken } from '../accounts/tokens';
import type { Services } from '../../platform/store/services';
import { foundPractice, type NewPractice } from './create';

/** A link that creates the first practice, good for a day. Each server prints its own, and using one ends all. */
export async function issueSetupLink(services: Services): Promise<string> {
  const token = newToken();
  await services.db
    .insertInto('passes')
    .values({
      id: randomUUID(),
      purpose: 'setup',
      token_hash: digestOf(token),
      tries: 0,
      expires_at: fromNow(services, DAY),
    })
    .execute();
  return linkTo(services.config.publicUrl, 'setup', token);
}

async function demandValid(
  services: Services,
  token: string,
  passes: { token_hash: string; expires_at: string }[],
) {
  if (!(await needsSetup(services))) {
    throw new Refusal('link_invalid', 'This server is already set up. Sign in instead.');
  }
  if (!passes.some((pass) => pass.token_hash === digestOf(token) && pass.expires_at > fromNow(services))) {
    throw new Refusal('link_invalid', 'This set-up link is not valid. Restart the server to get a new one.');
  }
}

export async function completeSetup(
  services: Services,
  token: string,
  practice: NewPractice,
): Promise<Session | Challenge> {
  // Checked before the costly hash, and again as it is spent.
  const issued = services.db.selectFrom('passes').selectAll().where('purpose', '=', 'setup');
  await demandValid(services, token, await issued.execute());
  const user = await draftUser(services, practice, false);
  return atomically(services, async (inside) => {
    const spent = inside.db.deleteFrom('passes').where('purpose', '=', 'setup').returningAll();
    await demandValid(inside, token, await spent.execute());
    await foundPractice(inside, practice, user);
    return signIn(inside, user.id, { method: 'setup' });
  });
}
