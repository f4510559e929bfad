import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, Capabilities, type WebDriver } from 'selenium-webdriver';
import firefox from 'selenium-webdriver/firefox.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { expect } from 'vitest';

export interface Browser {
  driver: WebDriver;
  close(): Promise<void>;
}

/** Starts a WebDriver server from the PATH, and a session on it. */
async function start(
  command: string,
  args: (port: number) => string[],
  wanted: Capabilities,
): Promise<Browser> {
  const port = await findFreePort('127.0.0.1');
  const server = spawn(command, args(port), { stdio: 'ignore' });
  await once(server, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  await expect.poll(async () => (await fetch(`${url}/status`)).ok, { timeout: 20_000 }).toBe(true);
  try {
    const driver = await new Builder().usingServer(url).withCapabilities(wanted).build();
    await driver.manage().window().setRect({ width: 500, height: 1000 });
    return { driver, close: () => driver.quit().finally(() => server.kill()) };
  } catch (error) {
    server.kill();
    throw error;
  }
}

/** Each has a stand-in camera, and grants it without asking. */
export const BROWSERS = {
  Firefox: () =>
    start(
      'geckodriver',
      (port) => ['--port', `${port}`, '--websocket-port', '0'],
      new firefox.Options()
        .setPreference('media.navigator.streams.fake', true)
        .setPreference('media.navigator.permission.disabled', true),
    ),
  WebKit: () =>
    start(
      'WebKitWebDriver',
      (port) => [`--port=${port}`],
      new Capabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': {
          args: ['--automation', '--enable-media-stream=true', '--enable-mock-capture-devices=true'],
        },
      }),
    ),
};
