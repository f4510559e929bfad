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

/** Apart from the gate, so that going to another screen does not render this one again. */
function LiveWhileInFront({ patientId }: { patientId: string }): null {
  useChart(patientId, { live: useIsFocused() });
  return null;
}

/** Holds a screen back until the patient's chart is here, and keeps it current while the screen is in front. */
export function ChartGate({ patientId, children }: ChartGateProps): ReactElement {
  const state = useChart(patientId);
  const live = <LiveWhileInFront patientId={patientId} />;
  // Keyed, so that nothing typed or chosen for one patient lingers for the next.
  if (state.chart)
    return (
      <Fragment key={patientId}>
        {live}
        {children(state.chart, state)}
      </Fragment>
    );
  return (
    <Screen title="Patient" back={routes.patients()}>
      {live}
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
