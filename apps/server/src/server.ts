import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import { SetupError } from './platform/settings/config';
import { codeOf } from './platform/db/errors';
import type { App } from './platform/http/types';
import { scheduleJobs } from './jobs';
import type { Services } from './platform/store/services';

const GRACE_MS = 20_000;

export interface RunningServer {
  app: App;
  /** Takes no new requests, lets those under way finish, and closes the database. */
  stop(): Promise<void>;
}

/** Listens until it is stopped, or the process gets SIGINT or SIGTERM. */
export async function startServer(services: Services): Promise<RunningServer> {
  const { config, db } = services;
  const app = await buildApp(services);
  await scheduleJobs(app, services);

  let stopped: Promise<void> | undefined;
  async function drain(): Promise<void> {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    const idle = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(idle);
    clearTimeout(deadline);
    await services.photos.settled();
    await db.destroy();
  }
  const stop = (): Promise<void> => (stopped ??= drain());

  await app.ready();
  try {
    await app.listen({ port: config.port, host: config.host });
  } catch (error) {
    await stop();
    const reason = codeOf(error) === 'EADDRINUSE' ? 'it is in use' : codeOf(error);
    throw new SetupError(
      `Cannot listen on ${config.host} port ${config.port}: ${reason}. Check PORT and HOST.`,
    );
  }
  // PORT=0 leaves the choice to the system.
  config.publicUrl = config.publicUrl.replace(/:0$/, `:${(app.server.address() as AddressInfo).port}`);
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return { app, stop };
}
