// A search matches anywhere in a name, which no plain index can answer. So every ending of every word is stored:
// a term is inside a word exactly when one of the word's endings starts with it.
import { searchText, type Patient } from '@dermomap/core';
import type { Store } from '../../platform/store/store';

const FRAGMENT_LETTERS = 8;
/** Past this many matches, reading the list in order of name fills a page sooner. */
const FEW = 150;

const cut = (letters: string[]): string => letters.slice(0, FRAGMENT_LETTERS).join('');

export async function indexForSearch(store: Store, patient: Patient): Promise<void> {
  const words = searchText(patient)
    .split(' ')
    .map((word) => [...word]);
  const fragments = new Set(words.flatMap((letters) => letters.map((_, at) => cut(letters.slice(at)))));
  await store.delete('search_fragments').where('patient_id', '=', patient.id).execute();
  await store
    .insert(
      'search_fragments',
      [...fragments].map((fragment) => ({ fragment, patient_id: patient.id })),
    )
    .execute();
}

/** A short list of ids that holds every patient who matches all the terms. Undefined when each term is common. */
export async function candidatesFor(store: Store, terms: string[]): Promise<string[] | undefined> {
  for (const term of terms.toSorted((a, b) => b.length - a.length)) {
    const start = cut([...term]);
    const found = await store
      .select('search_fragments')
      .select('patient_id')
      .where('fragment', '>=', start)
      .where('fragment', '<', `${start}\u{10ffff}`)
      .limit(FEW)
      .execute();
    if (found.length < FEW) return found.map((row) => row.patient_id);
  }
  return undefined;
}
