import { reportRoutes } from './routes';

export const EXPORTS = [reportRoutes];
