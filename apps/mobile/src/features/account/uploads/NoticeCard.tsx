import {
  chartNumberKey,
  factLine,
  formatDate,
  parseOrRefuse,
  patientInput,
  type RosterEntry,
} from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { Button, Card, Field, Notice, Stack, Text, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants/routes';
import { isFileable } from '@/services/sync/held/filing';
import { draftWorkIn } from '@/services/sync/held/work';
import { workIn, type HeldNotice } from '@/services/sync/outbox/notices';
import { today, useCan } from '@/state';
import { useHeld } from '@/state/engine';
import type { OutboxState } from '@/state/outbox';
import { ItemRow } from './ItemRow';
import { PatientChoice } from './PatientChoice';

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
  photo_moved: {
    title: 'The photo that this rests on was moved',
    message:
      'Your work is kept here. Filed in its encounter, a close-up stays unplaced until you pin it again.',
  },
  not_moved: { title: 'This could not be moved' },
  chart_number: {
    title: 'This chart number is already in use',
    message:
      'Give the patient another number or, if they were added twice, file the visit under the first record.',
  },
  date: { title: 'This date is not possible' },
  review: {
    title: 'The encounter changed after you reviewed it',
    message: 'It is not signed. Look at it again, then sign.',
  },
  restored: { title: 'This encounter is no longer released' },
  other: { title: 'This could not be saved' },
};

const WHY_NOT_MOVED: Record<string, string> = {
  not_found: 'The photo, or the draft that it was going to, has since been moved or discarded.',
  encounter_signed: 'One of the two encounters was signed meanwhile.',
};

function reasonOf({ kind, hold }: HeldNotice): string {
  if (kind === 'not_moved') return `${WHY_NOT_MOVED[hold.code] ?? hold.message} Your move changed nothing.`;
  if (kind === 'date')
    return `${hold.message} Check this device's clock. The work is kept until you correct it.`;
  return WORDS[kind].message ?? hold.message;
}

/** Refused work, why it was refused, and the ways to keep it. */
export function NoticeCard({ notice, outbox }: { notice: HeldNotice; outbox: OutboxState }): ReactElement {
  const { kind, first, items } = notice;
  const { patient_name, date } = first.subject;
  const confirm = useConfirm();
  const toast = useToast();
  const [mayAssess, mayDocument] = [useCan('assess'), useCan('document')];
  const { roster, copies, rosterToken } = useHeld((held) => held);
  const [chartNo, setChartNo] = useState('');
  const [choosing, setChoosing] = useState(false);
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() });
  const press = (run: () => Promise<void>): { onPress(): void; disabled: boolean } => ({
    onPress: () => action.mutate(run),
    disabled: action.isPending,
  });
  const [patientId = '', encounterId = ''] = [first.patient_ids[0], first.subject.encounter_id];
  const addenda =
    mayAssess && (kind === 'signed' || kind === 'other') ? outbox.addendaFor(notice) : undefined;
  const fileable = mayDocument && kind !== 'date' && kind !== 'not_moved' && isFileable(notice);
  const listed = roster.has(patientId) || (rosterToken === undefined && copies.has(patientId));
  const stillDraft = copies
    .get(patientId)
    ?.chart.encounters.some(({ id, state }) => id === encounterId && state === 'draft');
  const draftable =
    fileable &&
    listed &&
    ['signed', 'deleted', 'photo_moved'].includes(kind) &&
    (kind !== 'signed' || draftWorkIn(items).length > 0);

  async function correct(): Promise<void> {
    const typed = parseOrRefuse(patientInput.shape.chart_no, chartNo);
    const taken = [...roster.values()].some(
      ({ chart_no }) => chartNumberKey(chart_no) === chartNumberKey(typed),
    );
    if (taken) throw new Error(`Chart number ${typed} is in use too.`);
    await outbox.correctChartNumber(notice, typed);
  }

  async function addAddenda(): Promise<void> {
    if (
      !addenda ||
      !(await confirm({ title: 'Add this addendum?', message: addenda.text, confirmLabel: 'Add addendum' }))
    )
      return;
    await outbox.fileAddenda(addenda);
    toast('Addendum added');
  }

  async function discard(): Promise<void> {
    const message = 'It is on this device only, so it cannot be brought back.';
    const nothingToLose = kind === 'not_moved' && items.length === 1;
    if (
      nothingToLose ||
      (await confirm({ title: 'Delete this work?', message, confirmLabel: 'Delete work', danger: true }))
    )
      await outbox.discard(notice);
  }

  async function fileUnder(id: string): Promise<void> {
    const draftId = await outbox.file(notice, id);
    router.push(draftId ? routes.encounter(id, draftId) : routes.patient(id));
  }

  async function fileUnderChosen(patient: RosterEntry): Promise<void> {
    const message = `The work goes into the chart of ${patientLine(patient)}, as a draft to review and sign.`;
    if (!(await confirm({ title: 'File it under this patient?', message, confirmLabel: 'File it' }))) return;
    setChoosing(false);
    action.mutate(() => fileUnder(patient.id));
  }

  return (
    <Card overline={factLine([patient_name, date && formatDate(date)])}>
      <Stack gap="lg">
        <Stack gap="xs">
          <Text variant="heading" level={3}>
            {WORDS[kind].title}
          </Text>
          <Text color="secondary">{reasonOf(notice)}</Text>
        </Stack>
        {workIn(items).map((item) => (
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
          {kind === 'date' && (
            <Button
              label={`Use today's date, ${formatDate(today())}`}
              {...press(() => outbox.retryWithToday(notice))}
            />
          )}
          {kind === 'review' && (
            <Button label="Review again" onPress={() => router.push(routes.sign(patientId, encounterId))} />
          )}
          {kind === 'restored' && (
            <Button
              label="Open the encounter"
              onPress={() => router.push(routes.encounter(patientId, encounterId))}
            />
          )}
          {draftable && (
            <Button
              label={stillDraft && kind !== 'signed' ? 'File in its encounter' : 'Move to a new draft'}
              {...press(() => fileUnder(patientId))}
            />
          )}
          {addenda && <Button variant="secondary" label="Add as an addendum" {...press(addAddenda)} />}
          {fileable && (
            <Button
              variant="secondary"
              label="File under another patient"
              disabled={action.isPending}
              onPress={() => setChoosing(true)}
            />
          )}
          {['other', 'deleted', 'not_moved'].includes(kind) && (
            <Button
              variant="secondary"
              icon="refresh"
              label="Try again"
              {...press(() => outbox.retry(notice))}
            />
          )}
          <Button
            variant="quiet"
            icon="trash-outline"
            label={kind === 'not_moved' ? 'Dismiss' : 'Delete'}
            {...press(discard)}
          />
        </Stack>
      </Stack>
      {choosing && (
        <PatientChoice
          exceptId={patientId}
          onChoose={(patient) => void fileUnderChosen(patient)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
