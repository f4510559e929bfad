import { countOf, formatDate, sortedBy } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, ErrorState, Row, RowGroup, Screen, Skeleton, Text } from '@/components/ui';
import { routes } from '@/constants';
import { Photo } from '@/features/viewer';
import { useRoster } from '@/state';

const AT_A_TIME = 30;

export function ReviewScreen(): ReactElement {
  const { patients, loading, error, refetch } = useRoster();
  const [shown, setShown] = useState(AT_A_TIME);
  const sets = sortedBy(
    patients.flatMap((patient) => patient.to_review.map((set) => ({ ...set, patient }))),
    (set) => set.date,
  );
  return (
    <Screen
      title="Review"
      subtitle={sets.length > 0 ? `${countOf(sets.length, 'home set')} waiting, oldest first` : undefined}
    >
      {loading && <Skeleton rows={3} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!loading && !error && sets.length === 0 && (
        <EmptyState
          icon="file-tray-outline"
          title="Nothing to review"
          message="Photos that patients send from home wait here. Invite a patient to the companion from their page."
          action={{ label: 'Go to patients', onPress: () => router.navigate(routes.patients()) }}
        />
      )}
      {sets.length > 0 && (
        <RowGroup>
          {sets.slice(0, shown).map(({ id, date, photo_count, patient }) => (
            <Row
              key={id}
              icon="home-outline"
              leading={patient.thumbnail && <Photo photo={patient.thumbnail} side={52} fit="cover" />}
              title={patient.display_name}
              subtitle={`${patient.chart_no} · born ${formatDate(patient.birth_date)}`}
              onPress={() => router.push(routes.encounter(patient.id, id))}
            >
              <Text variant="label" color="accent">
                {countOf(photo_count, 'photo')} · {formatDate(date)}
              </Text>
            </Row>
          ))}
        </RowGroup>
      )}
      {sets.length > shown && (
        <Button variant="secondary" label="Show more" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Screen>
  );
}
