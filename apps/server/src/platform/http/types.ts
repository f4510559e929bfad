import type { Account, Permission } from '@dermomap/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../store/services';
import type { Store } from '../store/store';

/**
 * Who may call a route: anyone; any signed-in account, in no particular practice; or an account with the permission,
 * or one of the permissions, in the practice that the request chooses.
 */
export type Access = 'public' | 'account' | Permission | Permission[];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required: the server does not start with a route that lacks it. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set unless the route is public. */
    account: Account;
    /** Set on a route whose access is a permission. The caller is `store.actor`. */
    store: Store;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One area's routes. Each gets a scope of its own for plugins and hooks. */
export type Routes = (app: App, services: Services) => void | Promise<void>;
