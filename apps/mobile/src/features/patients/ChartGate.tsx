import type { Chart } from '@dermomap/core';
import { router, useIsFocused } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { EmptyState, ErrorState, Screen, Skeleton } from '@/components/ui';
import { routes } from '@/constants';
import { useChart, type ChartState } from '@/state';

interface ChartGateProps {
  patientId: string;
  children: (chart: Chart, state: ChartState) => ReactNode;
}

/** Holds a screen back until the patient's chart is here, and keeps it current while the screen is in front. */
export function ChartGate({ patientId, children }: ChartGateProps): ReactElement {
  const state = useChart(patientId, { live: useIsFocused() });
  // Keyed, so that nothing typed or chosen for one patient lingers for the next.
  if (state.chart) return <Fragment key={patientId}>{children(state.chart, state)}</Fragment>;
  return (
    <Screen title="Patient" back={routes.patients()}>
      {state.loading && <Skeleton rows={4} />}
      {state.error && <ErrorState error={state.error} onRetry={state.refetch} />}
      {state.notFound && (
        <EmptyState
          icon="person-outline"
          title="Patient not found"
          message="The record was deleted, or is not one of this practice's."
          action={{ label: 'Go to patients', onPress: () => router.replace(routes.patients()) }}
        />
      )}
    </Screen>
  );
}
