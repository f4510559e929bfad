import { actorIn, can, idSchema, Refusal, type Account } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { practicesOf } from './accounts';
import { authenticate } from './authenticate';
import type { Db } from '../../platform/db/schema';
import type { Services } from '../../platform/store/services';
import { Store } from '../../platform/store/store';
import { HttpProblem, Missing } from '../../platform/problems/problems';
import type { App } from '../../platform/http/types';

function chosenPractice(request: FastifyRequest): string {
  const [only, ...others] = practicesOf(request.account);
  const named = request.headers['x-practice-id'] || (others.length === 0 && only);
  const { data: id } = idSchema.safeParse(named);
  if (id) return id;
  throw new HttpProblem(
    400,
    'practice_required',
    'Choose one of your practices by its id in the X-Practice-Id header.',
  );
}

/** Deactivation is per practice, so an account that is still good elsewhere learns of it here. */
async function refuseFormer(
  db: Db,
  table: 'memberships' | 'companion_links',
  { user }: Account,
  practiceId: string,
): Promise<void> {
  const former = await db
    .selectFrom(table)
    .select('id')
    .where('user_id', '=', user.id)
    .where('practice_id', '=', practiceId)
    .where('status', '!=', 'invited')
    .executeTakeFirst();
  if (former) throw new HttpProblem(401, 'deactivated', 'Your access to this practice has ended.');
}

async function admit(services: Services, request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (request.is404 || access === 'public') return;
  const account = (request.account = await authenticate(services, request));
  if (access === 'account') return;

  const practiceId = chosenPractice(request);
  const actor = actorIn(account, practiceId);
  const permissions = [access ?? []].flat();
  if (permissions.some((permission) => can(actor, permission))) {
    request.store = new Store(services, actor);
    return;
  }

  const admitted = practicesOf(account).includes(practiceId);
  if (actor.roles.length === 0 && (!admitted || access !== 'companion')) {
    await refuseFormer(services.db, 'memberships', account, practiceId);
  }
  if (admitted) throw new Refusal('forbidden', 'Your role does not allow this.');
  await refuseFormer(services.db, 'companion_links', account, practiceId);
  // The attempt is audited in a practice of the caller's own.
  const [own] = practicesOf(account);
  if (own) request.store = new Store(services, actorIn(account, own));
  throw new Missing('practice', practiceId);
}

/** Checks each request's account, practice and role before its body is read or any record is looked up. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('account');
  app.decorateRequest('store');
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access)
      throw new Error(`${String(method)} ${url} must say who may call it in config.access.`);
  });
  app.addHook('onRequest', (request) => admit(services, request));
}
