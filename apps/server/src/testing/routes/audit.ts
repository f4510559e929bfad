import { at, CARE_TEAM, MEMBERS, on, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /audit-events': [['admin'], at('/audit-events')],
  'POST /audit-events/search': [['admin'], () => ({ url: '/audit-events/search', body: { q: 'sign', action: 'sign_in' } })],
  'GET /patients/{id}/viewers': [['admin'], on('/patients/*/viewers', (s) => s.patient)],
  'POST /patients/search': [MEMBERS, () => ({ url: '/patients/search', body: { q: 'test', deleted: false } })],
  'POST /image-views': [[...CARE_TEAM, 'patient'], (s) => ({ url: '/image-views', body: { photo_ids: [s.released.photo.id] } })],
};
