import { z } from 'zod';
import { practiceSchema, type Practice } from '../../accounts/practice';
import { definitionSchema, type Instrument } from '../../instruments';
import { sharedAlignments, sharedAlignmentSchema } from '../../records/alignment';
import { sharedHomePlanSchema } from '../../records/home-plan';
import { sharedPart } from '../../records/ledger/kind';
import type { Chart } from '../../records/ledger/rows';
import { sharedPatientSchema } from '../../records/patient/schema';
import { baselineSchema, sharedBaselines } from '../scores';
import { sharedVisit, visitSchema, visitsOf, type Visit } from '../visits';
import { questionnaireSchema, questionnairesOf } from './checkIns';
import { receiptSchema, receiptsOf } from './receipts';

export const openingSchema = z.object({ id: z.string().max(40), shared_at: z.string().max(40) });

/** All that a patient may see. Every companion route, report and photo is decided from this. */
export const companionRecordSchema = z.object({
  patient: sharedPatientSchema,
  practice: practiceSchema.pick({ id: true, name: true, phone: true }),
  /** What a set is to hold beside its angles: extra photos, and the questionnaires of the check-in. */
  plan: sharedHomePlanSchema.extend({ instrument_codes: z.array(z.string()) }),
  /** Those that the plan asks, and those that were answered before. */
  questionnaires: z.array(questionnaireSchema),
  /** Released visits, oldest first. */
  visits: z.array(visitSchema),
  receipts: z.array(receiptSchema),
  baselines: z.array(baselineSchema),
  /** The versions that the visits' scores were made with. */
  definitions: z.array(definitionSchema),
  alignments: z.array(sharedAlignmentSchema),
  /** The updates that this account has opened. */
  openings: z.array(openingSchema),
});
export type CompanionRecord = z.infer<typeof companionRecordSchema>;

/** The account that a record is made for. */
export interface Reader extends Pick<CompanionRecord, 'openings'> {
  id: string;
}

export function releasedVisitsOf(chart: Chart): Visit[] {
  return visitsOf(chart)
    .filter((visit) => visit.released && visit.state === 'signed')
    .map((visit) => sharedVisit(visit));
}

export function planOf({ patient, home_plans: [plan] }: Chart): CompanionRecord['plan'] {
  const { created_at, labels = [], instrument_codes = [] } = plan ?? { created_at: patient.created_at };
  return { created_at, labels, instrument_codes };
}

/** Without a reader, it is the clinic's preview. */
export function companionRecord(
  chart: Chart,
  practice: Pick<Practice, 'id' | 'name' | 'phone'>,
  instruments: readonly Instrument[],
  reader?: Reader,
): CompanionRecord {
  const [visits, receipts, plan] = [releasedVisitsOf(chart), receiptsOf(chart, reader?.id), planOf(chart)];
  const scores = visits.flatMap((visit) => visit.scores);
  const definitions = instruments
    .filter(({ code, version }) =>
      scores.some((score) => score.instrument_code === code && score.instrument_version === version),
    )
    .map((definition) => definitionSchema.parse(definition));
  const answered = receipts.flatMap((receipt) => Object.keys(receipt.answers));
  return {
    patient: sharedPart(sharedPatientSchema, chart.patient),
    practice: { id: practice.id, name: practice.name, phone: practice.phone },
    plan,
    questionnaires: questionnairesOf(instruments, [...plan.instrument_codes, ...answered]),
    visits,
    receipts,
    baselines: sharedBaselines(chart, visits, definitions),
    definitions,
    alignments: sharedAlignments(chart.alignments, photoIdsIn({ visits, receipts })),
    openings: reader?.openings ?? [],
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

/** The photos that an account which follows this patient may open, at any size. */
export function companionPhotoIds(chart: Chart, readerId: string): Set<string> {
  if (chart.patient.deleted_at) return new Set();
  return photoIdsIn({ visits: releasedVisitsOf(chart), receipts: receiptsOf(chart, readerId) });
}
