import { randomUUID } from 'node:crypto';
import { uploadForm } from '..';
import { sha256, date, homeSet, submissions, patient } from './records';
import { CLINICIANS, on, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'POST /patients/{id}/home-plan': [CLINICIANS, on('/patients/*/home-plan', patient, { home_interval_days: 30, home_angles: ['left'] })],
  'POST /encounters/{id}/review': [CLINICIANS, on('/encounters/*/review', homeSet, { retake_angles: ['left'], retake_reason: 'Dark' })],
  'GET /companion/patients/{id}': [['patient'], on('/companion/patients/*', patient)],
  'PUT /companion/patients/{patient_id}/submissions/{id}': [['patient'], (s) => ({
    url: `${submissions(s)}/${randomUUID()}`,
    body: { date, patient_note: 'Hello', photos: [{ id: randomUUID(), angle_code: 'left', sha256 }] },
  })],
  'DELETE /companion/patients/{patient_id}/submissions/{id}': [['patient'], (s) => on(`${submissions(s)}/*`, homeSet)(s)],
  'POST /companion/patients/{patient_id}/submissions/{id}/media': [['patient'], (s) =>
    homeSet(s).then(({ id, photo }) => ({ url: `${submissions(s)}/${id}/media`, body: uploadForm(photo.id, photo.bytes) })),
  ],
};
