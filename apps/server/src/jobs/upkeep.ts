import type { App, Routes } from '../platform/http/types';
import { sendQueuedMail } from '../resources/notifications/news';
import type { Services } from '../platform/store/services';
import { fromNow, HOUR } from '../resources/accounts/tokens';

const MAIL_POLL_MS = 2_000;

/** Repeats a job while the server runs, never two at once, and lets the last one finish on closing. */
function repeat(app: App, ms: number, failure: string, job: () => Promise<void>): void {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch((err: unknown) => app.log.error({ err }, failure))
      .finally(() => (running = undefined));
  }, ms).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}

async function forgetExpired(services: Services): Promise<void> {
  for (const table of ['sessions', 'passes', 'rate_limits'] as const) {
    await services.db.deleteFrom(table).where('expires_at', '<=', fromNow(services)).execute();
  }
}

export const accountUpkeep: Routes = (app, services) => {
  repeat(app, HOUR, 'Expired sessions were not cleared.', () => forgetExpired(services));
  repeat(app, MAIL_POLL_MS, 'A mail was not sent, and stays queued.', () => sendQueuedMail(services));
};
