import { access, constants, mkdir } from 'node:fs/promises';
import { countOf } from '@dermomap/core';
import { blame, type Config } from '../platform/settings/config';
import { issueSetupLink } from '../resources/practices/setup';
import { needsSetup } from '../resources/accounts/firstStart';
import { startServer } from '../server';
import { openServices } from '../platform/store/services';

async function checkFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await access(folder, constants.R_OK | constants.W_OK);
}

export async function serve(config: Config): Promise<void> {
  if (config.backups) await checkFolder(config.backups.folder).catch(blame('The folder at BACKUP_DIR'));
  const services = await openServices(config);
  await startServer(services);
  const lines = [`Dermomap is running at ${config.publicUrl}/app`];
  lines.push(
    config.backups
      ? `Backups are made each night in ${config.backups.folder}, and kept for ${countOf(config.backups.days, 'day')}.`
      : 'BACKUP_DIR is not set: the server makes no backups.',
  );
  if (!services.mailer)
    lines.push('SMTP_URL is not set: no mail is sent, and invitations are handed over as links.');
  if (await needsSetup(services)) {
    lines.push(
      '',
      `Keep a copy of ${config.keyFile} somewhere safe. Without it the data cannot be read.`,
      'Open this one-time link to set up your practice:',
      await issueSetupLink(services),
    );
  }
  console.log(lines.join('\n'));
  // The server runs on, since records need no mail and the mail server may only be down for now.
  await services.mailer?.check().catch((error: Error) => {
    console.error(`Mail cannot be sent through SMTP_URL: ${error.message}`);
  });
}
