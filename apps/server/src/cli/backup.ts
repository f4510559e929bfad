import { countOf } from '@dermomap/core';
import type { Command } from 'commander';
import { readConfig } from '../platform/settings/config';
import type { Progress, Summary } from '../jobs/backup/format';

const PROGRESS_EVERY_MS = 1000;

function showProgress(): Progress {
  let shownAt = 0;
  return (step, done, total) => {
    if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    console.error(`Copying ${step}: ${done}${total === undefined ? '' : ` of ${total}`}`);
  };
}

function contentsOf({ rows, photos }: Summary): string {
  return `${countOf(rows, 'row')} and ${countOf(photos, 'photo')}`;
}

function warnOfLost({ lost }: Summary): void {
  if (lost.length === 0) return;
  console.error(
    `The files of these photos were missing or damaged, and are not in the backup:\n${lost.join('\n')}`,
  );
  process.exitCode = 2;
}

/** The work is imported on use, so that it costs the server's start nothing. */
export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write all records and photos to one encrypted file; the server can keep running')
    .argument('[file]', 'where to write it (default: dermomap-<time>.backup)')
    .action(async (file = `dermomap-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.backup`) => {
      const config = readConfig();
      const { backUp } = await import('../jobs/backup/backup');
      const summary = await backUp(config, file, showProgress());
      console.log(`Backed up ${contentsOf(summary)} to ${file}.`);
      console.log(
        `It opens only with the key in ${config.keyFile}. Keep a copy of that key in another place.`,
      );
      warnOfLost(summary);
    });

  program
    .command('restore')
    .description('fill an empty server from a backup, using the key of the server that made it')
    .argument('<path>', 'a backup file, or the folder of nightly backups for its newest')
    .action(async (path: string) => {
      const { restore } = await import('../jobs/backup/restore');
      const summary = await restore(readConfig(), path, showProgress());
      console.log(`Restored and verified ${contentsOf(summary)}, as of ${summary.taken_at}.`);
      console.log('Start the server. Devices send newer work again, and each admin sees what is left to do.');
      warnOfLost(summary);
    });
}
