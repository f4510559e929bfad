import { companionRecord, companionRecordSchema, type CompanionRecord } from '@dermomap/core';
import { readLinkedChart } from '../charts/load';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { practiceInstruments } from '../instruments/queries';
import type { Store } from '../../platform/store/store';

/** All that the caller may see of a patient whom they are linked to. */
export async function readCompanionRecord(store: Store, patientId: string): Promise<CompanionRecord> {
  const chart = await readLinkedChart(store, patientId);
  return companionRecord(chart, await store.practice(), await practiceInstruments(store));
}

export const companionRoutes: Routes = (app) => {
  app.get(
    '/companion/patients/:id',
    {
      config: { access: 'companion' },
      schema: {
        tags: ['companion'],
        summary: 'All that a patient may see of their record',
        params: idParams,
        response: { 200: companionRecordSchema },
      },
    },
    ({ store, params }) => readCompanionRecord(store, params.id),
  );
};
