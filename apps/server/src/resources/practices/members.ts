import { randomUUID } from 'node:crypto';
import { can, invalid, Refusal, type Membership, type Role } from '@dermomap/core';
import { endInvitations } from '../invitations/ending';
import { demandInvited, issueInvitation, type Issued } from '../invitations/issue';
import type { Store } from '../../platform/store/store';
import { changingMembers, listMemberships, membershipIn } from './memberQueries';

type Change = Partial<Pick<Membership, 'role' | 'clinical_lead' | 'status'>>;

const isActiveAdmin = ({ role, status }: Membership): boolean => role === 'admin' && status === 'active';

function audit(
  store: Store,
  action: string,
  entity_id: string,
  detail: Record<string, unknown>,
): Promise<void> {
  return store.audit({ action, entity: 'membership', entity_id, detail });
}

function refuseHeld(held: Membership | undefined): void {
  if (!held) return;
  const advice = held.status === 'deactivated' ? ' Reactivate it instead.' : '';
  throw new Refusal('role_held', `This person already has the ${held.role} role.${advice}`);
}

async function insert(store: Store, role: Role, user_id: string | null): Promise<string> {
  const id = randomUUID();
  const status = user_id ? 'active' : 'invited';
  await store
    .insert('memberships', { id, user_id, role, status, clinical_lead: false, invited_at: store.now() })
    .execute();
  return id;
}

/** Inviting an address again, to the same role, renews its invitation. */
export function inviteMember(
  outer: Store,
  email: string | null,
  role: Role,
  inPerson?: boolean,
): Promise<Issued> {
  return changingMembers(outer, async (store, all) => {
    const same = all.filter((each) => email !== null && each.email === email && each.role === role);
    refuseHeld(same.find(({ status }) => status === 'active'));
    const id = same.find(({ status }) => status === 'invited')?.id ?? (await insert(store, role, null));
    await audit(store, 'invite', id, { role });
    return issueInvitation(store, { id, email, patient_id: null }, inPerson);
  });
}

export function resendToMember(outer: Store, id: string, inPerson?: boolean): Promise<Issued> {
  return changingMembers(outer, async (store, all) => {
    const membership = membershipIn(all, id);
    demandInvited(membership);
    await audit(store, 'resend_invitation', id, { role: membership.role });
    return issueInvitation(store, { id, email: membership.email, patient_id: null }, inPerson);
  });
}

export function revokeMemberInvitation(outer: Store, id: string): Promise<Membership> {
  return changingMembers(outer, async (store, all) => {
    const membership = membershipIn(all, id);
    demandInvited(membership);
    await store.delete('invitations').where('id', '=', id).execute();
    await store.delete('memberships').where('id', '=', id).execute();
    await audit(store, 'revoke', id, { role: membership.role });
    return membership;
  });
}

function refuseUnaccepted({ status }: Membership): void {
  if (status === 'invited') throw new Refusal('invalid', 'This invitation has not been accepted yet.');
}

/** Whoever sent an invitation may hold its link, so it ends when they could no longer send it. */
async function endWaysBack(store: Store, changed: Membership, others: Membership[]): Promise<void> {
  const { user_id, email, status } = changed;
  const roles = [changed, ...others].flatMap((each) =>
    each.user_id === user_id && each.status === 'active' ? each.role : [],
  );
  const sender = { ...store.actor, roles };
  await endInvitations(store, ({ eb, and, or }) => {
    const [toTeam, sent] = [eb('patient_id', 'is', null), eb('invited_by', '=', user_id)];
    return or([
      ...(can(sender, 'administer') ? [] : [and([sent, toTeam])]),
      ...(can(sender, 'view_record') ? [] : [and([sent, eb.not(toTeam)])]),
      ...(status === 'deactivated' ? [and([eb('email', '=', email), toTeam])] : []),
    ]);
  });
}

export function changeMembership(
  outer: Store,
  id: string,
  action: string,
  change: Change,
): Promise<Membership> {
  return changingMembers(outer, async (store, all) => {
    const before = membershipIn(all, id);
    if (change.status) refuseUnaccepted(before);
    const after = { ...before, ...change };
    if (after.role !== 'clinician') {
      if (change.clinical_lead)
        throw invalid({ field: 'clinical_lead', message: 'Only a clinician can be clinical lead.' });
      after.clinical_lead = false;
    }
    const others = all.filter((each) => each.id !== id);
    const { user_id, role, status, clinical_lead } = after;
    if (user_id) refuseHeld(others.find((each) => each.user_id === user_id && each.role === role));
    if (isActiveAdmin(before) && ![after, ...others].some(isActiveAdmin)) {
      throw new Refusal('last_admin', 'A practice needs an active admin. Make someone else admin first.');
    }
    await store.update('memberships').set({ role, status, clinical_lead }).where('id', '=', id).execute();
    await audit(store, action, id, { role, clinical_lead });
    if (user_id) await endWaysBack(store, after, others);
    return after;
  });
}

/** A second membership for the same person, such as clinician beside admin. */
export function addRole(outer: Store, id: string, role: Role): Promise<Membership> {
  return changingMembers(outer, async (store, all) => {
    const first = membershipIn(all, id);
    refuseUnaccepted(first);
    refuseHeld(all.find((each) => each.user_id === first.user_id && each.role === role));
    const added = await insert(store, role, first.user_id);
    await audit(store, 'create', added, { role });
    return membershipIn(await listMemberships(store), added);
  });
}

/** Gives an invited membership to the store's actor. One that they once had in that role comes back instead. */
export function joinPractice(outer: Store, id: string): Promise<void> {
  return changingMembers(outer, async (store, all) => {
    const { user_id } = store.actor;
    const { role } = membershipIn(all, id);
    const kept = all.find((each) => each.user_id === user_id && each.role === role)?.id ?? id;
    if (kept !== id) await store.delete('memberships').where('id', '=', id).execute();
    await store.update('memberships').set({ user_id, status: 'active' }).where('id', '=', kept).execute();
    await audit(store, 'accept_invitation', kept, { role });
  });
}
