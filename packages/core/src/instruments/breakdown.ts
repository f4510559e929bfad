import Fraction from 'fraction.js';
import type { Definition, Item } from './definitions/schema';
import { bandOf, exact, formatResult, pointsFor, resultOf, sumOfPoints, type Inputs } from './engine';

export const NOT_ANSWERED = 'Not answered';

export interface ItemLine {
  item: Item;
  value: number | undefined;
  /** "50%", "3 cm, grade 3", "Moderate" or "Not answered". */
  answer: string;
  /** What it adds, unrounded: "20", "1.35", "2/3". Null while blank, and for plain measurements. */
  points: string | null;
  /** How far along its own range the answer lies, from 0 to 1. */
  fill: number;
}

export interface GroupLine {
  id: string;
  label: string;
  lines: ItemLine[];
  /** Null while one of its items is blank, and for plain measurements. */
  subtotal: number | null;
  max: number;
}

export function withUnit(amount: number | string, unit: string): string {
  return unit === '%' || unit === '' ? `${amount}${unit}` : `${amount} ${unit}`;
}

export function formatAnswer(item: Item, value: number | undefined): string {
  if (value === undefined) return NOT_ANSWERED;
  if (item.kind === 'choice')
    return item.options.find((option) => option.value === value)?.label ?? `${value}`;
  const band = bandOf(item, value);
  return withUnit(value, item.unit) + (band ? `, grade ${band.grade}` : '');
}

/** A decimal where one is exact, or else a fraction: the working must add up to the total. */
export function formatPoints(points: Fraction): string {
  const decimal = points.toString();
  return decimal.includes('(') ? points.toFraction() : decimal;
}

/** The fewest and the most points that an item can add. */
export function pointsRange(item: Item): [Fraction, Fraction] {
  if (item.kind === 'number') return [pointsFor(item, item.min), pointsFor(item, item.max)];
  const rising = (item.kind === 'choice' ? item.options : item.bands)
    .map(({ points }) => new Fraction(points))
    .sort((a, b) => a.compare(b));
  return [rising[0] ?? new Fraction(0), rising.at(-1) ?? new Fraction(0)];
}

/** The lowest and the highest sum that these items can give. */
export function rangeOf(items: readonly Item[], decimals: number): { min: number; max: number } {
  const sum = (end: 0 | 1): number =>
    items
      .reduce((total, item) => total.add(pointsRange(item)[end]), new Fraction(0))
      .round(decimals)
      .valueOf();
  return { min: sum(0), max: sum(1) };
}

export function itemsOfGroup(definition: Definition, groupId: string): Item[] {
  return definition.items.filter((item) => item.group === groupId);
}

export function subtotalOf(definition: Definition, groupId: string, inputs: Inputs): number | null {
  const items = itemsOfGroup(definition, groupId);
  const whole = definition.has_total && items.every((item) => inputs[item.id] !== undefined);
  return whole ? sumOfPoints(items, inputs, definition.decimals) : null;
}

export function itemLineOf(definition: Definition, item: Item, value: number | undefined): ItemLine {
  const answer = formatAnswer(item, value);
  if (value === undefined) return { item, value, answer, points: null, fill: 0 };
  const top = item.kind === 'choice' ? Math.max(...item.options.map((option) => option.value)) : item.max;
  const points = definition.has_total ? formatPoints(pointsFor(item, value)) : null;
  return { item, value, answer, points, fill: value / top };
}

/** Every item of an entry under its group, with what it adds. */
export function breakdownOf(definition: Definition, inputs: Inputs): GroupLine[] {
  return definition.groups.map(({ id, label }) => {
    const items = itemsOfGroup(definition, id);
    return {
      id,
      label,
      lines: items.map((item) => itemLineOf(definition, item, inputs[item.id])),
      subtotal: subtotalOf(definition, id, inputs),
      max: rangeOf(items, definition.decimals).max,
    };
  });
}

/** The sum written out, such as "0.40 × 50 + 0.18 × 20 = 23.6". Null while there is no total. */
export function workingOf(definition: Definition, inputs: Inputs): string | null {
  const result = resultOf(definition, inputs);
  if (result === null) return null;
  let sum = new Fraction(0);
  const terms = definition.items.map((item) => {
    const value = inputs[item.id] ?? 0;
    const points = pointsFor(item, value);
    sum = sum.add(points);
    return item.kind === 'number' ? `${item.weight} × ${value}` : formatPoints(points);
  });
  const shown = formatResult(definition, result);
  const unrounded = sum.toString().includes('(') ? `${sum.valueOf().toFixed(4)}…` : sum.toString();
  return `${terms.join(' + ')} = ${sum.equals(exact(result)) ? shown : `${unrounded}, rounded to ${shown}`}`;
}

/** "5 of 8". */
export function progressOf(definition: Definition, inputs: Inputs): string {
  return `${Object.keys(inputs).length} of ${definition.items.length}`;
}

/** An entry in a few words: "29.6", "Incomplete, 5 of 8", "III vertex", or measurements as "6.5 · 4 · – cm". */
export function entrySummary(definition: Definition, inputs: Inputs): string {
  const result = resultOf(definition, inputs);
  if (result !== null) return formatResult(definition, result);
  if (definition.has_total) return `Incomplete, ${progressOf(definition, inputs)}`;
  const [first] = definition.items;
  const values = definition.items.map((item) => {
    const value = inputs[item.id];
    return value === undefined ? '–' : item.kind === 'choice' ? formatAnswer(item, value) : value;
  });
  return withUnit(values.join(' · '), first && 'unit' in first ? first.unit : '');
}

/** A view's percentage from its quadrants', weighted by their shares. Null until each has one. */
export function estimateFromQuadrants(
  quadrants: readonly { share: number }[],
  percents: readonly (number | undefined)[],
): number | null {
  let lost = new Fraction(0);
  let whole = new Fraction(0);
  for (const [index, { share }] of quadrants.entries()) {
    const percent = percents[index];
    if (percent === undefined) return null;
    lost = lost.add(exact(percent).mul(exact(share)));
    whole = whole.add(exact(share));
  }
  return lost.div(whole).round(1).valueOf();
}
