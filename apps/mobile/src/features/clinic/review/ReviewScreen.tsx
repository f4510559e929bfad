import { countOf, formatDate } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Row, RowGroup, Screen, ShowMore, Skeleton, Text } from '@/components/ui';
import { GuardianReviews } from '@/components/invitations/GuardianReviews';
import { routes } from '@/constants';
import { birthAndChart } from '@/components/patient/patientLine';
import { Photo } from '@/components/photo';
import { useRoster } from '@/state';
import { FollowUps } from './FollowUps';
import { useReviewQueue } from './useReviewQueue';

export function ReviewScreen(): ReactElement {
  const { loading, error, refetch } = useRoster();
  const sets = useReviewQueue();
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
          message="Photos and check-ins that patients send from home wait here. Invite a patient to the companion from their page."
          action={{ label: 'Go to patients', onPress: () => router.navigate(routes.patients()) }}
        />
      )}
      {sets.length > 0 && (
        <ShowMore items={sets} first={30}>
          {(shown) => (
            <RowGroup>
              {shown.map(({ id, date, photo_count, patient }) => (
                <Row
                  key={id}
                  icon="home-outline"
                  leading={
                    patient.thumbnail && <Photo listed photo={patient.thumbnail} side={52} fit="cover" />
                  }
                  title={patient.display_name}
                  subtitle={birthAndChart(patient)}
                  onPress={() => router.push(routes.reviewSet(patient.id, id))}
                >
                  <Text variant="label" color="accent">
                    {photo_count > 0 ? countOf(photo_count, 'photo') : 'Check-in'} · {formatDate(date)}
                  </Text>
                </Row>
              ))}
            </RowGroup>
          )}
        </ShowMore>
      )}
      <FollowUps />
      <GuardianReviews />
    </Screen>
  );
}
