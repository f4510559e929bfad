import Constants from 'expo-constants';
import { scrub } from './scrub';

let record: ((error: Error) => void) | undefined;

/** Starts Crashlytics in a build that has the practice's Firebase files. Other builds report nothing. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  // Loaded here because other builds lack its native module.
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  record = (error) => sdk.recordError(crashlytics, error);

  // Crashlytics has just installed a handler that would send each uncaught error's message.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, fatal) => handle(scrub(thrown), fatal));
}

/** Reports an error that the app survived. */
export function reportCrash(thrown: unknown): void {
  record?.(scrub(thrown));
}
