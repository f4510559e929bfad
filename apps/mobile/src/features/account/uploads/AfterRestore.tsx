import { countOf, formatDate, formatInstant, factLine } from '@dermomap/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Inline, Notice, Section, ShowMore, Stack, Text, useConfirm } from '@/components/ui';
import { useEngine } from '@/state/engine';
import { WorkRow } from './ItemRow';

/** That the server went back to a backup, what this device sent again, and what it knows that the server does not. */
export function AfterRestore(): ReactElement | null {
  const { recovery } = useEngine();
  const { notice, missing } = useStore(recovery.state);
  const confirm = useConfirm();
  if (!notice) return null;
  const patients = Object.entries(missing).filter(([, { compared }]) => compared);
  const comparing = Object.keys(missing).length > patients.length;

  async function remove(patientId: string): Promise<void> {
    const message = 'This device may have the only copy. Enter what you need in the chart first.';
    if (await confirm({ title: 'Delete this copy?', message, confirmLabel: 'Delete copy', danger: true }))
      await recovery.dismiss(patientId);
  }

  const sent =
    notice.resent > 0
      ? `This device had kept ${countOf(notice.resent, 'change')}, and put ${notice.resent === 1 ? 'it' : 'them'} back in the queue.`
      : 'This device had nothing of yours to send again.';
  return (
    <Section title="The server was restored">
      <Notice
        tone="waiting"
        title={`It went back to ${formatInstant(notice.restored_to)}`}
        message={`${sent} ${comparing ? 'Its other charts are still being compared.' : "Colleagues' work comes back when they next open the app."}`}
      >
        {patients.length === 0 && !comparing && (
          <Inline>
            <Button compact variant="secondary" label="Dismiss" onPress={() => void recovery.dismiss()} />
          </Inline>
        )}
      </Notice>
      {patients.map(([id, { patient_name, lines }]) => (
        <Card key={id} overline={patient_name}>
          <Stack gap="lg">
            <Stack gap="xs">
              <Text variant="heading" level={3}>
                On this device, but not on the server
              </Text>
              <Text color="secondary">
                Each entry leaves this list when it comes back. Enter again what does not.
              </Text>
            </Stack>
            <ShowMore items={lines} first={12}>
              {(shown) =>
                shown.map(({ id: rowId, table, date, title, content }) => (
                  <WorkRow
                    key={`${rowId} ${title} ${content}`}
                    title={factLine([title, date && formatDate(date)])}
                    detail={content}
                    photoId={table === 'global_photos' || table === 'close_ups' ? rowId : undefined}
                  />
                ))
              }
            </ShowMore>
            <Button
              variant="quiet"
              icon="trash-outline"
              label="Delete this copy"
              onPress={() => void remove(id)}
            />
          </Stack>
        </Card>
      ))}
    </Section>
  );
}
