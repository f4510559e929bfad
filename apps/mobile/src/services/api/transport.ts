import { HEADERS, mismatchOf, problemSchema, PROTOCOL } from '@dermomap/core';
import { ApiError, unreachable } from './errors';

export interface Call {
  method: string;
  path: string;
  /** Sent as JSON, unless it is bytes. */
  body?: unknown;
  headers?: Record<string, string>;
  /** In place of parsed JSON: a `Download`, or the `Response` with its body unread and no further time limit. */
  gives?: 'bytes' | 'response';
  timeoutMs?: number;
}

export interface Download {
  bytes: Uint8Array;
  type: string;
}

/** How a call ended. `headers` is absent unless the server itself answered. */
export interface Outcome {
  content?: unknown;
  error?: ApiError;
  headers?: Headers;
}

export interface TransportPorts {
  fetch(url: string, init: RequestInit): Promise<Response>;
}

const TIMEOUT_MS = 20_000;

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function errorOf(status: number, text: string): ApiError {
  const problem = problemSchema.safeParse(parsed(text)).data;
  if (problem) return new ApiError(status, problem.code, problem.detail, problem.errors);
  // A proxy or a Wi-Fi login page answered, which says nothing about the request, except for its size.
  if (status === 413) return new ApiError(status, 'too_large', 'This is larger than the server accepts.');
  return new ApiError(status, 'bad_answer', `The server gave an unexpected answer (${status}). Try again.`);
}

/** Expo's `fetch` on Android gives a body that was cut off as if it were whole. */
async function wholeBody(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { headers } = response;
  if (!headers.has('content-encoding') && bytes.length < Number(headers.get('content-length')))
    throw unreachable();
  return bytes;
}

async function contentOf(response: Response, gives: Call['gives']): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (response.status === 204) return undefined;
  if (response.ok && gives && !type.startsWith('text/html'))
    return gives === 'response' ? response : ({ bytes: await wholeBody(response), type } satisfies Download);
  const text = await response.text();
  if (response.ok && text === '' && !type) return undefined;
  const content = response.ok ? parsed(text) : undefined;
  if (content === undefined) throw errorOf(response.status, text);
  return content;
}

/** One HTTP exchange at a time limit. It never rejects. */
export class Transport {
  private readonly open = new Set<AbortController>();

  constructor(private readonly ports: TransportPorts) {}

  async call(server: string, { method, path, body, headers, gives, timeoutMs }: Call): Promise<Outcome> {
    const json = body !== undefined && !(body instanceof Uint8Array);
    const controller = new AbortController();
    let late = false;
    const timer = setTimeout(() => {
      late = true;
      controller.abort();
    }, timeoutMs ?? TIMEOUT_MS);
    this.open.add(controller);
    let response: Response | undefined;
    try {
      response = await this.ports.fetch(server + path, {
        method,
        headers: {
          [HEADERS.protocol]: String(PROTOCOL),
          ...(json && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: json ? JSON.stringify(body) : (body as BodyInit | undefined),
        signal: controller.signal,
      });
      const content = await contentOf(response, gives);
      // Only the first release names no protocol.
      const mismatch = mismatchOf(PROTOCOL, Number(response.headers.get(HEADERS.protocol) ?? 1));
      if (mismatch) throw new ApiError(412, mismatch.code, mismatch.message);
      return { content, headers: response.headers };
    } catch (error) {
      if (!(error instanceof ApiError))
        return {
          error: late
            ? new ApiError(0, 'timeout', 'The server took too long to answer. Try again.')
            : unreachable(),
        };
      return error.status > 0 && error.code !== 'bad_answer'
        ? { error, headers: response?.headers }
        : { error };
    } finally {
      clearTimeout(timer);
      this.open.delete(controller);
    }
  }

  /** Ends the calls under way. After a change of network they would hang until their time limit. */
  abortAll(): void {
    for (const controller of this.open) controller.abort();
  }
}
