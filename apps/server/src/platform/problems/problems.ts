import { STATUS_CODES } from 'node:http';
import { invalid, Refusal, type FieldError, type Problem } from '@dermomap/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { codeOf, isStorageFull } from '../db/errors';

/** An answer that is not one of core's refusals, such as a 401, 413 or 429. The message is for the user. */
export class HttpProblem extends Error {
  override name = 'HttpProblem';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors: FieldError[] = [],
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** A record that is missing or not the caller's. The two look alike, and both are audited in the caller's practice. */
export class Missing extends Refusal {
  constructor(
    readonly entity: string,
    readonly entityId: string,
  ) {
    super('not_found', `That ${entity.replaceAll('_', ' ')} was not found.`);
  }
}

/** Fastify's own messages can quote the request, so each status has a fixed sentence. */
const BY_STATUS: Record<number, [code: string, detail: string]> = {
  400: ['bad_request', 'The request could not be read. Check its address, and that its body is valid JSON.'],
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'The request is too large.'],
  415: ['unsupported_media_type', 'This route does not take that content type.'],
  429: ['rate_limited', 'Too many tries. Wait a little, then try again.'],
  500: ['internal', 'Something went wrong on the server. Try again.'],
  507: ['storage_full', "The server's disk is full. Tell whoever runs the server."],
};

export function plainProblem(status: number): HttpProblem {
  const [code, detail] = BY_STATUS[status] ?? ['bad_request', 'The request cannot be answered as it stands.'];
  return new HttpProblem(status, code, detail);
}

/** PostgreSQL's code for a NUL in text. */
const UNSTORABLE_TEXT = '22021';

function explain(error: FastifyError): Refusal | HttpProblem {
  if (error instanceof Refusal || error instanceof HttpProblem) return error;
  if (isStorageFull(error)) return plainProblem(507);
  if (codeOf(error) === UNSTORABLE_TEXT) return plainProblem(400);
  const { statusCode = 500, validationContext = 'body' } = error;
  if (!hasZodFastifySchemaValidationErrors(error)) {
    return plainProblem(statusCode >= 400 && statusCode < 500 ? statusCode : 500);
  }
  const faults = error.validation.slice(0, MOST_ERRORS).map(({ instancePath, message = '' }) => ({
    field: instancePath.slice(1).replaceAll('/', '.') || validationContext,
    message,
  }));
  // A message written for a form names its field already; zod's stock ones do not.
  const named = ({ field, message }: FieldError): string =>
    /^(Invalid|Too |Must |Unrecognized)/.test(message)
      ? `${field}: ${message.replace(/\.?$/, '.')}`
      : message;
  return invalid(...faults.map((fault) => ({ ...fault, message: named(fault) })));
}

const MOST_ERRORS = 20;
/** A message can quote what was sent, such as each of thousands of unknown keys. */
const cut = (text: string, most: number): string => (text.length > most ? `${text.slice(0, most)}…` : text);

/** Answers any error as an RFC 9457 problem document. */
export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const known = explain(error as FastifyError);
  const { status, code } = known;
  const detail = cut(known.message, 1000);
  const errors = known.errors
    .slice(0, MOST_ERRORS)
    .map(({ field, message }) => ({ field: cut(field, 100), message: cut(message, 300) }));
  if (status >= 500) request.log.error({ err: error, req: request }, detail);
  const problem: Problem = { type: 'about:blank', title: STATUS_CODES[status] ?? '', status, code, detail };
  return reply
    .status(status)
    .headers({
      ...(status === 401 && { 'www-authenticate': 'Bearer' }),
      ...(known instanceof HttpProblem && known.headers),
    })
    .type('application/problem+json')
    .send(JSON.stringify({ ...problem, ...(errors.length > 0 && { errors }) }));
}

export async function handleError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  if (error instanceof Missing && request.store) {
    const route = `${request.method} ${request.routeOptions.url}`;
    const event = { action: 'not_found', entity: error.entity, entity_id: error.entityId, detail: { route } };
    try {
      await request.store.audit(event);
    } catch (failure) {
      return sendProblem(failure as Error, request, reply);
    }
  }
  return sendProblem(error, request, reply);
}
