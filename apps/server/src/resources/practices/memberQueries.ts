import type { Membership } from '@dermomap/core';
import { Missing } from '../../platform/problems/problems';
import { INVITEE_COLUMNS, withInvitee } from '../invitations/issue';
import type { Store } from '../../platform/store/store';

export async function listMemberships(store: Store): Promise<Membership[]> {
  const rows = await store
    .select('memberships')
    .leftJoin('users', 'users.id', 'memberships.user_id')
    .leftJoin('invitations', 'invitations.id', 'memberships.id')
    .selectAll('memberships')
    .select(INVITEE_COLUMNS)
    .orderBy('invited_at')
    .orderBy('role')
    .execute();
  return rows.map((row) => withInvitee(store, row));
}

export function membershipIn(all: Membership[], id: string): Membership {
  const membership = all.find((each) => each.id === id);
  if (!membership) throw new Missing('membership', id);
  return membership;
}

/** Runs a change with the practice locked, so that two admins cannot each remove the other. */
export function changingMembers<Result>(
  outer: Store,
  work: (store: Store, all: Membership[]) => Promise<Result>,
): Promise<Result> {
  return outer.transaction(async (store, db) => {
    await db
      .updateTable('practices')
      .set((row) => ({ name: row.ref('name') }))
      .where('id', '=', store.actor.practice_id)
      .execute();
    return work(store, await listMemberships(store));
  });
}
