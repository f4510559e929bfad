import { DAY_MS, type Upkeep } from '@dermomap/core';
import { isNearlyFull } from '../../platform/blobs/disk';
import { lastRestore } from '../../platform/db/restores';
import type { Config } from '../../platform/settings/config';
import type { Services } from '../../platform/store/services';

const OVERDUE_DAYS = 2;
/** Devices keep acknowledged work for a week, and some are opened only now and then. */
const RECENT_RESTORE_DAYS = 14;

async function nearlyFull({ dataDir, databaseUrl, s3, backups }: Config): Promise<Upkeep['nearly_full']> {
  const folders = { data: databaseUrl && s3 ? undefined : dataDir, backups: backups?.folder };
  const full: Upkeep['nearly_full'] = [];
  for (const disk of ['data', 'backups'] as const) {
    const folder = folders[disk];
    // A folder that has gone shows as a failed backup.
    if (folder && (await isNearlyFull(folder).catch(() => false))) full.push(disk);
  }
  return full;
}

export async function upkeepOf({ db, config, clock }: Services): Promise<Upkeep> {
  const daysSince = (instant: string): number => (clock().getTime() - Date.parse(instant)) / DAY_MS;
  const runs = await db
    .selectFrom('job_runs')
    .selectAll()
    .where('id', 'in', ['nightly_backup', 'manual_backup'])
    .execute();
  // One that is dated ahead was made under a wrong clock, and says nothing about the last two days.
  const good = runs.flatMap(({ succeeded_at }) =>
    succeeded_at && daysSince(succeeded_at) > -1 ? succeeded_at : [],
  );
  const last_good_at = good.sort().at(-1) ?? null;
  const restore = await lastRestore(db);
  return {
    backup: {
      nightly: config.backups !== undefined,
      last_good_at,
      overdue: last_good_at === null || daysSince(last_good_at) > OVERDUE_DAYS,
      failure: (config.backups && runs.find(({ id }) => id === 'nightly_backup')?.failure) ?? null,
    },
    nearly_full: await nearlyFull(config),
    restore: restore && { ...restore, recent: daysSince(restore.restored_at) < RECENT_RESTORE_DAYS },
  };
}
