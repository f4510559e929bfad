import type { Locator, Page } from '@playwright/test';
import { ok, type Client } from '../../apps/server/src/testing/client';

export const VIEWS = ['vertex', 'right', 'left', 'posterior'] as const;

export const encounterPath = ({ id, patient_id }: { id: string; patient_id: string }) =>
  `/patients/${patient_id}/encounters/${id}`;

export async function approveAll(lead: Client) {
  for (const code of ['LPPAI', 'FFASS']) ok(await lead.post(`/instruments/${code}/versions/1/approve`));
}

/** A patient with three signed SALT scores, 68.0, 48.0 and 29.6, each on a vertex photo. Gives the last encounter. */
export async function addScoredHistory(clinician: Client) {
  const patient = await clinician.addPatient();
  const history = {
    '2025-01-06': [80, 60, 60, 60],
    '2025-07-06': [60, 40, 40, 40],
    '2026-01-06': [50, 20, 20, 10],
  };
  let encounter;
  for (const [date, values] of Object.entries(history)) {
    encounter = await clinician.addEncounter(patient, { date });
    const photo = await clinician.addPhoto(encounter);
    const inputs = Object.fromEntries(VIEWS.map((view, index) => [view, values[index]]));
    await clinician.addScore(encounter, { inputs, evidence_by_item: { vertex: [photo.id] } });
    await clinician.sign(encounter);
  }
  return { patient, encounter };
}

export const tile = (page: Page, name: string) =>
  page.getByRole('region', { name: 'Assessments' }).getByRole('button', { name: new RegExp(`^${name}:`) });
export const answer = (page: Page, item: string, name: string) =>
  page.getByRole('radiogroup', { name: item, exact: true }).getByRole('radio', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const live = (page: Page) => page.getByTestId('live-result');
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export async function draftWithViews({ clinician }: { clinician: Client }) {
  const patient = await clinician.addPatient();
  const encounter = await clinician.addEncounter(patient);
  const photos: Record<string, { id: string }> = {};
  for (const angle of VIEWS) photos[angle] = await clinician.addPhoto(encounter, { angle });
  const scores = async () => (await clinician.chart(patient)).score_entries;
  return { patient, encounter, photos, scores, path: encounterPath(encounter) };
}

/** Counts the clicks that really reach the page. */
export async function countTaps(page: Page, targets: Locator[]) {
  const taps = await page.evaluateHandle(() => {
    const seen: Event[] = [];
    addEventListener('pointerdown', (event) => seen.push(event), true);
    return seen;
  });
  for (const target of targets) await target.click();
  return () => taps.evaluate((seen) => seen.length);
}
