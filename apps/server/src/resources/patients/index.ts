import { patientRoutes } from './routes';

export const PATIENTS = [patientRoutes];
