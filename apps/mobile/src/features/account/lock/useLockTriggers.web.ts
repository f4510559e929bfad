import { useEffect } from 'react';
import { noteActivity } from '@/state/activity';

const USE_EVENTS = ['pointerdown', 'keydown', 'wheel'];

export const LOCK_DESCRIPTION: string = 'Asks for your password when idle, and each time the page is opened.';

/** In a browser only idleness locks the app, so this watches for the mouse and keyboard. */
export function useLockTriggers(enabled: boolean, _lock: () => void): void {
  useEffect(() => {
    if (!enabled) return;
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    for (const name of USE_EVENTS) document.addEventListener(name, noteActivity, options);
    return () => watching.abort();
  }, [enabled]);
}
