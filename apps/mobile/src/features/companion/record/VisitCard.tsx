import {
  everydayAnswer,
  formatResult,
  localNumber,
  patientSummary,
  scoresInOrder,
  translated,
  viewPhotosOf,
  type NamedScore,
} from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/photo';
import { ResultRing } from '@/components/score/ResultRing';
import { Badge, Card, Icon, Inline, Stack, Text, useFontScale } from '@/components/ui';
import type { VisitProps } from '@/components/visit/VisitContent';
import { longDate, sourceName } from '@/components/visit/words';
import { routes } from '@/constants';
import { NewBadge } from './Reply';

const SLOTS = [0, 1, 2, 3];

/** An instrument's name, with its total or grade where it has one. */
function inShort({ score, definition }: NamedScore): string {
  const name = translated(definition.name);
  const [grade, ...more] = definition.items;
  if (score.result !== null) return `${name} ${localNumber(formatResult(definition, score.result))}`;
  return grade && more.length === 0 ? `${name} ${everydayAnswer(grade, score.inputs[grade.id])}` : name;
}

export function VisitCard({ record, visit, unopened }: VisitProps & { unopened: boolean }): ReactElement {
  const fontScale = useFontScale();
  const scores = scoresInOrder(record, visit);
  const main = scores.find(({ score }) => score.result !== null);
  const others = scores.filter((entry) => entry !== main);
  const photos = [...viewPhotosOf(visit), ...visit.close_ups];
  return (
    <Card testID="visit" onPress={() => router.push(routes.visit(visit.id))}>
      <Inline wrap>
        <Stack gap="xs" grow style={{ minWidth: 100 * fontScale }}>
          <Inline gap="sm" wrap>
            <Text variant="overline">{sourceName(visit.source)}</Text>
            {unopened && <NewBadge />}
          </Inline>
          <Text variant="heading">{longDate(visit.date)}</Text>
        </Stack>
        {main ? (
          <ResultRing definition={main.definition} result={main.score.result} size={64} />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Inline>
      {visit.release_message !== '' && <Text numberOfLines={3}>{visit.release_message}</Text>}
      {photos.length > 0 && (
        <Inline gap={6}>
          {SLOTS.map((slot) => (
            <View key={slot} style={{ flex: 1 }}>
              {photos[slot] && <Photo photo={photos[slot]} fit="cover" />}
            </View>
          ))}
        </Inline>
      )}
      {main && <Text variant="caption">{patientSummary(main.definition)}</Text>}
      {others.length > 0 && (
        <Inline gap={6} wrap>
          {others.map((other) => (
            <Badge key={other.score.id} label={inShort(other)} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
