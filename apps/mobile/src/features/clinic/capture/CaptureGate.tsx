import type { Chart, Encounter } from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '@/constants';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import { EncounterNotFound } from '@/features/clinic/gates/EncounterGate';

/** The encounter may be signed or gone: what a colleague does must not take away a photo that is in review. */
export interface Capturing {
  chart: Chart;
  encounterId: string;
  encounter: Encounter | undefined;
}

export function CaptureGate({ children }: { children: (place: Capturing) => ReactElement }): ReactElement {
  const { patientId, encounterId } = useLocalSearchParams<{ patientId: string; encounterId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart) =>
        children({ chart, encounterId, encounter: chart.encounters.find(({ id }) => id === encounterId) })
      }
    </ChartGate>
  );
}

/** In place of the camera, when the encounter takes no more photos. */
export function NoMorePhotos({ chart, encounter }: Capturing): ReactElement {
  if (!encounter) return <EncounterNotFound patientId={chart.patient.id} />;
  return (
    <DeadEnd
      icon="lock-closed-outline"
      title="This encounter is signed"
      message="Its photos and pins are read-only. Start a new encounter to take more."
      back={routes.encounter(chart.patient.id, encounter.id)}
    />
  );
}
