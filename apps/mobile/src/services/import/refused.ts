import { imageFileFault, LIMITS, tooLargeFile, translated } from '@dermomap/core';

/** The file is at fault. The message names it and is for the user. */
export class FileRefused extends Error {
  constructor(name: string, reason: string) {
    super(`${translated(name)} ${translated(reason)}`);
    this.name = 'FileRefused';
  }
}

/** For before a file is read. */
export function refuseIfTooLarge(name: string, bytes: number): void {
  if (bytes > LIMITS.photoBytes) throw new FileRefused(name, tooLargeFile(LIMITS.photoBytes).reason);
}

export function refuseIfFaulty(name: string, bytes: Uint8Array): void {
  const fault = imageFileFault(bytes);
  if (fault) throw new FileRefused(name, fault.reason);
}
