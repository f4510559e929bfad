import { removeSafetyCopies } from '../platform/db/safetyCopy';
import type { Services } from '../platform/store/services';
import { Store } from '../platform/store/store';
import { removeDiscardedFiles } from '../resources/charts/discardedFiles';
import { purgeDuePatients } from './purge';
import type { JobContext } from './scheduling/schedule';
import { daysBefore, type TrustedTime } from './scheduling/trustedTime';

/** How long a device may stay offline after a lost reply and still have its replay recognised. */
const IDEMPOTENCY_DAYS = 180;
const SAFETY_COPY_DAYS = 30;

/** Removes what has had its time. A failure in one practice is logged, and does not hold up the others. */
export async function keepHouse(
  services: Services,
  time: TrustedTime,
  log: JobContext['log'],
): Promise<void> {
  const { db, config } = services;
  const report = (err: unknown): void => log.error({ err }, 'A purge failed. It runs again in an hour.');
  for (const { id } of await db.selectFrom('practices').select('id').execute()) {
    const store = Store.forServer(services, id);
    await purgeDuePatients(store, time, log).catch(report);
    await removeDiscardedFiles(store).catch(report);
  }

  const now = time.earliest();
  await db
    .deleteFrom('idempotency_keys')
    .where('created_at', '<', daysBefore(now, IDEMPOTENCY_DAYS))
    .execute();
  for (const table of ['sessions', 'passes', 'rate_limits'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now.toISOString()).execute();
  }
  if (!config.databaseUrl) await removeSafetyCopies(config.dataDir, daysBefore(now, SAFETY_COPY_DAYS));
  await time.note();
}
