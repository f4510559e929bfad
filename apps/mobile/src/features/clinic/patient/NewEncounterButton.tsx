import { inDateOrder, type Chart } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, messageOf, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { newId, today, useWrite } from '@/state';

/** Offers today's draft first, so that a nurse and a doctor work in one visit. */
export function NewEncounterButton({ chart }: { chart: Chart }): ReactElement {
  const { submit } = useWrite();
  const toast = useToast();
  const [offeredId, setOfferedId] = useState<string>();
  const [busy, setBusy] = useState(false);

  function open(id: string): void {
    setOfferedId(undefined);
    router.push(routes.encounter(chart.patient.id, id));
  }
  function create(): void {
    const id = newId();
    setBusy(true);
    submit({
      kind: 'encounter.create',
      id,
      body: { patient_id: chart.patient.id, date: today() },
    })
      .then(() => open(id))
      .catch((error) => toast(messageOf(error), { tone: 'error' }))
      .finally(() => setBusy(false));
  }
  function start(): void {
    const drafts = chart.encounters.filter(
      ({ date, state, source }) => date === today() && state === 'draft' && source === 'clinic',
    );
    const draft = inDateOrder(drafts).at(-1);
    if (draft) setOfferedId(draft.id);
    else create();
  }

  return (
    <>
      <Button icon="add" label="New encounter" busy={busy} onPress={start} style={{ flexGrow: 1 }} />
      {offeredId && (
        <Dialog
          title="Continue today's draft?"
          message="This patient already has an unsigned encounter today."
          onClose={() => setOfferedId(undefined)}
          actions={
            <>
              <Button label="Continue draft" onPress={() => open(offeredId)} />
              <Button variant="secondary" label="Start another" busy={busy} onPress={create} />
            </>
          }
        />
      )}
    </>
  );
}
