import { birthDatesIn } from './typedDate';
import { plainDigits, withoutInvisibles } from './text';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** All that keyboards and word processors put in O'Hara. Some count as letters, and some decompose to a space. */
const APOSTROPHES = /['`´‘’‛′＇｀\u02b9\u02bb-\u02bf\u02ca\u02cb\u05f3\ua78c]/g;

/** Text without case, accents or punctuation, as words parted by one space. */
export function foldText(text: string): string {
  // A device folds every patient's name before its first search, and most need none of the steps below.
  if (/^[ -&(-_a-~]*$/.test(text))
    return text
      .toLowerCase()
      .replace(/[^a-z\d]+/g, ' ')
      .trim();
  return plainDigits(withoutInvisibles(text).replace(APOSTROPHES, '').normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[łøđðıħßæœþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function keyOf(folded: string): string {
  return folded.replace(/(\p{L}) (?=\p{N})|(\p{N}) (?=\p{L})/gu, '$1$2').replaceAll(' ', '-');
}

/**
 * Two chart numbers with the same key are the same number: `#A-1042` and `a1042`. A separator counts only where
 * nothing else shows the break, so `41-12` is not `411-2`.
 */
export function chartNumberKey(chartNo: string): string {
  return keyOf(foldText(chartNo));
}

type Named = { display_name: string; chart_no: string };

/** People disagree on where `van der Berg` breaks. */
const runTogether = (folded: string): string => folded.replaceAll(' ', '');

/** Each term that finds a patient is inside one of these. */
export function searchWords({ display_name, chart_no }: Named): string[] {
  return [display_name, chart_no].map(foldText).map(runTogether);
}

/** What a search looks through. It begins with the name as written, so lists sort by it too. */
export function searchText({ display_name, chart_no }: Named): string {
  const [name, number] = [foldText(display_name), foldText(chart_no)];
  return [name, runTogether(name), runTogether(number), keyOf(number)].join('\t');
}

export function searchTerms(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

export function matchesSearch(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/** One way to read a query: every term is in the patient's `searchText`, and they were born on one of the dates. */
export interface Reading {
  terms: string[];
  born?: string[];
}

/** A query that holds a date has two readings, since `12-05-80` can be a chart number too. */
export function readingsOf(query: string): Reading[] {
  const terms = searchTerms(query);
  const date = birthDatesIn(terms);
  return date ? [{ terms }, { terms: date.rest, born: date.dates }] : [{ terms }];
}

/**
 * The entries that match a query, in the order given. Whoever has exactly that chart number comes first, since `42` is
 * also part of hundreds of others.
 */
export function matching<Entry extends { text: string; birth_date?: string }>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const readings = readingsOf(query);
  const found = entries.filter(({ text, birth_date = '' }) =>
    readings.some(({ terms, born }) => (born?.includes(birth_date) ?? true) && matchesSearch(text, terms)),
  );
  const ending = `\t${chartNumberKey(query)}`;
  const holder = found.findIndex(({ text }) => text.endsWith(ending));
  if (holder > 0) found.unshift(...found.splice(holder, 1));
  return found;
}
