import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScoresGate } from '@/features/clinic/gates/ScoresGate';
import { EncounterScore, type ScoreParams } from './EncounterScore';

export function ScoreScreen(): ReactElement {
  const params = useLocalSearchParams<ScoreParams>();
  return (
    <ScoresGate patientId={params.patientId}>
      {(loaded) => <EncounterScore {...params} {...loaded} />}
    </ScoresGate>
  );
}
