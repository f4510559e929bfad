import { randomUUID } from 'node:crypto';
import { currentVersion } from '@dermomap/core';
import { ok, sha256Of } from '..';
import { at, CARE_TEAM, on, type Make, type RouteEntry, type Scene } from './scene';

export const sha256 = sha256Of(Buffer.from('not sent'));
export const date = '2026-02-02';
export const unsent = { upload: false };

export const person = (s: Scene) => s.lead.addPatient();
export const draft = async (s: Scene) => s.lead.addEncounter(await person(s));
export const signed = async (s: Scene) => s.lead.sign(await draft(s));
export const photo = async (s: Scene) => s.lead.addPhoto(await draft(s), unsent);
export const closeUp = async (s: Scene) => s.lead.addCloseUp(await photo(s), unsent);
export const score = async (s: Scene) => s.lead.addScore(await draft(s));
export const density = async (s: Scene) =>
  s.lead.add('density.create', { closeup_id: (await closeUp(s)).id, hairs_per_cm2: 80 });
export const homeSet = (s: Scene) => s.companion.addHomeSet(s.patient, unsent);
export const siteBody = (s: Scene) => ({
  patient_id: s.patient.id,
  label: 'Left 1',
  angle_code: 'left' as const,
});
export const site = (s: Scene) => s.lead.add('site.create', siteBody(s));
export const labelBody = (s: Scene) => ({ patient_id: s.patient.id, date, text: 'Started' });
export const baselineBody = async (s: Scene) => ({
  ...{ patient_id: (await person(s)).id, instrument_code: 'SALT' },
  ...{ outside_date: date, outside_result: 40, outside_source: 'Letter' },
});
export const submissions = (s: Scene) => `/companion/patients/${s.patient.id}/submissions`;

export async function deleted(s: Scene) {
  return ok(await s.callers.admin.delete(`/patients/${(await person(s)).id}`));
}

export async function newestLppai(s: Scene) {
  const { items } = ok(await s.lead.get('/instruments'));
  const versions = items.map((instrument) => ({ ...instrument, approved_at: null }));
  return currentVersion(versions, 'LPPAI')!;
}

export const create = (resource: string, body: Make<object>) => async (s: Scene) => ({
  url: `/${resource}/${randomUUID()}`,
  body: await body(s),
});

export const patient = (s: Scene) => s.patient;

/** The two routes that read a kind of record. */
export const readable = (resource: string, row: Make<{ id: string }>): Record<string, RouteEntry> => ({
  [`GET /${resource}`]: [CARE_TEAM, at(`/${resource}`)],
  [`GET /${resource}/{id}`]: [CARE_TEAM, on(`/${resource}/*`, row)],
});
