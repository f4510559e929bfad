import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../../apps/server/src/jobs/backup/backup';
import { restore } from '../../apps/server/src/jobs/backup/restore';
import { readConfig } from '../../apps/server/src/platform/settings/config';
import type { Transport } from '../../apps/server/src/testing/client';
import { newPractice, startTestServer, type TestServer } from '../../apps/server/src/testing/server';
import { newStorage } from '../../apps/server/src/testing/storage';

export type RestorableServer = Awaited<ReturnType<typeof restorableServer>>;

/** A server that the real commands can back up and restore, while its clients and devices go on calling it. */
export async function restorableServer({ listen = false } = {}) {
  const storages = [await newStorage()];
  const file = join(storages[0]!.folder, 'backup');
  const calls = new Set<Promise<unknown>>();
  let running: TestServer | undefined;
  let origin = 'http://127.0.0.1:0';

  const transport: Transport = async (call) => {
    if (!running) throw new TypeError('Network request failed');
    const answer = running.transport(call);
    calls.add(answer);
    return answer.finally(() => calls.delete(answer));
  };

  async function start() {
    const started = await startTestServer({ storage: storages.at(-1), env: { LOG_LEVEL: 'silent' } });
    if (listen) origin = await started.app.listen({ host: '127.0.0.1', port: Number(new URL(origin).port) });
    running = started;
    return { ...started, transport, newPractice: () => newPractice(started.services, transport) };
  }

  async function stop() {
    const stopping = running!;
    running = undefined;
    await Promise.allSettled(calls);
    const closing = stopping.close();
    stopping.app.server.closeAllConnections();
    await closing;
  }

  const server = {
    ...(await start()),
    origin,
    backUp: () => backUp(readConfig(storages.at(-1)!.env), file),
    async restore() {
      await stop();
      const fresh = await newStorage();
      copyFileSync(storages[0]!.env.DERMOMAP_KEY_FILE!, fresh.env.DERMOMAP_KEY_FILE!);
      storages.push(fresh);
      await restore(readConfig(fresh.env), file);
      Object.assign(server, { ...(await start()), close: server.close });
    },
    async close() {
      await stop();
      for (const storage of storages) await storage.remove();
    },
  };
  return server;
}
