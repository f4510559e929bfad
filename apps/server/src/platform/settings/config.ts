import { homedir } from 'node:os';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { S3Settings } from '../blobs';

/** Something that whoever runs the server must mend. The command prints its message without a stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** A handler for a rejection, which blames the setting that led to it. */
export function blame(subject: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new SetupError(`${subject} cannot be used: ${error.message || error.code}`);
  };
}

export interface BackupSettings {
  folder: string;
  /** How long a nightly backup is kept. */
  days: number;
}

export interface Config {
  port: number;
  host: string;
  /** Where users reach the server, without a trailing slash. Links are built from it. */
  publicUrl: string;
  dataDir: string;
  keyFile: string;
  tls?: { certFile: string; keyFile: string };
  backups?: BackupSettings;
  databaseUrl?: string;
  s3?: S3Settings;
  smtpUrl?: string;
  mailFrom?: string;
  /** The addresses of the reverse proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
  logLevel: 'info' | 'warn' | 'error' | 'silent';
  /** The exported web app. */
  webRoot: string;
}

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();
const PORT_RULE = 'must be a whole number from 0 to 65535';
const DAYS_RULE = 'must be a whole number from 1 to 3650';

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(4300),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address').default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://records.example.org').refine(
    (address) =>
      !address || !URL.canParse(address) || new URL(address).href === `${new URL(address).origin}/`,
    'must have no path: the server needs a host name of its own',
  ),
  DERMOMAP_DATA: z.string().default(join(homedir(), '.dermomap', 'data')),
  DERMOMAP_KEY_FILE: z.string().optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_DAYS: z.coerce.number(DAYS_RULE).int(DAYS_RULE).min(1, DAYS_RULE).max(3650, DAYS_RULE).default(30),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.org'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
    .optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('warn'),
});
type Settings = z.infer<typeof settingsSchema>;

function s3Of(settings: Settings): S3Settings | undefined {
  const required = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
  const [bucket, accessKeyId, secretAccessKey] = required.map((name) => settings[name]);
  if (bucket && accessKeyId && secretAccessKey) {
    return {
      bucket,
      accessKeyId,
      secretAccessKey,
      region: settings.S3_REGION,
      endpoint: settings.S3_ENDPOINT,
    };
  }
  const missing = required.filter((name) => !settings[name]);
  if (missing.length === required.length && !settings.S3_ENDPOINT) return undefined;
  throw new SetupError(`To keep photos in S3, also set ${missing.join(' and ')}.`);
}

function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

function tlsOf({ TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile }: Settings): Config['tls'] {
  if (certFile && keyFile) return { certFile: resolve(certFile), keyFile: resolve(keyFile) };
  if (!certFile && !keyFile) return undefined;
  throw new SetupError(`To serve HTTPS, also set ${certFile ? 'TLS_KEY_FILE' : 'TLS_CERT_FILE'}.`);
}

function backupsOf(settings: Settings, dataDir: string, keyFile: string): BackupSettings | undefined {
  if (!settings.BACKUP_DIR) return undefined;
  const folder = resolve(settings.BACKUP_DIR);
  if (isInside(dataDir, folder)) {
    throw new SetupError('BACKUP_DIR must be outside DERMOMAP_DATA, or both are lost together.');
  }
  if (isInside(folder, keyFile)) {
    throw new SetupError(
      'DERMOMAP_KEY_FILE must be outside BACKUP_DIR, or a copy of the backups has their key.',
    );
  }
  return { folder, days: settings.BACKUP_DAYS };
}

/** The bundle lies in dist/, beside the web app. */
const WEB_ROOT = import.meta.url.endsWith('.ts') ? '../../../../../dist/web' : './web';

/** Reads the settings, and names each bad one. A blank counts as unset. Values are never echoed: some are secrets. */
export function readConfig(environment: Record<string, string | undefined> = process.env): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new SetupError([...new Set(faults)].join('\n'));
  }
  const settings = parsed.data;
  const dataDir = resolve(settings.DERMOMAP_DATA);
  const keyFile = resolve(settings.DERMOMAP_KEY_FILE ?? `${dataDir}.key`);
  if (isInside(dataDir, keyFile)) {
    throw new SetupError(
      'DERMOMAP_KEY_FILE must be outside DERMOMAP_DATA, or a copy of the data has its key.',
    );
  }
  const host = ['0.0.0.0', '::', '::1'].includes(settings.HOST) ? 'localhost' : settings.HOST;
  const tls = tlsOf(settings);
  const ownUrl = `${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${settings.PORT}`;
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: new URL(settings.PUBLIC_URL ?? ownUrl).origin,
    dataDir,
    keyFile,
    tls,
    backups: backupsOf(settings, dataDir, keyFile),
    databaseUrl: settings.DATABASE_URL,
    s3: s3Of(settings),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    trustProxy: settings.TRUST_PROXY ?? ['127.0.0.1', '::1'],
    logLevel: settings.LOG_LEVEL,
    webRoot: fileURLToPath(new URL(WEB_ROOT, import.meta.url)),
  };
}
