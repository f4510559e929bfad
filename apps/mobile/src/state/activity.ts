import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Use is noted no more often than this, since each note is stored. */
const NOTE_EVERY_MS = 2_000;

/** Stored, so that closing the page neither unlocks the app nor starts its idle time again. */
const useLock = create(
  persist(() => ({ locked: false, lastUse: Date.now() }), {
    name: 'lock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Null while the lock is off, and undefined until the app knows. */
let limitMs: number | null | undefined;

/** A clock that was set back counts as time passed. */
const idleTime = (): number => Math.abs(Date.now() - useLock.getState().lastUse);

export function lock(): void {
  useLock.setState({ locked: true });
}

export function unlock(): void {
  useLock.setState({ locked: false, lastUse: Date.now() });
}

export function lockIfIdle(): void {
  if (limitMs && idleTime() >= limitMs && !useLock.getState().locked) lock();
}

/** Sets the idle minutes, or turns the lock off. A lock that comes on after launch starts open. */
export function setIdleLimit(minutes: number | undefined): void {
  if (minutes === undefined || limitMs === null) unlock();
  limitMs = minutes === undefined ? null : minutes * 60_000;
  lockIfIdle();
}

/** Tells the lock that someone is using the app. The touch that wakes a sleeping computer comes too late to count. */
export function noteActivity(): void {
  lockIfIdle();
  if (!useLock.getState().locked && idleTime() >= NOTE_EVERY_MS) useLock.setState({ lastUse: Date.now() });
}

export function useLocked(): boolean {
  return useLock((state) => state.locked);
}

export function useLockLoaded(): boolean {
  return useSyncExternalStore(useLock.persist.onFinishHydration, useLock.persist.hasHydrated);
}
