import { instrumentSchema, pageSchema, revisionInput } from '@dermomap/core';
import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { approveInstrument, clinicalLeads, practiceInstruments, reviseInstrument } from './queries';

const params = z.object({
  code: z.string().regex(/^[A-Z][A-Z0-9]{0,19}$/, 'Must be an instrument code, such as SALT.'),
  version: z.string().regex(/^\d{1,6}(\.\d{1,6})?$/, 'Must be a version, such as 1 or 1.2.'),
});
const response = { 200: instrumentSchema };

export const instrumentRoutes: Routes = (app) => {
  app.get(
    '/instruments',
    {
      config: { access: 'demographics' },
      schema: {
        summary: 'List every version of every instrument',
        response: { 200: pageSchema(instrumentSchema) },
      },
    },
    async ({ store }) => ({ items: await practiceInstruments(store), next: null }),
  );

  app.get(
    '/instruments/approvers',
    {
      config: { access: 'demographics' },
      schema: {
        summary: 'Name the clinical leads, who can approve instruments',
        response: { 200: pageSchema(z.object({ name: z.string() })) },
      },
    },
    async ({ store }) => ({ items: await clinicalLeads(store), next: null }),
  );

  app.post(
    '/instruments/:code/versions/:version/approve',
    {
      config: { access: 'approve_instruments' },
      schema: { summary: "Approve an instrument's newest version for use", params, response },
    },
    ({ store, params }) => approveInstrument(store, params),
  );

  app.post(
    '/instruments/:code/versions/:version/revise',
    {
      config: { access: 'approve_instruments' },
      schema: {
        summary: 'Correct points or bands, or record a check against the paper, which makes the next version',
        params,
        body: revisionInput,
        response,
      },
    },
    ({ store, params, body }) => reviseInstrument(store, params, body),
  );
};
