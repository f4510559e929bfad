import { PROTOCOL } from '@dermomap/core';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Slot } from 'expo-router';
import { device } from '@/services/device';
import { AppProviders } from '@/state';
import { queryClient } from '@/state/queryClient';
import { MagicLinkScreen } from './MagicLinkScreen';
import { SignInScreen } from './SignInScreen';

const Layout = () => (
  <AppProviders>
    <Slot />
  </AppProviders>
);
const open = (initialUrl: string) =>
  renderRouter({ _layout: Layout, 'sign-in': SignInScreen, magic: MagicLinkScreen }, { initialUrl });

beforeEach(async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      async () => new Response('{}', { headers: { 'dermomap-protocol': String(PROTOCOL) } }),
    );
  await device.start();
  await device.setServer('');
});

afterAll(() => {
  device.stop();
  queryClient.clear();
});

test('a phone asks for its server, and then shows it beneath the sign-in form', async () => {
  open('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Server address'), ' Clinic.test ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('Server: clinic.test')).toBeTruthy();
  expect(device.state.getState().server).toBe('https://clinic.test');
});

test("a link's server is used only once the user agrees", async () => {
  open('/magic?server=https%3A%2F%2Fother.test&token=abc');
  expect(await screen.findByText('https://other.test')).toBeTruthy();
  expect(device.state.getState().server).toBe('');
  fireEvent.press(screen.getByRole('button', { name: 'Use this server' }));
  expect(await screen.findByText('Your magic link')).toBeTruthy();
});
