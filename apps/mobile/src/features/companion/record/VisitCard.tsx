import { entrySummary, findVersion } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, Icon, Inline, Stack, Text, useFontScale } from '@/components/ui';
import { routes } from '@/constants';
import { ResultRing } from '@/components/score/ResultRing';
import { Photo } from '@/components/photo';
import type { VisitProps } from '@/components/visit/VisitContent';
import { longDate, SOURCE_NAMES } from '@/components/visit/words';

const SLOTS = [0, 1, 2, 3];

export function VisitCard({ record, visit }: VisitProps): ReactElement {
  const fontScale = useFontScale();
  const scores = visit.scores.flatMap((score) => {
    const definition = findVersion(record.definitions, score.instrument_code, score.instrument_version);
    return definition ? { score, definition } : [];
  });
  const main = scores.find(({ score }) => score.result !== null);
  const others = scores.filter((entry) => entry !== main);
  const photos = [...visit.photos, ...visit.close_ups];
  return (
    <Card testID="visit" onPress={() => router.push(routes.visit(visit.id))}>
      <Inline wrap>
        <Stack gap="xs" grow style={{ minWidth: 100 * fontScale }}>
          <Text variant="overline">{SOURCE_NAMES[visit.source]}</Text>
          <Text variant="heading">{longDate(visit.date)}</Text>
        </Stack>
        {main ? (
          <ResultRing definition={main.definition} result={main.score.result} size={64} />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Inline>
      {photos.length > 0 && (
        <Inline gap={6}>
          {SLOTS.map((slot) => (
            <View key={slot} style={{ flex: 1 }}>
              {photos[slot] && <Photo photo={photos[slot]} fit="cover" />}
            </View>
          ))}
        </Inline>
      )}
      {main && <Text variant="caption">{main.definition.patient_summary}</Text>}
      {others.length > 0 && (
        <Inline gap={6} wrap>
          {others.map(({ score, definition }) => (
            <Badge key={score.id} label={`${definition.name} ${entrySummary(definition, score.inputs)}`} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
