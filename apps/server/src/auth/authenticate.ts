import { createHash, randomBytes } from 'node:crypto';
import { NO_PRACTICE_MESSAGE, type Account } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/schema';
import { HttpProblem } from '../http/problems';
import type { Services } from '../services';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export async function accountOf(db: Db, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'email_verified'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships as held')
    .innerJoin('practices', 'practices.id', 'held.practice_id')
    .select(['held.id', 'practice_id', 'practices.name as practice_name', 'role', 'status', 'clinical_lead'])
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .$narrowType<{ status: 'active' }>()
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
    .execute();
  return { user, memberships, companions };
}

export async function startSession({ db }: Services, userId: string): Promise<{ token: string }> {
  const token = randomBytes(32).toString('base64url');
  await db.insertInto('sessions').values({ id: hashOf(token), user_id: userId }).execute();
  return { token };
}

/** The account that a request's bearer token belongs to, or a 401. */
export async function authenticate({ db }: Services, request: FastifyRequest): Promise<Account> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const session = await db.selectFrom('sessions').selectAll().where('id', '=', hashOf(token)).executeTakeFirst();
  if (!session) throw new HttpProblem(401, 'unauthenticated', 'Sign in to continue.');
  const account = await accountOf(db, session.user_id);
  if (account.memberships.length + account.companions.length === 0) {
    throw new HttpProblem(401, 'deactivated', NO_PRACTICE_MESSAGE);
  }
  return account;
}
