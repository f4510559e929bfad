import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';

/** An exact amount, as a decimal or a fraction: `0.18`, `1/3`. */
export const exactSchema = z
  .string()
  .regex(/^\d{1,4}(\.\d{1,4}|\/[1-9]\d{0,3})?$/, 'Points must look like 2, 0.5 or 1/3.');

const item = {
  id: z.string(),
  label: z.string(),
  group: z.string(),
  hint: z.string().optional(),
  /** The global photo that this item is judged on. */
  angle: angleCodeSchema.optional(),
};
const ranged = { min: z.number(), max: z.number(), unit: z.string() };

export const itemSchema = z.discriminatedUnion('kind', [
  z.object({
    ...item,
    ...ranged,
    kind: z.literal('number'),
    weight: exactSchema,
    presets: z.array(z.number()).optional(),
    /** An aid to estimating this one input. Shares are percent of the whole scalp. */
    quadrants: z.array(z.object({ label: z.string(), share: z.number() })).optional(),
  }),
  z.object({
    ...item,
    kind: z.literal('choice'),
    options: z.array(z.object({ value: z.number(), label: z.string(), points: exactSchema })),
  }),
  z.object({
    ...item,
    ...ranged,
    kind: z.literal('measurement'),
    /** In rising order; the last band that the value reaches applies. None means no points. */
    bands: z.array(
      z.object({ grade: z.int(), from: z.number(), exclusive: z.boolean().optional(), points: exactSchema }),
    ),
  }),
]);

/** A released version never changes: a correction is a new version, and old entries keep theirs. */
export const definitionSchema = z.object({
  code: z.string(),
  name: z.string(),
  full_name: z.string(),
  version: z.string(),
  /** False for plain measurements. */
  has_total: z.boolean(),
  range_min: z.number(),
  range_max: z.number(),
  decimals: z.int(),
  groups: z.array(
    z.object({
      id: z.string(),
      label: z.string(),
      /** The drawing that shows where the group's measurements are taken. */
      diagram: z.enum(['recession', 'distances']).optional(),
    }),
  ),
  items: z.array(itemSchema),
  /** Items that contradict each other when one is 0 and the other is not. */
  pairs: z.array(z.tuple([z.string(), z.string()])),
  citation: z.string(),
  verification: z.enum(['fixed', 'cross_checked', 'unverified', 'corrected']),
  verification_note: z.string(),
  needs_approval: z.boolean(),
  /** One plain sentence for patients: what it measures and which way it runs. */
  patient_summary: z.string(),
});

/** A definition as one practice holds it. */
export const instrumentSchema = definitionSchema.extend({
  approved_at: z.string().nullable(),
  approved_by_name: z.string().nullable(),
});

export type Item = z.infer<typeof itemSchema>;
export type NumberItem = Extract<Item, { kind: 'number' }>;
export type ChoiceItem = Extract<Item, { kind: 'choice' }>;
export type MeasurementItem = Extract<Item, { kind: 'measurement' }>;
export type Definition = z.infer<typeof definitionSchema>;
export type Instrument = z.infer<typeof instrumentSchema>;

export function isUsable(instrument: Instrument): boolean {
  return !instrument.needs_approval || instrument.approved_at !== null;
}

export function findVersion<D extends Definition>(
  all: readonly D[],
  code: string,
  version: string,
): D | undefined {
  return all.find((definition) => definition.code === code && definition.version === version);
}

/** An instrument's versions, newest first. */
export function versionsOf(all: readonly Instrument[], code: string): Instrument[] {
  return all
    .filter((instrument) => instrument.code === code)
    .sort((a, b) => Number(b.version) - Number(a.version));
}

/** The version that new entries use: the newest usable one or, when none is, the newest. */
export function currentVersion(all: readonly Instrument[], code: string): Instrument | undefined {
  const newestFirst = versionsOf(all, code);
  return newestFirst.find(isUsable) ?? newestFirst[0];
}

/** The current version of each instrument, in the order that screens list them. */
export function currentVersions(all: readonly Instrument[]): Instrument[] {
  return [...new Set(all.map(({ code }) => code))].flatMap((code) => currentVersion(all, code) ?? []);
}
