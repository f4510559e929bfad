import type { Encounter } from '@dermomap/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '@/components/ui';
import { routes } from '@/constants';
import { useLocalDraft, useWrite } from '@/state';

const PAUSE_MS = 800;

interface Typed {
  text: string;
  /** The notes that the typing started from. */
  seen: string;
}

export interface Notes {
  text: string;
  error?: string;
  type(text: string): void;
  drop(): void;
  /** Resolves to whether what was typed is now stored. */
  flush(): Promise<boolean>;
}

/**
 * Each keystroke is kept on the device; a pause in typing writes the notes to the record. If the encounter has been
 * signed or discarded meanwhile, they go to held work.
 */
export function useNotes({ id, patient_id, notes }: Pick<Encounter, 'id' | 'patient_id' | 'notes'>): Notes {
  const { submitOrHold } = useWrite();
  const work = { title: 'Encounter notes', patient_id, route: routes.encounter(patient_id, id) };
  const { draft, save, clear } = useLocalDraft<Typed>(`notes ${id}`, { work });
  const [own, setOwn] = useState<Typed | null>();
  const [error, setError] = useState<string>();
  const typed = own === undefined ? draft : own;
  const latest = useRef(typed);
  useEffect(() => void (latest.current = typed), [typed]);

  const keep = useCallback(
    (next: Typed | null) => {
      latest.current = next;
      setOwn(next);
      (next ? save(next) : clear()).catch((failure) => setError(messageOf(failure)));
    },
    [save, clear],
  );

  const flush = useCallback(async () => {
    const sent = latest.current;
    if (!sent) return true;
    try {
      await submitOrHold(
        { kind: 'encounter.update', id, body: { notes: sent.text, seen_notes: sent.seen } },
        [],
        patient_id,
      );
      const now = latest.current;
      keep(now && now.text !== sent.text ? { text: now.text, seen: sent.text } : null);
      setError(undefined);
      return true;
    } catch (failure) {
      setError(messageOf(failure));
      return false;
    }
  }, [submitOrHold, id, patient_id, keep]);

  useEffect(() => {
    if (!typed) return;
    const timer = setTimeout(() => void flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, flush]);
  useEffect(() => () => void flush(), [flush]);

  return {
    text: typed?.text ?? notes,
    error,
    type: (text) => keep({ text, seen: latest.current?.seen ?? notes }),
    drop: () => keep(null),
    flush,
  };
}
