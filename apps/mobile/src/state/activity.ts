import { create } from 'zustand';

let lastUse = Date.now();

/** Tells the app lock that someone is using the app. */
export function noteActivity(): void {
  lastUse = Date.now();
}

/** Milliseconds since the last use. A clock that was set back counts as time passed. */
export function idleTime(): number {
  return Math.abs(Date.now() - lastUse);
}

export const useLock = create(() => ({ locked: false }));

export function useLocked(): boolean {
  return useLock((state) => state.locked);
}
