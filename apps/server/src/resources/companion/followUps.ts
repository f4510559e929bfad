import { groupedBy, sortedBy, type FollowUp, type NoMailReason } from '@dermomap/core';
import type { Store } from '../../platform/store/store';
import { practiceClock, refreshExpectations } from './expectations';

interface Follower {
  status: string;
  email_verified: boolean | null;
  paused_at: string | null;
  /** Their mail server refused the last reminder. */
  refused: boolean;
}

/** Of several followers, the reason of the one who is nearest to being reached. */
function noMailReason(followers: Follower[]): NoMailReason | null {
  const active = followers.filter(({ status }) => status === 'active');
  const confirmed = active.filter((follower) => follower.email_verified);
  const willing = confirmed.filter((follower) => !follower.paused_at);
  if (willing.length > 0) return willing.every((follower) => follower.refused) ? 'refused' : null;
  if (confirmed.length > 0) return 'paused';
  if (active.length > 0) return 'unconfirmed';
  return followers.some(({ status }) => status === 'invited') ? 'invited' : 'no_access';
}

/** Whoever has been waited for longest comes first. */
export async function followUpsOf(store: Store): Promise<FollowUp[]> {
  await refreshExpectations(store);
  const { today } = await practiceClock(store);
  const awaited = store
    .select('expectations')
    .innerJoin('patients', 'patients.id', 'expectations.patient_id')
    .where('deleted_at', 'is', null)
    .where((where) => where.or([where('due_on', '<', today), where('retake', 'is not', null)]));
  const patientIds = awaited.select('expectations.patient_id');

  const links = await store
    .select('companion_links')
    .leftJoin('users', 'users.id', 'companion_links.user_id')
    .leftJoin('reminder_pauses', 'reminder_pauses.user_id', 'companion_links.user_id')
    .select([
      'companion_links.patient_id',
      'companion_links.user_id',
      'status',
      'email_verified',
      'paused_at',
    ])
    .where('companion_links.patient_id', 'in', patientIds)
    .execute();
  const reminders = await store
    .select('sent_reminders')
    .selectAll()
    .where('patient_id', 'in', patientIds)
    .orderBy('sent_at')
    .execute();
  const linksOf = groupedBy(links, (link) => link.patient_id);
  const remindersOf = groupedBy(reminders, (reminder) => reminder.patient_id);

  const rows = await awaited.select(['expectations.patient_id', 'due_on', 'retake']).execute();
  const followUps = rows.map(({ patient_id, due_on, retake }): FollowUp => {
    const sent = remindersOf(patient_id);
    const followers = linksOf(patient_id).map((link) => ({
      ...link,
      refused: sent.findLast(({ user_id }) => user_id === link.user_id)?.refused ?? false,
    }));
    return {
      patient_id,
      due_on: due_on && due_on < today ? due_on : null,
      retake,
      reminded_at: sent.findLast(({ refused }) => !refused)?.sent_at ?? null,
      no_mail: store.services.mailer ? noMailReason(followers) : 'no_mail_server',
    };
  });
  return sortedBy(
    followUps,
    ({ due_on, retake, patient_id }) => `${due_on ?? retake?.asked_at} ${patient_id}`,
  );
}
