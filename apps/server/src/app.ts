import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { guardRoutes } from './resources/accounts/access';
import { healthRoutes } from './platform/http/health';
import { loggerFor, type LogStream } from './platform/http/logging';
import { describeApi } from './platform/http/openapi';
import { handleError, plainProblem, sendProblem } from './platform/problems/problems';
import { secureHeaders } from './platform/http/security';
import { tlsOptions } from './platform/http/tls';
import type { App, Routes } from './platform/http/types';
import { webAppRoutes } from './platform/http/webApp';
import type { Services } from './platform/store/services';
import { ACCOUNTS } from './resources/accounts';
import { AUDIT } from './resources/audit';
import { CALIBRATIONS } from './resources/calibrations';
import { CHARTS } from './resources/charts';
import { COMPANION } from './resources/companion';
import { EXPORTS } from './resources/exports';
import { IMPORTS } from './resources/imports';
import { INSTRUMENTS } from './resources/instruments';
import { INVITATIONS } from './resources/invitations';
import { JOINING } from './resources/joining';
import { MEDIA } from './resources/media';
import { PATIENTS } from './resources/patients';
import { speakProtocol } from './resources/protocol';
import { PRACTICES } from './resources/practices';
import { UPKEEP } from './resources/upkeep';

const ROUTES: Routes[] = [
  ...ACCOUNTS,
  ...AUDIT,
  ...CALIBRATIONS,
  ...CHARTS,
  ...COMPANION,
  ...EXPORTS,
  ...IMPORTS,
  ...INSTRUMENTS,
  ...INVITATIONS,
  ...JOINING,
  ...MEDIA,
  ...PATIENTS,
  ...PRACTICES,
  ...UPKEEP,
  healthRoutes,
  webAppRoutes,
];

/** Room for a score with four full tracings. Uploads have their own limit. */
const BODY_LIMIT = 1024 * 1024;

/** An action such as sign has no required field, so its body may be left out, whatever the content type says. */
function acceptJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}

/** The whole HTTP interface, not yet listening. */
export async function buildApp(services: Services, logStream?: LogStream): Promise<App> {
  const app = Fastify({
    ...tlsOptions(services.config),
    logger: loggerFor(services.config, logStream),
    bodyLimit: BODY_LIMIT,
    trustProxy: services.config.trustProxy,
    // Long enough for the largest photo on a slow connection.
    requestTimeout: 15 * 60_000,
    // A HEAD would run the handler, and so audit a view or an export that never happened.
    exposeHeadRoutes: false,
    // Given here, they spare the start from loading Fastify's own compilers, whose types they do not fit.
    schemaController: {
      compilersFactory: {
        buildValidator: () => validatorCompiler,
        buildSerializer: () => serializerCompiler,
      } as never,
    },
    frameworkErrors: (error, request, reply) => void sendProblem(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  app.setErrorHandler(handleError);
  acceptJson(app);
  await secureHeaders(app, services.config);
  await speakProtocol(app, services);
  guardRoutes(app, services);
  app.setNotFoundHandler((request, reply) => sendProblem(plainProblem(404), request, reply));
  await describeApi(app);

  for (const routes of ROUTES) app.register(async (scope: App) => routes(scope, services));
  return app;
}
