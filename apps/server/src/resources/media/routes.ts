import { idSchema, LIMITS } from '@dermomap/core';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { Missing } from '../../platform/problems/problems';
import type { Routes } from '../../platform/http/types';
import { acceptUpload, storedPhotoSchema } from './accept';
import { withUpload } from './receive';
import type { PhotoRecord } from './records';
import { viewPhoto, viewSchema } from './view';

const uploadSchema = (limit: number) => ({
  tags: ['media'],
  summary: "Send a photo's bytes",
  description: `A multipart form: \`photo_id\`, then a \`file\` of at most ${limit / 2 ** 20} MB that matches that record's \`sha256\`. Safe to repeat.`,
  consumes: ['multipart/form-data'],
  response: { 200: storedPhotoSchema },
});

export const mediaRoutes: Routes = async (app) => {
  await app.register(multipart);

  app.post('/media', { config: { access: 'document' }, schema: uploadSchema(LIMITS.photoBytes) }, (request) =>
    withUpload(request, LIMITS.photoBytes, (upload) => acceptUpload(request.store, upload)),
  );

  app.post(
    '/companion/patients/:patient_id/submissions/:id/media',
    {
      config: { access: 'companion' },
      schema: {
        ...uploadSchema(LIMITS.homePhotoBytes),
        params: z.object({ patient_id: idSchema, id: idSchema }),
      },
    },
    (request) => {
      const { store, params } = request;
      if (!store.actor.companion_of.includes(params.patient_id))
        throw new Missing('patient', params.patient_id);
      // The clinic may have refiled the photo to a sibling since the set was sent.
      const isOwn = ({ table, row }: PhotoRecord) =>
        table === 'global_photos' &&
        row.origin === 'patient' &&
        store.actor.companion_of.includes(row.patient_id);
      return withUpload(request, LIMITS.homePhotoBytes, (upload) => acceptUpload(store, upload, isOwn));
    },
  );

  app.get(
    '/media/:key',
    {
      config: { access: ['view_record', 'companion'] },
      schema: {
        tags: ['media'],
        summary: 'Fetch a photo as an upright JPEG with no metadata',
        params: z.object({ key: z.string() }),
        querystring: viewSchema,
      },
    },
    async ({ store, params, query }, reply) => {
      const image = await viewPhoto(store, params.key, query);
      return reply.type('image/jpeg').send(image);
    },
  );
};
