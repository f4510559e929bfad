import type { App } from '../platform/http/types';
import type { Services } from '../platform/store/services';
import { Store } from '../platform/store/store';
import { removeDiscardedFiles } from '../resources/charts/discardedFiles';
import { daysAgo, purgeDuePatients } from './purge';

const EVERY_MS = 3_600_000;
/** How long a device may stay offline after a lost reply and still have its replay recognised. */
const IDEMPOTENCY_DAYS = 180;

/** Purges what is due in every practice. A failure in one is reported, and does not hold up the others. */
export async function keepHouse(services: Services, report: (error: unknown) => void): Promise<void> {
  for (const { id } of await services.db.selectFrom('practices').select('id').execute()) {
    const store = Store.forServer(services, id);
    await purgeDuePatients(store).catch(report);
    await removeDiscardedFiles(store).catch(report);
    await store
      .delete('idempotency_keys')
      .where('created_at', '<', daysAgo(store, IDEMPOTENCY_DAYS))
      .execute();
  }
}

/** Runs once the server listens and then hourly, on every server. Closing waits for a round that is under way. */
export function scheduleHousekeeping(app: App, services: Services): void {
  const report = (err: unknown): void =>
    app.log.error({ err }, 'Housekeeping failed. It runs again in an hour.');
  let round = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  function run(): void {
    round = round.then(() => keepHouse(services, report)).catch(report);
  }
  app.addHook('onListen', async () => {
    run();
    timer = setInterval(run, EVERY_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await round;
  });
}
