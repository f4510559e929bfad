import {
  answersGiven,
  calendarDateOf,
  formatDate,
  i18n,
  type CompanionRecord,
  type Receipt,
  type Retake,
} from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Badge, Button, Card, Notice, Stack, Text } from '@/components/ui';
import { AnswerList } from '@/components/visit/AnswerList';
import { ViewGrid } from '@/components/visit/ViewGrid';
import { longDate, viewsInWords } from '@/components/visit/words';
import { routes } from '@/constants';
import { Reply } from './Reply';
import { changesInWords, statusWords } from './setWords';
import { useWhose } from './useWhose';

function RetakeNotice({ retake: { views, reason } }: { retake: Retake }): ReactElement {
  const open = views.filter((view) => !view.answered_in);
  const done = views.filter((view) => view.answered_in);
  const takenAgain = i18n.t('Taken again: {views}', { views: viewsInWords(done) });
  if (open.length === 0) return <Notice tone="done" title={takenAgain} message={reason} />;
  return (
    <Notice
      icon="camera-outline"
      title={i18n.t('Asked for again: {views}', { views: viewsInWords(open) })}
      message={reason}
    >
      {done.length > 0 && <Text variant="caption">{takenAgain}</Text>}
    </Notice>
  );
}

function Note({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Stack gap={2}>
      <Text variant="caption">{label}</Text>
      <Text>{text}</Text>
    </Stack>
  );
}

/** One home set: what was sent, what became of it, and what the clinic wrote back. */
export function ReceiptCard({
  record,
  receipt,
}: {
  record: CompanionRecord;
  receipt: Receipt;
}): ReactElement {
  const write = useQuickWrite();
  const whose = useWhose();
  const { id, date, created_at, status, photos } = receipt;
  const { label, tone, icon, detail } = statusWords(receipt);
  const answers = answersGiven(record.questionnaires, receipt.answers);
  const sentLater = status !== 'waiting' && calendarDateOf(new Date(created_at)) > date;
  const takeBack = (): void =>
    write(
      { kind: 'home_set.take_back', id, body: { patient_id: record.patient.id } },
      {
        title: i18n.t('Take this set back?'),
        message: i18n.t('Its photos, note and answers are deleted from the record and from this device.'),
        confirmLabel: i18n.t('Take back and delete'),
        danger: true,
      },
    );
  return (
    <Card testID="receipt" overline={longDate(date)} aside={<Badge {...{ label, tone, icon }} />}>
      {receipt.replies.map((reply) => (
        <Card key={reply.id} variant="well" overline={i18n.t('Reply from your clinic')}>
          <Reply reply={reply} />
        </Card>
      ))}
      {photos.length > 0 && <ViewGrid photos={photos} set={{ date, source: 'patient' }} whose={whose} />}
      {answers.length > 0 && <AnswerList answers={answers} />}
      <Note label={i18n.t('Your note')} text={receipt.patient_note} />
      <Note label={i18n.t('About your own photo')} text={receipt.photo_note} />
      <Text variant="caption">
        {[
          sentLater && i18n.t('Sent on {date}.', { date: formatDate(created_at) }),
          detail,
          ...changesInWords(receipt),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {receipt.retakes.map((retake) => (
        <RetakeNotice key={retake.id} retake={retake} />
      ))}
      {record.visits.some((visit) => visit.id === id) && (
        <Button
          compact
          variant="secondary"
          label={i18n.t('See what the clinic shared')}
          onPress={() => router.push(routes.visit(id))}
        />
      )}
      {receipt.can_take_back && (
        <Button
          compact
          variant="quiet"
          icon="arrow-undo-outline"
          label={i18n.t('Take back')}
          onPress={takeBack}
        />
      )}
    </Card>
  );
}
