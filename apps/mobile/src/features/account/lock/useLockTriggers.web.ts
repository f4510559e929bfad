import { useEffect } from 'react';
import { lockIfIdle, noteActivity } from '@/state/activity';
import type { LockTriggers } from './useLockTriggers';

const USE_EVENTS = ['pointerdown', 'keydown', 'wheel'];

export const LOCK_DESCRIPTION: string =
  /* i18n */ 'Asks for your password when idle, and each time the page is opened.';

/** In a browser only idleness locks the app, so this watches for the mouse and keyboard. */
export function useLockTriggers({ enabled }: LockTriggers): void {
  useEffect(() => {
    if (!enabled) return;
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    for (const name of USE_EVENTS) document.addEventListener(name, noteActivity, options);
    // A hidden tab's timers are slowed, so it may not have locked yet when it is shown again.
    document.addEventListener('visibilitychange', lockIfIdle, options);
    return () => watching.abort();
  }, [enabled]);
}
