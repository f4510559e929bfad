import {
  candidatesOf,
  draftKey,
  findVersion,
  formatDate,
  draftRestingOn,
  staffPartOf,
  supportIn,
  takenSince,
  tracingsIn,
  typedIn,
  typedOf,
  unsavedPart,
  whoAnswered,
  type Chart,
  type Inputs,
  type Instrument,
  type ScoreDraft,
  type ScoreEntry,
  type Scoring,
  type ScoredImage,
  type Support,
  type Traced,
  type Typed,
} from '@dermomap/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { EntryDrafts } from './useUnsavedScores';
import { useAnswers, type Answers } from './useAnswers';

export interface Scored extends Pick<Scoring, 'encounterId' | 'saved' | 'role'> {
  chart: Chart;
  instruments: readonly Instrument[];
  /** The version that a new entry uses. */
  instrument: Instrument;
  drafts: EntryDrafts;
}

export interface EntryState {
  answers: Answers;
  scoring: Scoring;
  support: Support;
  tracings: ScoreEntry['tracings'];
  /** Who gave each answer, where that is not simply the rater. */
  credits: Record<string, string | undefined>;
  /** Photos taken since the score was saved, which it could rest on. */
  newer: ScoredImage[];
  restOnNewer(): void;
  setSupport(photoId: string, items: string[] | null): void;
  /** A tracing's figure becomes the answer. Taking a tracing away leaves the answer. */
  setTracing(itemId: string, photoId: string, traced: Traced | null): void;
  takeReported(inputs: Inputs, date: string): void;
  setReason(reason: string): void;
  /** Whether this device holds changes that the record does not. */
  unsaved: boolean;
  discard(): void;
}

function creditsOf({ definition, saved, draft }: Scoring): EntryState['credits'] {
  return Object.fromEntries(
    definition.items.map((item) => {
      const reported = draft.reported_on?.[item.id];
      if (reported) return [item.id, `Reported by the patient on ${formatDate(reported)}`];
      const given = item.id in draft.typed ? undefined : saved?.answered_by[item.id];
      const usual = item.source === 'clinician' && given?.name === saved?.entered_by_name;
      return [item.id, usual ? undefined : whoAnswered(item, given)];
    }),
  );
}

/** The entry on screen: the saved one, under whatever this device has changed since. Each change is kept at once. */
export function useScoreEntry({
  chart,
  encounterId,
  instruments,
  instrument,
  saved,
  role,
  drafts,
}: Scored): EntryState {
  const { entries, keep } = drafts;
  const slot = draftKey(instrument.code, role === 'corrector' ? saved?.id : undefined);
  const version = saved?.instrument_version ?? instrument.version;
  const start = useMemo((): ScoreDraft => ({ version, typed: {}, support: {} }), [version]);
  // The stored draft reaches React a moment late, which would move the caret while someone types.
  const [changed, setChanged] = useState(entries[slot]);
  useEffect(() => keep(slot, changed), [keep, slot, changed]);
  const draft = changed ?? start;
  const whole = findVersion(instruments, instrument.code, saved ? version : draft.version) ?? instrument;
  const definition = useMemo(() => (role === 'staff' ? staffPartOf(whole) : whole), [whole, role]);

  const tracedIds = Object.keys(draft.tracings ?? {}).join();
  const photos = useMemo(
    () => candidatesOf(chart, encounterId, [...(saved?.evidence_ids ?? []), ...tracedIds.split(',')]),
    [chart, encounterId, saved, tracedIds],
  );
  const scoring = { encounterId, definition, saved, draft, photos, role };
  const support = supportIn(scoring);
  const newer = role === 'rater' ? takenSince(chart, scoring) : [];

  const edit = useCallback(
    (changes: (old: ScoreDraft) => Partial<ScoreDraft>) =>
      setChanged((old = start) => unsavedPart({ ...old, ...changes(old) }, saved)),
    [start, saved],
  );
  const change = useCallback(
    (update: (typed: Typed) => Typed) =>
      edit((old) => {
        const before = typedIn(saved, old);
        const typed = update(before);
        const untouched = Object.entries(old.reported_on ?? {}).filter(([id]) => typed[id] === before[id]);
        return { typed, reported_on: Object.fromEntries(untouched) };
      }),
    [edit, saved],
  );
  const setSupport = useCallback(
    (id: string, items: string[] | null) => edit((old) => ({ support: { ...old.support, [id]: items } })),
    [edit],
  );
  const typed = useMemo(() => typedIn(saved, draft), [saved, draft]);

  return {
    ...{ scoring, support, newer, setSupport },
    answers: useAnswers(definition, typed, change),
    tracings: tracingsIn(scoring),
    credits: creditsOf(scoring),
    restOnNewer: () => edit((old) => draftRestingOn(newer, { ...scoring, draft: old })),
    setTracing: (id, photoId, traced) =>
      edit((old) => ({
        tracings: { ...old.tracings, [photoId]: traced },
        typed: traced ? { ...old.typed, [id]: `${traced.percent}` } : old.typed,
      })),
    takeReported: (inputs, date) =>
      edit((old) => ({
        typed: { ...old.typed, ...typedOf(inputs) },
        reported_on: {
          ...old.reported_on,
          ...Object.fromEntries(Object.keys(inputs).map((id) => [id, date])),
        },
      })),
    setReason: (reason) => edit(() => ({ reason })),
    unsaved: changed !== undefined,
    discard() {
      setChanged(undefined);
      // The form may close before its effect runs.
      keep(slot, undefined);
    },
  };
}
