import { constants } from 'node:zlib';
import { HEADERS, mismatchOf, PROTOCOL, restoreMark } from '@dermomap/core';
import compress from '@fastify/compress';
import { lastRestore } from '../platform/db/restores';
import type { App } from '../platform/http/types';
import { HttpProblem } from '../platform/problems/problems';
import type { Services } from '../platform/store/services';

/** Higher levels take several times as long over a chart, for a few percent. */
const BROTLI_QUALITY = 5;

/**
 * Names the server's protocol and last restore to the app, and refuses an app that expects others. That comes before
 * the access check: a restore can end a session, and a device must hear of the restore before it clears its copy.
 */
export async function speakProtocol(app: App, { db }: Services): Promise<void> {
  // Reads of records only: files keep their length, by which a phone tells that they arrived whole.
  app.addHook('onRoute', (route) => {
    if (route.method !== 'GET' || !route.schema?.response) route.compress = false;
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } },
  });

  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header(HEADERS.protocol, PROTOCOL);
    const [named, expected] = [headers[HEADERS.protocol], headers[HEADERS.restore]];
    if (named === undefined) return;
    const mismatch = mismatchOf(Number(named), PROTOCOL);
    if (mismatch) throw new HttpProblem(412, mismatch.code, mismatch.message);

    const mark = restoreMark(await lastRestore(db));
    reply.header(HEADERS.restore, mark);
    if (expected !== undefined && expected !== mark)
      throw new HttpProblem(412, 'server_restored', 'The server was restored from a backup.');
  });
}
