/** Hair density from follicular units that a person marked on a close-up. Nothing here finds a hair by itself. */
import { z } from 'zod';
import { coordinateSchema, cornerSchema, listOf, SPAN, type Corner, type Point } from './geometry';

export const MOST_UNITS = 400;
export const MOST_HAIRS_IN_UNIT = 6;
/** A dermatoscope's field is from a millimetre to a few centimetres across. */
export const FIELD_MM = { min: 0.5, max: 200 } as const;

const HAIRS = `A follicular unit has from 1 to ${MOST_HAIRS_IN_UNIT} hairs.`;
const THIN = 'A follicular unit cannot have more thin hairs than hairs.';
const FIELD = `A close-up's field must be from ${FIELD_MM.min} to ${FIELD_MM.max} mm across.`;
const sideSchema = z.number(FIELD).min(FIELD_MM.min, FIELD).max(FIELD_MM.max, FIELD);

const unitSchema = z
  .object({
    x: coordinateSchema,
    y: coordinateSchema,
    hairs: z.int(HAIRS).min(1, HAIRS).max(MOST_HAIRS_IN_UNIT, HAIRS),
    thin: z.int(THIN).min(0, THIN),
  })
  .refine(({ hairs, thin }) => thin <= hairs, THIN);

export const hairCountSchema = z.object({
  /** Two opposite corners. */
  frame: z
    .tuple([cornerSchema, cornerSchema])
    .refine(([a, b]) => a[0] !== b[0] && a[1] !== b[1], 'The counting frame has no area.'),
  units: listOf(unitSchema, MOST_UNITS, `A count can have at most ${MOST_UNITS} follicular units.`),
  /** How much scalp the whole photo shows. Null without a calibration. */
  field_mm: z.object({ width: sideSchema, height: sideSchema }).nullable(),
});

export type HairCount = z.infer<typeof hairCountSchema>;
export type FollicularUnit = HairCount['units'][number];

/** The top and left edges count and the other two do not, so that frames side by side would count each unit once. */
export function isInFrame([a, b]: readonly [Corner, Corner], { x, y }: FollicularUnit): boolean {
  return x >= a[0] !== x >= b[0] && y >= a[1] !== y >= b[1];
}

export interface Tally {
  units: number;
  hairs: number;
  thin: number;
  area_mm2: number | null;
}

export function tallyOf({ frame, units, field_mm }: HairCount): Tally {
  const inside = units.filter((unit) => isInFrame(frame, unit));
  const [a, b] = frame;
  const share = Math.abs((a[0] - b[0]) * (a[1] - b[1])) / (SPAN * SPAN);
  return {
    units: inside.length,
    hairs: inside.reduce((sum, unit) => sum + unit.hairs, 0),
    thin: inside.reduce((sum, unit) => sum + unit.thin, 0),
    area_mm2: field_mm && share * field_mm.width * field_mm.height,
  };
}

export interface Density {
  hairs_per_cm2: number | null;
  fu_per_cm2: number | null;
  thin_pct: number | null;
}

/** To one decimal. With no scale there is no density, and with no hair there is no share of thin ones. */
export function countedDensity(count: HairCount): Density {
  const { units, hairs, thin, area_mm2 } = tallyOf(count);
  const perHundred = (part: number, whole: number | null): number | null =>
    whole ? Math.round((1000 * part) / whole) / 10 : null;
  return {
    hairs_per_cm2: perHundred(hairs, area_mm2),
    fu_per_cm2: perHundred(units, area_mm2),
    thin_pct: perHundred(thin, hairs),
  };
}

/** A known length, marked on a photo of a ruler. */
export interface RulerMarks {
  width: number;
  height: number;
  ends: readonly [Point, Point];
  length_mm: number;
}

export function pixelsBetween({ width, height, ends: [a, b] }: Omit<RulerMarks, 'length_mm'>): number {
  return Math.hypot((a.x - b.x) * width, (a.y - b.y) * height);
}
