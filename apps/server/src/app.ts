import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { auditRoutes } from './audit/routes';
import { accountRoutes } from './auth/accountRoutes';
import { signInRoutes } from './auth/signInRoutes';
import { accountUpkeep } from './auth/upkeep';
import { readRoutes } from './charts/readRoutes';
import { writeRoutes } from './charts/writeRoutes';
import { companionRoutes } from './companion/routes';
import { guardRoutes } from './http/access';
import { healthRoutes } from './http/health';
import { loggerFor, type LogStream } from './http/logging';
import { describeApi } from './http/openapi';
import { handleError, plainProblem, sendProblem } from './http/problems';
import { secureHeaders } from './http/security';
import type { App, Routes } from './http/types';
import { webAppRoutes } from './http/webApp';
import { instrumentRoutes } from './instruments/routes';
import { acceptanceRoutes } from './invitations/acceptanceRoutes';
import { companionLinkRoutes } from './invitations/companionLinkRoutes';
import { mediaRoutes } from './media/routes';
import { membershipRoutes } from './memberships/routes';
import { practiceRoutes } from './practices/routes';
import { reportRoutes } from './reports/routes';
import { patientRoutes } from './patients/routes';
import type { Services } from './services';

const ROUTES: Routes[] = [
  // One line for each area.
  accountRoutes,
  signInRoutes,
  practiceRoutes,
  membershipRoutes,
  companionLinkRoutes,
  acceptanceRoutes,
  accountUpkeep,
  auditRoutes,
  companionRoutes,
  patientRoutes,
  readRoutes,
  writeRoutes,
  healthRoutes,
  instrumentRoutes,
  mediaRoutes,
  reportRoutes,
  webAppRoutes,
];

/** Room for the longest notes twice over, even with every character escaped. Uploads have their own limit. */
const BODY_LIMIT = 256 * 1024;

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
  guardRoutes(app, services);
  app.setNotFoundHandler((request, reply) => sendProblem(plainProblem(404), request, reply));
  await describeApi(app);

  for (const routes of ROUTES) app.register(async (scope: App) => routes(scope, services));
  return app;
}
