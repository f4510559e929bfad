import { idsInError } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Inline, Text } from '@/components/ui';
import { OpenedLine } from '@/components/visit/OpenedLine';
import { routes } from '@/constants';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { useCan, useChart } from '@/state';

const FILL = { flexGrow: 1 };

/** Whether the patient can see a signed encounter, with the way to change that. A draft has no card. */
export function ReleaseCard({
  patientId,
  encounterId: id,
}: {
  patientId: string;
  encounterId: string;
}): ReactElement | null {
  const { chart, pendingIds } = useChart(patientId);
  const mayRelease = useCan('assess');
  const write = useQuickWrite();
  const encounter = chart?.encounters.find((row) => row.id === id);
  if (!chart || encounter?.state !== 'signed' || idsInError(chart).has(id)) return null;

  const { released, released_at, release_message } = encounter;
  const pending = pendingIds.has(id);
  const label = pending
    ? released
      ? 'Release pending'
      : 'Change pending'
    : released
      ? 'Released'
      : 'Not released';
  const withdraw = (): void =>
    write(
      { kind: 'encounter.withdraw', id, body: {} },
      {
        title: 'Withdraw from the patient?',
        message:
          'It leaves their companion when their device next connects. Anything that they downloaded stays with them.',
        confirmLabel: 'Withdraw visit',
        danger: true,
      },
    );
  return (
    <Card
      overline="Patient companion"
      aside={<Badge label={label} tone={pending ? 'waiting' : released ? 'done' : 'secondary'} />}
    >
      <Text color="secondary">
        {released
          ? 'A release shares the photos and scores. Notes and addenda stay in the clinic.'
          : 'Release this encounter to share its photos and scores with the patient.'}
      </Text>
      {released && release_message !== '' && <Text>Message: {release_message}</Text>}
      {released && released_at && !pending && (
        <OpenedLine patientId={patientId} shared={{ id, shared_at: released_at }} />
      )}
      {mayRelease && (
        <Inline gap="sm" wrap>
          <Button
            compact
            style={FILL}
            variant={released ? 'secondary' : 'primary'}
            icon={released ? 'eye-outline' : 'paper-plane-outline'}
            label={released ? 'Preview or edit' : 'Release to patient'}
            onPress={() => router.push(routes.release(patientId, id))}
          />
          {released && <Button compact style={FILL} variant="danger" label="Withdraw" onPress={withdraw} />}
        </Inline>
      )}
    </Card>
  );
}
