import { importRoutes } from './routes';

export const IMPORTS = [importRoutes];
