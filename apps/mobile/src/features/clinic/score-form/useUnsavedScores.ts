import { currentVersions, formatAnswer, progressOf, type Definition } from '@dermomap/core';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useToast } from '@/components/ui';
import { useInstruments, useLocalDraft } from '@/state';
import { readTyped, type Entry } from './entry';

export interface EntryDrafts {
  /** By slot: see `slotOf`. */
  entries: Record<string, Entry>;
  loaded: boolean;
  /** Undefined drops the slot's entry. */
  keep(slot: string, entry: Entry | undefined): void;
}

const NONE: Record<string, Entry> = {};

/** An instrument's code; a correction has a slot of its own. */
export function slotOf(code: string, correctedId: string | undefined): string {
  return correctedId ? `${code} ${correctedId}` : code;
}

/** The answers that this device holds for an encounter and that are not in its record yet. */
export function useEntryDrafts(encounterId: string): EntryDrafts {
  const {
    draft: entries = NONE,
    loaded,
    save,
    clear,
  } = useLocalDraft<Record<string, Entry>>(`scores ${encounterId}`, { work: true });
  const toast = useToast();
  const latest = useRef(entries);
  // A layout effect, so that it runs before the effects of the forms beneath.
  useLayoutEffect(() => {
    latest.current = entries;
  }, [entries]);
  const keep = useCallback(
    (slot: string, entry: Entry | undefined) => {
      const { [slot]: replaced, ...others } = latest.current;
      if (replaced === entry) return;
      const next = entry ? { ...others, [slot]: entry } : others;
      (Object.keys(next).length > 0 ? save(next) : clear()).catch(() =>
        toast('This device cannot keep unfinished answers. Save before you leave.', { tone: 'error' }),
      );
    },
    [save, clear, toast],
  );
  return { entries, loaded, keep };
}

/** The scores that were begun or changed on this device and not saved. A signature would not cover them. */
export function useUnsavedScores(encounterId: string): { code: string; name: string; progress: string }[] {
  const { entries } = useEntryDrafts(encounterId);
  return currentVersions(useInstruments().instruments).flatMap((instrument) => {
    const { code, name } = instrument;
    const entry = entries[code];
    return entry
      ? { code, name, progress: progressOf(instrument, readTyped(instrument, entry.typed).inputs) }
      : [];
  });
}

export function answersInWords(definition: Definition, { typed }: Entry): string {
  const { inputs } = readTyped(definition, typed);
  return definition.items.map((item) => `${item.label}: ${formatAnswer(item, inputs[item.id])}`).join('\n');
}
