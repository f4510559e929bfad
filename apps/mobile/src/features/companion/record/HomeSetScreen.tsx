import { i18n, type CompanionRecord, type Receipt } from '@dermomap/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentationNote, Screen } from '@/components/ui';
import { routes } from '@/constants';
import { ReceiptCard } from './ReceiptCard';
import { RecordGate } from './RecordGate';
import { UrgentNote } from './UrgentNote';
import { useOpening } from './useUpdates';
import { useWhose } from './useWhose';

function HomeSet({ record, receipt }: { record: CompanionRecord; receipt: Receipt }): ReactElement {
  useOpening(record, (update) => update.kind !== 'release' && update.set.id === receipt.id);
  return (
    <Screen title={i18n.t('Sent from home')} subtitle={useWhose()} back={routes.home()}>
      <ReceiptCard record={record} receipt={receipt} />
      <UrgentNote practice={record.practice} />
      <DocumentationNote />
    </Screen>
  );
}

export function HomeSetScreen(): ReactElement {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  return (
    <RecordGate title={i18n.t('Sent from home')}>
      {(record) => {
        const receipt = record.receipts.find(({ id }) => id === setId);
        return receipt ? <HomeSet record={record} receipt={receipt} /> : <Redirect href={routes.photos()} />;
      }}
    </RecordGate>
  );
}
