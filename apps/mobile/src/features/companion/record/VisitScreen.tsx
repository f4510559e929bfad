import { i18n, type CompanionRecord } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentationNote, EmptyState, Screen } from '@/components/ui';
import { VisitContent } from '@/components/visit/VisitContent';
import { longDate, looseLine, sourceName } from '@/components/visit/words';
import { routes } from '@/constants';
import { RecordGate } from './RecordGate';
import { useOpening } from './useUpdates';
import { useWhose } from './useWhose';

function SharedVisit({ record, visitId }: { record: CompanionRecord; visitId: string }): ReactElement {
  const whose = useWhose();
  const visit = record.visits.find(({ id }) => id === visitId);
  useOpening(record, (update) => update.kind === 'release' && update.id === visitId);
  return visit ? (
    <Screen
      title={longDate(visit.date)}
      subtitle={looseLine([whose, sourceName(visit.source)])}
      back={routes.home()}
    >
      <VisitContent record={record} visit={visit} whose={whose} />
    </Screen>
  ) : (
    <Screen title={i18n.t('Visit')} subtitle={whose} back={routes.home()}>
      <EmptyState
        icon="eye-off-outline"
        title={i18n.t('This visit is not shared with you')}
        message={i18n.t('If you expected to see it, ask your clinic.')}
        action={{ label: i18n.t('Go to Home'), onPress: () => router.dismissTo(routes.home()) }}
      />
      <DocumentationNote />
    </Screen>
  );
}

export function VisitScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <RecordGate title={i18n.t('Visit')}>
      {(record) => <SharedVisit record={record} visitId={visitId} />}
    </RecordGate>
  );
}
