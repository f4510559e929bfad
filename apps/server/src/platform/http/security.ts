import helmet from '@fastify/helmet';
import type { Config } from '../settings/config';
import type { App } from './types';

const SELF = "'self'";

/** Nothing loads from another origin. The web app needs blob: for decrypted photos. */
export async function secureHeaders(app: App, { publicUrl }: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        workerSrc: [SELF, 'blob:'],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginEmbedderPolicy: true,
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-store',
      'permissions-policy': 'camera=(self), geolocation=(), microphone=()',
    });
  });
}
