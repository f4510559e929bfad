import {
  angleCodeSchema,
  ANGLES,
  CHART_TABLES,
  chartSchema,
  idSchema,
  pageSchema,
  KINDS,
  type ChartTable,
} from '@dermomap/core';
import { z } from 'zod';
import { beyond, idParams, pageOf, pageQuery } from '../../platform/http/paging';
import type { App, Routes } from '../../platform/http/types';
import { readChart, readRow } from './load';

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
    ({ store, params }) => readRow(store, table, params.id),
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
      return pageOf(
        await rows
          .selectAll()
          .limit(limit + 1)
          .execute(),
        limit,
      );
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
      const unchanged =
        revision !== undefined &&
        (await store
          .select('patients')
          .select('id')
          .where((row) => row.and({ id, revision }))
          .where('deleted_at', 'is', null)
          .executeTakeFirst());
      return unchanged ? reply.status(204).send(undefined) : readChart(store, id);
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
