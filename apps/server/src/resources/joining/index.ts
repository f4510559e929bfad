import { acceptanceRoutes } from './acceptanceRoutes';

export const JOINING = [acceptanceRoutes];
