import { Readable } from 'node:stream';
import type { CompanionRecord } from '@dermomap/core';
import { Zip, ZipPassThrough } from 'fflate';
import type { PhotoLibrary } from '../../platform/images/library';
import { photoSetsOf } from './pdf/photoSets';

/** The zip format's own limit. Past it the download fails, so that nobody keeps a damaged copy. */
const MAX_BYTES = 2 ** 32 - 2 ** 24;

/** Gives each file a path of its own. Site labels are users' text, so only letters, digits and commas stay. */
function pathMaker(): (folder: string, name: string) => string {
  const taken = new Map<string, number>();
  return (folder, name) => {
    const plain = [...name.replace(/[^\p{L}\p{M}\p{N},-]+/gu, ' ')].slice(0, 60).join('');
    const path = `${folder}/${plain.trim()}`;
    const count = (taken.get(path.toLowerCase()) ?? 0) + 1;
    taken.set(path.toLowerCase(), count);
    return `${path}${count > 1 ? ` (${count})` : ''}.jpg`;
  };
}

async function* filesOf(
  record: CompanionRecord,
  pdf: Buffer,
  library: PhotoLibrary,
): AsyncGenerator<[string, Buffer]> {
  yield ['Your record.pdf', pdf];
  const pathOf = pathMaker();
  for (const { date, title, photos } of photoSetsOf(record)) {
    for (const { photo, name } of photos) {
      if (photo.media_key)
        yield [pathOf(`${date} ${title}`, name), await library.read(photo.media_key, 'full')];
    }
  }
}

async function* zipped(files: AsyncIterable<[string, Buffer]>): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let bytes = 0;
  for await (const [path, content] of files) {
    bytes += content.length;
    if (bytes > MAX_BYTES) throw new Error('The record is larger than one zip file can be.');
    // JPEGs and the PDF are compressed already.
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(content, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

/** A zip of the PDF and every photo at full size. A photo is read only when the client is ready for it. */
export function recordArchive(record: CompanionRecord, pdf: Buffer, library: PhotoLibrary): Readable {
  return Readable.from(zipped(filesOf(record, pdf, library)), { objectMode: false });
}
