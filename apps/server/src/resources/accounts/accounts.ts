import { randomUUID } from 'node:crypto';
import type { Account } from '@dermomap/core';
import type { Db, Tables } from '../../platform/db/schema';
import type { Services } from '../../platform/store/services';
import { recordEvents } from '../../platform/store/audit';
import { hashPassword } from './passwords';
import { fromNow } from './tokens';

export type User = Tables['users'];

export function userByEmail(db: Db, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** A user's row, not yet stored: hashing is too slow to be done inside a transaction. */
export async function draftUser(
  services: Services,
  { name, email, password, language }: { name: string; email: string; password: string; language?: string },
  email_verified: boolean,
): Promise<User> {
  const password_hash = await hashPassword(password);
  return {
    id: randomUUID(),
    name,
    email,
    email_verified,
    password_hash,
    language: language ?? null,
    created_at: fromNow(services),
  };
}

/** Stores a user from `draftUser`. False if the address already has an account. */
export async function saveUser({ db }: Services, user: User): Promise<boolean> {
  const insert = db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing());
  return (await insert.returning('id').executeTakeFirst()) !== undefined;
}

export async function accountOf(db: Db, userId: string): Promise<Account> {
  const { last_step, ...user } = await db
    .selectFrom('users')
    .leftJoin('second_factors', 'second_factors.user_id', 'users.id')
    .select(['id', 'email', 'name', 'email_verified', 'language', 'last_step'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships as held')
    .innerJoin('practices', 'practices.id', 'held.practice_id')
    .select(['held.id', 'practice_id', 'practices.name as practice_name', 'role', 'status', 'clinical_lead'])
    .select(['lock_minutes', 'second_factor_required', 'unused_instruments'])
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .$narrowType<{ status: 'active' }>()
    .orderBy('practices.name')
    .orderBy('held.id')
    .execute();
  const companions = await db
    .selectFrom('companion_links as link')
    .innerJoin('practices', 'practices.id', 'link.practice_id')
    .innerJoin('patients', 'patients.id', 'link.patient_id')
    .select(['link.id', 'link.practice_id', 'practices.name as practice_name', 'patient_id', 'relation'])
    .select('display_name as patient_name')
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .where('deleted_at', 'is', null)
    .orderBy('link.created_at')
    .orderBy('link.id')
    .execute();
  return { user: { ...user, second_factor: last_step !== null }, memberships, companions };
}

export function practicesOf({ memberships, companions }: Account): string[] {
  return [...new Set([...memberships, ...companions].map((held) => held.practice_id))];
}

/** An account belongs to no one practice, so what happens to it is logged in each that admits it. */
export async function auditAccount(
  services: Services,
  userId: string,
  action: string,
  { detail = {}, actor_id = userId }: { detail?: Record<string, unknown>; actor_id?: string | null } = {},
): Promise<void> {
  for (const practice_id of practicesOf(await accountOf(services.db, userId))) {
    await recordEvents(services.db, { practice_id, actor_id, at: fromNow(services) }, [
      { action, entity: 'user', entity_id: userId, detail },
    ]);
  }
}

/** Runs `work` with services whose database is one transaction, or the one that they are already in. */
export function atomically<Result>(
  services: Services,
  work: (inside: Services) => Promise<Result>,
): Promise<Result> {
  if (services.db.isTransaction) return work(services);
  return services.db.transaction().execute((db) => work({ ...services, db }));
}

/** Ends every session but `keep`, and every link, code or challenge that could start one. */
export async function endOtherSessions({ db }: Services, userId: string, keep: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', '!=', keep).execute();
  await db.deleteFrom('passes').where('user_id', '=', userId).execute();
}

export function setPassword(
  services: Services,
  userId: string,
  password_hash: string,
  { keep = '', byOperator = false } = {},
): Promise<void> {
  return atomically(services, async (inside) => {
    await inside.db.updateTable('users').set({ password_hash }).where('id', '=', userId).execute();
    await endOtherSessions(inside, userId, keep);
    await auditAccount(inside, userId, 'change_password', { actor_id: byOperator ? null : userId });
  });
}

export async function verifyEmail(services: Services, userId: string): Promise<void> {
  await services.db.updateTable('users').set({ email_verified: true }).where('id', '=', userId).execute();
  await auditAccount(services, userId, 'confirm_email');
}
