import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, goBack, Screen } from '@/components/ui';
import { routes } from '@/constants';
import { ScoresGate } from '@/features/clinic/gates/ScoresGate';
import { useCan } from '@/state';
import { ReportChoices } from './ReportChoices';

export function ReportScreen(): ReactElement {
  const { patientId, code } = useLocalSearchParams<{ patientId: string; code?: string }>();
  const back = routes.patient(patientId);
  if (useCan('export'))
    return (
      <ScoresGate patientId={patientId}>{(loaded) => <ReportChoices code={code} {...loaded} />}</ScoresGate>
    );
  return (
    <Screen title="Reports and exports" back={back}>
      <EmptyState
        icon="document-text-outline"
        title="Only a clinician can export"
        action={{ label: 'Back to the patient', onPress: () => goBack(back) }}
      />
    </Screen>
  );
}
