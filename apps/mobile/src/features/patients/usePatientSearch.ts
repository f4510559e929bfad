import { matchesSearch, searchTerms, searchText, sortedBy, type RosterEntry } from '@dermomap/core';
import { useDeferredValue, useMemo } from 'react';

/** The list is rebuilt with every write on the device, but an unchanged patient stays the same object. */
const folded = new WeakMap<RosterEntry, string>();

function textOf(patient: RosterEntry): string {
  const text = folded.get(patient) ?? searchText(patient);
  folded.set(patient, text);
  return text;
}

/** The patients who match what is typed, by name. Typing never waits for it. */
export function usePatientSearch(patients: readonly RosterEntry[], query: string): RosterEntry[] {
  const indexed = useMemo(
    () =>
      sortedBy(
        patients.map((patient) => ({ patient, text: textOf(patient) })),
        ({ text }) => text,
      ),
    [patients],
  );
  const searched = useDeferredValue(query);
  return useMemo(() => {
    const terms = searchTerms(searched);
    return indexed.filter(({ text }) => matchesSearch(text, terms)).map(({ patient }) => patient);
  }, [indexed, searched]);
}
