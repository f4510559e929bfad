import { randomUUID } from 'node:crypto';
import type { Session } from '@dermomap/core';
import { afterAll } from 'vitest';
import { startInbox } from '../../../platform/mail/testing/inbox';
import { foundPractice } from '../../practices/create';
import { Client, ok, serverForFile, type Answer } from '../../../testing';
import { draftUser } from '../accounts';

export const password = 'test-password-1';
export const newEmail = () => `${randomUUID()}@test.example`;
export const outcome = ({ status, body }: Answer) => `${status} ${body?.code ?? ''}`.trim();

/** A server for one test file, whose mail goes to a real SMTP server. */
export async function serverWithInbox() {
  const inbox = await startInbox();
  afterAll(inbox.close);
  const server = await serverForFile({ env: { SMTP_URL: inbox.url } });
  const as = ({ user, token }: Session) => new Client(server.transport, { ...user, token });
  const login = (email: string, given = password) =>
    server.anonymous.post('/auth/login', { email, password: given });

  /** A new practice's first user, signed in with a password. */
  async function founder() {
    const email = newEmail();
    const user = await draftUser(server.services, { name: 'Test Founder', email, password }, true);
    const details = { practice_name: 'Test Clinic', phone: '', billing_contact: email, seat_count: 1 };
    const practiceId = await foundPractice(server.services, details, user);
    const session: Session = ok(await login(email));
    return { email, practiceId, session, client: as(session) };
  }

  /** Accepts an invitation, by default as a new account. */
  const accept = (token: string, fields: object = {}) =>
    server.anonymous.post('/invitations/accept', {
      token,
      name: 'Test Invitee',
      email: newEmail(),
      password,
      ...fields,
    });

  return { server, anonymous: server.anonymous, inbox, as, login, founder, accept };
}

export const tokenOf = (answer: Answer): string => ok(answer).link.split('#')[1];
