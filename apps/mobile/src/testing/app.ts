import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { act, cleanup, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { device } from '@/services/device';
import { queryClient } from '@/state/queryClient';

configure({ asyncUtilTimeout: 15_000 });

/** Starts the real server for one test file. The object is filled in before its first test. */
export function serverForFile() {
  const clinic = {};
  let child;
  beforeAll(async () => {
    globalThis.fetch = globalThis.nodeFetch;
    child = fork(path.join(__dirname, 'clinic-server.mts'), { execArgv: ['--import', 'tsx'] });
    Object.assign(clinic, (await once(child, 'message'))[0]);
  });
  afterEach(async () => {
    cleanup();
    await device.signOut();
  });
  afterAll(async () => {
    await device.stop();
    queryClient.clear();
    child.disconnect();
    await once(child, 'exit');
  });
  return clinic;
}

/** Launches the whole app from its routes. */
export async function launch(initialUrl = '/') {
  const app = renderRouter(path.join(__dirname, '../../app'), { initialUrl });
  // renderRouter switches to fake timers, under which a wait ends before the server answers.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await act(async () => {});
  return app;
}

export async function signIn({ origin, emails, password }, role: string) {
  await act(async () => {
    await device.setServer(origin);
    await device.startSession(await device.api.post('/auth/login', { email: emails[role], password }));
  });
}

export async function press(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
