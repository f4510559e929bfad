import {
  demand,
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

export const patientRoutes: Routes = (app) => {
  app.get(
    '/patients',
    {
      config,
      schema: {
        tags,
        summary: 'Patients by name, searched by name or chart number. Admins may list the deleted ones.',
        querystring: pageQuery({ usual: 50, most: 2000 }).extend({
          q: freeText('Search', LIMITS.shortText).optional(),
          deleted: z.stringbool().optional(),
        }),
        response: { 200: pageSchema(rosterEntrySchema) },
      },
    },
    ({ store, query }) => {
      if (query.deleted) demand(store.actor, 'administer');
      return searchPatients(store, query);
    },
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
