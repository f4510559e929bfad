import type { Tables } from '../../platform/db/schema';
import { HttpProblem } from '../../platform/problems/problems';
import type { Services } from '../../platform/store/services';
import { DAY, fromNow, HOUR, keyedDigest, MINUTE } from './tokens';

/**
 * How many are allowed in how long. Limits on an e-mail address count whether or not it has an account. Those on a
 * network address are far higher, because a whole clinic shares one.
 */
const RULES = {
  wrongPasswordFromHere: [10, 15 * MINUTE],
  wrongPassword: [50, HOUR],
  wrongOwnPassword: [10, 15 * MINUTE],
  wrongCode: [20, DAY],
  wrongSecondFactor: [10, 15 * MINUTE],
  wrongSecondFactorInADay: [30, DAY],
  failureFromNetwork: [300, 15 * MINUTE],
  mailToAddress: [5, 15 * MINUTE],
  mailFromNetwork: [300, 15 * MINUTE],
  invitationBySender: [200, HOUR],
} satisfies Record<string, [most: number, period: number]>;

/** A rule, and who or what it is counted for. */
export type Limit = [rule: keyof typeof RULES, ...subject: string[]];

/** Whole sentences, so that the app can translate them. `Retry-After` has the exact time. */
function waitInWords(ms: number): string {
  if (ms <= 5 * MINUTE) return /* i18n */ 'Too many tries. Try again in 5 minutes.';
  if (ms <= 15 * MINUTE) return /* i18n */ 'Too many tries. Try again in 15 minutes.';
  if (ms <= HOUR) return /* i18n */ 'Too many tries. Try again in an hour.';
  return /* i18n */ 'Too many tries. Try again tomorrow.';
}

function tooMany(services: Services, { expires_at }: Tables['rate_limits']): HttpProblem {
  const ms = Date.parse(expires_at) - services.clock().getTime();
  return new HttpProblem(429, 'rate_limited', waitInWords(ms), [], {
    'retry-after': String(Math.ceil(ms / 1000)),
  });
}

/** Counts one more, in the database so that every server sees it, and answers 429 past a limit. */
export async function spend(services: Services, ...limits: Limit[]): Promise<void> {
  const now = fromNow(services);
  for (const limit of limits) {
    const [most, period] = RULES[limit[0]];
    const id = keyedDigest(services, ...limit);
    await services.db.deleteFrom('rate_limits').where('id', '=', id).where('expires_at', '<=', now).execute();
    const counted = await services.db
      .insertInto('rate_limits')
      .values({ id, tries: 1, expires_at: fromNow(services, period) })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({ tries: row('rate_limits.tries', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (counted.tries > most) throw tooMany(services, counted);
  }
}

async function refuseSpent(services: Services, limits: Limit[]): Promise<void> {
  for (const limit of limits) {
    const counted = await services.db
      .selectFrom('rate_limits')
      .selectAll()
      .where('id', '=', keyedDigest(services, ...limit))
      .where('expires_at', '>', fromNow(services))
      .executeTakeFirst();
    if (counted && counted.tries >= RULES[limit[0]][0]) throw tooMany(services, counted);
  }
}

/**
 * Runs a check of a secret. Only failures count, so successes never trip a limit. The limits are read again after
 * a success, so that a burst of parallel guesses learns no more than the same guesses one by one.
 */
export async function limitingWrongTries<Found>(
  services: Services,
  limits: Limit[],
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await refuseSpent(services, limits);
  const found = await check();
  await (found === undefined ? spend(services, ...limits) : refuseSpent(services, limits));
  return found;
}
