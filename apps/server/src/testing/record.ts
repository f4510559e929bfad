import { TABLE_NAMES } from '../platform/db/schema';
import type { Services } from '../platform/store/services';
import type { TestPractice } from './server';

/**
 * A patient with a row of every kind: a released visit, a signed one that is not released, a draft, and a home set
 * from their companion. `marker` is in all the text that only the clinic may read.
 */
export async function fullRecord(practice: TestPractice, marker = 'MARKER', display_name = 'Test Patient') {
  const { clinician } = practice;
  const patient = await clinician.addPatient({ display_name });
  const patient_id = patient.id;

  async function visit(date: string, label: string, vertex: number) {
    const encounter = await clinician.addEncounter(patient, { date, notes: `${marker} notes` });
    const photo = await clinician.addPhoto(encounter);
    const site = await clinician.add('site.create', { patient_id, label, angle_code: 'vertex' });
    const closeUp = await clinician.addCloseUp(photo, { site_id: site.id });
    const density = await clinician.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 101.5 });
    const inputs = { vertex, right: 0, left: 0, posterior: 0 };
    const score = await clinician.addScore(encounter, { inputs, evidence_ids: [photo.id, closeUp.id] });
    return { encounter, photo, site, closeUp, density, score };
  }

  const unreleased = await visit('2025-01-06', `${marker} site`, 90);
  await clinician.sign(unreleased.encounter);
  const released = await visit('2025-06-02', 'Crown 1', 50);
  await clinician.signAndRelease(released.encounter, 'See you in the spring.');
  const draft = await visit('2026-01-05', `${marker} new site`, 30);

  const text = `${marker} text`;
  const addendum = await clinician.add('addendum.create', { encounter_id: released.encounter.id, text });
  const label = await clinician.add('trend_label.create', { patient_id, date: '2025-02-01', text });
  const outside = { outside_date: '2024-01-01', outside_result: 77, outside_source: text };
  const baseline = await clinician.add('baseline.choose', {
    patient_id,
    instrument_code: 'SALT',
    ...outside,
  });

  const companion = await practice.addCompanion(patient);
  const homeSet = await companion.addHomeSet(patient, { patient_note: 'From home' });
  return { patient, released, unreleased, draft, addendum, label, baseline, companion, homeSet };
}

export type FullRecord = Awaited<ReturnType<typeof fullRecord>>;

/** Every row of every table, as JSON text in a fixed order. */
export async function allRows({ db }: Services) {
  const tables: Record<string, string[]> = {};
  for (const table of TABLE_NAMES) {
    tables[table] = (await db.selectFrom(table).selectAll().execute())
      .map((row) => JSON.stringify(row))
      .sort();
  }
  return tables;
}

export async function allBlobs({ blobs }: Services) {
  const names: string[] = [];
  for await (const name of blobs.list()) names.push(name);
  return names.sort();
}
