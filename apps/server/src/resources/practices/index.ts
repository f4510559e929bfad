import { membershipRoutes } from './memberRoutes';
import { practiceRoutes } from './routes';

export const PRACTICES = [membershipRoutes, practiceRoutes];
