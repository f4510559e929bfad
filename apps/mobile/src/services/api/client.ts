import { requestFor, type Page, type Write } from '@dermomap/core';
import type { Call, Download } from './transport';

/** Calls to the server, made now and never queued. Each rejects with an `ApiError`. */
export interface Api {
  get<Reply>(path: string): Promise<Reply>;
  /** Every item of a paged list. */
  all<Item>(path: string): Promise<Item[]>;
  post<Reply = unknown>(path: string, body?: object, idempotencyKey?: string): Promise<Reply>;
  put<Reply = unknown>(path: string, body: object): Promise<Reply>;
  patch<Reply = unknown>(path: string, body: object): Promise<Reply>;
  delete<Reply = unknown>(path: string): Promise<Reply>;
  /** Sends a write past the outbox: for one on a record that the device does not hold. */
  send<Reply = unknown>(write: Write, idempotencyKey?: string, headers?: Call['headers']): Promise<Reply>;
  /** Fetches a file: by GET, or by POST when there is a body. */
  download(path: string, body?: object): Promise<Download>;
  /** As `download`, for a file that may not fit in memory. */
  stream(path: string, body?: object): Promise<Response>;
  /** A POST that changes nothing and may take long. Bytes need their content type. */
  ask<Reply>(path: string, body: object | Uint8Array, type?: string): Promise<Reply>;
  upload(
    path: string,
    photoId: string,
    bytes: Uint8Array,
    headers?: Call['headers'],
  ): Promise<{ media_key: string }>;
}

const FILE_TIMEOUT_MS = 120_000;
/** An upload is given time down to 20 kB/s. */
const SLOWEST_BYTES_PER_MS = 20;

export function withQuery(path: string, name: string, value: string | null | undefined): string {
  return value ? `${path}${path.includes('?') ? '&' : '?'}${name}=${encodeURIComponent(value)}` : path;
}

const keyed = (key: string | undefined): Call['headers'] => (key ? { 'idempotency-key': key } : {});

/** Built by hand because a phone's FormData takes no bytes from memory, and a plain file must not be made. */
function multipart(
  photoId: string,
  file: Uint8Array,
  headers: Call['headers'],
): Pick<Call, 'body' | 'headers'> {
  const boundary = `dermomap-${photoId}`;
  const part = (names: string): string => `--${boundary}\r\nContent-Disposition: form-data; ${names}\r\n`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `${part('name="photo_id"')}\r\n${photoId}\r\n` +
      `${part('name="file"; filename="photo"')}Content-Type: application/octet-stream\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + file.length + tail.length);
  body.set(head);
  body.set(file, head.length);
  body.set(tail, head.length + file.length);
  return { body, headers: { ...headers, 'content-type': `multipart/form-data; boundary=${boundary}` } };
}

export function createApi(exchange: (call: Call) => Promise<unknown>): Api {
  const call = <Reply>(request: Call): Promise<Reply> => exchange(request) as Promise<Reply>;
  return {
    get: (path) => call({ method: 'GET', path }),
    async all<Item>(path: string) {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<Item> = await call({ method: 'GET', path: withQuery(path, 'cursor', cursor) });
        items.push(...page.items);
        cursor = page.next;
      } while (cursor);
      return items;
    },
    post: (path, body = {}, key) => call({ method: 'POST', path, body, headers: keyed(key) }),
    put: (path, body) => call({ method: 'PUT', path, body }),
    patch: (path, body) => call({ method: 'PATCH', path, body }),
    delete: (path) => call({ method: 'DELETE', path }),
    send: (write, key, headers) => call({ ...requestFor(write), headers: { ...headers, ...keyed(key) } }),
    download: (path, body) =>
      call({ method: body ? 'POST' : 'GET', path, body, gives: 'bytes', timeoutMs: FILE_TIMEOUT_MS }),
    stream: (path, body) =>
      call({ method: body ? 'POST' : 'GET', path, body, gives: 'response', timeoutMs: FILE_TIMEOUT_MS }),
    ask: (path, body, type) =>
      call({
        method: 'POST',
        path,
        body,
        headers: type ? { 'content-type': type } : {},
        timeoutMs: FILE_TIMEOUT_MS,
      }),
    upload: (path, photoId, bytes, headers) =>
      call({
        method: 'POST',
        path,
        ...multipart(photoId, bytes, headers),
        timeoutMs: FILE_TIMEOUT_MS / 2 + bytes.length / SLOWEST_BYTES_PER_MS,
      }),
  };
}
