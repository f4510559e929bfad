import { randomUUID } from 'node:crypto';
import { ok, uploadForm } from '..';
import { stopTokenFor } from '../../resources/notifications/pauses';
import { sha256, date, homeSet, submissions, patient, person, readable } from './records';
import { at, CARE_TEAM, CLINICIANS, on, SIGNED_IN, type RouteEntry, type Scene } from './scene';

/** A row of a check-in that was sent under a plan, replied to and asked for again. */
const rowOf = (table: string) => async (s: Scene) => {
  const sender = await person(s);
  const patient_id = sender.id;
  const set = await (
    await s.practice.addCompanion(sender)
  ).add('home_set.send', { patient_id, date, answers: { LPPAI: { pain: 1 } } });
  ok(await s.lead.post(`/patients/${patient_id}/home-plan`, { home_interval_days: 30 }));
  ok(
    await s.lead.post(`/encounters/${set.id}/review`, {
      reply: 'Thank you',
      retake_angles: ['left'],
      retake_reason: 'Dark',
    }),
  );
  return (await s.lead.chart(sender))[table].at(-1);
};

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'POST /patients/{id}/home-plan': [CLINICIANS, on('/patients/*/home-plan', patient, { home_interval_days: 30, home_angles: ['left'] })],
  'POST /encounters/{id}/review': [CLINICIANS, on('/encounters/*/review', homeSet, { retake_angles: ['left'], retake_reason: 'Dark' })],
  ...readable('home-sets', rowOf('home_sets')),
  ...readable('check-ins', rowOf('check_ins')),
  ...readable('home-reviews', rowOf('home_reviews')),
  ...readable('retake-requests', rowOf('retake_requests')),
  ...readable('home-plans', rowOf('home_plans')),
  'POST /home-reviews/{id}/withdraw': [CLINICIANS, on('/home-reviews/*/withdraw', rowOf('home_reviews'), {})],
  'PATCH /retake-requests/{id}': [CLINICIANS, on('/retake-requests/*', rowOf('retake_requests'), { retake_reason: 'Blurred' })],
  'GET /patients/{id}/openings': [CARE_TEAM, on('/patients/*/openings', patient)],
  'GET /follow-ups': [CARE_TEAM, at('/follow-ups')],
  'GET /reminders': [SIGNED_IN, at('/reminders')],
  'PUT /reminders': [SIGNED_IN, () => ({ url: '/reminders', body: { paused: true } })],
  'POST /reminders/stop': ['anyone', (s) => ({ url: `/reminders/stop?token=${stopTokenFor(s.server.services, s.companion.user.id)}` })],
  'POST /companion/patients/{id}/openings': [['patient'], on('/companion/patients/*/openings', patient, { openings: [] })],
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
