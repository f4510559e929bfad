import { isExists } from 'date-fns/isExists';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

function monthOf(word: string): number {
  if (/^\d\d?$/.test(word)) return Number(word);
  return word.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(word)) + 1 : 0;
}

function yearsOf(word: string): number[] {
  if (/^\d\d$/.test(word)) return [1900 + Number(word), 2000 + Number(word)];
  return /^(19|20)\d\d$/.test(word) ? [Number(word)] : [];
}

function datesOf(yearWord: string, monthWord: string, dayWord: string): string[] {
  const month = monthOf(monthWord);
  const day = Number(/^(\d\d?)(st|nd|rd|th)?$/.exec(dayWord)?.[1]);
  const padded = (part: number): string => String(part).padStart(2, '0');
  return yearsOf(yearWord)
    .filter((year) => isExists(year, month - 1, day))
    .map((year) => `${year}-${padded(month)}-${padded(day)}`);
}

/** Day first, month first, or a full year first. */
function datesOfParts([first = '', second = '', third = '']: string[]): string[] {
  if (/^\d{4}$/.test(first)) return datesOf(first, second, third);
  return [...datesOf(third, second, first), ...datesOf(third, first, second)];
}

/** `17051980`, `19800517`, `170580` and `17may1980`. */
const RUN_TOGETHER = [/^(\d\d)(\d\d)(\d\d|\d{4})$/, /^(\d{4})(\d\d)(\d\d)$/, /^(\d\d?)([a-z]+)(\d+)$/];

/** Every day that a date among these folded words could mean, and the words beside it. */
export function birthDatesIn(words: string[]): { dates: string[]; rest: string[] } | undefined {
  for (const [at, word] of words.entries()) {
    const inOne = RUN_TOGETHER.flatMap((shape) => datesOfParts(shape.exec(word)?.slice(1) ?? []));
    const [length, dates] = inOne.length > 0 ? [1, inOne] : [3, datesOfParts(words.slice(at, at + 3))];
    if (dates.length > 0) return { dates, rest: [...words.slice(0, at), ...words.slice(at + length)] };
  }
  return undefined;
}
