import { randomUUID } from 'node:crypto';
import { COMPANION_CONSENT, type CompanionLink, type inviteCompanionInput } from '@dermomap/core';
import type { z } from 'zod';
import { missing, readRow } from '../charts/load';
import { changeChart, lockCharts } from '../charts/save';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { demandInvited, INVITEE_COLUMNS, issueInvitation, withInvitee, type Issued } from './issue';

export async function listLinks(store: Store, patientId: string): Promise<CompanionLink[]> {
  const rows = await store
    .select('companion_links')
    .leftJoin('users', 'users.id', 'companion_links.user_id')
    .leftJoin('invitations', 'invitations.id', 'companion_links.id')
    .selectAll('companion_links')
    .select([...INVITEE_COLUMNS, 'companion_links.created_at as invited_at'])
    .where('companion_links.patient_id', '=', patientId)
    .orderBy('companion_links.created_at')
    .execute();
  return rows.map((row) => withInvitee(store, row));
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

/** Inviting the same person again renews their invitation. */
export function inviteCompanion(
  outer: Store,
  { patient_id, relation, email: given }: z.output<typeof inviteCompanionInput>,
): Promise<Issued> {
  const email = given ?? null;
  return changingLinks(outer, patient_id, async (store, links) => {
    const waiting = links.find(
      (link) => link.status === 'invited' && link.relation === relation && link.email === email,
    );
    const link = { id: waiting?.id ?? randomUUID(), patient_id, relation };
    if (!waiting) {
      const unaccepted = { user_id: null, consented_at: null, consent_version: null };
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

/** An invitation is removed. A link that was accepted stays, as the record of who had access. */
export function revokeLink(outer: Store, id: string): Promise<CompanionLink> {
  return changingLink(outer, id, async (store, link) => {
    if (link.status === 'revoked' || link.status === 'left') return link;
    await store.delete('invitations').where('id', '=', id).execute();
    if (link.status === 'invited') await store.delete('companion_links').where('id', '=', id).execute();
    else await store.update('companion_links').set({ status: 'revoked' }).where('id', '=', id).execute();
    await audit(store, 'revoke', link);
    return { ...link, status: 'revoked', invitation: null, expires_at: null };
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
