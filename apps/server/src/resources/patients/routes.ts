import {
  freeText,
  LIMITS,
  pageSchema,
  patientSchema,
  rosterDeltaSchema,
  rosterEntrySchema,
} from '@dermomap/core';
import { z } from 'zod';
import { readRow } from '../charts/load';
import { idParams, pageQuery } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { rosterSince, searchPatients } from './roster';

const config = { access: 'demographics' } as const;
const tags = ['patients'];
const syncToken = z.string().max(100).optional();

const search = pageQuery({ usual: 50, most: 2000 }).extend({
  q: freeText('Search', LIMITS.shortText).optional(),
});
const found = { 200: pageSchema(rosterEntrySchema) };

export const patientRoutes: Routes = (app) => {
  app.get(
    '/patients',
    {
      config,
      schema: {
        tags,
        summary:
          'Patients by name, searched by name, chart number or birth date. Admins may list the deleted ones.',
        querystring: search.extend({ deleted: z.stringbool().optional() }),
        response: found,
      },
    },
    ({ store, query }) => searchPatients(store, query),
  );

  app.post(
    '/patients/search',
    {
      config,
      schema: {
        tags,
        summary: "The same as GET /patients, with no name in the address for a proxy's log to keep",
        body: search.extend({ deleted: z.boolean().optional() }),
        response: found,
      },
    },
    ({ store, body }) => searchPatients(store, body),
  );

  app.get(
    '/patients/:id',
    { config, schema: { tags, params: idParams, response: { 200: patientSchema } } },
    ({ store, params }) => readRow(store, 'patients', params.id),
  );

  app.get(
    '/roster',
    {
      config,
      schema: {
        tags,
        summary: 'What changed in the patient list since a sync token',
        querystring: z.object({ since: syncToken, cursor: syncToken }),
        response: { 200: rosterDeltaSchema },
      },
    },
    ({ store, query }) => rosterSince(store, query.cursor ?? query.since),
  );
};
