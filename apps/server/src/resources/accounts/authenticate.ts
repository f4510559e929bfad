import type { Account } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../../platform/store/services';
import { activeAccount, holderOf } from './sessions';

export function bearerOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
}

/** The account behind a request's token, or a 401. Nothing is cached, so lost access shows on the next request. */
export async function authenticate(services: Services, request: FastifyRequest): Promise<Account> {
  return activeAccount(services, await holderOf(services, bearerOf(request)));
}
