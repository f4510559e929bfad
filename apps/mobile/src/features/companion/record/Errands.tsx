import { i18n } from '@dermomap/core';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/components/ui';
import { reportCrash } from '@/services/crash-reports';
import { useApi, useCompanionRecord, useOnline } from '@/state';
import { useOutbox } from '@/state/outbox';
import { useUnreportedOpenings } from './useUpdates';

function useOpeningReports(): void {
  const { record } = useCompanionRecord();
  const { openings } = useUnreportedOpenings(record);
  const api = useApi();
  const waiting = useOnline() && openings.length;
  // A report that fails stays on the device, and goes with the next one or on reconnecting.
  const report = useEffectEvent(() =>
    api.post(`/companion/patients/${record?.patient.id}/openings`, { openings }).catch(() => undefined),
  );
  useEffect(() => {
    if (waiting) void report();
  }, [waiting]);
}

/** A take-back that came too late holds no work to keep, so it is explained once and let go. */
function useLateTakeBacks(): void {
  const outbox = useOutbox();
  const toast = useToast();
  const late = outbox.notices.find(({ first }) => first.write.kind === 'home_set.take_back');
  const letGo = useEffectEvent(() => {
    if (!late) return;
    if (late.hold.code === 'already_reviewed')
      toast(i18n.t('The clinic has already looked at these photos, so they stay in your record.'), {
        tone: 'error',
      });
    outbox.discard(late).catch(reportCrash);
  });
  useEffect(() => letGo(), [late?.id]);
}

/** What an open companion does by itself, whichever screen is in front. */
export function CompanionErrands(): null {
  useOpeningReports();
  useLateTakeBacks();
  return null;
}
