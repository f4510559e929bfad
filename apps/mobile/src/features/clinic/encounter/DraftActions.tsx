import { countOf } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormDateField, Inline, useConfirm } from '@/components/ui';
import { routes } from '@/constants';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { today, useCan } from '@/state';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { RefileDraft } from '@/features/clinic/refile/RefileDraft';
import type { Notes } from './useNotes';

function DateDialog({ id, date, onClose }: { id: string; date: string; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { date } });
  return (
    <WriteDialog
      title="Encounter date"
      message="Back-date an encounter to hold older photos."
      form={form}
      writeFor={(body) => ({ kind: 'encounter.update', id, body })}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="date" label="Date" max={today()} />
    </WriteDialog>
  );
}

export function DraftActions({ chart, encounter, notes }: OpenEncounter & { notes: Notes }): ReactElement {
  const maySign = useCan('assess');
  const mayDiscard = useCan('curate');
  const [dialog, setDialog] = useState<'date' | 'refile'>();
  const write = useQuickWrite();
  const confirm = useConfirm();
  const { id, date, source } = encounter;
  const close = (): void => setDialog(undefined);

  async function review(): Promise<void> {
    if (await notes.flush()) router.push(routes.sign(chart.patient.id, id));
  }
  async function refile(): Promise<void> {
    if (await notes.flush()) setDialog('refile');
  }
  async function discard(): Promise<void> {
    const count = (rows: { encounter_id: string }[], name: string): string =>
      countOf(rows.filter((row) => row.encounter_id === id).length, name);
    const lost = `${count(chart.global_photos, 'photo')}, ${count(chart.close_ups, 'close-up')}, ${count(chart.score_entries, 'score')}`;
    const message =
      source === 'patient'
        ? `The patient's note and answers are deleted, with ${lost}. Their companion will say that the clinic removed this set. Replies and retake requests stay.`
        : `Its ${lost} and notes are deleted. This cannot be undone.`;
    if (
      !(await confirm({
        title: 'Discard this draft?',
        message,
        confirmLabel: 'Discard encounter',
        danger: true,
      }))
    )
      return;
    // First, or what was typed would be held as work that the record refused.
    notes.drop();
    write({ kind: 'encounter.discard', id, body: {} }, undefined, () =>
      router.dismissTo(routes.patient(chart.patient.id)),
    );
  }

  return (
    <>
      {maySign && (
        <Button
          variant="secondary"
          icon="create-outline"
          label="Review and sign"
          onPress={() => void review()}
        />
      )}
      <Inline justify="center" gap="sm" wrap>
        <Button
          compact
          variant="quiet"
          icon="calendar-outline"
          label="Change date"
          onPress={() => setDialog('date')}
        />
        <Button compact variant="quiet" icon="person-outline" label="Refile draft" onPress={refile} />
        {mayDiscard && (
          <Button compact variant="quiet" icon="trash-outline" label="Discard draft" onPress={discard} />
        )}
      </Inline>
      {dialog === 'date' && <DateDialog id={id} date={date} onClose={close} />}
      {dialog === 'refile' && <RefileDraft encounter={encounter} onClose={close} />}
    </>
  );
}
