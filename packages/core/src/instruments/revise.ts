import Fraction from 'fraction.js';
import { z } from 'zod';
import { line } from '../values/fields';
import { hashOf } from '../values/hash';
import { invalid, type FieldError } from '../values/refusal';
import { readNumber } from '../values/typedNumber';
import { isolated } from '../values/text';
import { rangeOf } from './breakdown';
import {
  exactSchema,
  nextRevisionOf,
  versionsOf,
  type Definition,
  type Item,
  type MeasurementItem,
} from './definitions/schema';
import { BUILT_IN_DEFINITIONS } from './definitions';

const typed = z.union([z.number(), z.string().max(40)]);
const itemId = z.string().max(60);
export const MAX_BANDS = 12;

/** New points or bands for some of a definition's items. Answers and ranges stay, so that inputs keep their meaning. */
export const revisionInput = z.object({
  reason: line('Reason', 500),
  /** The lead has compared every item, changed or not, with the paper. */
  checked_against_paper: z.boolean().default(false),
  /** For a choice: the points of each answer, in order. */
  points: z.record(itemId, z.array(typed).max(20)).default({}),
  /** For a measurement: all its bands, in rising order. */
  bands: z
    .record(
      itemId,
      z
        .array(
          z.object({
            grade: z.int().min(0).max(99),
            from: typed,
            exclusive: z.boolean().optional(),
            points: typed,
          }),
        )
        .min(1)
        .max(MAX_BANDS),
    )
    .default({}),
});
export type Revision = z.output<typeof revisionInput>;

/** Fixed instruments, such as SALT, need no approval and take no correction. */
export function canBeRevised(definition: Definition): boolean {
  return definition.needs_approval;
}

function readPoints(entered: number | string, field: string, label: string, errors: FieldError[]): string {
  const text = String(entered)
    .normalize('NFKC')
    .replace(/\s*\/\s*/, '/')
    .trim()
    .replace(',', '.')
    .replace(/^\./, '0.');
  if (exactSchema.safeParse(text).success) return text.includes('/') ? text : new Fraction(text).toString();
  errors.push({ field, message: `${label}: points must look like 2, 0.5 or 1/3.` });
  return '0';
}

function readBands(
  item: MeasurementItem,
  entered: Revision['bands'][string],
  errors: FieldError[],
): MeasurementItem['bands'] {
  const bands: MeasurementItem['bands'] = [];
  for (const [index, { grade, exclusive, ...band }] of entered.entries()) {
    const field = `bands.${item.id}.${index}`;
    const label = `${item.label}, grade ${grade}`;
    const { value: from, problem } = readNumber(band.from, { ...item, label });
    const points = readPoints(band.points, `${field}.points`, label, errors);
    const refuse = (message: string): number => errors.push({ field: `${field}.from`, message });
    if (from == null) {
      refuse(problem ?? `${label} needs a start.`);
      continue;
    }
    const before = bands.at(-1);
    if (index === 0 && (from !== item.min || exclusive)) {
      refuse(`${label}: the first band must start at ${item.min}.`);
    }
    const rises = !before || from > before.from || (from === before.from && exclusive && !before.exclusive);
    if (before && (!rises || grade <= before.grade))
      refuse(`${label} must start above grade ${before.grade}.`);
    bands.push({ grade, from, ...(exclusive && { exclusive }), points });
  }
  return bands;
}

function revisedItem(item: Item, revision: Revision, errors: FieldError[]): Item {
  const points = revision.points[item.id];
  const bands = revision.bands[item.id];
  if (item.kind === 'measurement' && bands) return { ...item, bands: readBands(item, bands, errors) };
  if (item.kind !== 'choice' || !points) return item;
  if (points.length !== item.options.length) {
    const message = `${item.label} needs points for each of its ${item.options.length} answers.`;
    errors.push({ field: `points.${item.id}`, message });
    return item;
  }
  const options = item.options.map((option, index) => ({
    ...option,
    points: readPoints(
      points[index] ?? '',
      `points.${item.id}.${index}`,
      `${item.label}, ${option.label}`,
      errors,
    ),
  }));
  return { ...item, options };
}

/** The next version of a definition, with its range worked out anew. Throws a refusal that names each bad value. */
export function reviseDefinition(base: Definition, revision: Revision, authorName: string): Definition {
  if (!canBeRevised(base))
    throw invalid({ field: 'code', message: `${base.name} is fixed and cannot be corrected.` });
  const errors: FieldError[] = [];
  for (const [part, kind] of [
    ['points', 'choice'],
    ['bands', 'measurement'],
  ] as const) {
    for (const id of Object.keys(revision[part])) {
      if (base.items.some((item) => item.id === id && item.kind === kind)) continue;
      errors.push({ field: `${part}.${id}`, message: `${base.name} has no item "${id}" with ${part}.` });
    }
  }
  const items = base.items.map((item) => revisedItem(item, revision, errors));
  if (errors.length > 0) throw invalid(...errors);

  const changed = items.filter((item, index) => hashOf(item) !== hashOf(base.items[index]));
  const checked = revision.checked_against_paper;
  if (changed.length === 0 && (!checked || base.verification === 'checked')) {
    const message = 'Change at least one point value or band, or confirm that you checked every item.';
    throw invalid({ field: 'points', message });
  }
  const { min, max } = rangeOf(items, base.decimals);
  if (changed.length > 0 && !base.has_total)
    throw invalid({ field: 'points', message: `${base.name} has no points to correct.` });
  if (min === max && base.has_total)
    throw invalid({ field: 'points', message: 'With these points, every entry would get the same total.' });

  const deeds = [
    changed.length > 0 &&
      `corrected version ${base.version} (${changed.map(({ label }) => label).join('; ')})`,
    checked && 'checked every item against the paper',
  ];
  return {
    ...base,
    ...(base.has_total && { range_min: min, range_max: max }),
    version: nextRevisionOf(base.version),
    revised: true,
    items,
    verification: checked ? 'checked' : 'unverified',
    verification_note: `${isolated(authorName)} ${deeds.filter(Boolean).join(' and ')}: ${revision.reason}\n\nOf version ${base.version}: ${base.verification_note}`,
  };
}

function withPointsOf(item: Item, stored: Item | undefined): Item {
  if (item.kind === 'measurement' && stored?.kind === item.kind) return { ...item, bands: stored.bands };
  if (item.kind !== 'choice' || stored?.kind !== item.kind) return item;
  const options = item.options.map((option, index) => ({
    ...option,
    points: stored.options[index]?.points ?? option.points,
  }));
  return { ...item, options };
}

/**
 * A stored revision as it is used. Its points, range and history are the practice's own. The rest is as shipped
 * today, so that new wording, and who may answer an item, hold for every version.
 */
export function revisionInUse(stored: Definition): Definition {
  const [shipped = stored] = versionsOf(BUILT_IN_DEFINITIONS, stored.code);
  const { version, range_min, range_max, verification_note } = stored;
  return {
    ...shipped,
    ...{ version, range_min, range_max, verification_note },
    revised: true,
    items: shipped.items.map((item, index) => withPointsOf(item, stored.items[index])),
    verification: stored.verification === 'checked' ? 'checked' : 'unverified',
  };
}
