import { isolated } from './text';

export const DOCUMENTATION_NOTE =
  /* i18n */ 'For documentation only; not a diagnosis or treatment recommendation.';
export const NO_PRACTICE_MESSAGE = /* i18n */ 'Ask your practice admin for an invitation';

/** "1 photo", "3 photos". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** A date or a measure that a line never breaks within. */
export function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Short facts parted by dots. A line breaks only between them, and none can reorder another. */
export function factLine(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolated(unbroken(fact)) : [])).join(' · ');
}
