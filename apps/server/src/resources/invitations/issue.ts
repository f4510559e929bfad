import { INVITATION_DAYS, INVITATION_TRIES, Refusal, type Delivery, type Membership } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { spend } from '../accounts/limits';
import { DAY, digestOf, fromNow, linkTo, newToken } from '../accounts/tokens';
import type { Tables } from '../../platform/db/schema';
import type { Message } from '../../platform/mail/messages';
import type { Services } from '../../platform/store/services';
import type { Store } from '../../platform/store/store';

export type Invitation = Tables['invitations'];

export interface Issued {
  id: string;
  token: string;
  /** Null when the link is to be handed over. */
  mailTo: string | null;
}

/** What a membership or companion link shows of the user or invitation joined to it. */
export const INVITEE_COLUMNS = [
  'users.name',
  'users.email as own_email',
  'invitations.email',
  'invitations.tries',
  'invitations.expires_at',
] as const;

interface Joined {
  own_email: string | null;
  email: string | null;
  tries: number | null;
  expires_at: string | null;
}

export function withInvitee<Row extends Joined>(
  store: Store,
  row: Row,
): Row & Pick<Membership, 'invitation'> {
  const { own_email, email, tries, expires_at } = row;
  if (expires_at === null) return { ...row, email: own_email, invitation: null };
  if ((tries ?? 0) >= INVITATION_TRIES) return { ...row, email, invitation: 'locked' };
  return { ...row, email, invitation: expires_at > store.now() ? 'open' : 'expired' };
}

export function demandInvited({ status }: { status: string }): void {
  if (status !== 'invited')
    throw new Refusal('not_invited', 'This invitation was already accepted or revoked.');
}

/** Makes a new link, which ends the earlier one. Call it in a transaction, and `deliver` after that. */
export async function issueInvitation(
  store: Store,
  { id, patient_id, email }: Pick<Invitation, 'id' | 'patient_id' | 'email'>,
  inPerson = false,
): Promise<Issued> {
  const token = newToken();
  const mailTo = inPerson ? null : email;
  await store.delete('invitations').where('id', '=', id).execute();
  await store
    .insert('invitations', {
      id,
      patient_id,
      email,
      token_hash: digestOf(token),
      mailed: mailTo !== null && store.services.mailer !== null,
      invited_by: store.actor.user_id || null,
      tries: 0,
      expires_at: fromNow(store.services, INVITATION_DAYS * DAY),
    })
    .execute();
  return { id, token, mailTo };
}

/** Keeps one account from using the server to send bulk mail. */
export function limitInvitations(services: Services, { account }: FastifyRequest): Promise<void> {
  return spend(services, ['invitationBySender', account.user.id]);
}

/** Mails the link. If that cannot be done, the sender gets it to hand over, and it no longer proves the address. */
export async function deliver(
  { store, log }: FastifyRequest,
  { id, token, mailTo }: Issued,
  compose: (link: string) => Message | Promise<Message>,
): Promise<Delivery> {
  const { mailer, config } = store.services;
  const link = linkTo(config.publicUrl, 'invite', token);
  if (!mailTo) return { delivery: 'in_person', link };
  if (!mailer) return { delivery: 'no_mail', link };
  try {
    await mailer.send({ to: mailTo, ...(await compose(link)) });
    return { delivery: 'mailed', link: null };
  } catch (err) {
    log.error({ err }, 'An invitation was not mailed.');
    await store.update('invitations').set({ mailed: false }).where('id', '=', id).execute();
    return { delivery: 'mail_failed', link };
  }
}
