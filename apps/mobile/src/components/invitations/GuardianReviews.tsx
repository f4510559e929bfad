import { isolated, type GuardianReview } from '@dermomap/core';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';
import { routes } from '@/constants';
import { useServerQuery } from '@/state';

/** Patients who have come of age while a guardian has access. Nothing is drawn when there are none. */
export function GuardianReviews(): ReactElement | null {
  const { data: reviews = [] } = useServerQuery<GuardianReview[]>('/guardian-reviews', {
    all: true,
    enabled: useIsFocused(),
  });
  if (reviews.length === 0) return null;
  return (
    <Section
      title="Guardians to review"
      description="These patients are now 18. Keep or revoke each guardian’s access, under Companion on the patient’s page."
    >
      <RowGroup>
        {reviews.map(({ patient_id, patient_name, guardians }) => (
          <Row
            key={patient_id}
            icon="people-outline"
            title={patient_name}
            subtitle={`Also seen by ${guardians.map(isolated).join(' and ')}`}
            onPress={() => router.push(routes.patient(patient_id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
