import { readFileSync } from 'node:fs';
import { createSecureContext, type Server } from 'node:tls';
import { blame, type Config } from '../settings/config';
import type { App } from './types';

type TlsFiles = NonNullable<Config['tls']>;

/** Throws unless both files can be read and belong together. */
function readCertificate({ certFile, keyFile }: TlsFiles): { cert: string; key: string } {
  const pair = { cert: readFileSync(certFile, 'utf8'), key: readFileSync(keyFile, 'utf8') };
  createSecureContext(pair);
  return pair;
}

/** Fastify's options for HTTPS, or none. */
export function tlsOptions({ tls }: Config): object {
  try {
    return tls ? { https: readCertificate(tls) } : {};
  } catch (error) {
    return blame('The certificate at TLS_CERT_FILE and TLS_KEY_FILE')(error as Error);
  }
}

/** Each call takes up the files if they have changed. While a renewal is half written it throws, and the old pair stays. */
export function certificateRenewer(app: App, tls: TlsFiles): () => void {
  let inUse: string | undefined;
  return () => {
    const pair = readCertificate(tls);
    if (pair.cert !== inUse) (app.server as unknown as Server).setSecureContext(pair);
    inUse = pair.cert;
  };
}
