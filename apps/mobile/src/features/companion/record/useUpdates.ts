import { sameOpening, updatesOf, type CompanionRecord, type Opening, type Update } from '@dermomap/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { reportCrash } from '@/services/crash-reports';
import { useLocalDraft } from '@/state';

/** What was opened on this device and the server has yet to hear of, as when it was opened offline. */
export function useUnreportedOpenings(record: CompanionRecord | undefined): {
  openings: Opening[];
  loaded: boolean;
  save(openings: Opening[]): Promise<void>;
} {
  const { draft = [], loaded, save } = useLocalDraft<Opening[]>('openings');
  const unopened = record ? updatesOf(record).filter((update) => !update.opened) : [];
  return {
    openings: draft.filter((opening) => unopened.some((update) => sameOpening(update, opening))),
    loaded,
    save,
  };
}

export function useUpdates(record: CompanionRecord): Update[] {
  const { openings } = useUnreportedOpenings(record);
  return updatesOf({ ...record, openings: [...record.openings, ...openings] });
}

/** Marks these updates as opened while the screen is in front. */
export function useOpening(record: CompanionRecord, shown: (update: Update) => boolean): void {
  const { openings, loaded, save } = useUnreportedOpenings(record);
  const fresh = useUpdates(record)
    .filter((update) => !update.opened && shown(update))
    .map(({ id, shared_at }) => ({ id, shared_at }));
  const due = useIsFocused() && loaded && fresh.length > 0;
  const mark = useEffectEvent(() => save([...openings, ...fresh]).catch(reportCrash));
  useEffect(() => {
    if (due) void mark();
  }, [due]);
}
