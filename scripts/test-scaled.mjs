// Runs the server's tests on PostgreSQL and S3, each started here on loopback and thrown away afterwards.
// `.ci/install-scaled` installs both. Arguments go to vitest in place of the default filter.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { freePort } from './free-port.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const DEBIAN = '/usr/lib/postgresql';
const places = [
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
  join(root, '.cache/minio/bin'),
  ...process.env.PATH.split(delimiter),
];

const [initdb, postgres, minio] = ['initdb', 'postgres', 'minio'].map((name) => {
  const found = places.map((place) => join(place, name)).find(existsSync);
  if (found) return found;
  console.error(`${name} was not found. Put PostgreSQL and MinIO on the PATH, or run .ci/install-scaled.`);
  process.exit(1);
});

const started = [];
const folders = [];

function newFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'dermomap-scaled-')));
  return folders.at(-1);
}

async function start(program, args, options, answers) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  started.push({ child, exited: once(child, 'exit') });
  let said = '';
  child.stderr.on('data', (text) => (said = (said + text).slice(-2000)));
  for (let tries = 0; tries < 300 && child.exitCode === null; tries++) {
    if (await answers().catch(() => false)) return;
    await sleep(100);
  }
  throw new Error(`${program} did not start.\n${said}`);
}

async function startPostgres(password) {
  const cwd = newFolder();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) chownSync(cwd, user.uid, user.gid);
  writeFileSync(join(cwd, 'password'), password, { mode: 0o644 });
  const login = ['--username=test', '--pwfile=password', '--auth=password'];
  execFileSync(initdb, ['--no-sync', '--encoding=UTF8', '--no-locale', ...login, 'data'], { cwd, ...user });

  const port = await freePort();
  const url = `postgres://test:${password}@127.0.0.1:${port}/postgres`;
  const args = ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', '', '-N', 300];
  await start(postgres, args, { cwd, ...user }, async () => {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
    return true;
  });
  return { TEST_DATABASE_URL: url };
}

async function startMinio(password) {
  const cwd = newFolder();
  const address = `127.0.0.1:${await freePort()}`;
  const env = {
    HOME: cwd,
    MINIO_ROOT_USER: 'test',
    MINIO_ROOT_PASSWORD: password,
    MINIO_UPDATE: 'off',
    MINIO_BROWSER: 'off',
  };
  const answers = async () => (await fetch(`http://${address}/minio/health/cluster`)).ok;
  await start(minio, ['server', '--quiet', '--address', address, join(cwd, 'data')], { cwd, env }, answers);
  return {
    TEST_S3_ENDPOINT: `http://${address}`,
    TEST_S3_ACCESS_KEY_ID: 'test',
    TEST_S3_SECRET_ACCESS_KEY: password,
  };
}

try {
  const password = randomUUID();
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const env = { ...process.env, ...(await startPostgres(password)), ...(await startMinio(password)) };
  const args = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server'];
  const vitest = join(root, 'node_modules/vitest/vitest.mjs');
  const tests = spawn(process.execPath, [vitest, 'run', ...args], { cwd: root, env, stdio: 'inherit' });
  // A signal ends the tests, and then everything is cleared away below.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
  process.exitCode = (await once(tests, 'exit'))[0] ?? 1;
} finally {
  for (const { child } of started) child.kill('SIGINT');
  await Promise.all(started.map(({ exited }) => exited));
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
}
