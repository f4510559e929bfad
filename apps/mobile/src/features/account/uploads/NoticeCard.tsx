import { chartNumberKey, formatDate, parseOrRefuse, patientInput } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Card, Field, Notice, Stack, Text, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants/routes';
import {
  addendumOf,
  draftWorkIn,
  withoutEarlierNotes,
  type HeldNotice,
} from '@/services/sync/outbox/notices';
import { useCan } from '@/state';
import { useHeld } from '@/state/engine';
import type { OutboxState } from '@/state/outbox';
import { ItemRow } from './ItemRow';

const WORDS: Record<HeldNotice['kind'], { title: string; message?: string }> = {
  signed: {
    title: 'The encounter was already signed',
    message: 'Your changes were discarded from it. They are kept here until you file or delete them.',
  },
  deleted: {
    title: 'The record was deleted meanwhile',
    message:
      'What this belongs to is no longer on the server. Your work is kept here until you file or delete it.',
  },
  chart_number: {
    title: 'This chart number is already in use',
    message: 'Give the patient another one. Their visit is kept, and uploads straight after.',
  },
  review: {
    title: 'The encounter changed after you reviewed it',
    message: 'It is not signed. Look at it again, then sign.',
  },
  other: { title: 'This could not be saved' },
};

/** Refused work, why it was refused, and the ways to keep it. */
export function NoticeCard({ notice, outbox }: { notice: HeldNotice; outbox: OutboxState }): ReactElement {
  const { kind, first, items, hold } = notice;
  const { patient_name, date } = first.subject;
  const confirm = useConfirm();
  const toast = useToast();
  const [mayAssess, mayDocument] = [useCan('assess'), useCan('document')];
  const { instruments, roster } = useHeld((held) => held);
  const [chartNo, setChartNo] = useState('');
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() });
  const press = (run: () => Promise<void>): { onPress(): void; disabled: boolean } => ({
    onPress: () => action.mutate(run),
    disabled: action.isPending,
  });
  const [patientId = '', encounterId = ''] = [first.patient_ids[0], first.subject.encounter_id];
  const addendum = kind === 'signed' && mayAssess ? addendumOf(notice, instruments ?? []) : '';
  const draftable = mayDocument && (kind === 'signed' || kind === 'deleted') && draftWorkIn(items).length > 0;

  async function correct(): Promise<void> {
    const typed = parseOrRefuse(patientInput.shape.chart_no, chartNo);
    const taken = [...roster.values()].some(
      ({ chart_no }) => chartNumberKey(chart_no) === chartNumberKey(typed),
    );
    if (taken) throw new Error(`Chart number ${typed} is in use too.`);
    await outbox.correctChartNumber(notice, typed);
  }

  async function fileAsAddendum(): Promise<void> {
    if (!(await confirm({ title: 'Add this addendum?', message: addendum, confirmLabel: 'Add addendum' })))
      return;
    await outbox.fileAsAddendum(notice, addendum);
    toast('Addendum added');
  }

  async function discard(): Promise<void> {
    const message = 'It is on this device only, so it cannot be brought back.';
    if (await confirm({ title: 'Delete this work?', message, confirmLabel: 'Delete work', danger: true }))
      await outbox.discard(notice);
  }

  const fileIntoDraft = async (): Promise<void> =>
    router.push(routes.encounter(patientId, await outbox.fileIntoNewDraft(notice)));

  return (
    <Card overline={date ? `${patient_name} · ${formatDate(date)}` : patient_name}>
      <Stack gap="lg">
        <Stack gap="xs">
          <Text variant="heading" level={3}>
            {WORDS[kind].title}
          </Text>
          <Text color="secondary">{WORDS[kind].message ?? hold.message}</Text>
        </Stack>
        {withoutEarlierNotes(items).map((item) => (
          <ItemRow key={item.key} item={item} />
        ))}
        {kind === 'chart_number' ? (
          <Field
            label="New chart number"
            value={chartNo}
            onChangeText={setChartNo}
            autoCapitalize="characters"
            error={action.error?.message}
          />
        ) : (
          action.error && <Notice tone="error" message={action.error.message} />
        )}
        <Stack gap="sm">
          {kind === 'chart_number' && <Button label="Save and upload" {...press(correct)} />}
          {kind === 'review' && (
            <Button label="Review again" onPress={() => router.push(routes.sign(patientId, encounterId))} />
          )}
          {draftable && <Button label="Move to a new draft" {...press(fileIntoDraft)} />}
          {addendum ? (
            <Button variant="secondary" label="Add as an addendum" {...press(fileAsAddendum)} />
          ) : null}
          {(kind === 'other' || kind === 'deleted') && (
            <Button
              variant="secondary"
              icon="refresh"
              label="Try again"
              {...press(() => outbox.retry(notice))}
            />
          )}
          <Button variant="quiet" icon="trash-outline" label="Delete" {...press(discard)} />
        </Stack>
      </Stack>
    </Card>
  );
}
