import { upkeepRoutes } from './routes';

export const UPKEEP = [upkeepRoutes];
