import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { useHandsFree } from './useHandsFree';

// As expo-audio's sources have it: on iOS a player made with `keepAudioSessionActive` leaves the session active, and
// so other apps ducked, until `setIsAudioActiveAsync(false)`. On Android nothing plays from then until it is true again.
const mockPhone = { enabled: true, ducking: false, tones: 0, awake: false, endSpeech: () => {} };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({
    seekTo: async () => {},
    play() {
      mockPhone.ducking ||= mockPhone.enabled;
      mockPhone.tones += Number(mockPhone.enabled);
    },
  }),
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async (active: boolean) =>
    Object.assign(mockPhone, { enabled: active, ducking: active }),
}));
jest.mock('expo-speech', () => ({
  speak: (_text: string, { onDone }: { onDone: () => void }) => (mockPhone.endSpeech = onDone),
  stop: async () => mockPhone.endSpeech(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockPhone.awake = true),
  deactivateKeepAwake: async () => (mockPhone.awake = false),
}));

const listeners = new Set<(state: AppStateStatus) => void>();
const goToBackground = () => act(() => listeners.forEach((listener) => listener('background')));
const seconds = async (count: number) => {
  for (let at = 0; at < count; at++) await act(() => jest.advanceTimersByTimeAsync(1000));
};

function start(live: boolean) {
  const fixed = {
    views: ['vertex'],
    pace: 'quick' as const,
    shoot: jest.fn(),
    onShots: jest.fn(),
    onDone: jest.fn(),
  };
  return renderHook((props: { live: boolean }) => useHandsFree({ ...fixed, ...props }), {
    initialProps: { live },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

test("the camera's permission question does not pause the sequence, but leaving the app does", async () => {
  const { result, rerender } = start(false);
  goToBackground();
  rerender({ live: true });
  await seconds(2);
  expect(result.current.sequence).toMatchObject({ paused: false, elapsed: 2 });
  goToBackground();
  expect(result.current.sequence.paused).toBe(true);
});

test('other audio comes back, and the screen may sleep, on a pause and after the last words', async () => {
  const { result } = start(true);
  await seconds(7);
  expect(mockPhone).toMatchObject({ ducking: true, awake: true });
  act(() => result.current.dispatch({ type: 'pause' }));
  await seconds(1);
  expect(mockPhone).toMatchObject({ ducking: false, awake: false });

  mockPhone.tones = 0;
  act(() => result.current.dispatch({ type: 'resume' }));
  await seconds(7);
  expect(mockPhone).toMatchObject({ tones: 2, awake: true });
  act(() => result.current.dispatch({ type: 'skip' }));
  await seconds(1);
  expect(mockPhone.ducking).toBe(true);
  mockPhone.endSpeech();
  await seconds(1);
  expect(mockPhone).toMatchObject({ ducking: false, awake: false });
});
