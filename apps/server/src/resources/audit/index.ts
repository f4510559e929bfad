import { auditRoutes } from './routes';

export const AUDIT = [auditRoutes];
