import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../resources/accounts/passwords';
import { startSession } from '../../resources/accounts/sessions';
import { deactivate, ok } from '..';
import { at, CARE_TEAM, on, SIGNED_IN, type Caller, type RouteEntry, type Scene } from './scene';

const password = 'a test password';
const password_hash = await hashPassword(password);
const newAddress = () => `${randomUUID()}@test.example`;

async function withPassword({ server, callers }: Scene, caller: Caller) {
  const { user } = callers[caller];
  await server.services.db.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
  return user;
}

async function refreshBody(s: Scene) {
  return { refresh_token: (await startSession(s.server.services, s.companion.user.id)).refresh_token };
}

async function member(s: Scene, status = 'active') {
  const { user } = await s.practice.addMember('staff');
  if (status === 'deactivated') await deactivate(s.server.services, user.id, s.practice.id);
  return ok(await s.callers.admin.get('/memberships')).items.find(({ user_id }) => user_id === user.id);
}

const memberBody = () => ({ email: newAddress(), role: 'staff', in_person: true });
const invitedMember = async (s: Scene) => ok(await s.callers.admin.post('/memberships', memberBody()));
const linkBody = (s: Scene) => ({ patient_id: s.patient.id, relation: 'guardian' });
const invitedGuardian = async (s: Scene) => ok(await s.lead.post('/companion-links', linkBody(s)));

async function invitation(s: Scene) {
  const { link } = await invitedGuardian(s);
  return { token: link.split('#')[1], birth_date: s.patient.birth_date, consent: true };
}

async function secondChild(s: Scene) {
  const child = await s.lead.addPatient();
  await s.practice.addCompanion(child, s.companion);
  return child;
}

const post =
  (url: string, body: (scene: Scene, caller: Caller) => unknown) => async (s: Scene, caller: Caller) => ({
    url,
    body: await body(s, caller),
  });
const newcomer = () => ({ email: newAddress(), name: 'Test Newcomer', password });
const madeUpChallenge = { challenge: 'made-up', code: '000000' };
const practice = { billing_contact: 'billing@test.example', seat_count: 4, phone: '555 0101' };

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /auth/options': ['anyone', at('/auth/options')],
  'POST /auth/login': ['anyone', post('/auth/login', async (s, caller) => ({ email: (await withPassword(s, caller)).email, password }))],
  'POST /auth/magic-link': ['anyone', post('/auth/magic-link', () => ({ email: newAddress() }))],
  'POST /auth/refresh': ['anyone', post('/auth/refresh', refreshBody)],
  'POST /auth/logout': ['anyone', post('/auth/logout', refreshBody)],
  'POST /auth/setup': ['anyone', post('/auth/setup', () => ({ token: 'made-up', practice_name: 'Test', ...practice, ...newcomer() })), 422],
  'GET /auth/me': [SIGNED_IN, at('/auth/me')],
  'POST /auth/check-password': [SIGNED_IN, post('/auth/check-password', (s, caller) => withPassword(s, caller).then(() => ({ password })))],
  'POST /auth/password': [SIGNED_IN, post('/auth/password', (s, caller) => withPassword(s, caller).then(() => ({ password, new_password: password })))],
  'POST /auth/confirm-email': [SIGNED_IN, post('/auth/confirm-email', () => ({ code: '000000' })), 422],
  'PATCH /auth/me': [SIGNED_IN, post('/auth/me', () => ({ language: 'en' }))],
  'POST /auth/email': [SIGNED_IN, post('/auth/email', () => ({ email: newAddress(), password: 'wrong' })), 422],
  'POST /auth/email/confirm': [SIGNED_IN, post('/auth/email/confirm', () => ({ code: '000000' })), 422],
  'POST /auth/second-factor': ['anyone', post('/auth/second-factor', () => madeUpChallenge), 422],
  'POST /auth/authenticator': [SIGNED_IN, post('/auth/authenticator', () => ({ password: '' })), 422],
  'POST /auth/authenticator/confirm': [SIGNED_IN, post('/auth/authenticator/confirm', () => madeUpChallenge), 422],
  'POST /auth/authenticator/remove': [SIGNED_IN, post('/auth/authenticator/remove', () => ({ password, code: '000000' })), 422],
  'POST /auth/recovery-codes': [SIGNED_IN, post('/auth/recovery-codes', () => ({ password, code: '000000' })), 422],

  'POST /invitations/open': ['anyone', post('/invitations/open', invitation)],
  'POST /invitations/accept': ['anyone', post('/invitations/accept', async (s) => ({ ...(await invitation(s)), ...newcomer() }))],
  'POST /invitations/attach': [SIGNED_IN, post('/invitations/attach', () => ({ token: 'made-up', consent: true })), 422],
  'GET /companion-links': [CARE_TEAM, on('/companion-links?patient_id=*', (s) => s.patient)],
  'POST /companion-links': [CARE_TEAM, post('/companion-links', (s) => ({ ...linkBody(s), email: newAddress() }))],
  'POST /companion-links/{id}/resend': [CARE_TEAM, on('/companion-links/*/resend', invitedGuardian, { in_person: true })],
  'PATCH /companion-links/{id}': [CARE_TEAM, on('/companion-links/*', invitedGuardian, { relation: 'self' })],
  'GET /guardian-reviews': [CARE_TEAM, at('/guardian-reviews')],
  'DELETE /companion-links/{id}': [CARE_TEAM, on('/companion-links/*', invitedGuardian)],
  'POST /companion/patients/{id}/leave': [['patient'], on('/companion/patients/*/leave', secondChild)],

  'GET /practice': [['admin'], at('/practice')],
  'PATCH /practice': [['admin'], post('/practice', () => ({ ...practice, name: 'Test Practice', retention_days: 3650, time_zone: 'UTC', paper: 'a4', lock_minutes: 15, unused_instruments: ['LUDWIG'] }))],
  'GET /memberships': [['admin'], at('/memberships')],
  'POST /memberships': [['admin'], post('/memberships', memberBody)],
  'POST /memberships/{id}/resend': [['admin'], on('/memberships/*/resend', invitedMember, { in_person: true })],
  'DELETE /memberships/{id}': [['admin'], on('/memberships/*', invitedMember)],
  'PATCH /memberships/{id}': [['admin'], on('/memberships/*', (s) => member(s), { role: 'clinician', clinical_lead: true })],
  'POST /memberships/{id}/add-role': [['admin'], on('/memberships/*/add-role', (s) => member(s), { role: 'admin' })],
  'POST /memberships/{id}/deactivate': [['admin'], on('/memberships/*/deactivate', (s) => member(s))],
  'POST /memberships/{id}/reactivate': [['admin'], on('/memberships/*/reactivate', (s) => member(s, 'deactivated'))],
};
