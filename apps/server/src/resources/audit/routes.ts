import { auditEventSchema, freeText, idSchema, LIMITS, pageSchema } from '@dermomap/core';
import { z } from 'zod';
import { pageQuery } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { idempotencyHeaders } from '../../platform/http/idempotency';
import { searchAudit } from './search';
import { recordViews } from './views';

const tags = ['audit'];

export const auditRoutes: Routes = (app) => {
  app.get(
    '/audit-events',
    {
      config: { access: 'administer' },
      schema: {
        tags,
        summary: 'The audit log, newest first',
        querystring: pageQuery({ usual: 50, most: 1000 }).extend({
          entity_id: freeText('entity_id', LIMITS.shortText).trim().optional(),
          patient_id: idSchema.optional(),
          action: freeText('Action', LIMITS.shortText).trim().optional(),
          q: freeText('Search', LIMITS.shortText).optional(),
        }),
        response: { 200: pageSchema(auditEventSchema) },
      },
    },
    ({ store, query }) => searchAudit(store, query),
  );

  app.post(
    '/image-views',
    {
      config: { access: ['view_record', 'companion'] },
      schema: {
        tags,
        summary: "Audits photos that were opened from a device's cache",
        headers: idempotencyHeaders,
        body: z.object({ photo_ids: z.array(idSchema).max(1000), viewed_at: z.iso.datetime().optional() }),
        response: { 204: z.undefined() },
      },
    },
    async ({ store, body, headers }, reply) => {
      await recordViews(store, body, headers['idempotency-key']);
      return reply.status(204).send(undefined);
    },
  );
};
