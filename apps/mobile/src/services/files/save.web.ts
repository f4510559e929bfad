import type { Download } from '../api';

const DOWNLOAD_MS = 60_000;

export async function saveFile({ bytes, type }: Download, name: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** A browser leaves no plain files. */
export function sweepPlainFiles(): void {}
