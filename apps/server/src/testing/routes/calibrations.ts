import { create, readable } from './records';
import { at, CARE_TEAM, type RouteEntry, type Scene } from './scene';

const alignment = { from_aspect: 0.75, to_aspect: 0.75, scale: 1, turn: 4, x: 0.02, y: 0 };
const pair = (s: Scene) => ({
  ...{ photos: 'global_photos' as const, from_photo_id: s.draft.photo.id, to_photo_id: s.released.photo.id },
  ...{ alignment, by_hand: true },
});
const ruler = {
  ...{ device_note: 'Scope', magnification: 20, width: 1200, height: 900, length_mm: 5 },
  ends: [0.1, 0.9].map((x) => ({ x, y: 0.5 })),
};

export const ROUTES: Record<string, RouteEntry> = {
  'PUT /alignments/{id}': [CARE_TEAM, create('alignments', pair)],
  ...readable('alignments', (s) => s.lead.add('alignment.create', pair(s))),
  'GET /calibrations': [CARE_TEAM, at('/calibrations')],
  'POST /calibrations': [CARE_TEAM, () => ({ url: '/calibrations', body: ruler })],
};
