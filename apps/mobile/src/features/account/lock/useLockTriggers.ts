import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { lock, lockIfIdle } from '@/state/activity';

const AWAY_LIMIT_MS = 60_000;

export const LOCK_DESCRIPTION: string =
  /* i18n */ 'Locks when idle, or after a minute in the background, and hides the app in the app switcher.';

export interface LockTriggers {
  enabled: boolean;
  /** The user has turned the lock on for this device, beyond what their practice asks. */
  strict: boolean;
}

/** While the lock is on: hides the app in the app switcher, and counts time in the background. */
export function useLockTriggers({ enabled, strict }: LockTriggers): void {
  useEffect(() => {
    if (!enabled) return;
    // Android blanks the switcher's picture only by blocking screenshots too.
    void (Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync());

    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      if (strict && Math.abs(Date.now() - leftAt) >= AWAY_LIMIT_MS) lock();
      else lockIfIdle();
      leftAt = undefined;
    });

    return () => {
      subscription.remove();
      void (Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
    };
  }, [enabled, strict]);
}
