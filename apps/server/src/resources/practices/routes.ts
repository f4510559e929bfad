import { practiceInput, practiceSummarySchema, sessionSchema, setupInput } from '@dermomap/core';
import type { Routes } from '../../platform/http/types';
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
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => completeSetup(services, body.token, body),
  );

  app.get('/practice', { config, schema: { summary: 'Practice details and seats', response } }, ({ store }) =>
    practiceSummary(store),
  );

  app.patch(
    '/practice',
    {
      config,
      schema: {
        summary: 'Change practice details, seats or retention',
        body: practiceInput.partial(),
        response,
      },
    },
    ({ store: outer, body }) =>
      outer.transaction(async (store, db) => {
        const id = store.actor.practice_id;
        const fields = Object.keys(body);
        if (fields.length > 0) {
          await db.updateTable('practices').set(body).where('id', '=', id).execute();
          const { seat_count, retention_days } = body;
          await store.audit({
            action: 'update',
            entity: 'practice',
            entity_id: id,
            detail: { fields, seat_count, retention_days },
          });
        }
        return practiceSummary(store);
      }),
  );
};
