import { problemSchema } from '@dermomap/core';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../../package.json' with { type: 'json' };
import type { App } from './types';

const problem = {
  description: 'A problem',
  content: { 'application/problem+json': { schema: problemSchema } },
};

const file = { description: 'A file', content: { '*/*': { schema: z.unknown() } } };

/** Adds what every route shares: its access rule, and the problem document. */
const describeRoute: SwaggerTransform = (route) => {
  const access = route.route.config?.access;
  const { response = { 200: file }, ...rest } = route.schema ?? {};
  const schema = {
    ...rest,
    response: { ...(response as object), default: problem },
    security: access === 'public' ? [] : [{ bearer: [] }],
    'x-access': access,
  };
  return jsonSchemaTransform({ ...route, schema });
};

/** Register it before any route: the document is made from the routes' own zod schemas. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Dermomap',
        version: manifest.version,
        description: 'An account in several practices chooses one with the X-Practice-Id header.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
