import { nextPhotosDue } from '@dermomap/core';
import { useEffect } from 'react';
import { reportCrash } from '@/services/crash-reports';
import { device } from '@/services/device';
import { setReminders } from '@/services/reminders';
import { viewOf } from '@/services/sync/replica/view';
import { useSession } from '@/state';
import { useLanguage } from '@/state/language';
import { usePreferences } from '@/state/preferences';

/** Keeps this device's reminders in step with every record that the account follows. Signing out leaves none. */
export function Reminders(): null {
  const on = usePreferences((preferences) => preferences.reminders);
  const language = useLanguage();
  const { workspaces } = useSession();
  useEffect(() => {
    const engines = device.state
      .getState()
      .engines.filter(({ workspace }) => on && workspace.kind === 'companion');
    let scheduled: string | undefined;
    const schedule = (): void => {
      const dates = engines.flatMap(({ store, workspace }) => {
        const record = viewOf(store.held, workspace.id)?.record;
        return (record && nextPhotosDue(record)) ?? [];
      });
      if (dates.join() !== scheduled) setReminders(dates).catch(reportCrash);
      scheduled = dates.join();
    };
    schedule();
    const stops = engines.map(({ store }) => store.state.subscribe(schedule));
    return () => stops.forEach((stop) => stop());
  }, [on, workspaces, language]);
  return null;
}
