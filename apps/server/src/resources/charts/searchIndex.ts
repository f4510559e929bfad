// A search matches anywhere in a name, which no plain index can answer. So every ending of every word is stored:
// a term is inside a word exactly when one of the word's endings starts with it.
import { searchWords, type Patient, type Reading } from '@dermomap/core';
import type { Store } from '../../platform/store/store';

const FRAGMENT_LETTERS = 8;
/** Past this many matches, reading the list in order of name fills a page sooner. */
export const FEW = 150;

const cut = (letters: string[]): string => letters.slice(0, FRAGMENT_LETTERS).join('');

/** No term starts with a sign, so only a search by date meets this fragment. */
const bornOn = (date: string): string => `=${date}`;

export function searchFragments(
  patient: Pick<Patient, 'display_name' | 'chart_no' | 'birth_date'>,
): string[] {
  const words = searchWords(patient).map((word) => [...word]);
  const endings = words.flatMap((letters) => letters.map((_, at) => cut(letters.slice(at))));
  return [...new Set(endings), bornOn(patient.birth_date)];
}

export async function indexForSearch(store: Store, patient: Patient): Promise<void> {
  const rows = searchFragments(patient).map((fragment) => ({ fragment, patient_id: patient.id }));
  await store.delete('search_fragments').where('patient_id', '=', patient.id).execute();
  await store.insert('search_fragments', rows).execute();
}

/** A short list of ids that holds every patient who matches the reading. Undefined when each term is common. */
export async function candidatesFor(store: Store, { terms, born }: Reading): Promise<string[] | undefined> {
  const fragments = store.select('search_fragments').select('patient_id');
  if (born)
    return (await fragments.where('fragment', 'in', born.map(bornOn)).execute()).map((row) => row.patient_id);
  for (const term of terms.toSorted((a, b) => b.length - a.length)) {
    const start = cut([...term]);
    const found = await fragments
      .where('fragment', '>=', start)
      .where('fragment', '<', `${start}\u{10ffff}`)
      .limit(FEW)
      .execute();
    if (found.length < FEW) return found.map((row) => row.patient_id);
  }
  return undefined;
}
