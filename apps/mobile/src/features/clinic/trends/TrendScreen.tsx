import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScoresGate } from '@/features/clinic/gates/ScoresGate';
import { PatientTrend, type TrendParams } from './PatientTrend';

export function TrendScreen(): ReactElement {
  const params = useLocalSearchParams<TrendParams>();
  return (
    <ScoresGate patientId={params.patientId}>
      {(loaded) => <PatientTrend {...params} {...loaded} />}
    </ScoresGate>
  );
}
