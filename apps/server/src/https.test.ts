import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf, firstDay } from '../../../scripts/first-day.mjs';
import { freePort } from '../../../scripts/free-port.mjs';
import { fetchTrusting, selfSigned } from '../../../scripts/local-https.mjs';
import { certificateRenewer } from './platform/http/tls';
import { readConfig } from './platform/settings/config';
import { openServices } from './platform/store/services';
import { issueSetupLink } from './resources/practices/setup';
import { startServer } from './server';
import { newStorage } from './testing';

async function serving(settings: (folder: string) => Record<string, string>) {
  const { folder, env, remove } = await newStorage();
  onTestFinished(remove);
  const services = await openServices(
    readConfig({ ...env, PORT: '0', LOG_LEVEL: 'silent', ...settings(folder) }),
  );
  onTestFinished(() => services.db.destroy());
  const server = await startServer(services);
  onTestFinished(server.stop);
  return { folder, services, ...server };
}

test('the server holds a certificate, keeps it through a half-written renewal, and takes up the new one', async () => {
  const { folder, services, app } = await serving(selfSigned);
  const { publicUrl, tls } = services.config;
  const healthUnder = (certificate: Buffer) => fetchTrusting(certificate)(`${publicUrl}/health`);
  const first = readFileSync(tls.certFile);
  expect((await healthUnder(first)).headers.get('strict-transport-security')).toContain('max-age');

  selfSigned(folder);
  const second = readFileSync(tls.certFile);
  writeFileSync(tls.certFile, first);
  expect(certificateRenewer(app, tls)).toThrow('key values mismatch');
  expect((await healthUnder(first)).status).toBe(200);

  writeFileSync(tls.certFile, second);
  expect((await vi.waitFor(() => healthUnder(second), 30_000)).status).toBe(200);
});

test('a certificate that cannot be used stops the start by name', async () => {
  const missing = (folder: string) => ({ ...selfSigned(folder), TLS_KEY_FILE: join(folder, 'none.pem') });
  await expect(serving(missing)).rejects.toThrow(/TLS_KEY_FILE cannot be used: .*none\.pem/);
});

/** The Caddyfile of the docs, moved to loopback and to Caddy's own certificates, which nothing else is told to trust. */
function localCaddyfile(port: number, upstream: string): string {
  const docs = readFileSync(new URL('../../../docs/operator/server.md', import.meta.url), 'utf8');
  const [, caddyfile] = /```caddyfile\n(.*?)```/s.exec(docs)!;
  return caddyfile
    .replace('{\n', '{\nadmin off\nlocal_certs\nskip_install_trust\nauto_https disable_redirects\n')
    .replace('records.example.org {', `https://127.0.0.1:${port} {\nbind 127.0.0.1`)
    .replace('127.0.0.1:4300', upstream);
}

test.skipIf(spawnSync('caddy', ['version']).error)("a clinic's first day works through Caddy", async () => {
  const port = await freePort();
  const origin = `https://127.0.0.1:${port}`;
  const { folder, services, app, stop } = await serving(() => ({ PUBLIC_URL: origin }));
  writeFileSync(join(folder, 'Caddyfile'), localCaddyfile(port, `127.0.0.1:${app.addresses()[0].port}`));
  const caddy = spawn('caddy', ['run'], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder },
  });
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));
  const exited = once(caddy, 'exit');
  onTestFinished(async () => void (caddy.kill(), await exited));

  const client = await vi.waitFor(async () => {
    const root = readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt'));
    const trusting = clientOf(origin, fetchTrusting(root));
    await trusting.call('GET', '/health');
    return trusting;
  }, 30_000);
  await firstDay(client, await issueSetupLink(services));

  await stop();
  await expect(client.call('GET', '/patients?q=MARKER')).rejects.toThrow('502');
  await vi.waitFor(() => expect(log).toContain('"status":502'), 30_000);
  expect(log).not.toContain('MARKER');
});
