import { formatInstant, sortedBy } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Inline, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { PendingIcon } from '@/components/status/PendingIcon';
import { useCan } from '@/state';
import { contentsOf } from './contents';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';

export function Addenda({ chart, encounter, pendingIds }: OpenEncounter): ReactElement {
  const mayAdd = useCan('assess');
  const contents = contentsOf(chart, encounter.id);
  const addenda = sortedBy(
    chart.addenda.filter((row) => row.encounter_id === encounter.id),
    (row) => row.created_at,
  );
  const signature = `Signed by ${encounter.signed_by_name}, ${formatInstant(encounter.signed_at ?? encounter.created_at)}.`;
  return (
    <Section title="Addenda" description={`${signature} The encounter is locked.`}>
      {addenda.map(({ id, text, author_name, created_at, in_error_id }) => (
        <Card key={id}>
          <Inline gap="sm" wrap>
            <Text variant="caption">
              {author_name} · {formatInstant(created_at)}
            </Text>
            <PendingIcon pending={pendingIds.has(id)} />
          </Inline>
          {in_error_id && (
            <Badge
              tone="error"
              label={`Entered in error: ${contents.find(({ value }) => value === in_error_id)?.label ?? 'a score'}`}
            />
          )}
          <Text selectable>{text}</Text>
        </Card>
      ))}
      {mayAdd && (
        <Button
          variant="secondary"
          icon="add"
          label="Add addendum"
          onPress={() => router.push(routes.addendum(chart.patient.id, encounter.id))}
        />
      )}
    </Section>
  );
}
