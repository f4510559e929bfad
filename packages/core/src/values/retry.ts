const FIRST_DELAYS_MS = [5_000, 30_000, 120_000];
const LATER_DELAY_MS = 600_000;

/** How long to wait after the given number of failures in a row: 5 s, 30 s, 2 min, then every 10 min. */
export function retryDelayMs(failures: number): number {
  return FIRST_DELAYS_MS[Math.max(failures, 1) - 1] ?? LATER_DELAY_MS;
}
