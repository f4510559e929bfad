import { statfs } from 'node:fs/promises';

/** Signing in and opening a photo each write a row, so photos and backups leave this much of a disk free. */
const RESERVE = { bytes: 2 ** 29, share: 0.1 };
const NEARLY_FULL = { bytes: 10 * 2 ** 30, share: 0.2 };

/** A margin is its bytes, or its share of a small disk. */
async function roomBeyond(margin: typeof RESERVE, folder: string): Promise<number> {
  const { bavail, blocks, bsize } = await statfs(folder);
  return bavail * bsize - Math.min(margin.bytes, margin.share * blocks * bsize);
}

/** Fails as a full disk does, unless these bytes leave the reserve whole. */
export async function demandRoom(folder: string, bytes: number): Promise<void> {
  if ((await roomBeyond(RESERVE, folder)) >= bytes) return;
  throw Object.assign(new Error('The disk is down to its reserve.'), { code: 'ENOSPC' });
}

export async function isNearlyFull(folder: string): Promise<boolean> {
  return (await roomBeyond(NEARLY_FULL, folder)) < 0;
}
