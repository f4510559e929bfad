import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../settings/config';
import { codeOf } from '../db/errors';

export interface LogStream {
  write(line: string): void;
}

/**
 * Logs name the route's pattern, never its address or query. Of an error they give the kind, code and stack frames,
 * never the message, because a database's messages quote values. Always pass a message of your own beside `err`.
 */
export function loggerFor({ logLevel }: Config, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: codeOf(error),
        message: '',
        stack: (
          String(error.stack)
            .replace(error.message, '')
            .match(/^ {4}at .*$/gm) ?? []
        ).join('\n'),
      }),
    },
  };
}
