import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScoresGate } from '@/features/clinic/gates/ScoresGate';
import { ReportChoices, type ReportParams } from './ReportChoices';

export function ReportScreen(): ReactElement {
  const params = useLocalSearchParams<ReportParams>();
  return (
    <ScoresGate patientId={params.patientId}>
      {(loaded) => <ReportChoices {...params} {...loaded} />}
    </ScoresGate>
  );
}
