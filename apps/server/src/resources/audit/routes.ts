import {
  auditEventSchema,
  freeText,
  idSchema,
  LIMITS,
  pageSchema,
  patientViewersSchema,
} from '@dermomap/core';
import { z } from 'zod';
import { idParams, pageQuery } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { idempotencyHeaders } from '../../platform/http/idempotency';
import { searchAudit } from './search';
import { viewersOf } from './viewers';
import { recordViews } from './views';

const tags = ['audit'];

const config = { access: 'administer' } as const;
const search = pageQuery({ usual: 50, most: 1000 }).extend({
  entity_id: freeText('entity_id', LIMITS.shortText).trim().optional(),
  patient_id: idSchema.optional(),
  action: freeText('Action', LIMITS.shortText).trim().optional(),
  q: freeText('Search', LIMITS.shortText).optional(),
});
const response = { 200: pageSchema(auditEventSchema) };

export const auditRoutes: Routes = (app) => {
  app.get(
    '/audit-events',
    { config, schema: { tags, summary: 'The audit log, newest first', querystring: search, response } },
    ({ store, query }) => searchAudit(store, query),
  );

  app.post(
    '/audit-events/search',
    {
      config,
      schema: {
        tags,
        summary: "The same as GET /audit-events, with no name in the address for a proxy's log to keep",
        body: search,
        response,
      },
    },
    ({ store, body }) => searchAudit(store, body),
  );

  app.get(
    '/patients/:id/viewers',
    {
      config,
      schema: {
        tags,
        summary: 'Everyone who has seen or changed a record, even a deleted one',
        params: idParams,
        response: { 200: patientViewersSchema },
      },
    },
    ({ store, params }) => viewersOf(store, params.id),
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
