import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { HttpProblem, plainProblem } from '../problems/problems';
import type { Routes } from './types';

const hidden = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Expo puts a hash of the content in these files' names. */
const FINGERPRINTED = /^(_expo\/static|assets)\//;

export const webAppRoutes: Routes = async (app, { config: { webRoot } }) => {
  await app.register(staticFiles, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));

  // The service worker's scope is /app/, which /app itself lies outside.
  app.get('/app', hidden, (request, reply) => reply.redirect(request.url.replace('/app', '/app/')));

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    if (/\.\w+$/.test(path)) {
      if (path.includes('..') || !existsSync(join(webRoot, path))) throw plainProblem(404);
      const caching = FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', caching).sendFile(path);
    }
    if (!existsSync(join(webRoot, 'index.html'))) {
      throw new HttpProblem(404, 'not_found', 'The web app is not built yet. Run "npm run build:web".');
    }
    return reply.header('cache-control', 'no-cache').sendFile('index.html');
  });
};
