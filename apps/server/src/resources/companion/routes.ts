import {
  companionRecordSchema,
  followUpSchema,
  openedBySchema,
  openingSchema,
  pageSchema,
} from '@dermomap/core';
import { z } from 'zod';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { auditReading } from '../../platform/store/reading';
import { readRow } from '../charts/load';
import { followUpsOf } from './followUps';
import { noteOpenings, readCompanionRecord } from './record';

const tags = ['companion'];

export const companionRoutes: Routes = (app) => {
  app.get(
    '/companion/patients/:id',
    {
      config: { access: 'companion' },
      schema: {
        tags,
        summary: 'All that a patient may see of their record',
        params: idParams,
        response: { 200: companionRecordSchema },
      },
    },
    async ({ store, params }) => {
      const record = await readCompanionRecord(store, params.id);
      await auditReading(store, params.id);
      return record;
    },
  );

  app.post(
    '/companion/patients/:id/openings',
    {
      config: { access: 'companion' },
      schema: {
        tags,
        summary: 'Note that releases or replies were opened',
        params: idParams,
        body: z.object({ openings: z.array(openingSchema).max(200) }),
      },
    },
    async ({ store, params, body }, reply) => {
      await noteOpenings(store, params.id, body.openings);
      return reply.status(204).send();
    },
  );

  app.get(
    '/patients/:id/openings',
    {
      config: { access: 'view_record' },
      schema: {
        tags,
        summary: "Who has opened a patient's releases and replies, earliest first",
        params: idParams,
        response: { 200: pageSchema(openedBySchema) },
      },
    },
    async ({ store, params }) => {
      const patient = await readRow(store, 'patients', params.id);
      const items = await store
        .select('openings')
        .innerJoin('users', 'users.id', 'openings.user_id')
        .select(['openings.id', 'shared_at', 'opened_at', 'name'])
        .where('patient_id', '=', patient.id)
        .orderBy('opened_at')
        .execute();
      return { items, next: null };
    },
  );

  app.get(
    '/follow-ups',
    {
      config: { access: 'view_record' },
      schema: {
        tags,
        summary: 'The patients whose home photos are overdue, or whose retake is still open',
        response: { 200: pageSchema(followUpSchema) },
      },
    },
    async ({ store }) => ({ items: await followUpsOf(store), next: null }),
  );
};
