import { practiceInput, practiceSummarySchema, Refusal, setupInput } from '@dermomap/core';
import type { Routes } from '../../platform/http/types';
import { SIGN_IN_RESPONSES, withStatus } from '../accounts/signIn';
import { completeSetup } from './setup';
import { practiceSummary } from './summary';

const config = { access: 'administer' } as const;
const response = { 200: practiceSummarySchema };

export const practiceRoutes: Routes = (app, services) => {
  app.post(
    '/auth/setup',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create the first practice and its first user',
        body: setupInput,
        response: SIGN_IN_RESPONSES,
      },
    },
    async ({ body }, reply) => withStatus(reply, await completeSetup(services, body.token, body)),
  );

  app.get('/practice', { config, schema: { summary: 'Practice details and seats', response } }, ({ store }) =>
    practiceSummary(store),
  );

  app.patch(
    '/practice',
    {
      config,
      schema: {
        summary: 'Change practice details and settings',
        body: practiceInput.partial(),
        response,
      },
    },
    ({ store: outer, account, body }) =>
      outer.transaction(async (store, db) => {
        if (body.second_factor_required && !account.user.second_factor) {
          throw new Refusal(
            'second_factor_required',
            'First add an authenticator app to your own account, in Settings.',
          );
        }
        const id = store.actor.practice_id;
        const fields = Object.keys(body);
        if (fields.length > 0) {
          await db.updateTable('practices').set(body).where('id', '=', id).execute();
          const { seat_count, retention_days, lock_minutes, second_factor_required } = body;
          await store.audit({
            action: 'update',
            entity: 'practice',
            entity_id: id,
            detail: { fields, seat_count, retention_days, lock_minutes, second_factor_required },
          });
        }
        return practiceSummary(store);
      }),
  );
};
