import Fraction from 'fraction.js';
import { invalid, type FieldError } from '../values/refusal';
import { readNumber, type TypedNumber } from '../values/typedNumber';
import type { Definition, Item } from './definitions/schema';

export type Inputs = Record<string, number>;

export function readInput(item: Item, typed: unknown): TypedNumber {
  if (item.kind !== 'choice') return readNumber(typed, item);
  const values = item.options.map((option) => option.value);
  const read = readNumber(typed, { label: item.label, min: -Infinity, max: Infinity });
  const allowed = read.value === null || (read.value !== undefined && values.includes(read.value));
  return allowed ? read : { problem: `${item.label} must be one of ${values.join(', ')}.` };
}

/** Throws a refusal that names the item, if the instrument has none with this id. */
export function itemOf(definition: Definition, id: string, field: string): Item {
  const item = definition.items.find((candidate) => candidate.id === id);
  if (!item) throw invalid({ field: `${field}.${id}`, message: `${definition.name} has no item "${id}".` });
  return item;
}

/** The answered items as numbers. Throws a refusal that names the first unknown item, or each bad value's. */
export function readInputs(definition: Definition, typed: Record<string, unknown>): Inputs {
  const inputs: Inputs = {};
  const errors: FieldError[] = [];
  for (const [id, entered] of Object.entries(typed)) {
    const read = readInput(itemOf(definition, id, 'inputs'), entered);
    if (read.problem !== undefined) errors.push({ field: `inputs.${id}`, message: read.problem });
    else if (read.value !== null) inputs[id] = read.value;
  }
  if (errors.length > 0) throw invalid(...errors);
  return inputs;
}

export function bandOf(item: Item, value: number): { grade: number; points: string } | undefined {
  if (item.kind !== 'measurement') return undefined;
  return item.bands.filter((band) => (band.exclusive ? value > band.from : value >= band.from)).at(-1);
}

/** Built from the decimal digits: given a float, Fraction would settle for a nearby ratio. */
export function exact(value: number): Fraction {
  const [digits = '0', exponent] = value.toExponential().split('e');
  return new Fraction(digits).mul(new Fraction(10).pow(Number(exponent)));
}

export function pointsFor(item: Item, value: number): Fraction {
  if (item.kind === 'number') return exact(value).mul(item.weight);
  const scored =
    item.kind === 'choice' ? item.options.find((option) => option.value === value) : bandOf(item, value);
  return new Fraction(scored?.points ?? 0);
}

/** The exact sum of the answered items among those given, rounded once, half up. */
export function sumOfPoints(items: readonly Item[], inputs: Inputs, decimals: number): number {
  return items
    .reduce((sum, item) => {
      const value = inputs[item.id];
      return value === undefined ? sum : sum.add(pointsFor(item, value));
    }, new Fraction(0))
    .round(decimals)
    .valueOf();
}

export function blankItems(definition: Definition, inputs: Inputs): Item[] {
  return definition.items.filter((item) => inputs[item.id] === undefined);
}

/** The total, or null while any item is blank: a blank is never a zero. */
export function resultOf(definition: Definition, inputs: Inputs): number | null {
  if (!definition.has_total || blankItems(definition, inputs).length > 0) return null;
  return sumOfPoints(definition.items, inputs, definition.decimals);
}

export function formatResult(definition: Pick<Definition, 'decimals'>, result: number): string {
  return result.toFixed(definition.decimals);
}
