import { formatAnswer, itemsOfGroup } from './breakdown';
import type { Definition, Item } from './definitions/schema';
import { readInput, type Inputs } from './engine';

/** Answers as typed, by item id, so that "1." can become "1.01". An empty text is a blank. */
export type Typed = Record<string, string>;

export interface ReadAnswers {
  inputs: Inputs;
  /** By item id, for answers that cannot be used. */
  problems: Record<string, string>;
}

export function typedOf(inputs: Inputs): Typed {
  return Object.fromEntries(Object.entries(inputs).map(([id, value]) => [id, String(value)]));
}

export function readTyped(definition: Definition, typed: Typed): ReadAnswers {
  const reading: ReadAnswers = { inputs: {}, problems: {} };
  for (const item of definition.items) {
    const { value, problem } = readInput(item, typed[item.id]);
    if (problem !== undefined) reading.problems[item.id] = problem;
    else if (value !== null) reading.inputs[item.id] = value;
  }
  return reading;
}

function canBeAbsent(item: Item | undefined): boolean {
  return item?.kind === 'choice' && item.zero_is_absent === true;
}

function partnerOf({ pairs }: Pick<Definition, 'pairs'>, id: string): string | undefined {
  return pairs.find((pair) => pair.includes(id))?.find((other) => other !== id);
}

/**
 * The answers after one is given. "None" answers its partner too, if that is blank. When the first of a pair gives up
 * "None", the second's 0 is taken back. No other answer is ever replaced.
 */
export function withAnswer(
  definition: Pick<Definition, 'items' | 'pairs'>,
  typed: Typed,
  id: string,
  text: string,
): Typed {
  const next = { ...typed, [id]: text };
  const partner = partnerOf(definition, id);
  if (!partner || !canBeAbsent(definition.items.find((item) => item.id === id))) return next;
  if (text === '0' && !typed[partner]) return { ...next, [partner]: '0' };
  const leads = definition.pairs.some(([first]) => first === id);
  if (leads && text !== '0' && typed[id] === '0' && typed[partner] === '0') return { ...next, [partner]: '' };
  return next;
}

/**
 * The blanks that "The rest are absent" would answer in a group of several such items. An item whose partner says
 * that the feature is there stays blank.
 */
export function absentBlanks(definition: Definition, groupId: string, typed: Typed): Item[] {
  const items = itemsOfGroup(definition, groupId).filter(canBeAbsent);
  const present = (id: string | undefined): boolean => id !== undefined && Number(typed[id]) > 0;
  return items.length < 2 ? [] : items.filter(({ id }) => !typed[id] && !present(partnerOf(definition, id)));
}

export function withAbsent(definition: Definition, typed: Typed, items: readonly Item[]): Typed {
  return items.reduce((answers, { id }) => withAnswer(definition, answers, id, '0'), typed);
}

/** A sentence for each pair of answers that cannot both be true, such as pain "none" but "daily". */
export function contradictionsIn(definition: Definition, inputs: Inputs): string[] {
  return definition.pairs.flatMap((pair) => {
    const items = definition.items.filter(({ id }) => pair.includes(id));
    const absent = items.some((item) => canBeAbsent(item) && inputs[item.id] === 0);
    if (!absent || !items.some(({ id }) => inputs[id])) return [];
    const said = items.map((item) => `${item.label} is "${formatAnswer(item, inputs[item.id])}"`);
    return `${said.join(', but ')}.`;
  });
}
