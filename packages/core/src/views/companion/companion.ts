import { z } from 'zod';
import { definitionSchema, type Definition } from '../../instruments/definitions/schema';
import { sharedPatientSchema } from '../../records/patient/schema';
import { sharedPart } from '../../records/ledger/kind';
import type { Chart } from '../../records/ledger/rows';
import { practiceSchema, type Practice } from '../../accounts/practice';
import { baselineSchema, sharedBaselines } from '../scores/baseline';
import { receiptSchema, receiptsOf } from './receipts';
import { sharedVisit, visitSchema, visitsOf, type Visit } from '../visits/visits';

/** All that a patient may see. Every companion route, report and photo is decided from this. */
export const companionRecordSchema = z.object({
  patient: sharedPatientSchema,
  practice: practiceSchema.pick({ id: true, name: true, phone: true }),
  /** Released visits, oldest first. */
  visits: z.array(visitSchema),
  receipts: z.array(receiptSchema),
  baselines: z.array(baselineSchema),
  /** The versions that the visits' scores were made with. */
  definitions: z.array(definitionSchema),
});
export type CompanionRecord = z.infer<typeof companionRecordSchema>;

function releasedOf(visits: Visit[]): Visit[] {
  return visits
    .filter((visit) => visit.released && visit.state === 'signed')
    .map((visit) => sharedVisit(visit));
}

export function companionRecord(
  chart: Chart,
  practice: Pick<Practice, 'id' | 'name' | 'phone'>,
  allDefinitions: readonly Definition[],
): CompanionRecord {
  const visits = releasedOf(visitsOf(chart));
  const scores = visits.flatMap((visit) => visit.scores);
  const definitions = allDefinitions
    .filter(({ code, version }) =>
      scores.some((score) => score.instrument_code === code && score.instrument_version === version),
    )
    .map((definition) => definitionSchema.parse(definition));

  const baselines = sharedBaselines(chart, visits, definitions);

  return {
    patient: sharedPart(sharedPatientSchema, chart.patient),
    practice: { id: practice.id, name: practice.name, phone: practice.phone },
    visits,
    receipts: receiptsOf(chart),
    baselines,
    definitions,
  };
}

export function photoIdsIn({ visits, receipts }: Pick<CompanionRecord, 'visits' | 'receipts'>): Set<string> {
  const released = visits.flatMap((visit) => [
    ...visit.photos,
    ...visit.extra_photos,
    ...visit.close_ups,
    ...visit.scores.flatMap((score) => score.evidence),
  ]);
  return new Set([...released, ...receipts.flatMap((receipt) => receipt.photos)].map((photo) => photo.id));
}

/** The photos that a patient may open, at any size. */
export function companionPhotoIds(chart: Chart): Set<string> {
  if (chart.patient.deleted_at) return new Set();
  return photoIdsIn({ visits: releasedOf(visitsOf(chart)), receipts: receiptsOf(chart) });
}
