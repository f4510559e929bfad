import { companionRoutes } from './routes';

export const COMPANION = [companionRoutes];
