/** Whether this copy of the app may open the device's data. Only a browser can say no. */
export async function claimPage(_onLost: () => void): Promise<'owned' | 'other_tab' | 'insecure'> {
  return 'owned';
}

export function reclaimPage(): void {}
