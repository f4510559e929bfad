#!/usr/bin/env node
import { Refusal } from '@dermomap/core';
import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { addBackupCommands } from './backup';
import { readConfig, SetupError } from '../platform/settings/config';
import { addDemoCommand } from '../demo/commands';

const SETTINGS = `
Settings are environment variables:
  PORT, HOST           where to listen (4300, 127.0.0.1)
  PUBLIC_URL           the address that users open; links are built from it
  DERMOMAP_DATA        the data folder (~/.dermomap/data)
  DERMOMAP_KEY_FILE    the key to all of it (beside the data folder)
  TLS_CERT_FILE, TLS_KEY_FILE
                       a certificate and its key, to serve HTTPS
  BACKUP_DIR           where to back up each night
  BACKUP_DAYS          how many days of those to keep (30)
  SMTP_URL, MAIL_FROM  the mail server, and the sender
  DATABASE_URL, S3_*   PostgreSQL and S3, for several servers
  TRUST_PROXY          reverse proxies on other machines`;

const PASSWORD = `
The password is read from DERMOMAP_PASSWORD, or else from standard input.`;

// Each command loads its own code, which keeps --help and the server's start quick.
const program = new Command('dermomap')
  .description('Scalp-mapped dermoscopy records for hair clinics.')
  .version(manifest.version)
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('after', SETTINGS);

program
  .command('serve')
  .description('run the server and the web app')
  .addHelpText('after', SETTINGS)
  .action(async () => (await import('./serve')).serve(readConfig()));

program
  .command('create-practice')
  .description('add a practice and its first user, who is admin, clinician and clinical lead')
  .option('--practice <name>', "the practice's name")
  .option('--email <address>', "the first user's e-mail; an existing account keeps its name and password")
  .option('--name <name>', "the first user's name")
  .option('--seats <count>', 'clinician seats', '1')
  .option('--billing-contact <contact>', "default: the first user's e-mail")
  .option('--phone <number>', 'shown to patients')
  .addHelpText('after', `${PASSWORD}\nIn a terminal, whatever is missing is asked for.`)
  .action(async (options) => (await import('./accounts')).createPracticeCommand(readConfig(), options));

program
  .command('reset-password')
  .description("set an account's password, and sign it out everywhere")
  .argument('<email>', "the account's e-mail")
  .addHelpText('after', PASSWORD)
  .action(async (email) => (await import('./accounts')).resetPasswordCommand(readConfig(), email));

program
  .command('reset-second-factor')
  .description("remove an account's authenticator app, and sign it out everywhere")
  .argument('<email>', "the account's e-mail")
  .action(async (email) => (await import('./accounts')).resetSecondFactorCommand(readConfig(), email));

program
  .command('export')
  .description("write a practice's records, PDFs and photos to one zip, which is not encrypted")
  .argument('<file>', 'the zip to write')
  .option('--practice <name or id>', 'needed if the server has several')
  .action(async (file, { practice }) =>
    (await import('./export')).exportCommand(readConfig(), file, practice),
  );

addDemoCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
