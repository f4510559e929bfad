import type { Chart, Encounter } from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { routes } from '@/constants';
import { useAutoAlignment } from '@/features/clinic/line-up/useAutoAlignment';
import { ChartGate } from './ChartGate';
import { DeadEnd } from './DeadEnd';

export interface OpenEncounter {
  chart: Chart;
  encounter: Encounter;
  /** False once it is signed. */
  editable: boolean;
  pendingIds: ReadonlySet<string>;
  partial: boolean;
}

export function EncounterNotFound({ patientId }: { patientId: string }): ReactElement {
  return (
    <DeadEnd
      icon="calendar-outline"
      title="Encounter not found"
      message="It may have been discarded, or refiled to another patient."
      back={routes.patient(patientId)}
    />
  );
}

function LiningUp({ chart, encounterId }: { chart: Chart; encounterId: string }): null {
  useAutoAlignment(chart, encounterId);
  return null;
}

interface EncounterGateProps {
  children: (open: OpenEncounter) => ReactElement;
  /** Rendered too when the patient's whole chart is here and the encounter is not in it. */
  whenGone?: (ids: Pick<Encounter, 'id' | 'patient_id'>) => ReactElement;
}

/** Shows a screen of the encounter that the route names. */
export function EncounterGate({ children, whenGone }: EncounterGateProps): ReactElement {
  const { patientId, encounterId } = useLocalSearchParams<{ patientId: string; encounterId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart, { pendingIds, partial }) => {
        const encounter = chart.encounters.find(({ id }) => id === encounterId);
        if (!encounter)
          return (
            <>
              <EncounterNotFound patientId={patientId} />
              {!partial && whenGone?.({ id: encounterId, patient_id: patientId })}
            </>
          );
        const editable = encounter.state === 'draft';
        return (
          <Fragment key={encounterId}>
            <LiningUp chart={chart} encounterId={encounterId} />
            {children({ chart, encounter, editable, pendingIds, partial })}
          </Fragment>
        );
      }}
    </ChartGate>
  );
}
