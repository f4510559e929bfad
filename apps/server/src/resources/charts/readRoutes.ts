import {
  angleCodeSchema,
  ANGLES,
  CHART_TABLES,
  chartChangesSchema,
  chartSchema,
  idSchema,
  pageSchema,
  KINDS,
  type ChartTable,
} from '@dermomap/core';
import { z } from 'zod';
import { beyond, idParams, pageOf, pageQuery } from '../../platform/http/paging';
import type { App, Routes } from '../../platform/http/types';
import { HttpProblem } from '../../platform/problems/problems';
import { auditReading } from '../../platform/store/reading';
import { liveChart, loadChanges, loadPatient, readChart, readRow } from './load';

const config = { access: 'view_record' } as const;

const listQuery = pageQuery({ usual: 100, most: 1000 }).extend({
  patient_id: idSchema.optional(),
  encounter_id: idSchema.optional(),
});

function resourceRoutes(app: App, name: ChartTable): void {
  const path = `/${name.replaceAll('_', '-')}`;
  const tags = [path.slice(1)];
  const record: z.ZodObject = KINDS[name].schema;
  // Kysely cannot type a query on a union of tables. This one has every column that is named here.
  const table = name as 'addenda';
  const querystring = (
    'encounter_id' in record.shape ? listQuery : listQuery.omit({ encounter_id: true })
  ) as typeof listQuery;

  app.get(
    `${path}/:id`,
    { config, schema: { tags, params: idParams, response: { 200: record } } },
    async ({ store, params }) => {
      const row = await readRow(store, table, params.id);
      await auditReading(store, row.patient_id);
      return row;
    },
  );

  app.get(
    path,
    {
      config,
      schema: {
        tags,
        summary: 'Oldest first for a patient or an encounter; otherwise by id',
        querystring,
        response: { 200: pageSchema(record) },
      },
    },
    async ({ store, query: { patient_id, encounter_id, cursor, limit } }) => {
      const deleted = store.select('patients').select('id').where('deleted_at', 'is not', null);
      let rows = store.select(table).where('patient_id', 'not in', deleted);
      if (patient_id) rows = rows.where('patient_id', '=', (await readRow(store, 'patients', patient_id)).id);
      if (encounter_id) {
        rows = rows.where('encounter_id', '=', (await readRow(store, 'encounters', encounter_id)).id);
      }
      const order = (patient_id ?? encounter_id) ? (['created_at', 'id'] as const) : (['id'] as const);
      if (cursor) {
        const last = store.select(table).select(order).where('id', '=', cursor);
        rows = rows.where(beyond('>', await last.executeTakeFirst()));
      }
      for (const column of order) rows = rows.orderBy(column);
      const page = pageOf(
        await rows
          .selectAll()
          .limit(limit + 1)
          .execute(),
        limit,
      );
      for (const id of new Set(page.items.map((row) => row.patient_id))) await auditReading(store, id);
      return page;
    },
  );
}

const angleSchema = z.object({
  code: angleCodeSchema,
  label: z.string(),
  everyday: z.string(),
  sort: z.int(),
});

export const readRoutes: Routes = (app) => {
  for (const table of CHART_TABLES) resourceRoutes(app, table);

  app.get(
    '/patients/:id/chart',
    {
      config,
      schema: {
        tags: ['patients'],
        summary: "A patient's whole record, or 204 when it is still at the given revision",
        params: idParams,
        querystring: z.object({ revision: z.coerce.number().int().min(0).optional() }),
        response: { 200: chartSchema, 204: z.undefined() },
      },
    },
    async ({ store, params: { id }, query: { revision } }, reply) => {
      const head = liveChart(id, await loadPatient(store, id));
      await auditReading(store, id);
      return head.revision === revision ? reply.status(204).send(undefined) : readChart(store, id);
    },
  );

  app.get(
    '/patients/:id/chart/changes',
    {
      config,
      schema: {
        tags: ['patients'],
        summary: 'The rows changed and removed since a revision of the chart, or 204 when there are none',
        params: idParams,
        querystring: z.object({ since: z.coerce.number().int().min(0) }),
        response: { 200: chartChangesSchema, 204: z.undefined() },
      },
    },
    async ({ store: outer, params: { id }, query: { since } }, reply) => {
      const changes = await outer.snapshot(async (store) => {
        const head = liveChart(id, await loadPatient(store, id));
        if (since > head.revision)
          throw new HttpProblem(409, 'revision_unknown', 'The chart has no such revision. Fetch it whole.');
        return since < head.revision ? loadChanges(store, head, since) : undefined;
      });
      await auditReading(outer, id);
      return changes ?? reply.status(204).send(undefined);
    },
  );

  app.get(
    '/angles',
    {
      config: { access: 'account' },
      schema: { summary: 'The six standard angles', response: { 200: pageSchema(angleSchema) } },
    },
    () => ({ items: Object.values(ANGLES), next: null }),
  );
};
