import { patient } from './records';
import { at, CLINICIANS, on, type RouteEntry, type Scene } from './scene';

const visit = (s: Scene) => s.released.encounter;

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /patients/{id}/report.pdf': [CLINICIANS, on('/patients/*/report.pdf', patient)],
  'POST /patients/{id}/report.pdf': [CLINICIANS, on('/patients/*/report.pdf', patient, { layout: 'summary', statement: 'Seen' })],
  'POST /patients/{id}/report-pages': [CLINICIANS, on('/patients/*/report-pages', patient, { layout: 'summary', instruments: ['SALT'] })],
  'GET /patients/{id}/scores.csv': [CLINICIANS, on('/patients/*/scores.csv', patient)],
  'GET /patients/{id}/densities.csv': [CLINICIANS, on('/patients/*/densities.csv', patient)],
  'GET /scores.csv': [CLINICIANS, at('/scores.csv')],
  'GET /densities.csv': [CLINICIANS, at('/densities.csv')],
  'GET /encounters/{id}/text': [CLINICIANS, on('/encounters/*/text', visit)],
  'GET /encounters/{id}/visit.pdf': [CLINICIANS, on('/encounters/*/visit.pdf', visit)],
  'GET /photos/{id}/photo.jpg': [CLINICIANS, on('/photos/*/photo.jpg', (s) => s.released.photo)],
  'GET /patients/{id}/comparison.jpg': [CLINICIANS, (s) => ({
    url: `/patients/${s.patient.id}/comparison.jpg?photo_ids=${s.released.photo.id},${s.released.closeUp.id}`,
  })],
  'GET /patients/{id}/record.zip': [CLINICIANS, on('/patients/*/record.zip', patient)],
  'GET /companion/patients/{id}/download': [['patient'], on('/companion/patients/*/download', patient)],
};
