import { restoreReportSchema, upkeepSchema } from '@dermomap/core';
import { z } from 'zod';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { plainProblem } from '../../platform/problems/problems';
import { markLost } from '../media/accept';
import { restoreReport } from './restoreReport';
import { upkeepOf } from './status';

const config = { access: 'administer' } as const;
const tags = ['upkeep'];

export const upkeepRoutes: Routes = (app, services) => {
  app.get(
    '/upkeep',
    {
      config,
      schema: { tags, summary: 'Backups, disk space and the last restore', response: { 200: upkeepSchema } },
    },
    () => upkeepOf(services),
  );

  app.get(
    '/upkeep/restore',
    {
      config,
      schema: {
        tags,
        summary: 'What came back since the last restore, and what is left to do',
        response: { 200: restoreReportSchema },
      },
    },
    async ({ store }) => {
      const restore = await services.db.selectFrom('restores').selectAll().executeTakeFirst();
      if (!restore) throw plainProblem(404);
      return restoreReport(store, restore);
    },
  );

  app.post(
    '/upkeep/photos/:id/lost',
    {
      config,
      schema: {
        tags,
        summary: "Stop waiting for a photo's file",
        description: 'The photo becomes `failed`, and is still stored if its file arrives after all.',
        params: idParams,
        response: { 204: z.undefined() },
      },
    },
    async ({ store, params }, reply) => {
      await markLost(store, params.id);
      return reply.status(204).send(undefined);
    },
  );
};
