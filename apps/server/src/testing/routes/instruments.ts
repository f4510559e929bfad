import { score, labelBody, baselineBody, newestLppai, create, readable } from './records';
import { at, CLINICIANS, MEMBERS, on, type RouteEntry } from './scene';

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
    const points = { [item!.id]: [0, 1, 2, 3 + Number(version)] };
    return { url: `/instruments/LPPAI/versions/${version}/revise`, body: { reason: 'Checked', points } };
  }],
  ...readable('score-entries', (s) => s.released.score),
  ...readable('baselines', (s) => s.baseline),
  ...readable('trend-labels', (s) => s.label),
};
