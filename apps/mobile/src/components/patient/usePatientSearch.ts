import { matching, searchText, sortedBy, type RosterEntry } from '@dermomap/core';
import { useMemo } from 'react';

/** The list is rebuilt with every write on the device, but an unchanged patient stays the same object. */
const folded = new WeakMap<RosterEntry, string>();

function textOf(patient: RosterEntry): string {
  const text = folded.get(patient) ?? searchText(patient);
  folded.set(patient, text);
  return text;
}

/** The patients whose name, chart number or date of birth matches what is typed, in order of name. */
export function usePatientSearch(patients: readonly RosterEntry[], query: string): RosterEntry[] {
  const indexed = useMemo(
    () =>
      sortedBy(
        patients.map((patient) => ({ patient, text: textOf(patient), birth_date: patient.birth_date })),
        ({ text }) => text,
      ),
    [patients],
  );
  return useMemo(() => matching(indexed, query).map(({ patient }) => patient), [indexed, query]);
}
