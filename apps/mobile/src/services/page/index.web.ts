const LOCK = 'dermomap';
const PARKED = 'dermomap-parked';
/** Caching the whole app waits until the first screen has had the connection to itself. */
const CACHE_AFTER_MS = 2_000;

function cacheAppFiles(): void {
  // Without the worker the app still runs; it only cannot be reloaded offline.
  setTimeout(
    () => void navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined),
    CACHE_AFTER_MS,
  );
}

/**
 * One tab at a time owns the outbox, and the newest wins, since links in mail open new tabs. The tab that loses
 * reloads into a notice, which also drops what it had in memory.
 */
export function claimPage(onLost: () => void): Promise<'owned' | 'other_tab' | 'insecure'> {
  if (!window.isSecureContext) return Promise.resolve('insecure');
  if (sessionStorage.getItem(PARKED)) {
    sessionStorage.removeItem(PARKED);
    return Promise.resolve('other_tab');
  }
  if (!__DEV__) cacheAppFiles();
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK, { steal: true }, () => new Promise(() => resolve('owned')))
      .catch(() => {
        onLost();
        sessionStorage.setItem(PARKED, 'true');
        location.reload();
      });
  });
}

export function reclaimPage(): void {
  location.reload();
}
