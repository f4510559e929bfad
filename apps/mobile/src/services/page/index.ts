import type { Claim } from './shared';

/** Whether this copy of the app may open the device's data. Only a browser can say no. */
export async function claimPage(_onLost: () => void): Promise<Claim> {
  return 'owned';
}

export function reclaimPage(): void {}

export function keepStorage(): void {}
