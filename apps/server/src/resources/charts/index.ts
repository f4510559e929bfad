import { readRoutes } from './readRoutes';
import { writeRoutes } from './writeRoutes';

export const CHARTS = [readRoutes, writeRoutes];
