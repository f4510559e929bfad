import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { overHttp } from './client';
import type { Storage } from './storage';

const entry = fileURLToPath(new URL('./serve.ts', import.meta.url));

/** A real server process on this storage. It is killed when the test ends, if it has not been before. */
export async function spawnServer({ env }: Storage) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { ...process.env, ...env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0] as number | null;
  }
  onTestFinished(async () => void (await kill()));

  for await (const origin of createInterface(child.stdout))
    return { origin, transport: overHttp(origin), kill };
  throw new Error('The server ended before it listened.');
}
