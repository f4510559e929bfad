import { i18n, nextPhotosDue, type CompanionRecord } from '@dermomap/core';
import type { ReactElement } from 'react';
import { DocumentationNote, EmptyState, Row, RowGroup, Screen, Section, ShowMore } from '@/components/ui';
import { intervalInWords, longDate } from '@/components/visit/words';
import { today } from '@/state';
import { AddPhotosButton, CheckInButton } from './AddPhotosButton';
import { ReceiptCard } from './ReceiptCard';
import { RecordGate } from './RecordGate';
import { RefusedSetCard } from './RefusedSetCard';
import { UrgentNote } from './UrgentNote';
import { useRefusedSets } from './useRefusedSets';
import { useOpening } from './useUpdates';
import { useWhose } from './useWhose';

function Photos({ record }: { record: CompanionRecord }): ReactElement {
  const whose = useWhose();
  const refused = useRefusedSets();
  const due = nextPhotosDue(record);
  const interval = record.patient.home_interval_days;
  const receipts = [...record.receipts].reverse();
  // Only the first set is sure to be seen.
  useOpening(record, (update) => update.kind !== 'release' && update.set.id === receipts[0]?.id);
  return (
    <Screen title={i18n.t('Photos')} subtitle={whose}>
      {due && interval && (
        <RowGroup>
          <Row
            icon="calendar-outline"
            title={
              due <= today()
                ? i18n.t('Your next photos are due now')
                : i18n.t('Next photos: {date}', { date: longDate(due) })
            }
            subtitle={intervalInWords(interval)}
          />
        </RowGroup>
      )}
      <AddPhotosButton />
      <CheckInButton record={record} />
      <UrgentNote practice={record.practice} />
      {receipts.length + refused.length === 0 ? (
        <EmptyState
          icon="camera-outline"
          title={i18n.t('No home photos yet')}
          message={i18n.t('A set takes about 2 minutes, with a helper or on your own.')}
        />
      ) : (
        <Section title={i18n.t('Your sets')}>
          {refused.map((notice) => (
            <RefusedSetCard key={notice.id} notice={notice} />
          ))}
          <ShowMore items={receipts} first={4}>
            {(shown) =>
              shown.map((receipt) => <ReceiptCard key={receipt.id} record={record} receipt={receipt} />)
            }
          </ShowMore>
        </Section>
      )}
      <DocumentationNote />
    </Screen>
  );
}

export function PhotosScreen(): ReactElement {
  return <RecordGate title={i18n.t('Photos')}>{(record) => <Photos record={record} />}</RecordGate>;
}
