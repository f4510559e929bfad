import { certificateRenewer } from '../platform/http/tls';
import type { App } from '../platform/http/types';
import type { Services } from '../platform/store/services';
import { sendQueuedMail } from '../resources/notifications/updateMail';
import { accessJournalist } from './backup/accessJournal';
import { backUpNightly } from './backup/nightly';
import { keepHouse } from './housekeeping';
import { sendReminders } from './reminders';
import { schedule, type Job } from './scheduling/schedule';
import { trustedTime } from './scheduling/trustedTime';

const [SECOND, HOUR] = [1000, 3_600_000];

/** All that the server does by itself. */
export async function scheduleJobs(app: App, services: Services): Promise<void> {
  const { backups, tls } = services.config;
  const time = await trustedTime(services);
  const jobs: Job[] = [
    {
      everyMs: 2 * SECOND,
      failure: 'A mail was not sent, and stays queued.',
      run: () => sendQueuedMail(services),
    },
    {
      everyMs: 300 * SECOND,
      failure: 'A reminder was not sent. It is tried again in five minutes.',
      run: () => sendReminders(services),
    },
    {
      everyMs: HOUR,
      failure: 'Housekeeping failed. It runs again in an hour.',
      run: ({ log }) => keepHouse(services, time, log),
    },
  ];
  if (backups) {
    jobs.push(
      {
        everyMs: 10 * SECOND,
        failure: 'The nightly backup to BACKUP_DIR, or the removal of old ones, failed.',
        run: ({ signal }) => backUpNightly(services, backups, time, signal),
      },
      {
        everyMs: 5 * SECOND,
        failure: 'The journal of withdrawn access was not written to BACKUP_DIR.',
        run: accessJournalist(services, backups, time),
      },
    );
  }
  if (tls) {
    jobs.push({
      everyMs: 5 * SECOND,
      failure: 'TLS_CERT_FILE and TLS_KEY_FILE cannot be used. The earlier certificate stays in use.',
      run: certificateRenewer(app, tls),
    });
  }
  schedule(app, jobs);
}
