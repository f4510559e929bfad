import { randomUUID } from 'node:crypto';
import { currentVersion } from '@dermomap/core';
import { ok, sha256Of, uploadForm } from '../../testing';
import {
  at,
  CARE_TEAM,
  CLINICIANS,
  MEMBERS,
  on,
  SIGNED_IN,
  type Make,
  type RouteEntry,
  type Scene,
} from './scene';

const sha256 = sha256Of(Buffer.from('not sent'));
const date = '2026-02-02';
const unsent = { upload: false };

const person = (s: Scene) => s.lead.addPatient();
const draft = async (s: Scene) => s.lead.addEncounter(await person(s));
const signed = async (s: Scene) => s.lead.sign(await draft(s));
const photo = async (s: Scene) => s.lead.addPhoto(await draft(s), unsent);
const closeUp = async (s: Scene) => s.lead.addCloseUp(await photo(s), unsent);
const score = async (s: Scene) => s.lead.addScore(await draft(s));
const density = async (s: Scene) =>
  s.lead.add('density.create', { closeup_id: (await closeUp(s)).id, hairs_per_cm2: 80 });
const homeSet = (s: Scene) => s.companion.addHomeSet(s.patient, unsent);
const siteBody = (s: Scene) => ({ patient_id: s.patient.id, label: 'Left 1', angle_code: 'left' as const });
const site = (s: Scene) => s.lead.add('site.create', siteBody(s));
const labelBody = (s: Scene) => ({ patient_id: s.patient.id, date, text: 'Started' });
const baselineBody = async (s: Scene) => ({
  ...{ patient_id: (await person(s)).id, instrument_code: 'SALT' },
  ...{ outside_date: date, outside_result: 40, outside_source: 'Letter' },
});
const submissions = (s: Scene) => `/companion/patients/${s.patient.id}/submissions`;

async function deleted(s: Scene) {
  return ok(await s.callers.admin.delete(`/patients/${(await person(s)).id}`));
}

async function newestLppai(s: Scene) {
  const { items } = ok(await s.lead.get('/instruments'));
  const versions = items.map((instrument) => ({ ...instrument, approved_at: null }));
  return currentVersion(versions, 'LPPAI')!;
}

const create = (resource: string, body: Make<object>) => async (s: Scene) => ({
  url: `/${resource}/${randomUUID()}`,
  body: await body(s),
});

const READABLE: Record<string, Make<{ id: string }>> = {
  encounters: (s) => s.released.encounter,
  'global-photos': (s) => s.released.photo,
  sites: (s) => s.released.site,
  'close-ups': (s) => s.released.closeUp,
  'density-entries': (s) => s.released.density,
  'score-entries': (s) => s.released.score,
  addenda: (s) => s.addendum,
  baselines: (s) => s.baseline,
  'trend-labels': (s) => s.label,
};
const patient = (s: Scene) => s.patient;

// prettier-ignore
export const RECORD_ROUTES: Record<string, RouteEntry> = {
  ...Object.fromEntries(Object.entries(READABLE).flatMap(([resource, row]) => [
    [`GET /${resource}`, [CARE_TEAM, at(`/${resource}`)]],
    [`GET /${resource}/{id}`, [CARE_TEAM, on(`/${resource}/*`, row)]],
  ])),
  'GET /health': ['anyone', at('/health')],
  'GET /angles': [SIGNED_IN, at('/angles')],
  'GET /audit-events': [['admin'], at('/audit-events')],
  'POST /image-views': [[...CARE_TEAM, 'patient'], (s) => ({ url: '/image-views', body: { photo_ids: [s.released.photo.id] } })],

  'GET /roster': [MEMBERS, at('/roster')],
  'GET /patients': [MEMBERS, at('/patients')],
  'GET /patients/{id}': [MEMBERS, on('/patients/*', patient)],
  'GET /patients/{id}/chart': [CARE_TEAM, on('/patients/*/chart', patient)],
  'PUT /patients/{id}': [MEMBERS, create('patients', () => ({ display_name: 'Test', chart_no: randomUUID(), birth_date: date, sex: 'male' }))],
  'PATCH /patients/{id}': [MEMBERS, on('/patients/*', patient, { sex: 'other' })],
  'DELETE /patients/{id}': [['admin'], on('/patients/*', person)],
  'POST /patients/{id}/restore': [['admin'], on('/patients/*/restore', deleted)],
  'POST /patients/{id}/home-plan': [CLINICIANS, on('/patients/*/home-plan', patient, { home_interval_days: 30, home_angles: ['left'] })],

  'PUT /encounters/{id}': [CARE_TEAM, create('encounters', (s) => ({ patient_id: s.patient.id, date, notes: '' }))],
  'PATCH /encounters/{id}': [CARE_TEAM, on('/encounters/*', draft, { date, notes: 'Seen', seen_notes: '' })],
  'DELETE /encounters/{id}': [CLINICIANS, on('/encounters/*', draft)],
  'POST /encounters/{id}/sign': [CLINICIANS, on('/encounters/*/sign', draft, {})],
  'POST /encounters/{id}/release': [CLINICIANS, on('/encounters/*/release', signed, { message: 'Hello' })],
  'POST /encounters/{id}/withdraw': [CLINICIANS, on('/encounters/*/withdraw', signed)],
  'POST /encounters/{id}/review': [CLINICIANS, on('/encounters/*/review', homeSet, { retake_angles: ['left'], retake_reason: 'Dark' })],
  'PUT /addenda/{id}': [CLINICIANS, create('addenda', (s) => ({ encounter_id: s.released.encounter.id, text: 'Later', in_error_id: null }))],

  'PUT /global-photos/{id}': [CARE_TEAM, create('global-photos', async (s) => ({
    encounter_id: (await draft(s)).id, angle_code: 'left', sha256, width: 4, height: 3, captured_at: `${date}T10:00:00Z`,
  }))],
  'PATCH /global-photos/{id}': [CARE_TEAM, on('/global-photos/*', photo, { angle_code: 'right' })],
  'DELETE /global-photos/{id}': [CLINICIANS, on('/global-photos/*', photo)],
  'PUT /sites/{id}': [CARE_TEAM, create('sites', siteBody)],
  'PATCH /sites/{id}': [CARE_TEAM, on('/sites/*', site, { label: 'Left 2' })],
  'POST /sites/{id}/merge': [CLINICIANS, async (s) => on('/sites/*/merge', site, { into_id: (await site(s)).id })(s)],
  'PUT /close-ups/{id}': [CARE_TEAM, create('close-ups', ({ draft }) => ({
    encounter_id: draft.encounter.id, site_id: draft.site.id, global_photo_id: draft.photo.id, x: 0.5, y: 0.5, sha256, magnification: 20,
  }))],
  'PATCH /close-ups/{id}': [CARE_TEAM, on('/close-ups/*', closeUp, { x: 0.1, device_note: 'Dry' })],
  'DELETE /close-ups/{id}': [CLINICIANS, on('/close-ups/*', closeUp)],
  'PUT /density-entries/{id}': [CARE_TEAM, create('density-entries', (s) => ({ closeup_id: s.draft.closeUp.id, hairs_per_cm2: 90, thin_pct: 5 }))],
  'PATCH /density-entries/{id}': [CARE_TEAM, on('/density-entries/*', density, { fu_per_cm2: 60 })],
  'DELETE /density-entries/{id}': [CLINICIANS, on('/density-entries/*', density)],
  'POST /media': [CARE_TEAM, (s) => photo(s).then(({ id, bytes }) => ({ url: '/media', body: uploadForm(id, bytes) }))],
  'GET /media/{key}': [[...CARE_TEAM, 'patient'], (s) => ({ url: `/media/${s.released.photo.media_key}` })],

  'PUT /score-entries/{id}': [CLINICIANS, create('score-entries', ({ draft }) => ({
    encounter_id: draft.encounter.id, instrument_code: 'SALT', inputs: { vertex: 10 }, evidence_by_item: { vertex: [draft.photo.id] },
  }))],
  'PATCH /score-entries/{id}': [CLINICIANS, on('/score-entries/*', score, { inputs: { left: 5 }, evidence_ids: [] })],
  'DELETE /score-entries/{id}': [CLINICIANS, on('/score-entries/*', score)],
  'PUT /baselines/{id}': [CLINICIANS, create('baselines', baselineBody)],
  'DELETE /baselines/{id}': [CLINICIANS, on('/baselines/*', async (s) => s.lead.add('baseline.choose', await baselineBody(s)))],
  'PUT /trend-labels/{id}': [CLINICIANS, create('trend-labels', labelBody)],
  'DELETE /trend-labels/{id}': [CLINICIANS, on('/trend-labels/*', (s) => s.lead.add('trend_label.create', labelBody(s)))],
  'GET /patients/{id}/report.pdf': [CLINICIANS, on('/patients/*/report.pdf', patient)],
  'GET /patients/{id}/scores.csv': [CLINICIANS, on('/patients/*/scores.csv', patient)],
  'GET /scores.csv': [CLINICIANS, at('/scores.csv')],
  'GET /instruments': [MEMBERS, at('/instruments')],
  'GET /instruments/approvers': [MEMBERS, at('/instruments/approvers')],
  'POST /instruments/{code}/versions/{version}/approve': [['lead'], async (s) => ({ url: `/instruments/LPPAI/versions/${(await newestLppai(s)).version}/approve` })],
  'POST /instruments/{code}/versions/{version}/revise': [['lead'], async (s) => {
    const { version, items: [item] } = await newestLppai(s);
    const points = { [item!.id]: [0, 1, 2, 3 + Number(version)] };
    return { url: `/instruments/LPPAI/versions/${version}/revise`, body: { reason: 'Checked', points } };
  }],

  'GET /companion/patients/{id}': [['patient'], on('/companion/patients/*', patient)],
  'GET /companion/patients/{id}/download': [['patient'], on('/companion/patients/*/download', patient)],
  'PUT /companion/patients/{patient_id}/submissions/{id}': [['patient'], (s) => ({
    url: `${submissions(s)}/${randomUUID()}`,
    body: { date, patient_note: 'Hello', photos: [{ id: randomUUID(), angle_code: 'left', sha256 }] },
  })],
  'DELETE /companion/patients/{patient_id}/submissions/{id}': [['patient'], (s) => on(`${submissions(s)}/*`, homeSet)(s)],
  'POST /companion/patients/{patient_id}/submissions/{id}/media': [['patient'], (s) =>
    homeSet(s).then(({ id, photo }) => ({ url: `${submissions(s)}/${id}/media`, body: uploadForm(photo.id, photo.bytes) })),
  ],
};
