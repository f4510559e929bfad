import { calendarDateOf, countOf } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormDateField, Inline } from '@/components/ui';
import { routes } from '@/constants';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { useCan } from '@/state';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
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
      <FormDateField control={form.control} name="date" label="Date" max={calendarDateOf(new Date())} />
    </WriteDialog>
  );
}

export function DraftActions({
  chart,
  encounter: { id, date },
  notes,
}: OpenEncounter & { notes: Notes }): ReactElement {
  const maySign = useCan('assess');
  const mayDiscard = useCan('curate');
  const [dating, setDating] = useState(false);
  const write = useQuickWrite();

  async function review(): Promise<void> {
    if (await notes.flush()) router.push(routes.sign(chart.patient.id, id));
  }
  function discard(): void {
    const count = (rows: { encounter_id: string }[], name: string): string =>
      countOf(rows.filter((row) => row.encounter_id === id).length, name);
    const lost = `${count(chart.global_photos, 'photo')}, ${count(chart.close_ups, 'close-up')}, ${count(chart.score_entries, 'score')}`;
    const message = `Its ${lost} and notes are deleted. This cannot be undone.`;
    write(
      { kind: 'encounter.discard', id, body: {} },
      { title: 'Discard this draft?', message, confirmLabel: 'Discard encounter', danger: true },
      () => {
        notes.drop();
        router.dismissTo(routes.patient(chart.patient.id));
      },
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
          onPress={() => setDating(true)}
        />
        {mayDiscard && (
          <Button compact variant="quiet" icon="trash-outline" label="Discard draft" onPress={discard} />
        )}
      </Inline>
      {dating && <DateDialog id={id} date={date} onClose={() => setDating(false)} />}
    </>
  );
}
