export const DOCUMENTATION_NOTE = 'For documentation only; not a diagnosis or treatment recommendation.';
export const NO_PRACTICE_MESSAGE = 'Ask your practice admin for an invitation';

/** "1 photo", "3 photos". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
