import { at, CARE_TEAM, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /audit-events': [['admin'], at('/audit-events')],
  'POST /image-views': [[...CARE_TEAM, 'patient'], (s) => ({ url: '/image-views', body: { photo_ids: [s.released.photo.id] } })],
};
