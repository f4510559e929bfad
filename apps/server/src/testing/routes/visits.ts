import { randomUUID } from 'node:crypto';
import {
  sha256,
  date,
  person,
  unsent,
  draft,
  signed,
  photo,
  closeUp,
  siteBody,
  site,
  create,
  readable,
} from './records';
import { CARE_TEAM, CLINICIANS, on, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'PUT /encounters/{id}': [CARE_TEAM, create('encounters', (s) => ({ patient_id: s.patient.id, date, notes: '' }))],
  'PATCH /encounters/{id}': [CARE_TEAM, on('/encounters/*', draft, { date, notes: 'Seen', seen_notes: '' })],
  'DELETE /encounters/{id}': [CLINICIANS, on('/encounters/*', draft)],
  'POST /encounters/{id}/sign': [CLINICIANS, on('/encounters/*/sign', draft, {})],
  'POST /encounters/{id}/release': [CLINICIANS, on('/encounters/*/release', signed, { message: 'Hello' })],
  'POST /encounters/{id}/withdraw': [CLINICIANS, on('/encounters/*/withdraw', signed)],
  'POST /encounters/{id}/drop-note': [CARE_TEAM, on('/encounters/*/drop-note', draft, { text: 'Seen' })],
  'POST /encounters/{id}/refile': [CARE_TEAM, async (s) => on('/encounters/*/refile', draft, { patient_id: (await person(s)).id })(s)],
  'PUT /addenda/{id}': [CLINICIANS, create('addenda', (s) => ({ encounter_id: s.released.encounter.id, text: 'Later', in_error_id: null }))],
  'PUT /global-photos/{id}': [CARE_TEAM, create('global-photos', async (s) => ({
    encounter_id: (await draft(s)).id, angle_code: 'left', sha256, width: 4, height: 3, captured_at: `${date}T10:00:00Z`,
  }))],
  'PATCH /global-photos/{id}': [CARE_TEAM, on('/global-photos/*', photo, { angle_code: 'right' })],
  'POST /global-photos/{id}/swap': [CARE_TEAM, async (s) => {
    const one = await photo(s);
    const other = await s.lead.addPhoto({ id: one.encounter_id }, { ...unsent, angle: 'left' });
    return { url: `/global-photos/${one.id}/swap`, body: { with_id: other.id } };
  }],
  'POST /global-photos/{id}/make-current': [CARE_TEAM, on('/global-photos/*/make-current', photo)],
  'DELETE /global-photos/{id}': [CLINICIANS, on('/global-photos/*', photo)],
  'PUT /sites/{id}': [CARE_TEAM, create('sites', siteBody)],
  'PATCH /sites/{id}': [CARE_TEAM, (s) => on('/sites/*', site, { label: randomUUID() })(s)],
  'POST /sites/{id}/merge': [CLINICIANS, async (s) => on('/sites/*/merge', site, { into_id: (await site(s)).id })(s)],
  'PUT /close-ups/{id}': [CARE_TEAM, create('close-ups', ({ draft }) => ({
    encounter_id: draft.encounter.id, site_id: draft.site.id, global_photo_id: draft.photo.id, x: 0.5, y: 0.5, sha256, magnification: 20,
  }))],
  'PATCH /close-ups/{id}': [CARE_TEAM, on('/close-ups/*', closeUp, { x: 0.1, device_note: 'Dry' })],
  'POST /close-ups/{id}/refile': [CARE_TEAM, async (s) => on('/close-ups/*/refile', closeUp, { encounter_id: (await draft(s)).id })(s)],
  'POST /close-ups/{id}/make-current': [CARE_TEAM, on('/close-ups/*/make-current', closeUp)],
  'DELETE /close-ups/{id}': [CLINICIANS, on('/close-ups/*', closeUp)],
  ...readable('encounters', (s) => s.released.encounter),
  ...readable('global-photos', (s) => s.released.photo),
  ...readable('sites', (s) => s.released.site),
  ...readable('close-ups', (s) => s.released.closeUp),
  ...readable('addenda', (s) => s.addendum),
};
