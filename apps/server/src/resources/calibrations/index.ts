import { calibrationRoutes } from './routes';

export const CALIBRATIONS = [calibrationRoutes];
