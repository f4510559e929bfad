import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { Button, Card, Inline, Section, Stack, useConfirm } from '@/components/ui';
import { space } from '@/constants';
import type { Unsaved } from '@/services/vault/drafts';
import { useUnsaved } from '@/state';
import { useHeld } from '@/state/engine';
import { WorkRow } from './ItemRow';

/** Input that was begun and never saved, and whose chart it is in. */
export function UnsavedInput(): ReactElement | null {
  const { unsaved, discard } = useUnsaved();
  const { roster, copies, items } = useHeld((held) => held);
  const confirm = useConfirm();
  if (unsaved.length === 0) return null;

  function whose({ patient_id: id }: Unsaved): string | undefined {
    if (!id) return undefined;
    const patient = roster.get(id) ?? copies.get(id)?.chart.patient;
    if (patient) return patientLine(patient);
    return (
      items.find((item) => item.patient_ids[0] === id)?.subject.patient_name ??
      'A patient who is not in the list'
    );
  }

  async function remove(one: Unsaved): Promise<void> {
    const message = 'It is on this device only, so it cannot be brought back.';
    if (
      await confirm({
        title: 'Delete this unsaved input?',
        message,
        confirmLabel: 'Delete input',
        danger: true,
      })
    )
      await discard(one);
  }

  return (
    <Section title="Not saved yet" description="Begun on this device, and in no record until you save it.">
      <Card>
        <Stack gap="lg">
          {unsaved.map(({ route, ...one }) => (
            <WorkRow key={one.row} title={one.title} detail={whose(one)} quiet>
              <Inline gap="sm" wrap style={{ marginTop: space.xs }}>
                {route && (
                  <Button compact variant="secondary" label="Open" onPress={() => router.push(route)} />
                )}
                <Button compact variant="quiet" label="Delete" onPress={() => void remove(one)} />
              </Inline>
            </WorkRow>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
