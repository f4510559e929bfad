import { lastingStorage, type Claim } from './shared';
import { keepAppCurrent } from './webUpdates';

const LOCK = 'dermomap';
const PARKED = 'dermomap-parked';

let claim: Promise<Claim> | undefined;

function requestClaim(onLost: () => void): Promise<Claim> {
  if (!window.isSecureContext) return Promise.resolve('insecure');
  if (sessionStorage.getItem(PARKED)) {
    sessionStorage.removeItem(PARKED);
    return Promise.resolve('other_tab');
  }
  if (!__DEV__) keepAppCurrent();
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
  // WebKit lacks `persist` in some builds, and older Safari has no `storage` at all.
  void Promise.resolve(navigator.storage?.persist?.()).then((granted = false) =>
    lastingStorage.setState(granted),
  );
}
