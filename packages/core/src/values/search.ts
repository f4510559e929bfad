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

/** Text without case, accents or punctuation, as words parted by one space. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’ʼ`]/gu, '')
    .replace(/[łøđðıħßæœþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Two chart numbers with the same key are the same number: `#A-1042` and `a 1042`. */
export function chartNumberKey(chartNo: string): string {
  return foldText(chartNo).replaceAll(' ', '');
}

/** What a search looks through. A patient matches when it contains every one of `searchTerms`. */
export function searchText(patient: { display_name: string; chart_no: string }): string {
  return `${foldText(patient.display_name)} ${chartNumberKey(patient.chart_no)}`;
}

export function searchTerms(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

export function matchesSearch(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/**
 * The entries whose `searchText` matches a query, in the order given. Whoever has exactly that chart number comes
 * first, since `42` is also part of hundreds of others.
 */
export function matching<Entry extends { text: string }>(entries: readonly Entry[], query: string): Entry[] {
  const terms = searchTerms(query);
  const found = entries.filter(({ text }) => matchesSearch(text, terms));
  const ending = ` ${terms.join('')}`;
  const holder = found.findIndex(({ text }) => text.endsWith(ending));
  if (holder > 0) found.unshift(...found.splice(holder, 1));
  return found;
}
