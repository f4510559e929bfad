import { currentVersions, formatAnswer, readTyped, type Definition, type ScoreDraft } from '@dermomap/core';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useInstruments, useLocalDraft } from '@/state';

/** By `draftKey`. */
type Drafts = Record<string, ScoreDraft>;

export interface EntryDrafts {
  entries: Drafts;
  loaded: boolean;
  /** Undefined drops the slot's entry. */
  keep(slot: string, entry: ScoreDraft | undefined): void;
}

const NONE: Drafts = {};
const keyOf = (encounterId: string): string => `scores ${encounterId}`;

/** The answers that this device holds for an encounter and that are not in its record yet. */
export function useEntryDrafts(patientId: string, encounterId: string): EntryDrafts {
  const work = {
    title: 'Score answers',
    patient_id: patientId,
    route: routes.encounter(patientId, encounterId),
  };
  const { draft: entries = NONE, loaded, save, clear } = useLocalDraft<Drafts>(keyOf(encounterId), { work });
  const toast = useToast();
  const latest = useRef(entries);
  // A layout effect, so that it runs before the effects of the forms beneath.
  useLayoutEffect(() => {
    latest.current = entries;
  }, [entries]);
  const keep = useCallback(
    (slot: string, entry: ScoreDraft | undefined) => {
      const { [slot]: replaced, ...others } = latest.current;
      if (replaced === entry) return;
      const next = entry ? { ...others, [slot]: entry } : others;
      latest.current = next;
      (Object.keys(next).length > 0 ? save(next) : clear()).catch(() =>
        toast('This device cannot keep unfinished answers. Save before you leave.', { tone: 'error' }),
      );
    },
    [save, clear, toast],
  );
  return { entries, loaded, keep };
}

/** The scores that were begun or changed on this device and not saved. A signature would not cover them. */
export function useUnsavedScores(encounterId: string): Pick<Definition, 'code' | 'name'>[] {
  const { draft: entries = NONE } = useLocalDraft<Drafts>(keyOf(encounterId));
  return currentVersions(useInstruments().instruments).filter(({ code }) => entries[code]);
}

export function draftInWords(definition: Definition, { typed, tracings = {} }: ScoreDraft): string {
  const { inputs } = readTyped(definition, typed);
  const changed = definition.items.filter(({ id }) => id in typed);
  const lines = changed.map((item) => `${item.label}: ${formatAnswer(item, inputs[item.id])}`);
  return (
    [...lines, ...(Object.values(tracings).some(Boolean) ? ['With a tracing'] : [])].join('\n') ||
    'A change of photos'
  );
}
