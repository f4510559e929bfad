import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { useConfirm } from '@/components/ui';
import { device } from '@/services/device';
import { unlock } from '@/state/activity';
import { setPreferences } from '@/state/preferences';
import { launch, press, serverForFile, signIn } from '@/testing/app';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture');

const clinic = serverForFile();
let clock;
function pass(seconds: number) {
  clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + seconds * 1000);
}

const become = (state: string) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

async function away(seconds: number) {
  await become('background');
  pass(seconds);
  await become('active');
}

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  setPreferences({ lock: false });
  await device.start();
  await signIn(clinic, 'staff');
  unlock();
  await launch('/settings');
});
afterEach(() => clock?.mockRestore());

async function turnOn() {
  await press('switch', /Stricter lock/);
  await press('button', 'Turn on');
  await screen.findByRole('radio', { name: '5 min' });
}

test('a team account locks after 15 idle minutes, and opens only when the phone confirms its owner', async () => {
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  await away(600);
  expect(screen.queryByText('Dermomap is locked')).toBeNull();
  await away(901);
  await screen.findByText('Dermomap is locked');
  expect(screen.queryByText('Test staff')).toBeNull();

  authenticateAsync.mockResolvedValueOnce({ success: false });
  await press('button', 'Unlock');
  await screen.findByText(/did not confirm/);
  await press('button', 'Unlock');
  expect(await screen.findByText('Test staff')).toBeVisible();
});

test('with the stricter lock, a minute in the background locks the app, and a moment does not', async () => {
  await turnOn();
  await away(1);
  expect(screen.queryByText('Dermomap is locked')).toBeNull();

  await away(70);
  expect(screen.getByText('Dermomap is locked')).toBeVisible();
});

test('a phone with no passcode unlocks with the password', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  await press('button', /Lock now/);
  await press('button', 'Unlock');
  fireEvent.changeText(await screen.findByLabelText('Password'), clinic.password);
  await press('button', 'Unlock');
  expect(await screen.findByText('Test staff')).toBeVisible();
});

test("a question with a patient's name is hidden by the lock, and gone after signing out there", async () => {
  const ask = useConfirm();
  let answer;
  await act(async () => void (answer = ask({ title: 'Delete Ann Test?', confirmLabel: 'Delete' })));
  await screen.findByText('Delete Ann Test?');
  await away(901);
  await screen.findByText('Dermomap is locked');
  expect(screen.queryByText('Delete Ann Test?')).toBeNull();

  await press('button', 'Sign out');
  await screen.findByText('Welcome back');
  expect(screen.queryByText('Delete Ann Test?', { includeHiddenElements: true })).toBeNull();
  expect(await answer).toBe(false);
});
