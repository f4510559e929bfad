import { patient } from './records';
import { at, CLINICIANS, on, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /patients/{id}/report.pdf': [CLINICIANS, on('/patients/*/report.pdf', patient)],
  'GET /patients/{id}/scores.csv': [CLINICIANS, on('/patients/*/scores.csv', patient)],
  'GET /scores.csv': [CLINICIANS, at('/scores.csv')],
  'GET /companion/patients/{id}/download': [['patient'], on('/companion/patients/*/download', patient)],
};
