import { randomUUID } from 'node:crypto';
import {
  cameOfAgeSince,
  COMPANION_CONSENT,
  usualRelation,
  type CompanionLink,
  type GuardianReview,
  type inviteCompanionInput,
  type Relation,
} from '@dermomap/core';
import type { z } from 'zod';
import { missing, readRow } from '../charts/load';
import { changeChart, lockCharts } from '../charts/save';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { endInvitations } from './ending';
import { demandInvited, INVITEE_COLUMNS, issueInvitation, withInvitee, type Issued } from './issue';

const today = (store: Store): string => store.now().slice(0, 10);

function selectLinks(store: Store) {
  return store
    .select('companion_links')
    .innerJoin('patients', 'patients.id', 'companion_links.patient_id')
    .leftJoin('users', 'users.id', 'companion_links.user_id')
    .leftJoin('invitations', 'invitations.id', 'companion_links.id')
    .selectAll('companion_links')
    .select([...INVITEE_COLUMNS, 'companion_links.created_at as invited_at'])
    .select(['email_verified', 'birth_date', 'display_name'])
    .orderBy('companion_links.created_at');
}
type LinkRow = Awaited<ReturnType<ReturnType<typeof selectLinks>['executeTakeFirstOrThrow']>>;

function needsReview(
  store: Store,
  { relation, status, reviewed_at, invited_at, birth_date }: LinkRow,
): boolean {
  const decided = (reviewed_at ?? invited_at).slice(0, 10);
  return relation === 'guardian' && status === 'active' && cameOfAgeSince(decided, birth_date, today(store));
}

export async function listLinks(store: Store, patientId: string): Promise<CompanionLink[]> {
  const rows = await selectLinks(store).where('companion_links.patient_id', '=', patientId).execute();
  return rows.map((row) => ({ ...withInvitee(store, row), needs_review: needsReview(store, row) }));
}

/** The patients who have come of age while a guardian has access, until the clinic keeps or ends that. */
export async function listGuardianReviews(store: Store): Promise<GuardianReview[]> {
  const rows = await selectLinks(store)
    .where('relation', '=', 'guardian')
    .where('status', '=', 'active')
    .where('deleted_at', 'is', null)
    .execute();
  const reviews = new Map<string, GuardianReview>();
  for (const { patient_id, display_name, name } of rows.filter((row) => needsReview(store, row))) {
    const guardians = [...(reviews.get(patient_id)?.guardians ?? []), name ?? ''];
    reviews.set(patient_id, { patient_id, patient_name: display_name, guardians });
  }
  return [...reviews.values()];
}

export async function readLink(store: Store, id: string): Promise<CompanionLink> {
  const row = await store
    .select('companion_links')
    .select('patient_id')
    .where('id', '=', id)
    .executeTakeFirst();
  const link = row && (await listLinks(store, row.patient_id)).find((each) => each.id === id);
  if (!link) throw new Missing('companion_link', id);
  return link;
}

/** Changes a patient's links under the chart's lock, then points `companion_user_id` at the patient's own account. */
function changingLinks<Result>(
  outer: Store,
  patientId: string,
  work: (store: Store, links: CompanionLink[]) => Promise<Result>,
): Promise<Result> {
  return outer.transaction(async (store) => {
    await lockCharts(store, [patientId]);
    const patient = await readRow(store, 'patients', patientId);
    const result = await work(store, await listLinks(store, patientId));
    const own = (await listLinks(store, patientId)).find(
      (link) => link.relation === 'self' && link.status === 'active',
    );
    const companion_user_id = own?.user_id ?? null;
    if (companion_user_id !== patient.companion_user_id) {
      await changeChart(store, patientId, (ledger) =>
        ledger.update('patients', ledger.get('patients', patientId), { companion_user_id }),
      );
    }
    return result;
  });
}

async function changingLink<Result>(
  outer: Store,
  id: string,
  work: (store: Store, link: CompanionLink) => Promise<Result>,
): Promise<Result> {
  const { patient_id } = await readLink(outer, id);
  return changingLinks(outer, patient_id, async (store) => work(store, await readLink(store, id)));
}

function audit(
  store: Store,
  action: string,
  { id, patient_id, relation }: Pick<CompanionLink, 'id' | 'patient_id' | 'relation'>,
  more = {},
): Promise<void> {
  return store.audit({
    action,
    entity: 'companion_link',
    entity_id: id,
    detail: { patient_id, relation, ...more },
  });
}

/** Inviting the same person again renews their invitation. Guardians with no address may be different people. */
export function inviteCompanion(
  outer: Store,
  { patient_id, relation: chosen, email: given }: z.output<typeof inviteCompanionInput>,
): Promise<Issued> {
  const email = given ?? null;
  return changingLinks(outer, patient_id, async (store, links) => {
    const { birth_date } = await readRow(store, 'patients', patient_id);
    const relation = chosen ?? usualRelation(birth_date, today(store));
    const waiting = links.find(
      (link) =>
        link.status === 'invited' &&
        link.relation === relation &&
        link.email === email &&
        (email !== null || relation === 'self'),
    );
    const link = { id: waiting?.id ?? randomUUID(), patient_id, relation };
    if (!waiting) {
      const unaccepted = { user_id: null, consented_at: null, consent_version: null, reviewed_at: null };
      await store
        .insert('companion_links', { ...link, ...unaccepted, status: 'invited', created_at: store.now() })
        .execute();
    }
    await audit(store, 'invite', link);
    return issueInvitation(store, { ...link, email });
  });
}

export function resendToCompanion(outer: Store, id: string, inPerson?: boolean): Promise<Issued> {
  return changingLink(outer, id, async (store, link) => {
    demandInvited(link);
    await audit(store, 'resend_invitation', link);
    return issueInvitation(store, link, inPerson);
  });
}

/** Giving the same relation again says that the clinic has looked at it, and keeps it. */
export function setRelation(outer: Store, id: string, relation: Relation): Promise<CompanionLink> {
  return changingLink(outer, id, async (store, link) => {
    await store
      .update('companion_links')
      .set({ relation, reviewed_at: store.now() })
      .where('id', '=', id)
      .execute();
    await audit(store, 'update', { ...link, relation });
    return readLink(store, id);
  });
}

/** An invitation is removed. A link that was accepted stays, as the record of who had access. */
export function revokeLink(outer: Store, id: string): Promise<CompanionLink> {
  return changingLink(outer, id, async (store, link) => {
    if (link.status === 'revoked' || link.status === 'left') return link;
    await store.delete('invitations').where('id', '=', id).execute();
    if (link.status === 'invited') await store.delete('companion_links').where('id', '=', id).execute();
    else await store.update('companion_links').set({ status: 'revoked' }).where('id', '=', id).execute();
    await audit(store, 'revoke', link);
    const { patient_id, email, user_id } = link;
    if (user_id && email) await endInvitations(store, (row) => row.and({ patient_id, email }));
    return { ...link, status: 'revoked', needs_review: false, invitation: null, expires_at: null };
  });
}

export function leaveCompanion(outer: Store, patientId: string): Promise<void> {
  return changingLinks(outer, patientId, async (store, links) => {
    const link = links.find(({ user_id, status }) => user_id === store.actor.user_id && status === 'active');
    if (!link) throw missing({ table: 'patients', id: patientId });
    await store.update('companion_links').set({ status: 'left' }).where('id', '=', link.id).execute();
    await audit(store, 'leave', link);
  });
}

/** Gives an invited link to the store's actor and records their consent. It replaces any that they had before. */
export function joinCompanion(outer: Store, id: string): Promise<void> {
  return changingLink(outer, id, async (store, link) => {
    const { user_id } = store.actor;
    const consent_version = COMPANION_CONSENT.version;
    await store
      .delete('companion_links')
      .where((row) => row.and({ patient_id: link.patient_id, user_id }))
      .execute();
    await store
      .update('companion_links')
      .set({ user_id, status: 'active', consented_at: store.now(), consent_version })
      .where('id', '=', id)
      .execute();
    await audit(store, 'accept_invitation', link, { consent_version });
  });
}
