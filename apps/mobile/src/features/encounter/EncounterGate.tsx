import type { Chart, Encounter } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { routes } from '@/constants';
import { ChartGate } from '@/features/patients';

export interface OpenEncounter {
  chart: Chart;
  encounter: Encounter;
  pendingIds: ReadonlySet<string>;
  partial: boolean;
}

/** Shows a screen of the encounter that the route names. */
export function EncounterGate({ screen: Shown }: { screen: ComponentType<OpenEncounter> }): ReactElement {
  const { patientId, encounterId } = useLocalSearchParams<{ patientId: string; encounterId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart, { pendingIds, partial }) => {
        const encounter = chart.encounters.find(({ id }) => id === encounterId);
        if (encounter) return <Shown key={encounterId} {...{ chart, encounter, pendingIds, partial }} />;
        return (
          <Screen title="Encounter" back={routes.patient(patientId)}>
            <EmptyState
              icon="calendar-outline"
              title="Encounter not found"
              message="It may have been discarded."
              action={{
                label: 'Open the patient',
                onPress: () => router.dismissTo(routes.patient(patientId)),
              }}
            />
          </Screen>
        );
      }}
    </ChartGate>
  );
}
