import { idSchema, invalid, languageFor, photoIdsIn } from '@dermomap/core';
import { z } from 'zod';
import { idParams } from '../../platform/http/paging';
import type { Routes } from '../../platform/http/types';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { readChart, readRow } from '../charts/load';
import { readCompanionRecord } from '../companion/record';
import { practiceInstruments } from '../instruments/queries';
import { findPhoto } from '../media/records';
import { auditExport } from './audit';
import { visitAsText, type VisitRequest } from './documents/visitNote';
import { print } from './printing';
import { companionFiles, recordFiles, storedPhotoIds } from './recordFiles';
import { asFile, commaList } from './reply';
import { zipOf } from './zip';

const MOST_COMPARED = 12;
const COMPARED = `A comparison holds from 2 to ${MOST_COMPARED} photos.`;

const visitQuery = z.object({ scores: z.stringbool().default(true) });
const comparisonQuery = z.object({
  photo_ids: commaList
    .pipe(z.array(idSchema).min(2, COMPARED).max(MOST_COMPARED, COMPARED))
    .describe('Comma-separated.'),
  as_taken: z
    .stringbool()
    .default(false)
    .describe('Otherwise each is lined up with the first, where that is known.'),
});

async function visitRequest(store: Store, encounterId: string, scores: boolean): Promise<VisitRequest> {
  const { patient_id } = await readRow(store, 'encounters', encounterId);
  return {
    chart: await readChart(store, patient_id),
    instruments: await practiceInstruments(store),
    encounterId,
    scores,
  };
}

export const recordRoutes: Routes = (app) => {
  const config = { access: 'export' } as const;
  const about = { tags: ['exports'], params: idParams };

  app.get(
    '/encounters/:id/text',
    {
      config,
      schema: {
        ...about,
        summary: 'A whole visit as text, to paste into another record system',
        querystring: visitQuery,
        response: { 200: z.object({ text: z.string() }) },
      },
    },
    async ({ store, params: { id }, query }) => {
      const request = await visitRequest(store, id, query.scores);
      const text = visitAsText(request, { practice: await store.practice() });
      await auditExport(store, request.chart.patient.id, {
        format: 'text',
        what: 'visit',
        encounter_ids: [id],
      });
      return { text };
    },
  );

  app.get(
    '/encounters/:id/visit.pdf',
    { config, schema: { ...about, summary: 'A whole visit as a PDF', querystring: visitQuery } },
    async ({ store, params: { id }, query }, reply) => {
      const request = await visitRequest(store, id, query.scores);
      const { files, photoIds, encounter_ids } = await print(store, { kind: 'visit', ...request });
      await auditExport(
        store,
        request.chart.patient.id,
        { format: 'pdf', what: 'visit', encounter_ids },
        photoIds,
      );
      return asFile(reply, 'visit', 'pdf').send(files[0]);
    },
  );

  app.get(
    '/photos/:id/photo.jpg',
    { config, schema: { ...about, summary: 'A global photo or a close-up at full size, to keep' } },
    async ({ store, params: { id } }, reply) => {
      const photo = (await findPhoto(store, id))?.row;
      if (!photo) throw new Missing('photo', id);
      if (!photo.media_key)
        throw invalid({ field: 'id', message: 'The server does not have this photo yet.' });
      const image = await store.services.photos.read(photo.media_key, 'full');
      await auditExport(
        store,
        photo.patient_id,
        { format: 'image', what: 'photo', encounter_ids: [photo.encounter_id] },
        [id],
      );
      return asFile(reply, 'photo', 'jpg').send(image);
    },
  );

  app.get(
    '/patients/:id/comparison.jpg',
    {
      config,
      schema: {
        ...about,
        summary: 'Photos side by side as one image, with dates and no name',
        querystring: comparisonQuery,
      },
    },
    async ({ store, params: { id }, query: { photo_ids, as_taken } }, reply) => {
      const document = {
        kind: 'comparison',
        chart: await readChart(store, id),
        photoIds: photo_ids,
        as_taken,
      } as const;
      const { files, photoIds, encounter_ids } = await print(store, document, 'image');
      await auditExport(store, id, { format: 'image', what: 'comparison', encounter_ids }, photoIds);
      return asFile(reply, 'comparison', 'jpg').send(files[0]);
    },
  );

  app.get(
    '/patients/:id/record.zip',
    {
      config,
      schema: { ...about, summary: "A patient's whole record: each visit's PDF, the photos and the data" },
    },
    async ({ store, params: { id } }, reply) => {
      const chart = await readChart(store, id);
      const instruments = await practiceInstruments(store);
      await auditExport(store, id, { format: 'zip', what: 'record' }, storedPhotoIds(chart));
      return asFile(reply, 'record', 'zip').send(zipOf(recordFiles(store, chart, instruments)));
    },
  );

  app.get(
    '/companion/patients/:id/download',
    {
      config: { access: 'companion' },
      schema: {
        ...about,
        summary: 'A zip of all that a patient may see: a PDF and the photos',
        querystring: z.object({
          language: z.string().max(35).optional().describe("By default the account's."),
        }),
      },
    },
    async ({ store, account, params: { id }, query }, reply) => {
      const record = await readCompanionRecord(store, id);
      const language = languageFor([query.language, account.user.language]);
      await auditExport(store, id, { format: 'zip', what: 'record' }, [...photoIdsIn(record)]);
      return asFile(reply, 'my-record', 'zip').send(zipOf(companionFiles(store, record, language)));
    },
  );
};
