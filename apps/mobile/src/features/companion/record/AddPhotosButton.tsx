import { i18n, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { useUnfinishedSet } from './useUnfinishedSet';

export function AddPhotosButton(): ReactElement {
  const unfinished = useUnfinishedSet().draft;
  const finish = unfinished?.views === 0 ? i18n.t('Finish and send') : i18n.t('Finish your home photos');
  return (
    <Button
      icon="camera"
      label={unfinished ? finish : i18n.t('Add home photos')}
      onPress={() => router.push(routes.homePhotos())}
    />
  );
}

/** Offered when the plan has questions. An unfinished set already holds them. */
export function CheckInButton({ record }: { record: CompanionRecord }): ReactElement | null {
  if (useUnfinishedSet().draft || record.plan.instrument_codes.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="clipboard-outline"
      label={i18n.t('Check in without photos')}
      onPress={() => router.push(routes.checkIn())}
    />
  );
}
