import { DAY_MS, groupedBy, inLanguage } from '@dermomap/core';
import type { Tables } from '../platform/db/schema';
import type { Mailer } from '../platform/mail/mailer';
import type { Services } from '../platform/store/services';
import { Store } from '../platform/store/store';
import { practiceClock, refreshExpectations } from '../resources/companion/expectations';
import { reminderMessage } from '../resources/notifications/messages';
import { stopTokenFor } from '../resources/notifications/pauses';

/** In the practice's time zone. */
const DAYTIME = { from: 9, until: 18 };
const SECOND_AFTER_MS = 7 * DAY_MS;

type Reminder = Pick<Tables['sent_reminders'], 'user_id' | 'patient_id' | 'due_on' | 'round'>;
type Owed = Reminder & Pick<Tables['users'], 'email' | 'language'>;

/** A first reminder for each follower of a patient who is due, and a second a week after the first. */
async function owedReminders(store: Store, today: string): Promise<Owed[]> {
  const rows = await store
    .select('expectations')
    .innerJoin('patients', 'patients.id', 'expectations.patient_id')
    .innerJoin('companion_links', 'companion_links.patient_id', 'patients.id')
    .innerJoin('users', 'users.id', 'companion_links.user_id')
    .leftJoin('sent_reminders', (join) =>
      join
        .onRef('sent_reminders.user_id', '=', 'users.id')
        .onRef('sent_reminders.patient_id', '=', 'patients.id')
        .onRef('sent_reminders.due_on', '=', 'expectations.due_on'),
    )
    .select(({ fn }) => [
      'users.id as user_id',
      'patients.id as patient_id',
      'expectations.due_on',
      'users.email',
      'users.language',
      fn.max('sent_reminders.round').as('round'),
      fn.max('sent_reminders.sent_at').as('sent_at'),
    ])
    .where('expectations.due_on', '<=', today)
    .where('patients.deleted_at', 'is', null)
    .where('companion_links.status', '=', 'active')
    .where('users.email_verified', '=', true)
    .where((where) =>
      where('users.id', 'not in', where.selectFrom('reminder_pauses').select('reminder_pauses.user_id')),
    )
    .groupBy(['users.id', 'patients.id', 'expectations.due_on'])
    .orderBy('patients.id')
    .execute();
  return rows.flatMap(({ round, sent_at, due_on, ...follower }) => {
    const weekPassed = round === 1 && Date.parse(store.now()) - Date.parse(sent_at ?? '') >= SECOND_AFTER_MS;
    return due_on && (!round || weekPassed) ? { ...follower, due_on, round: weekPassed ? 2 : 1 } : [];
  });
}

/** Whether the recipient's own address was refused for good, which trying again would not mend. */
function isRefusedAddress(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

/** One mail stands for all of an account's patients who are due. It is claimed first, so it goes at most once. */
async function remind(services: Services, mailer: Mailer, store: Store, owed: Owed[]): Promise<void> {
  const sent_at = store.now();
  const rows = owed.map(({ user_id, patient_id, due_on, round }) => ({
    user_id,
    patient_id,
    due_on,
    round,
    sent_at,
    refused: false,
  }));
  const claimed: Reminder[] = await store
    .insert('sent_reminders', rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['user_id', 'patient_id', 'due_on', 'round'])
    .execute();
  const [follower] = owed;
  if (!follower || claimed.length === 0) return;

  const token = stopTokenFor(services, follower.user_id);
  try {
    const message = await inLanguage(follower.language, () =>
      reminderMessage(services.config.publicUrl, token),
    );
    await mailer.send({ to: follower.email, ...message });
  } catch (error) {
    const refused = isRefusedAddress(error);
    for (const claim of claimed) {
      await (refused
        ? store
            .update('sent_reminders')
            .set({ refused })
            .where((where) => where.and(claim))
            .execute()
        : store
            .delete('sent_reminders')
            .where((where) => where.and(claim))
            .execute());
    }
    if (!refused) throw error;
  }
}

/** Safe to run on every server at once. A mail that fails is tried again by the next run, and holds up no other. */
export async function sendReminders(services: Services): Promise<void> {
  const { db, mailer } = services;
  if (!mailer) return;
  const failures: unknown[] = [];
  for (const { id } of await db.selectFrom('practices').select('id').execute()) {
    const store = Store.forServer(services, id);
    const { today, hour } = await practiceClock(store);
    if (hour < DAYTIME.from || hour >= DAYTIME.until) continue;
    await refreshExpectations(store);
    const owed = await owedReminders(store, today);
    const owedTo = groupedBy(owed, (reminder) => reminder.user_id);
    if (owed.length > 0) await mailer.check();
    for (const userId of new Set(owed.map((reminder) => reminder.user_id)))
      await remind(services, mailer, store, owedTo(userId)).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
