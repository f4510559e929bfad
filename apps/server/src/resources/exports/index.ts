import { csvRoutes } from './csvRoutes';
import { recordRoutes } from './recordRoutes';
import { reportRoutes } from './reportRoutes';

export const EXPORTS = [reportRoutes, csvRoutes, recordRoutes];
