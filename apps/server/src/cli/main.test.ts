import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '../testing';

const { storage, anonymous } = await serverForFile();
const main = fileURLToPath(new URL('main.ts', import.meta.url));
const dermomap = (args: string[], input = '', env = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', main, ...args], {
    input,
    env: { ...storage.env, ...env },
    encoding: 'utf8',
  });

test('create-practice and reset-password work without prompts, beside a running server', async () => {
  const email = 'founder@test.example';
  const options = ['--practice', 'Test Clinic', '--email', email, '--name', 'Test Founder'];
  expect(dermomap(['create-practice', ...options], 'first-password-1\n').status).toBe(0);
  const { refresh_token } = ok(await anonymous.post('/auth/login', { email, password: 'first-password-1' }));

  expect(dermomap(['reset-password', email], '', { DERMOMAP_PASSWORD: 'second-password-2' }).status).toBe(0);
  ok(await anonymous.post('/auth/login', { email, password: 'second-password-2' }));
  expect((await anonymous.post('/auth/refresh', { refresh_token })).status).toBe(401);
}, 60_000);

test('a bad setting is named, without a stack', () => {
  expect(dermomap(['serve'], '', { PORT: 'eighty' })).toMatchObject({
    status: 1,
    stderr: 'PORT must be a whole number from 0 to 65535.\n',
  });
}, 60_000);
