import type { WriteBody } from '@dermomap/core';
import { date, score, labelBody, baselineBody, newestLppai, create, readable } from './records';
import { at, CLINICIANS, MEMBERS, on, type RouteEntry, type Scene } from './scene';

/** Only clinicians write these, and their text carries the mark that no patient may be sent. */
function historyRoutes<Kind extends 'condition.create' | 'treatment.create' | 'outside_score.create'>(
  resource: string,
  kind: Kind,
  fields: Omit<WriteBody<Kind>, 'patient_id'>,
): Record<string, RouteEntry> {
  const body = (s: Scene) => ({ ...fields, patient_id: s.patient.id }) as WriteBody<Kind>;
  const row = (s: Scene) => s.lead.add(kind, body(s));
  return {
    [`PUT /${resource}/{id}`]: [CLINICIANS, create(resource, body)],
    [`PATCH /${resource}/{id}`]: [CLINICIANS, on(`/${resource}/*`, row, fields)],
    [`DELETE /${resource}/{id}`]: [CLINICIANS, on(`/${resource}/*`, row)],
    ...readable(resource, row),
  };
}

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'PUT /score-entries/{id}': [CLINICIANS, create('score-entries', ({ draft }) => ({
    encounter_id: draft.encounter.id, instrument_code: 'SALT', inputs: { vertex: 10 }, evidence_by_item: { vertex: [draft.photo.id] },
  }))],
  'PATCH /score-entries/{id}': [CLINICIANS, on('/score-entries/*', score, { inputs: { left: 5 }, evidence_ids: [] })],
  'DELETE /score-entries/{id}': [CLINICIANS, on('/score-entries/*', score)],
  'PUT /baselines/{id}': [CLINICIANS, create('baselines', baselineBody)],
  'DELETE /baselines/{id}': [CLINICIANS, on('/baselines/*', async (s) => s.lead.add('baseline.choose', await baselineBody(s)))],
  'PUT /trend-labels/{id}': [CLINICIANS, create('trend-labels', labelBody)],
  'DELETE /trend-labels/{id}': [CLINICIANS, on('/trend-labels/*', (s) => s.lead.add('trend_label.create', labelBody(s)))],
  'GET /instruments': [MEMBERS, at('/instruments')],
  'GET /instruments/approvers': [MEMBERS, at('/instruments/approvers')],
  'POST /instruments/{code}/versions/{version}/approve': [['lead'], async (s) => ({ url: `/instruments/LPPAI/versions/${(await newestLppai(s)).version}/approve` })],
  'POST /instruments/{code}/versions/{version}/revise': [['lead'], async (s) => {
    const { version, items: [item] } = await newestLppai(s);
    const points = { [item!.id]: [0, 1, 2, (3 + Number(version)).toFixed(2)] };
    return { url: `/instruments/LPPAI/versions/${version}/revise`, body: { reason: 'Checked', points } };
  }],
  ...historyRoutes('conditions', 'condition.create', { name: 'MARKER condition', onset: '2024' }),
  ...historyRoutes('treatments', 'treatment.create', { name: 'MARKER treatment', dose: 'MARKER dose', start_date: date }),
  ...historyRoutes('outside-scores', 'outside_score.create', { instrument_code: 'SALT', date, result: 40, source: 'MARKER source' }),
  ...readable('score-entries', (s) => s.released.score),
  ...readable('baselines', (s) => s.baseline),
  ...readable('trend-labels', (s) => s.label),
};
