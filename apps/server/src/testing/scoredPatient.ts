import { ANGLE_CODES, BUILT_IN_DEFINITIONS, type AngleCode, type Item } from '@dermomap/core';
import { ok, type Client } from './client';

interface Story {
  codes: string[];
  visits: number;
  angles?: readonly AngleCode[];
  picture?(angle: AngleCode, visit: number): Promise<Buffer>;
}

/** Falls from visit to visit, and differs from item to item. */
function answerTo(item: Item, place: number, visit: number): number {
  if (item.kind === 'choice') return item.options.at(-1 - ((visit + place) % item.options.length))!.value;
  return item.kind === 'number' ? Math.max(5, 80 - 10 * place - 6 * visit) : 1.5 + place / 2 + visit / 4;
}

/** A patient with a condition, a treatment, and signed visits two months apart whose scores rest on their photos. */
export async function addScoredPatient(
  lead: Client,
  { codes, visits, angles = ANGLE_CODES, picture }: Story,
  fields = {},
) {
  const definitions = BUILT_IN_DEFINITIONS.filter(({ code }) => codes.includes(code));
  for (const { code, needs_approval } of definitions)
    if (needs_approval) ok(await lead.post(`/instruments/${code}/versions/1/approve`));
  const patient = await lead.addPatient(fields);
  const patient_id = patient.id;
  const name = codes.includes('FFASS') ? 'Frontal fibrosing alopecia' : 'Alopecia areata';
  await lead.add('condition.create', { patient_id, name, onset: '2023-03' });
  await lead.add('treatment.create', {
    patient_id,
    name: 'Baricitinib',
    dose: '4 mg daily',
    start_date: '2024-01-20',
  });

  const encounters = [];
  for (let visit = 0; visit < visits; visit++) {
    const date = new Date(Date.UTC(2024, 2 * visit, 6)).toISOString().slice(0, 10);
    const encounter = await lead.addEncounter(patient, { date });
    const photos = [];
    for (const angle of angles)
      photos.push(await lead.addPhoto(encounter, { angle, bytes: await picture?.(angle, visit) }));
    for (const { code, items } of definitions) {
      const idsOn = (item: Item): string[] =>
        photos.filter((photo) => photo.angle_code === item.angle).map(({ id }) => id);
      await lead.addScore(encounter, {
        instrument_code: code,
        inputs: Object.fromEntries(items.map((item, place) => [item.id, answerTo(item, place, visit)])),
        evidence_ids: items.some((item) => item.angle) ? [] : photos.map(({ id }) => id),
        evidence_by_item: Object.fromEntries(items.map((item) => [item.id, idsOn(item)])),
      });
    }
    encounters.push({ ...(await lead.sign(encounter)), photos });
  }
  return { patient, encounters };
}
