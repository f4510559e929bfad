import { freeText, idSchema, invalid, LIMITS } from '@dermomap/core';
import { z } from 'zod';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import type { Store } from '../../platform/store/store';
import { missing, readChart } from '../charts/load';
import { practiceInstruments } from '../instruments/queries';
import { auditExport } from './audit';
import { TOO_MANY_VISITS } from './documents/choices';
import { print } from './printing';
import { asFile, commaList } from './reply';

/** A summary can chart more visits than a full report can hold. */
const visitIds = z.array(idSchema).max(20 * LIMITS.reportVisits, TOO_MANY_VISITS);
const reportBody = z.object({
  layout: z.enum(['full', 'summary'], 'Layout must be full or summary.').default('full'),
  encounter_ids: visitIds.optional().describe('By default, every signed visit.'),
  instruments: z
    .array(z.string())
    .max(50)
    .optional()
    .describe('Codes. By default all or, for a summary, those last scored.'),
  as_taken: z.boolean().default(false).describe('Leaves photo pairs as they were taken, not lined up.'),
  tracings: z.boolean().default(true),
  statement: freeText('Statement', LIMITS.statement)
    .trim()
    .optional()
    .describe('Printed over your name, and not stored.'),
});
const reportQuery = reportBody.extend({
  encounter_ids: commaList
    .pipe(visitIds)
    .optional()
    .describe('Comma-separated. By default, every signed visit.'),
  instruments: commaList.optional().describe('Comma-separated codes.'),
  as_taken: z.stringbool().default(false),
  tracings: z.stringbool().default(true),
});

async function makeReport(
  store: Store,
  id: string,
  asked: z.output<typeof reportBody>,
  format: 'pdf' | 'preview',
): Promise<Buffer[]> {
  const { layout, instruments: codes, ...choices } = asked;
  if (layout === 'full' && (choices.encounter_ids?.length ?? 0) > LIMITS.reportVisits)
    throw invalid({ field: 'encounter_ids', message: TOO_MANY_VISITS });
  const chart = await readChart(store, id);
  const instruments = await practiceInstruments(store);
  const stray = choices.encounter_ids?.find(
    (wanted) => !chart.encounters.some((encounter) => encounter.id === wanted),
  );
  if (stray) throw missing({ table: 'encounters', id: stray });
  const unknown = codes?.find((code) => !instruments.some((instrument) => instrument.code === code));
  if (unknown !== undefined)
    throw invalid({
      field: 'instruments',
      message: `This practice has no instrument "${unknown.slice(0, 20)}".`,
    });

  const kind = layout === 'summary' ? layout : 'report';
  const { files, photoIds, encounter_ids } = await print(
    store,
    { kind, chart, instruments, codes, ...choices },
    format,
  );
  await auditExport(store, id, { format, what: kind, encounter_ids }, photoIds);
  return files;
}

export const reportRoutes: Routes = (app) => {
  const config = { access: 'export' } as const;
  const about = { tags: ['exports'], params: idParams };
  const nameOf = (layout: string): string => (layout === 'summary' ? 'score-summary' : 'score-report');

  app.get(
    '/patients/:id/report.pdf',
    {
      config,
      schema: {
        ...about,
        summary: "A PDF of a patient's scores: in full, or on one page",
        querystring: reportQuery,
      },
    },
    async ({ store, params, query }, reply) => {
      const [pdf] = await makeReport(store, params.id, query, 'pdf');
      return asFile(reply, nameOf(query.layout), 'pdf').send(pdf);
    },
  );

  app.post(
    '/patients/:id/report.pdf',
    {
      config,
      schema: { ...about, summary: 'The same, keeping a statement out of the address', body: reportBody },
    },
    async ({ store, params, body }, reply) => {
      const [pdf] = await makeReport(store, params.id, body, 'pdf');
      return asFile(reply, nameOf(body.layout), 'pdf').send(pdf);
    },
  );

  app.post(
    '/patients/:id/report-pages',
    {
      config,
      schema: {
        ...about,
        summary: "That PDF's pages as JPEGs, to look at before saving",
        body: reportBody,
        response: { 200: z.object({ pages: z.array(z.string().describe('Base64.')) }) },
      },
    },
    async ({ store, params, body }) => ({
      pages: (await makeReport(store, params.id, body, 'preview')).map((page) => page.toString('base64')),
    }),
  );
};
