import { i18n, LIMITS } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge, Button, Card, messageOf, Notice, Text, useConfirm, useToast } from '@/components/ui';
import { ViewGrid } from '@/components/visit/ViewGrid';
import { longDate } from '@/components/visit/words';
import type { HeldNotice } from '@/services/sync/outbox/notices';
import { useOutbox } from '@/state/outbox';
import { useWhose } from './useWhose';

function reasonFor({ hold, first }: HeldNotice, wrongDate: boolean): string {
  if (hold.code === 'daily_limit')
    return i18n.t(
      'You can send {count} photos in 24 hours. These are safe on this device: please send them again tomorrow.',
      {
        count: LIMITS.homePhotosPerDay,
      },
    );
  if (wrongDate)
    return i18n.t(
      'The date of this set cannot be right. The clock of this device or of the camera may be wrong.',
    );
  return first.lane === 'file'
    ? i18n.t(
        'The clinic could not take what is shown here. If trying again does not help, please take a new photo.',
      )
    : i18n.t(
        'The clinic could not take this set. It is safe on this device. If trying again does not help, call your clinic.',
      );
}

/** A set, or some of its files, that the server refused. It stays here until it is sent or deleted. */
export function RefusedSetCard({ notice }: { notice: HeldNotice }): ReactElement | null {
  const outbox = useOutbox();
  const confirm = useConfirm();
  const toast = useToast();
  const whose = useWhose();
  const { write, queued_at } = notice.first;
  if (write.kind !== 'home_set.send') return null;

  const { date, photos = [], patient_note } = write.body;
  const heldIds = notice.items.flatMap((item) => item.photo_ids);
  const shown = photos
    .filter(({ id }) => heldIds.includes(id))
    .map(({ id, angle_code = null, label = null, width = null, height = null, captured_at = queued_at }) => ({
      ...{ id, angle_code, label, width, height, captured_at },
      media_key: null,
      upload_state: 'queued' as const,
    }));
  const wrongDate = notice.kind === 'date';
  const attempt = (work: Promise<unknown>): void =>
    void work.catch((error) => toast(messageOf(error), { tone: 'error' }));
  async function discard(): Promise<void> {
    const question = {
      title: i18n.t('Delete this?'),
      message: i18n.t('It has not been sent, and is on this device only.'),
      confirmLabel: i18n.t('Delete'),
      danger: true,
    };
    if (await confirm(question)) await outbox.discard(notice);
  }

  return (
    <Card
      testID="receipt"
      overline={longDate(date)}
      aside={<Badge label={i18n.t('Not sent')} tone="error" icon="alert-circle-outline" />}
    >
      {shown.length > 0 && <ViewGrid photos={shown} set={{ date, source: 'patient' }} whose={whose} />}
      {notice.first.lane === 'record' && patient_note ? <Text>{patient_note}</Text> : null}
      <Notice tone="waiting" message={reasonFor(notice, wrongDate)} />
      <Button
        compact
        variant="secondary"
        icon="paper-plane-outline"
        label={wrongDate ? i18n.t('Send with today’s date') : i18n.t('Send again')}
        onPress={() => attempt(wrongDate ? outbox.retryWithToday(notice) : outbox.retry(notice))}
      />
      <Button
        compact
        variant="quiet"
        icon="trash-outline"
        label={i18n.t('Delete')}
        onPress={() => attempt(discard())}
      />
    </Card>
  );
}
