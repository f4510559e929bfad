import type { Download } from '../api';

const DOWNLOAD_MS = 60_000;

/** A browser keeps a large blob on disk, where an array of bytes would stop at 2 GB. */
export async function saveFile(content: Response | Download, name: string): Promise<void> {
  const blob =
    'headers' in content
      ? await content.blob()
      : new Blob([content.bytes as BlobPart], { type: content.type });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** A browser leaves no plain files. */
export function sweepPlainFiles(): void {}
