import { mediaRoutes } from './routes';

export const MEDIA = [mediaRoutes];
