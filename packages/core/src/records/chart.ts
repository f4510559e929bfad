import { z } from 'zod';
import { angleCodeSchema } from '../angles';

// What the server stores and returns. What a client may send is in writes/.

const id = z.string();
const instant = z.string();
const date = z.string();
const inPractice = { id, practice_id: id, created_at: instant };
const inChart = { ...inPractice, patient_id: id };
const inEncounter = { ...inChart, encounter_id: id };

/** Of rivals for one place, the one that the server received last is current and the others are kept. */
const supersedable = { seq: z.int(), superseded: z.boolean() };

export const sexSchema = z.enum(
  ['female', 'male', 'other', 'unknown'],
  'Sex must be female, male, other or unknown.',
);
export const uploadStateSchema = z.enum(['queued', 'uploading', 'stored', 'failed']);

/** All that is needed to show a photo. Width and height are upright, and null until the file is decoded. */
export const photoSchema = z.object({
  id,
  media_key: z.string().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  captured_at: instant,
  upload_state: uploadStateSchema,
});

export const patientSchema = z.object({
  ...inPractice,
  display_name: z.string(),
  chart_no: z.string(),
  birth_date: date,
  sex: sexSchema,
  companion_user_id: id.nullable(),
  home_interval_days: z.int().nullable(),
  /** The angles asked for from home. Empty means all six. */
  home_angles: z.array(angleCodeSchema),
  deleted_at: instant.nullable(),
});

export const encounterSchema = z.object({
  ...inChart,
  date,
  clinician_id: id.nullable(),
  source: z.enum(['clinic', 'patient']),
  state: z.enum(['draft', 'signed']),
  signed_at: instant.nullable(),
  signed_by_name: z.string().nullable(),
  released: z.boolean(),
  release_message: z.string(),
  notes: z.string(),
  /** Notes that a later write replaced without having seen them. */
  overwritten_notes: z.array(z.string()),
  patient_note: z.string(),
  reviewed_at: instant.nullable(),
  retake_angles: z.array(angleCodeSchema),
  retake_reason: z.string(),
});

export const globalPhotoSchema = photoSchema.extend({
  ...inEncounter,
  ...supersedable,
  angle_code: angleCodeSchema,
  sha256: z.string(),
  /** Who put it in this encounter. A home set's receipt shows only the patient's own. */
  origin: z.enum(['clinic', 'patient']),
});

export const siteSchema = z.object({
  ...inChart,
  label: z.string(),
  angle_code: angleCodeSchema,
  archived: z.boolean(),
  /** A merged site keeps its row, so that no signed close-up changes. */
  merged_into: id.nullable(),
});

export const closeUpSchema = photoSchema.extend({
  ...inEncounter,
  ...supersedable,
  site_id: id,
  /** Null once the photo it was pinned to is deleted. */
  global_photo_id: id.nullable(),
  x: z.number(),
  y: z.number(),
  magnification: z.int().nullable(),
  device_note: z.string(),
  sha256: z.string(),
  /** The site's label at signing. */
  signed_label: z.string().nullable(),
});

export const densityEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  closeup_id: id,
  hairs_per_cm2: z.number(),
  fu_per_cm2: z.number().nullable(),
  thin_pct: z.number().nullable(),
});

export const scoreEntrySchema = z.object({
  ...inEncounter,
  ...supersedable,
  instrument_code: z.string(),
  instrument_version: z.string(),
  /** Answered items only. */
  inputs: z.record(z.string(), z.number()),
  /** Null while an item is blank, and for an instrument with no total. */
  result: z.number().nullable(),
  evidence_ids: z.array(id),
  evidence_by_item: z.record(z.string(), z.array(id)),
  entered_by: id,
  entered_by_name: z.string(),
  entered_at: instant,
  /** Set on a correction: the addendum that carries it. */
  addendum_id: id.nullable(),
});

export const addendumSchema = z.object({
  ...inEncounter,
  author_id: id,
  author_name: z.string(),
  text: z.string(),
  /** The score, photo, close-up or encounter that it marks "entered in error". */
  in_error_id: id.nullable(),
});

/** A clinician's choice of baseline: one of the patient's scores, or else a score from outside. */
export const baselineChoiceSchema = z.object({
  ...inChart,
  instrument_code: z.string(),
  instrument_version: z.string(),
  score_id: id.nullable(),
  outside_date: date.nullable(),
  outside_result: z.number().nullable(),
  outside_source: z.string().nullable(),
});

export const trendLabelSchema = z.object({ ...inChart, date, text: z.string() });

export const ROW_SCHEMAS = {
  patients: patientSchema,
  encounters: encounterSchema,
  global_photos: globalPhotoSchema,
  sites: siteSchema,
  close_ups: closeUpSchema,
  density_entries: densityEntrySchema,
  score_entries: scoreEntrySchema,
  addenda: addendumSchema,
  baselines: baselineChoiceSchema,
  trend_labels: trendLabelSchema,
};

export type Table = keyof typeof ROW_SCHEMAS;
export type Rows = { [T in Table]: z.infer<(typeof ROW_SCHEMAS)[T]> };
export type ChartTable = Exclude<Table, 'patients'>;

/** Parents come before the rows that refer to them. */
export const TABLES = Object.keys(ROW_SCHEMAS) as Table[];
export const CHART_TABLES = TABLES.filter((table) => table !== 'patients');

/** A row's name in audit events. */
export const ENTITY_NAMES: Record<Table, string> = {
  patients: 'patient',
  encounters: 'encounter',
  global_photos: 'global_photo',
  sites: 'site',
  close_ups: 'close_up',
  density_entries: 'density_entry',
  score_entries: 'score_entry',
  addenda: 'addendum',
  baselines: 'baseline',
  trend_labels: 'trend_label',
};

/** One patient's whole record. Lists are in no promised order. */
export const chartSchema = z.object({
  /** Rises with every change to any row of the chart. */
  revision: z.int(),
  patient: patientSchema,
  encounters: z.array(encounterSchema),
  global_photos: z.array(globalPhotoSchema),
  sites: z.array(siteSchema),
  close_ups: z.array(closeUpSchema),
  density_entries: z.array(densityEntrySchema),
  score_entries: z.array(scoreEntrySchema),
  addenda: z.array(addendumSchema),
  baselines: z.array(baselineChoiceSchema),
  trend_labels: z.array(trendLabelSchema),
});

export type Chart = z.infer<typeof chartSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Sex = z.infer<typeof sexSchema>;
export type Patient = Rows['patients'];
export type Encounter = Rows['encounters'];
export type GlobalPhoto = Rows['global_photos'];
export type Site = Rows['sites'];
export type CloseUp = Rows['close_ups'];
export type DensityEntry = Rows['density_entries'];
export type ScoreEntry = Rows['score_entries'];
export type Addendum = Rows['addenda'];
export type BaselineChoice = Rows['baselines'];
export type TrendLabel = Rows['trend_labels'];

export function emptyChart(patient: Patient): Chart {
  return {
    revision: 0,
    patient,
    encounters: [],
    global_photos: [],
    sites: [],
    close_ups: [],
    density_entries: [],
    score_entries: [],
    addenda: [],
    baselines: [],
    trend_labels: [],
  };
}
