import { fromByteArray } from 'base64-js';

/** An address for an image view. It holds the bytes themselves, so that no plain file is written. */
export function uriOf(image: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(image)}`;
}

export function releaseUri(_uri: string): void {}
