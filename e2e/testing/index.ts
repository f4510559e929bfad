import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base, type Page } from '@playwright/test';
import { hashPassword } from '../../apps/server/src/resources/accounts/passwords';
import { overHttp, type Client } from '../../apps/server/src/testing/client';
import {
  newPractice,
  startTestServer,
  type TestPractice,
  type TestServer,
} from '../../apps/server/src/testing/server';
import { newStorage } from '../../apps/server/src/testing/storage';

export { expect };
export { drag, longPress, pinch } from './gestures';

export const PASSWORD = 'test-password-1';

/** This worker's server. */
let running: TestServer;

async function stop() {
  const closing = running.close();
  running.app.server.closeAllConnections();
  await closing;
}

interface Fixtures {
  /** A new practice for each test, with an account of each role. */
  practice: TestPractice;
  /** Signs in, as the clinician unless told otherwise, and opens a path under /app. */
  open: (path: string, client?: Client) => Promise<void>;
}

interface Server {
  origin: string;
  /** Stops the server and starts another on the same port and storage. */
  restart: () => Promise<void>;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const storage = await newStorage();
      async function start(port: number) {
        running = await startTestServer({ storage });
        return running.app.listen({ host: '127.0.0.1', port });
      }
      const origin = await start(0);
      async function restart() {
        await stop();
        await start(Number(new URL(origin).port));
      }
      await use({ origin, restart });
      await stop();
      await storage.remove();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.origin),
  practice: async ({ server }, use) => use(await newPractice(running.services, overHttp(server.origin))),
  open: ({ page, practice }, use) =>
    use(async (path, client = practice.clinician) => {
      await signIn(page, client);
      await page.goto(`/app${path}`);
    }),
});

export async function setPassword({ user }: Client) {
  const password_hash = await hashPassword(PASSWORD);
  await running.services.db.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
}

/** Gives the account a password, and signs in with it on the sign-in screen. */
export async function signIn(page: Page, client: Client) {
  await setPassword(client);
  await page.goto('/app/');
  await page.getByLabel('E-mail', { exact: true }).fill(client.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL(/\/(home|patients)$/);
}

/** Axe finds nothing serious. It looks again for a while, since text has less contrast while it fades in. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(
      async () => {
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ['violations'] })
          .analyze();
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      },
      { message: `Accessibility of ${page.url()}` },
    )
    .toEqual([]);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Presses these buttons, one after another. */
export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}
