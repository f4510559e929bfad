import { ACCOUNT_ROUTES } from './accountRoutes';
import { RECORD_ROUTES } from './recordRoutes';

/** Who may call each route, written out apart from the code that decides it. Every route needs an entry. */
export const ROUTE_TABLE = { ...ACCOUNT_ROUTES, ...RECORD_ROUTES };
