import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentationNote, EmptyState, Screen } from '@/components/ui';
import { routes } from '@/constants';
import { RecordGate } from './RecordGate';
import { VisitContent } from '@/components/visit/VisitContent';
import { longDate, SOURCE_NAMES } from '@/components/visit/words';

export function VisitScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <RecordGate title="Visit">
      {(record) => {
        const visit = record.visits.find(({ id }) => id === visitId);
        return visit ? (
          <Screen title={longDate(visit.date)} subtitle={SOURCE_NAMES[visit.source]} back={routes.home()}>
            <VisitContent record={record} visit={visit} />
          </Screen>
        ) : (
          <Screen title="Visit" back={routes.home()}>
            <EmptyState
              icon="eye-off-outline"
              title="This visit is not shared with you"
              message="If you expected to see it, ask your clinic."
              action={{ label: 'Go to Home', onPress: () => router.dismissTo(routes.home()) }}
            />
            <DocumentationNote />
          </Screen>
        );
      }}
    </RecordGate>
  );
}
