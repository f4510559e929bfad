import { reminderRoutes } from '../notifications/routes';
import { companionRoutes } from './routes';

export const COMPANION = [companionRoutes, reminderRoutes];
