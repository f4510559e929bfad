import { randomUUID } from 'expo-crypto';
import { openDisk } from '../vault/disk';
import { keychain } from '../vault/keychain';
import { Device } from './device';
import { defaultServer } from './server';

/** A random UUID for a new record. */
export function newId(): string {
  return randomUUID();
}

/** The one device that the app runs on. Screens reach it through the hooks in `state/`. */
export const device = new Device({
  openDisk,
  keychain,
  newId,
  server: defaultServer,
  photoCacheBytes: 500 * 1024 * 1024,
  sentPhotoBytes: 2 * 1024 * 1024 * 1024,
  mostCharts: 500,
  fetch: (url, init) => fetch(url, init),
  clock: () => Date.now(),
  schedule(task, delayMs) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
});
