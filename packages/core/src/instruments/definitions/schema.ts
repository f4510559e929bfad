import { z } from 'zod';
import { angleCodeSchema, type AngleCode } from '../../values/angles';
import { slotKey, type Slot } from '../../values/slots';

/** An exact amount, as a decimal or a fraction: `0.18`, `1/3`. */
export const exactSchema = z
  .string()
  .regex(/^\d{1,4}(\.\d{1,4}|\/[1-9]\d{0,3})?$/, 'Points must look like 2, 0.5 or 1/3.');

const item = {
  id: z.string(),
  label: z.string(),
  /** The words that patients see. */
  everyday: z.string(),
  group: z.string(),
  /** Who knows the answer. Staff may enter what a patient reports and what a tape measures. */
  source: z.enum(['patient', 'tape', 'clinician']),
  /** How a patient is asked for it. */
  question: z.string().optional(),
  hint: z.string().optional(),
  /** The global photo that this item is judged on. */
  angle: angleCodeSchema.optional(),
  /** The label of the extra photo that this item is judged on. */
  photo_label: z.string().optional(),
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
    options: z.array(
      z.object({
        value: z.number(),
        label: z.string(),
        /** For patients, where the label will not do. */
        everyday: z.string().optional(),
        /** What a grade looks like. */
        detail: z.string().optional(),
        points: exactSchema,
      }),
    ),
    /** The answer 0 says that the feature is not there at all. */
    zero_is_absent: z.boolean().optional(),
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
  /** A whole number as shipped. A practice's revision adds a dot and a count, as in `1.2`. */
  version: z.string(),
  revised: z.boolean().optional(),
  /** False for grades and plain measurements. */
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
  /** Two items about one feature: when either says that it is absent, the other must be 0. */
  pairs: z.array(z.tuple([z.string(), z.string()])),
  citation: z.string(),
  /** `checked` is a clinical lead's word that every item agrees with the paper. */
  verification: z.enum(['fixed', 'cross_checked', 'unverified', 'checked']),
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

export function isJudged(item: Item): boolean {
  return item.source === 'clinician';
}

/** The angle or the extra photo that an item is judged on, if any. */
export function slotOfItem({ angle, photo_label }: Item): Slot | undefined {
  return angle || photo_label ? { angle_code: angle ?? null, label: photo_label ?? null } : undefined;
}

export function itemsJudgedOn({ items }: Definition, photo: Slot): Item[] {
  const key = slotKey(photo);
  return items.filter((item) => {
    const slot = slotOfItem(item);
    return slot && slotKey(slot) === key;
  });
}

/** A percentage of one view, which can be measured by tracing that view's photo. */
export type TraceableItem = NumberItem & { angle: AngleCode };

export function isTraceable(item: Item): item is TraceableItem {
  return item.kind === 'number' && item.angle !== undefined;
}

/** The items that a patient can answer from home. */
export function reportedItems({ items }: Pick<Definition, 'items'>): ChoiceItem[] {
  return items.filter((item) => item.kind === 'choice').filter((item) => item.source === 'patient');
}

/** What staff fill in: the items that no clinician has to judge, with no total. */
export function staffPartOf<D extends Definition>(definition: D): D {
  const items = definition.items.filter((item) => !isJudged(item));
  const groups = definition.groups.filter(({ id }) => items.some(({ group }) => group === id));
  return { ...definition, items, groups, has_total: false };
}

/** Choices that add up to nothing: they have no total and no percent change. */
export function isGrade({ has_total, items }: Definition): boolean {
  return !has_total && items.every(({ kind }) => kind === 'choice');
}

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

function partsOf(version: string): [shipped: number, revision: number] {
  const [shipped = 0, revision = 0] = version.split('.').map(Number);
  return [shipped, revision];
}

/** The version that a practice's revision of this one gets. No shipped version has a dot. */
export function nextRevisionOf(version: string): string {
  const [shipped, revision] = partsOf(version);
  return `${shipped}.${revision + 1}`;
}

function newestFirst(a: Definition, b: Definition): number {
  const [[shippedA, revisionA], [shippedB, revisionB]] = [partsOf(a.version), partsOf(b.version)];
  return shippedB - shippedA || revisionB - revisionA;
}

/** An instrument's versions, newest first. */
export function versionsOf<D extends Definition>(all: readonly D[], code: string): D[] {
  return all.filter((instrument) => instrument.code === code).sort(newestFirst);
}

/** The version that new entries use: the newest usable one or, when none is, the newest. */
export function currentVersion(all: readonly Instrument[], code: string): Instrument | undefined {
  const versions = versionsOf(all, code);
  return versions.find(isUsable) ?? versions[0];
}

/** The current version of each instrument, in the order that screens list them. */
export function currentVersions(all: readonly Instrument[]): Instrument[] {
  return [...new Set(all.map(({ code }) => code))].flatMap((code) => currentVersion(all, code) ?? []);
}
