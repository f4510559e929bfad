import Constants from 'expo-constants';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports } from '.';

// The SDK's own JavaScript runs. Only its native module is replaced, to see what would leave the phone.
const mockNative = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
  recordErrorPromise: jest.fn(),
};

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/app', () => ({}));
jest.mock('@react-native-firebase/app/dist/module/internal', () => ({
  FirebaseModule: class {
    native = mockNative;
  },
  getOrCreateModularInstance: (Module) => new Module(),
}));

const SECRET = 'Marker Patient';
const systemHandler = jest.fn();
let handler = systemHandler;
const handedOver = () =>
  JSON.stringify([
    mockNative.logPromise.mock.calls,
    mockNative.setAttribute.mock.calls,
    mockNative.recordErrorPromise.mock.calls,
    systemHandler.mock.calls.map(([error]) => [error.message, error.stack, { ...error }, error.cause]),
  ]);

beforeAll(() => {
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
});
beforeEach(() => jest.clearAllMocks());

test('a build without Firebase files does not start Crashlytics', () => {
  startCrashReports();
  reportCrash(new Error(SECRET));
  expect(handler).toBe(systemHandler);
});

describe('a build with Firebase files', () => {
  beforeAll(() => {
    Constants.expoConfig!.extra!.crashReports = true;
    startCrashReports();
  });

  test('reports where an error was thrown, and its type', async () => {
    function drawChart() {
      return new TypeError(`No chart for ${SECRET}`);
    }
    reportCrash(drawChart());
    await waitFor(() => expect(mockNative.recordErrorPromise).toHaveBeenCalled());
    const [report] = mockNative.recordErrorPromise.mock.calls[0];
    expect(report.message).toBe('TypeError');
    expect(report.frames[0].fn).toBe('drawChart');
    expect(handedOver()).not.toContain(SECRET);
  });

  test.each([
    ['a message', new Error(SECRET)],
    ['a message that looks like a frame', new Error(`Note:\n    at ${SECRET} (clinic:10:30)`)],
    [
      'a name, cause or property',
      Object.assign(new Error('Failed', { cause: SECRET }), { name: SECRET, note: SECRET }),
    ],
    ['a thrown string', SECRET],
    ['a thrown record', { display_name: SECRET }],
  ])('hands over no patient data from %s', async (_what, thrown) => {
    await handler(thrown, true);
    expect(systemHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(handedOver()).not.toContain(SECRET);
  });
});
