import { uploadForm } from '..';
import { photo } from './records';
import { at, CARE_TEAM, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /health': ['anyone', at('/health')],
  'POST /media': [CARE_TEAM, (s) => photo(s).then(({ id, bytes }) => ({ url: '/media', body: uploadForm(id, bytes) }))],
  'GET /media/{key}': [[...CARE_TEAM, 'patient'], (s) => ({ url: `/media/${s.released.photo.media_key}` })],
};
