import { calendarDateOf, nextPhotosDue, type CompanionRecord, type Receipt } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  DocumentationNote,
  EmptyState,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  ShowMore,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { AddPhotosButton } from './AddPhotosButton';
import { RecordGate } from './RecordGate';
import { UrgentNote } from './UrgentNote';
import { useWhose } from './useWhose';
import { ViewGrid } from '@/components/visit/ViewGrid';
import { intervalInWords, longDate, STATUS_WORDS, viewsInWords } from '@/components/visit/words';

function ReceiptCard({ record, receipt }: { record: CompanionRecord; receipt: Receipt }): ReactElement {
  const write = useQuickWrite();
  const { id, date, status, photos, patient_note, retake_angles, retake_reason } = receipt;
  const { label, tone, icon, detail } = STATUS_WORDS[status];
  const takeBack = (): void =>
    write(
      { kind: 'home_set.take_back', id, body: { patient_id: record.patient.id } },
      {
        title: 'Take these photos back?',
        message: 'The photos and your note are deleted from the record and from this device.',
        confirmLabel: 'Take back and delete',
        danger: true,
      },
    );
  return (
    <Card testID="receipt" overline={longDate(date)} aside={<Badge {...{ label, tone, icon }} />}>
      <ViewGrid photos={photos} subtitle={`Home photos, ${longDate(date)}`} />
      <Text variant="caption">
        {label}: {detail}.
      </Text>
      {patient_note !== '' && <Text>Your note: {patient_note}</Text>}
      {retake_angles.length > 0 && (
        <Notice title={`Asked for again: ${viewsInWords(retake_angles)}`} message={retake_reason} />
      )}
      {record.visits.some((visit) => visit.id === id) && (
        <Button
          compact
          variant="secondary"
          label="See what the clinic shared"
          onPress={() => router.push(routes.visit(id))}
        />
      )}
      {status !== 'reviewed' && (
        <Button compact variant="quiet" icon="arrow-undo-outline" label="Take back" onPress={takeBack} />
      )}
    </Card>
  );
}

function Photos({ record }: { record: CompanionRecord }): ReactElement {
  const whose = useWhose();
  const today = calendarDateOf(new Date());
  const due = nextPhotosDue(record, today);
  const interval = record.patient.home_interval_days;
  const receipts = [...record.receipts].reverse();
  return (
    <Screen title="Photos" subtitle={whose}>
      {due && interval && (
        <RowGroup>
          <Row
            icon="calendar-outline"
            title={due <= today ? 'Your next photos are due now' : `Next photos: ${longDate(due)}`}
            subtitle={`Your clinic asks for a set ${intervalInWords(interval)}.`}
          />
        </RowGroup>
      )}
      <AddPhotosButton />
      <UrgentNote practice={record.practice} />
      {receipts.length === 0 ? (
        <EmptyState
          icon="camera-outline"
          title="No home photos yet"
          message="A set takes about 2 minutes, with a helper or on your own."
        />
      ) : (
        <Section title="Your sets">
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
  return <RecordGate title="Photos">{(record) => <Photos record={record} />}</RecordGate>;
}
