import type { Claim } from './claim';

const LOCK = 'dermomap';
const PARKED = 'dermomap-parked';
/** Caching the whole app waits until the first screen has had the connection to itself. */
const CACHE_AFTER_MS = 1_000;

let claim: Promise<Claim> | undefined;

/** A new version takes over only at a launch, when nothing has been typed that a reload could lose. */
async function runWorker(workers: ServiceWorkerContainer): Promise<void> {
  const update = (await workers.getRegistration())?.waiting;
  if (update) {
    workers.addEventListener('controllerchange', () => location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  }
  await new Promise((resolve) => setTimeout(resolve, CACHE_AFTER_MS));
  await workers.register('/app/sw.js');
}

function requestClaim(onLost: () => void): Promise<Claim> {
  if (!window.isSecureContext) return Promise.resolve('insecure');
  if (sessionStorage.getItem(PARKED)) {
    sessionStorage.removeItem(PARKED);
    return Promise.resolve('other_tab');
  }
  // Without the worker the app still runs; it only cannot be reloaded offline.
  if (!__DEV__) runWorker(navigator.serviceWorker).catch(() => undefined);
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

/**
 * One tab at a time owns the outbox, and the newest wins, since links in mail open new tabs. The tab that loses
 * reloads into a notice, which also drops what it had in memory.
 */
export function claimPage(onLost: () => void): Promise<Claim> {
  return (claim ??= requestClaim(onLost));
}

export function reclaimPage(): void {
  location.reload();
}

/** Asks the browser not to clear unsent work when the disk runs low. It may say no. */
export function keepStorage(): void {
  void navigator.storage.persist();
}
