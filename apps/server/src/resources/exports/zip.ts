import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

export type ZipEntry = readonly [path: string, content: Uint8Array | AsyncIterable<string>];

const PIECE = 256 * 1024;

/** The checksum is worked out on this thread, so a large photo goes in pieces with other requests between. */
async function* piecesOf(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE) {
    yield bytes.subarray(start, start + PIECE);
    await setImmediate();
  }
}

/** A zip of any size. An entry is asked for only when the reader is ready for it, and a failure ends the stream. */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  output.on('close', () => abandoned.abort());
  zip.on('error', (error) => output.destroy(error));
  async function fill(): Promise<void> {
    for await (const [path, content] of entries) {
      const source = Readable.from(content instanceof Uint8Array ? piecesOf(content) : content, {
        objectMode: false,
      });
      // JPEGs and PDFs are compressed already.
      zip.addReadStream(source, path, { compress: /\.jsonl?$/.test(path) });
      await finished(source, { signal: abandoned.signal });
    }
    zip.end();
  }
  fill().catch((error) => output.destroy(error));
  return output;
}

/** Users' text as part of a path: only letters, digits and a few signs stay. */
export function plainName(name: string): string {
  return [...name.replace(/[^\p{L}\p{M}\p{N},()-]+/gu, ' ')].slice(0, 60).join('').trim();
}

/** Gives each file or folder a path of its own, also on a disk that ignores case. */
export function pathMaker(): (path: string) => string {
  const taken = new Set<string>();
  return (wanted) => {
    let path = wanted;
    for (let count = 2; taken.has(path.toLowerCase()); count++) path = `${wanted} (${count})`;
    taken.add(path.toLowerCase());
    return path;
  };
}
