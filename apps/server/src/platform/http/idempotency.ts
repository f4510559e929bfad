import { hashOf } from '@dermomap/core';
import { z } from 'zod';
import { HttpProblem } from '../problems/problems';
import type { Store } from '../store/store';

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Idempotency-Key must be 1 to 200 ASCII characters.')
    .optional(),
});

export interface Outcome<Reply> {
  reply: Reply;
  /** Whose record the reply holds, so that it is purged with that patient. */
  patient_id: string | null;
}

/**
 * Runs `work` in a transaction, at most once for each key of an account. The key commits with the work, so a
 * repeat gets the first reply whatever has happened since. A refusal leaves the key unused.
 */
export function once<Reply extends object>(
  outer: Store,
  { key, request }: { key: string | undefined; request: unknown },
  work: Parameters<typeof outer.transaction<Outcome<Reply>>>[0],
): Promise<Reply> {
  return outer.transaction(async (store, unscoped) => {
    if (key === undefined) return (await work(store, unscoped)).reply;
    const owner = { user_id: store.actor.user_id, key };
    const request_hash = hashOf(request);

    // On PostgreSQL this waits for a repeat that is still under way on another server.
    const claimed = await store
      .insert('idempotency_keys', {
        ...owner,
        request_hash,
        patient_id: null,
        reply: null,
        created_at: store.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (claimed) {
      const outcome = await work(store, unscoped);
      await store
        .update('idempotency_keys')
        .set(outcome)
        .where((row) => row.and(owner))
        .execute();
      return outcome.reply;
    }

    const first = await store
      .select('idempotency_keys')
      .selectAll()
      .where((row) => row.and(owner))
      .executeTakeFirst();
    if (first?.request_hash === request_hash) return first.reply as Reply;
    throw new HttpProblem(
      422,
      'idempotency_key_reused',
      'That Idempotency-Key was used for another request.',
    );
  });
}
