import { factLine, formatInstant, isolated, signingTimes, sortedBy, strikableIn } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Inline, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { PendingIcon } from '@/components/status/PendingIcon';
import { useCan, useInstruments } from '@/state';
import { Photo } from '@/components/photo';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';

export function Addenda({ chart, encounter, pendingIds }: OpenEncounter): ReactElement {
  const mayAdd = useCan('assess');
  const contents = strikableIn(chart, encounter.id, useInstruments().instruments);
  const addenda = sortedBy(
    chart.addenda.filter((row) => row.encounter_id === encounter.id),
    (row) => row.created_at,
  );
  const { signed = encounter.created_at, received } = signingTimes(encounter) ?? {};
  const signature = `Signed by ${isolated(encounter.signed_by_name ?? '')}, ${formatInstant(signed)}${received ? `, and uploaded ${formatInstant(received)}` : ''}.`;
  return (
    <Section title="Addenda" description={`${signature} The encounter is locked.`}>
      {addenda.map(({ id, text, author_name, created_at, in_error_id }) => {
        const struck = contents.find((one) => one.id === in_error_id);
        return (
          <Card key={id}>
            <Inline gap="sm" wrap>
              <Text variant="caption">{factLine([author_name, formatInstant(created_at)])}</Text>
              <PendingIcon pending={pendingIds.has(id)} />
            </Inline>
            {in_error_id && (
              <Inline gap="sm" wrap>
                {struck?.photo && <Photo photo={struck.photo} side={44} label={struck.title} />}
                <Badge tone="error" label={`Entered in error: ${struck?.title ?? 'a score'}`} />
              </Inline>
            )}
            <Text selectable>{text}</Text>
          </Card>
        );
      })}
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
