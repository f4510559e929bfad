import { newVersion } from './shared';

/** Caching the whole app waits until the first screen has had the connection to itself. */
const CACHE_AFTER_MS = 1_000;
const CHECK_MS = 15 * 60_000;
const RETRY_MS = 3_000;
const MISSED = 'dermomap-missed';

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** A new version takes over by itself only in a page that nobody has touched. Otherwise the banner offers it. */
async function runWorker(workers: ServiceWorkerContainer): Promise<void> {
  let touched = false;
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => (touched = true), { capture: true, once: true });

  function offer(worker: ServiceWorker | null | undefined): void {
    if (worker?.state !== 'installed' || !workers.controller) return;
    function open(): void {
      workers.addEventListener('controllerchange', () => location.reload());
      worker?.postMessage({ type: 'SKIP_WAITING' });
    }
    if (touched) newVersion.setState({ open });
    else open();
  }

  offer((await workers.getRegistration())?.waiting);
  await pause(CACHE_AFTER_MS);
  const registration = await workers.register('/app/sw.js');
  function watch(): void {
    const worker = registration.installing ?? registration.waiting;
    worker?.addEventListener('statechange', () => offer(worker));
    offer(worker);
  }
  const check = (): void => void registration.update().catch(() => undefined);
  registration.addEventListener('updatefound', watch);
  document.addEventListener('visibilitychange', check);
  setInterval(check, CHECK_MS);
  watch();
  check();
}

/**
 * Until the worker has cached the app, the screens behind sign-in come from the server, which may be out of reach
 * or have a newer build by then. Only a new page knows the new file's name, so it loads again, once for each file.
 */
async function recoverScript({ target }: Event): Promise<void> {
  if (!(target instanceof HTMLScriptElement) || sessionStorage.getItem(MISSED) === target.src) return;
  sessionStorage.setItem(MISSED, target.src);
  while (!(await fetch('/health').catch(() => undefined))?.ok) await pause(RETRY_MS);
  location.reload();
}

/** Caches the app for offline use, and brings it new builds. */
export function keepAppCurrent(): void {
  addEventListener('error', (event) => void recoverScript(event), { capture: true });
  // Without the worker the app still runs; it only cannot be reloaded offline.
  runWorker(navigator.serviceWorker).catch(() => undefined);
}
