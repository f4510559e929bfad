import { findVersion, hashOf, visitsOf, type Chart, type Instrument, type ScoreEntry } from '@dermomap/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { slotOf, type EntryDrafts } from './useUnsavedScores';
import { candidatesOf } from './candidates';
import { entryOf, supportOf, type Candidate, type Entry, type Support } from './entry';
import { useAnswers, type Answers } from './useAnswers';

export interface Scored {
  chart: Chart;
  encounterId: string;
  instruments: readonly Instrument[];
  /** The version that a new entry uses. */
  instrument: Instrument;
  saved: ScoreEntry | undefined;
  /** `saved` is signed: its photos stay, and the new answers need a reason. */
  correcting: boolean;
  drafts: EntryDrafts;
}

export interface EntryState {
  answers: Answers;
  photos: Candidate[];
  support: Support;
  setSupport: ((photoId: string, items: string[] | null) => void) | undefined;
  reason: string | undefined;
  setReason(reason: string): void;
  /** Whether this device holds changes that the record does not. */
  unsaved: boolean;
  discard(): void;
}

/** The entry on screen: the saved one, under whatever this device has changed since. Each change is kept at once. */
export function useScoreEntry({
  chart,
  encounterId,
  instruments,
  instrument,
  saved,
  correcting,
  drafts,
}: Scored): EntryState {
  const { entries, keep } = drafts;
  const slot = slotOf(instrument.code, correcting ? saved?.id : undefined);
  const photos = useMemo(() => {
    const all = candidatesOf(
      chart,
      visitsOf(chart).find(({ id }) => id === encounterId),
    );
    return correcting ? all.filter(({ id }) => saved?.evidence_ids.includes(id)) : all;
  }, [chart, encounterId, correcting, saved]);
  const start = useMemo(
    () => entryOf(instrument.version, saved, photos),
    [instrument.version, saved, photos],
  );
  // The stored draft reaches React a moment late, which would move the caret while someone types.
  const [changed, setChanged] = useState(entries[slot]);
  useEffect(() => keep(slot, changed), [keep, slot, changed]);
  const entry = changed ?? start;
  const definition = findVersion(instruments, instrument.code, entry.version) ?? instrument;

  const edit = useCallback(
    (changes: (old: Entry) => Partial<Entry>) =>
      setChanged((old = start) => {
        const next = { ...old, ...changes(old) };
        return hashOf(next) === hashOf(start) ? undefined : next;
      }),
    [start],
  );
  const answer = useCallback(
    (id: string, text: string) =>
      edit(({ typed: { [id]: _old, ...others } }) => ({
        typed: text === '' ? others : { ...others, [id]: text },
      })),
    [edit],
  );
  const setSupport = useCallback(
    (id: string, items: string[] | null) => edit(({ support }) => ({ support: { ...support, [id]: items } })),
    [edit],
  );

  return {
    answers: useAnswers(definition, entry.typed, answer),
    photos,
    support: useMemo(() => supportOf(definition, entry.support, photos), [definition, entry.support, photos]),
    setSupport: correcting ? undefined : setSupport,
    reason: correcting ? (entry.reason ?? '') : undefined,
    setReason: (reason) => edit(() => ({ reason })),
    unsaved: changed !== undefined,
    discard() {
      setChanged(undefined);
      // The form may close before its effect runs.
      keep(slot, undefined);
    },
  };
}
