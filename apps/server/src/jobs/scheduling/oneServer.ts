import type { Tables } from '../../platform/db/schema';
import type { Services } from '../../platform/store/services';

type JobName = Tables['job_runs']['id'];

/** A claim is renewed while its work runs, so this is how long a job waits for a server that died. */
const CLAIM_MS = 120_000;
/** A claim that lasts longer than any should was made by a wrong clock. */
const LONGEST_CLAIM_MS = 2 * 3_600_000;

/** Runs `work` unless another server is doing so. After a failure, no server tries again for `pauseMs`. */
export async function onOneServer(
  { db, clock }: Services,
  id: JobName,
  pauseMs: number,
  work: () => Promise<void>,
): Promise<void> {
  const fromNow = (ms: number): string => new Date(clock().getTime() + ms).toISOString();
  const holdUntil = (claimed_until: string) =>
    db.updateTable('job_runs').set({ claimed_until }).where('id', '=', id);

  await db
    .insertInto('job_runs')
    .values({ id, claimed_until: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const claimed = await holdUntil(fromNow(CLAIM_MS))
    .where((row) =>
      row.or([row('claimed_until', '<=', fromNow(0)), row('claimed_until', '>', fromNow(LONGEST_CLAIM_MS))]),
    )
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return;

  let renewed: Promise<unknown> = Promise.resolve();
  // A database that is away also fails the work, which reports it.
  const renew = () => (renewed = Promise.allSettled([holdUntil(fromNow(CLAIM_MS)).execute()]));
  const renewing = setInterval(renew, CLAIM_MS / 4);
  let nextTry = '';
  try {
    await work();
  } catch (error) {
    nextTry = fromNow(pauseMs);
    throw error;
  } finally {
    clearInterval(renewing);
    await renewed;
    await holdUntil(nextTry).execute();
  }
}

/** Notes how a job's try ended. A failure leaves the time of the last success as it is. */
export async function noteRun(
  { db }: Services,
  id: JobName,
  outcome: { succeeded_at?: string; failure: string | null },
): Promise<void> {
  await db
    .insertInto('job_runs')
    .values({ id, claimed_until: '', ...outcome })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(outcome))
    .execute();
}
