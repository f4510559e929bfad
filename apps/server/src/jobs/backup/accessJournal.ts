// A restore gives back any access that was taken away after its backup, and loses the record of that too. So such
// events are also kept beside the backups, within seconds. They hold only ids.
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { AccessChange } from '../../platform/db/tables/upkeep';
import { SetupError, type BackupSettings } from '../../platform/settings/config';
import type { Services } from '../../platform/store/services';
import { onOneServer } from '../scheduling/oneServer';
import { daysBefore, type TrustedTime } from '../scheduling/trustedTime';
import { readArchive, writeArchive } from './archive';
import { jsonEntry } from './format';

const TAKING = ['withdraw', 'revoke', 'leave', 'deactivate'];
const GIVING = ['release', 'reactivate'];
const RETRY_MS = 60_000;

const journalIn = (folder: string): string => join(folder, 'access.journal');

/** A journal that is damaged, or another key's, must not stop a restore or the next journal. */
async function readJournal(folder: string, backupKey: Buffer): Promise<AccessChange[]> {
  if (!existsSync(journalIn(folder))) return [];
  try {
    for await (const { bytes } of readArchive(journalIn(folder), backupKey))
      return JSON.parse(bytes.toString());
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
  }
  return [];
}

/** Each call brings the journal up to date. It adds to what is there, which a restored database no longer knows. */
export function accessJournalist(
  services: Services,
  { folder, days }: BackupSettings,
  time: TrustedTime,
): () => Promise<void> {
  const { db, keys } = services;
  let written = new Set<string>();
  return async () => {
    const since = daysBefore(time.earliest(), days + 1);
    const recent = await db
      .selectFrom('audit_events')
      .select(['id', 'practice_id', 'action', 'entity', 'entity_id', 'at'])
      .where('practice_id', 'in', db.selectFrom('practices').select('id'))
      .where('action', 'in', [...TAKING, ...GIVING])
      .where('at', '>', since)
      .execute();
    if (recent.every(({ id }) => written.has(id))) return;
    await onOneServer(services, 'access_journal', RETRY_MS, async () => {
      const earlier = (await readJournal(folder, keys.backups)).filter(({ at }) => at > since);
      const all = new Map([...earlier, ...recent].map((event) => [event.id, event]));
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeArchive(journalIn(folder), keys.backups, (add) =>
        add('events', jsonEntry([...all.values()])),
      );
      written = new Set(all.keys());
    });
  };
}

/** What was taken away after a moment and not given back, by the journals in these folders. */
export async function accessTakenSince(
  moment: string,
  folders: string[],
  backupKey: Buffer,
): Promise<AccessChange[]> {
  const events = (await Promise.all(folders.map((folder) => readJournal(folder, backupKey)))).flat();
  const inOrder = events
    .filter(({ at }) => at >= moment)
    .sort((a, b) => (a.at + a.id < b.at + b.id ? -1 : 1));
  const latest = new Map(inOrder.map((event) => [event.entity_id, event]));
  return [...latest.values()].filter(({ action }) => TAKING.includes(action));
}
