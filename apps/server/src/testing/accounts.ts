import { randomUUID } from 'node:crypto';
import type { Role } from '@dermomap/core';
import { startSession } from '../resources/accounts/sessions';
import type { Services } from '../platform/store/services';

// Practices and accounts are put straight into the database, which spares each test the cost of hashing passwords.

export async function insertPractice({ db, clock }: Services, name = 'Test Practice') {
  const id = randomUUID();
  const details = { phone: '555 0100', billing_contact: 'billing@test.example', seat_count: 3 };
  const settings = {
    paper: 'a4',
    time_zone: 'UTC',
    lock_minutes: 15,
    second_factor_required: false,
  } as const;
  await db
    .insertInto('practices')
    .values({
      id,
      name,
      ...details,
      ...settings,
      unused_instruments: [],
      retention_days: null,
      created_at: clock().toISOString(),
    })
    .execute();
  return id;
}

/** A signed-in account that belongs to nothing yet. */
export async function insertUser(services: Services, name: string) {
  const id = randomUUID();
  const user = { id, name, email: `${id}@test.example`, email_verified: true };
  await services.db
    .insertInto('users')
    .values({ ...user, password_hash: null, created_at: services.clock().toISOString() })
    .execute();
  return { ...user, token: (await startSession(services, id)).token };
}

export async function insertMembership(
  { db, clock }: Services,
  held: { practice_id: string; user_id: string; role: Role; clinical_lead?: boolean },
) {
  const id = randomUUID();
  await db
    .insertInto('memberships')
    .values({ id, clinical_lead: false, ...held, status: 'active', invited_at: clock().toISOString() })
    .execute();
  return id;
}

export async function insertLink(
  { db, clock }: Services,
  link: { practice_id: string; user_id: string; patient_id: string },
) {
  const id = randomUUID();
  await db
    .insertInto('companion_links')
    .values({ id, ...link, relation: 'self', status: 'active', created_at: clock().toISOString() })
    .execute();
  return id;
}

function settingStatus(status: 'active' | 'deactivated') {
  return async ({ db }: Services, userId: string, practiceId: string) => {
    await db
      .updateTable('memberships')
      .set({ status })
      .where((row) => row.and({ user_id: userId, practice_id: practiceId }))
      .execute();
  };
}

export const deactivate = settingStatus('deactivated');
export const reactivate = settingStatus('active');

export async function revokeLinks({ db }: Services, userId: string) {
  await db.updateTable('companion_links').set({ status: 'revoked' }).where('user_id', '=', userId).execute();
}
