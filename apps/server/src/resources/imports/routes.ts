import {
  importChoicesSchema,
  importOutcomeSchema,
  importPreviewSchema,
  invalid,
  LIMITS,
  patientInput,
  SPREADSHEET_TYPES,
} from '@dermomap/core';
import { z } from 'zod';
import { plainProblem } from '../../platform/problems/problems';
import type { Routes } from '../../platform/http/types';
import { offThread } from '../../platform/workers';
import { addPatients } from './add';
import type { PatientList, previewAsJson } from './preview';

const config = { access: 'demographics' } as const;
const tags = ['patients'];
const READING_MS = 60_000;

const read = offThread<{ previewAsJson: typeof previewAsJson }>(
  new URL('./import.worker.js', import.meta.url),
);

type Upload = Pick<PatientList, 'format' | 'bytes'>;

export const importRoutes: Routes = (app) => {
  for (const [format, type] of Object.entries(SPREADSHEET_TYPES)) {
    app.addContentTypeParser(type, { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, { format, bytes }),
    );
  }

  app.post(
    '/patient-imports/preview',
    {
      config,
      bodyLimit: LIMITS.importBytes,
      schema: {
        tags,
        summary: 'The patients in a CSV or xlsx file, whose bytes are the body. Nothing is stored.',
        consumes: Object.values(SPREADSHEET_TYPES),
        querystring: importChoicesSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ store, body, query: choices }, reply) => {
      const { format, bytes } = body as Upload;
      if (!Buffer.isBuffer(bytes)) throw plainProblem(415);
      const held = await store.select('patients').select('chart_no_key').execute();
      const taken = held.flatMap((row) => row.chart_no_key ?? []);
      const list = { format, bytes, choices, taken, today: store.now().slice(0, 10) };
      const outcome = await read('previewAsJson', list, AbortSignal.timeout(READING_MS));
      if ('unreadable' in outcome) throw invalid({ field: 'file', message: outcome.unreadable });
      // Fastify sends text with a content type as it is, which the response schema's type cannot say.
      return reply.type('application/json').send(outcome.json as never);
    },
  );

  app.post(
    '/patient-imports',
    {
      config,
      schema: {
        tags,
        summary: 'Adds patients. One whose chart number is already in the practice is skipped.',
        body: z.object({
          items: z
            .array(patientInput)
            .max(LIMITS.importBatch, `Send at most ${LIMITS.importBatch} patients at once.`),
        }),
        response: { 200: importOutcomeSchema },
      },
    },
    ({ store, body }) => addPatients(store, body.items),
  );
};
