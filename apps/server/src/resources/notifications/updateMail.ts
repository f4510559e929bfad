import { inLanguage, retryDelayMs, type Change } from '@dermomap/core';
import { DAY, fromNow, MINUTE } from '../accounts/tokens';
import type { Services } from '../../platform/store/services';
import type { Store } from '../../platform/store/store';
import { somethingNewMessage } from './messages';

/** Longer than a send can take. If its server dies meanwhile, another takes the mail over. */
const CLAIM_MS = 2 * MINUTE;
const GIVE_UP_MS = 7 * DAY;

/** Whether a change gives the patient something to read: a release, a reply, a request, or a set moved or discarded. */
function tellsPatient(change: Change): boolean {
  switch (change.table) {
    case 'encounters':
      return change.after?.released === true && change.before?.released === false;
    case 'home_reviews':
      return !change.before && Boolean(change.after?.text);
    case 'retake_requests':
      return !change.before;
    case 'home_sets':
      return Boolean(change.after?.altered_at) && change.after?.altered_at !== change.before?.altered_at;
    default:
      return false;
  }
}

/** Call it in the transaction of the changes, so that a mail is owed exactly when they commit. */
export async function queueUpdateMail(outer: Store, changes: Change[]): Promise<void> {
  const patientIds = changes
    .filter(tellsPatient)
    .flatMap(({ after }) => (after && 'patient_id' in after ? after.patient_id : []));
  if (patientIds.length === 0 || !outer.services.mailer) return;
  await outer.transaction(async (store, db) => {
    const readers = await store
      .select('companion_links')
      .innerJoin('users', 'users.id', 'companion_links.user_id')
      .select('users.id')
      .where('patient_id', 'in', patientIds)
      .where('status', '=', 'active')
      .where('email_verified', '=', true)
      .orderBy('users.id')
      .execute();
    const queued_at = store.now();
    for (const { id } of readers) {
      await db
        .insertInto('queued_mail')
        .values({ user_id: id, queued_at, due_at: queued_at, tries: 0 })
        .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ queued_at }))
        .execute();
    }
  });
}

/** Sends what is due. Each mail is claimed first, so several servers send it once. Stops at the first failure. */
export async function sendQueuedMail(services: Services): Promise<void> {
  const { db, mailer, config } = services;
  if (!mailer) return;
  const due = await db
    .selectFrom('queued_mail')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'email', 'language', 'due_at'])
    .where('due_at', '<=', fromNow(services))
    .orderBy('due_at')
    .limit(20)
    .execute();

  for (const { user_id, email, language, due_at } of due) {
    const postpone = (ms: number) =>
      db
        .updateTable('queued_mail')
        .set({ due_at: fromNow(services, ms) })
        .where('user_id', '=', user_id);
    const claimed = await postpone(CLAIM_MS)
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('due_at', '=', due_at)
      .returningAll()
      .executeTakeFirst();
    if (!claimed) continue;
    const { queued_at, tries } = claimed;
    try {
      if (queued_at > fromNow(services, -GIVE_UP_MS)) {
        const message = await inLanguage(language, () => somethingNewMessage(config.publicUrl));
        await mailer.send({ to: email, ...message });
      }
    } catch (error) {
      await postpone(retryDelayMs(tries)).execute();
      throw error;
    }
    // Something newer may have been queued during the send. That row stays, for a mail of its own.
    await db
      .deleteFrom('queued_mail')
      .where((row) => row.and({ user_id, queued_at }))
      .execute();
  }
}
