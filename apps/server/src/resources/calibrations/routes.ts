import {
  calibrationInput,
  calibrationSchema,
  derivedId,
  opticsKey,
  pageSchema,
  pixelsBetween,
} from '@dermomap/core';
import type { Routes } from '../../platform/http/types';

export const calibrationRoutes: Routes = (app) => {
  app.get(
    '/calibrations',
    {
      config: { access: 'view_record' },
      schema: {
        summary: "List the scales of the practice's dermatoscopes",
        response: { 200: pageSchema(calibrationSchema) },
      },
    },
    async ({ store }) => ({
      items: await store
        .select('calibrations')
        .selectAll()
        .orderBy('device_note')
        .orderBy('magnification')
        .execute(),
      next: null,
    }),
  );

  app.post(
    '/calibrations',
    {
      config: { access: 'document' },
      schema: {
        summary:
          'Calibrate a dermatoscope at one magnification and photo size, in place of any earlier calibration',
        body: calibrationInput,
        response: { 200: calibrationSchema },
      },
    },
    ({ store, body }) => {
      const { ends, length_mm, ...optics } = body;
      const { practice_id, name } = store.actor;
      const row = {
        ...optics,
        id: derivedId(`${practice_id} ${opticsKey(optics)}`),
        created_at: store.now(),
        created_by_name: name,
        pixels_per_mm: pixelsBetween(body) / length_mm,
      };
      return store.transaction(async (store) => {
        await store
          .insert('calibrations', row)
          .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
          .execute();
        await store.audit({ action: 'update', entity: 'calibration', entity_id: row.id });
        return { ...row, practice_id };
      });
    },
  );
};
