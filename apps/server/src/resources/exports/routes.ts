import { setImmediate } from 'node:timers/promises';
import {
  chartTrends,
  idSchema,
  invalid,
  LIMITS,
  photoIdsIn,
  type Chart,
  type Instrument,
} from '@dermomap/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { loadChart, missing, readChart } from '../charts/load';
import { readCompanionRecord } from '../companion/routes';
import type { Routes } from '../../platform/http/types';
import { practiceInstruments } from '../instruments/queries';
import type { Store } from '../../platform/store/store';
import type { ScoreReport } from './pdf/scoreReport';

// The renderers are imported on first use: pdfkit and its fonts would slow the server's start.

const TOO_MANY = `A report can hold at most ${LIMITS.reportVisits} visits.`;
const params = z.object({ id: idSchema });
const commaList = z.string().transform((list) => list.split(','));
const reportQuery = z.object({
  encounter_ids: commaList
    .pipe(z.array(idSchema).max(LIMITS.reportVisits, TOO_MANY))
    .optional()
    .describe('Comma-separated. By default, every signed visit with a score.'),
  instruments: commaList.optional().describe('Comma-separated codes. By default, all.'),
});

function sectionsOf(
  chart: Chart,
  instruments: readonly Instrument[],
  { encounter_ids: ids, instruments: codes }: z.output<typeof reportQuery>,
): ScoreReport['sections'] {
  const stray = ids?.find((id) => !chart.encounters.some((encounter) => encounter.id === id));
  if (stray) throw missing({ table: 'encounters', id: stray });
  const unknown = codes?.find((code) => !instruments.some((instrument) => instrument.code === code));
  if (unknown !== undefined) {
    throw invalid({
      field: 'instruments',
      message: `This practice has no instrument "${unknown.slice(0, 20)}".`,
    });
  }
  return chartTrends(chart, instruments)
    .filter(({ definition }) => codes?.includes(definition.code) ?? true)
    .map((trend) => ({
      trend,
      chosen: trend.points.filter(({ visit }) => ids?.includes(visit.id) ?? visit.state === 'signed'),
    }))
    .filter(({ chosen }) => chosen.length > 0);
}

/** One chart at a time, so that a large practice neither fills memory nor holds up other requests. */
async function* scoredCharts(store: Store): AsyncGenerator<Chart> {
  const scored = await store
    .select('patients')
    .select('id')
    .where(({ eb, or }) =>
      or([
        eb('id', 'in', store.select('score_entries').select('patient_id')),
        eb('id', 'in', store.select('baselines').select('patient_id')),
      ]),
    )
    .orderBy('search_text')
    .execute();
  for (const { id } of scored) {
    const chart = await loadChart(store, id);
    if (chart?.patient.deleted_at === null) yield chart;
    await setImmediate();
  }
}

const TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

/** The file's name holds no patient data: download folders and histories are not private. */
function asFile(reply: FastifyReply, name: string, format: keyof typeof TYPES): FastifyReply {
  return reply.type(TYPES[format]).header('content-disposition', `attachment; filename="${name}.${format}"`);
}

function auditPatientExport(store: Store, id: string, detail: Record<string, unknown>): Promise<void> {
  return store.audit({
    action: 'export',
    entity: 'patient',
    entity_id: id,
    detail: { patient_id: id, ...detail },
  });
}

export const reportRoutes: Routes = (app, { photos }) => {
  const config = { access: 'export' } as const;

  app.get(
    '/patients/:id/report.pdf',
    { config, schema: { summary: "A PDF report of a patient's scores", params, querystring: reportQuery } },
    async ({ store, params: { id }, query }, reply) => {
      const chart = await readChart(store, id);
      const instruments = await practiceInstruments(store);
      const sections = sectionsOf(chart, instruments, query);
      const encounter_ids = [
        ...new Set(sections.flatMap(({ chosen }) => chosen.map(({ visit }) => visit.id))),
      ];
      if (encounter_ids.length === 0 || encounter_ids.length > LIMITS.reportVisits) {
        const message = encounter_ids.length === 0 ? 'Choose at least one visit that has a score.' : TOO_MANY;
        throw invalid({ field: 'encounter_ids', message });
      }
      const { renderScoreReport } = await import('./pdf/scoreReport');
      const about = { practice: await store.practice(), author: store.actor.name, now: store.now() };
      const pdf = await renderScoreReport({ chart, instruments, sections, ...about }, photos);
      await auditPatientExport(store, id, { format: 'pdf', encounter_ids });
      return asFile(reply, 'score-report', 'pdf').send(pdf);
    },
  );

  app.get(
    '/patients/:id/scores.csv',
    { config, schema: { summary: "A CSV of a patient's scores with their items", params } },
    async ({ store, params: { id } }, reply) => {
      const chart = await readChart(store, id);
      const instruments = await practiceInstruments(store);
      const { scoresCsv } = await import('./csv');
      await auditPatientExport(store, id, { format: 'csv' });
      return asFile(reply, 'scores', 'csv').send(scoresCsv([chart], instruments));
    },
  );

  app.get(
    '/scores.csv',
    { config, schema: { summary: "A CSV of the whole practice's scores with their items" } },
    async ({ store }, reply) => {
      const instruments = await practiceInstruments(store);
      const { scoresCsv } = await import('./csv');
      const entity_id = store.actor.practice_id;
      await store.audit({ action: 'export', entity: 'practice', entity_id, detail: { format: 'csv' } });
      return asFile(reply, 'practice-scores', 'csv').send(scoresCsv(scoredCharts(store), instruments));
    },
  );

  app.get(
    '/companion/patients/:id/download',
    {
      config: { access: 'companion' },
      schema: { summary: 'A zip of all that a patient may see: a PDF and the photos', params },
    },
    async ({ store, params: { id } }, reply) => {
      const record = await readCompanionRecord(store, id);
      const [{ renderPatientRecord }, { recordArchive }] = await Promise.all([
        import('./pdf/patientRecord'),
        import('./archive'),
      ]);
      const pdf = await renderPatientRecord(record, photos, store.now());
      await auditPatientExport(store, id, { format: 'zip', photos: photoIdsIn(record).size });
      return asFile(reply, 'my-record', 'zip').send(recordArchive(record, pdf, photos));
    },
  );
};
