import {
  earlierClinicVisits,
  entrySummary,
  factLine,
  findVersion,
  formatAnswer,
  formatDate,
  slotName,
  type Definition,
  type VisitScore,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { Photo, PhotoDialog } from '@/components/photo';
import { Button, Card, Inline, Text } from '@/components/ui';
import { routes } from '@/constants';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { useInstruments } from '@/state';

/** A total stands alone. Distances and grades by side need their names. */
function valueOf(definition: Definition, { inputs }: VisitScore): string {
  if (definition.has_total || definition.items.length === 1) return entrySummary(definition, inputs);
  return factLine(
    definition.items.map(
      (item) => item.id in inputs && `${item.label} ${formatAnswer(item, inputs[item.id])}`,
    ),
  );
}

/** The visit before a draft, to work against. */
export function LastVisit({ chart, encounter }: OpenEncounter): ReactElement | null {
  const { instruments } = useInstruments();
  const [enlargedId, setEnlargedId] = useState<string>();
  const [visit] = earlierClinicVisits(chart, encounter.id);
  if (!visit) return null;

  const patientId = chart.patient.id;
  const date = formatDate(visit.date);
  const photos = [...visit.photos, ...visit.extra_photos];
  const enlarged = photos.find(({ id }) => id === enlargedId);
  const notes = chart.encounters.find(({ id }) => id === visit.id)?.notes;
  return (
    <Card
      testID="last-visit"
      overline="Last visit"
      aside={factLine([date, visit.state === 'draft' && 'not signed'])}
    >
      {visit.scores.map((score) => {
        const definition = findVersion(instruments, score.instrument_code, score.instrument_version);
        return (
          definition && (
            <Text key={score.id} tabular>
              <Text variant="strong">{definition.name}</Text> {valueOf(definition, score)}
            </Text>
          )
        );
      })}
      {notes ? (
        <Text color="secondary" numberOfLines={4}>
          {notes}
        </Text>
      ) : null}
      {photos.length > 0 && (
        <Inline gap={6} wrap>
          {photos.map((photo) => (
            <Photo
              key={photo.id}
              photo={photo}
              side={46}
              fit="cover"
              label={`${slotName(photo)}, ${date}`}
              onPress={() => setEnlargedId(photo.id)}
            />
          ))}
        </Inline>
      )}
      <Inline gap="sm" wrap>
        <Button
          compact
          variant="secondary"
          icon="git-compare-outline"
          label="Compare"
          onPress={() =>
            router.push(routes.compare(patientId, { encounters: `${visit.id},${encounter.id}` }))
          }
        />
        <Button
          compact
          variant="quiet"
          label="Open visit"
          onPress={() => router.push(routes.encounter(patientId, visit.id))}
        />
      </Inline>
      {enlarged && (
        <PhotoDialog
          photo={enlarged}
          title={factLine([slotName(enlarged), date])}
          subtitle={patientLine(chart.patient)}
          onClose={() => setEnlargedId(undefined)}
        />
      )}
    </Card>
  );
}
