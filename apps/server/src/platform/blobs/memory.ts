import { setTimeout as sleep } from 'node:timers/promises';
import type { BlobStore } from './store';

export interface MemoryStore extends BlobStore {
  /** Later calls answer at once. This is how the store starts. */
  succeed(): void;
  /** Later calls reject, as on a full disk or in an outage. */
  fail(error?: Error): void;
  /** Later calls wait this long, then succeed. */
  delay(milliseconds: number): void;
}

/** The stand-in for tests: blobs in memory, behind a switch that makes every call succeed, fail or wait. */
export function memoryStore(): MemoryStore {
  const blobs = new Map<string, Buffer>();
  const atOnce = () => Promise.resolve();
  let gate = atOnce;

  return {
    succeed() {
      gate = atOnce;
    },
    fail(error = new Error('The photo store is set to fail.')) {
      gate = () => Promise.reject(error);
    },
    delay(milliseconds) {
      gate = () => sleep(milliseconds);
    },
    async put(name, bytes) {
      await gate();
      blobs.set(name, bytes);
    },
    async get(name) {
      await gate();
      return blobs.get(name) ?? null;
    },
    async delete(name) {
      await gate();
      blobs.delete(name);
    },
    async *list() {
      await gate();
      yield* [...blobs.keys()];
    },
  };
}
