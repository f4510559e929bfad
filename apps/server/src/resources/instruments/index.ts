import { instrumentRoutes } from './routes';

export const INSTRUMENTS = [instrumentRoutes];
