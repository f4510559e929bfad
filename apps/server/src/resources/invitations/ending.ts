// Losing access also ends the invitations through which the same person could come back.
import { INVITATION_DAYS, Refusal } from '@dermomap/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../../platform/db/schema';
import type { Store } from '../../platform/store/store';
import { DAY } from '../accounts/tokens';
import type { Invitation } from './issue';

/** They stay listed as expired, so that someone who still has access can resend one that is wanted. */
export async function endInvitations(
  store: Store,
  which: ExpressionOrFactory<Tables, 'invitations', SqlBool>,
): Promise<void> {
  const now = store.now();
  const ended = await store
    .update('invitations')
    .set({ expires_at: now })
    .where('expires_at', '>', now)
    .where(which)
    .returning(['id', 'patient_id'])
    .execute();
  await store.audit(
    ...ended.map(({ id, patient_id }) => ({
      action: 'end_invitation',
      entity: patient_id ? 'companion_link' : 'membership',
      entity_id: id,
      detail: patient_id ? { patient_id } : {},
    })),
  );
}

/** A link works for whoever holds it, whatever address it was made for. So the account that brings it is checked too. */
export async function refuseIfRemovedSince(
  store: Store,
  { patient_id, expires_at }: Invitation,
): Promise<void> {
  const { user_id } = store.actor;
  const held = patient_id
    ? store
        .select('companion_links')
        .select('id')
        .where((row) => row.and({ user_id, patient_id, status: 'revoked' }))
    : store
        .select('memberships')
        .select('id')
        .where((row) => row.and({ user_id, status: 'deactivated' }));
  const removal = await store
    .select('audit_events')
    .select('id')
    .where('entity_id', 'in', held)
    .where('action', 'in', ['deactivate', 'revoke'])
    .where('at', '>', new Date(Date.parse(expires_at) - INVITATION_DAYS * DAY).toISOString())
    .executeTakeFirst();
  if (removal) {
    throw new Refusal(
      'link_invalid',
      /* i18n */ 'This invitation is from before your access ended. Ask the clinic for a new one.',
    );
  }
}
