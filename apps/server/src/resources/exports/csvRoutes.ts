import { setImmediate } from 'node:timers/promises';
import type { Chart, ChartTable } from '@dermomap/core';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import type { Store } from '../../platform/store/store';
import { loadChart, readChart } from '../charts/load';
import { practiceInstruments } from '../instruments/queries';
import { auditExport, auditPracticeExport, type Export } from './audit';
import { csvOf, SHEETS } from './csv';
import { asFile } from './reply';

/** One chart at a time, so that a large practice neither fills memory nor holds up other requests. */
async function* chartsWith(store: Store, tables: readonly ChartTable[], made: Export): AsyncGenerator<Chart> {
  const patients = await store
    .select('patients')
    .select('id')
    .where(({ eb, or }) =>
      or(tables.map((table) => eb('id', 'in', store.select(table).select('patient_id')))),
    )
    .orderBy('search_text')
    .execute();
  for (const { id } of patients) {
    const chart = await loadChart(store, id);
    await setImmediate();
    if (chart?.patient.deleted_at !== null) continue;
    await auditExport(store, id, { ...made, practice_wide: true });
    yield chart;
  }
}

export const csvRoutes: Routes = (app) => {
  const config = { access: 'export' } as const;
  const tags = ['exports'];

  for (const what of ['scores', 'densities'] as const) {
    const [sheet, made] = [SHEETS[what], { format: 'csv', what } as const];

    app.get(
      `/patients/:id/${what}.csv`,
      { config, schema: { tags, summary: `A CSV of a patient's ${what}`, params: idParams } },
      async ({ store, params: { id } }, reply) => {
        const chart = await readChart(store, id);
        const instruments = await practiceInstruments(store);
        await auditExport(store, id, made);
        return asFile(reply, what, 'csv').send(csvOf(sheet, [chart], instruments));
      },
    );

    app.get(
      `/${what}.csv`,
      { config, schema: { tags, summary: `A CSV of the whole practice's ${what}` } },
      async ({ store }, reply) => {
        const instruments = await practiceInstruments(store);
        await auditPracticeExport(store, made);
        return asFile(reply, `practice-${what}`, 'csv').send(
          csvOf(sheet, chartsWith(store, sheet.tables, made), instruments),
        );
      },
    );
  }
};
