import type { ChoiceItem } from './schema';

/** Answers that several items share. */
export interface Scale extends Pick<ChoiceItem, 'zero_is_absent'> {
  answers: Omit<ChoiceItem['options'][number], 'value' | 'points'>[];
  /** What the first answer is stored as. The others count up from it. */
  first?: number;
}

/** A choice whose answers are worth the given points, in order. A grade's are worth none. */
export function choice(
  item: Omit<ChoiceItem, 'kind' | 'options'>,
  { answers, first = 0, ...scale }: Scale,
  points: readonly string[] = [],
): ChoiceItem {
  const options = answers.map((answer, index) => ({
    ...answer,
    value: first + index,
    points: points[index] ?? '0',
  }));
  return { kind: 'choice', ...item, ...scale, options };
}
