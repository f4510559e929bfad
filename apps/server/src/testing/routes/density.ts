import { density, create, readable } from './records';
import { CARE_TEAM, CLINICIANS, on, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'PUT /density-entries/{id}': [CARE_TEAM, create('density-entries', (s) => ({ closeup_id: s.draft.closeUp.id, hairs_per_cm2: 90, thin_pct: 5 }))],
  'PATCH /density-entries/{id}': [CARE_TEAM, on('/density-entries/*', density, { fu_per_cm2: 60 })],
  'DELETE /density-entries/{id}': [CLINICIANS, on('/density-entries/*', density)],
  ...readable('density-entries', (s) => s.released.density),
};
