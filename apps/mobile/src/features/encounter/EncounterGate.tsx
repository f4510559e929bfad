import type { Chart, Encounter } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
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
export function EncounterGate({
  children,
}: {
  children: (open: OpenEncounter) => ReactElement;
}): ReactElement {
  const { patientId, encounterId } = useLocalSearchParams<{ patientId: string; encounterId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart, { pendingIds, partial }) => {
        const encounter = chart.encounters.find(({ id }) => id === encounterId);
        if (encounter)
          return <Fragment key={encounterId}>{children({ chart, encounter, pendingIds, partial })}</Fragment>;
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
