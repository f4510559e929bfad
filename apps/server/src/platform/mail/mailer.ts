import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from '../settings/config';

/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects unless mail could be handed over now. */
  check(): Promise<unknown>;
  send(mail: Mail): Promise<unknown>;
}

export function senderOf({ mailFrom, publicUrl }: Config): string {
  return mailFrom ?? `Dermomap <no-reply@${new URL(publicUrl).hostname}>`;
}

const headers = { 'Auto-Submitted': 'auto-generated' };

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Mail holds sign-in links, so it leaves this machine only over TLS, whatever the address asks for. */
export function withTlsRequired(address: string): string {
  const url = new URL(address);
  if (!LOOPBACK.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function smtpMailer(address: string, from: string): Mailer {
  const url = withTlsRequired(address);
  const transport = createTransport(
    { url, connectionTimeout: 5_000, greetingTimeout: 5_000, socketTimeout: 10_000, dnsTimeout: 5_000 },
    { from, headers },
  );
  return { check: () => transport.verify(), send: (mail) => transport.sendMail(mail) };
}

/** Writes each mail as an `.eml` file, for the demo. */
export function folderMailer(folder: string, from = 'Dermomap <no-reply@demo.example>'): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true }, { from, headers });
  const check = (): Promise<unknown> => mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    check,
    async send(mail) {
      const [{ message }] = await Promise.all([transport.sendMail(mail), check()]);
      const path = join(folder, `${Date.now()}-${randomUUID()}`);
      await writeFile(`${path}.part`, message, { mode: 0o600 });
      await rename(`${path}.part`, `${path}.eml`);
    },
  };
}
