import { angleCodeSchema, type AngleCode } from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { routes } from '@/constants';
import { DeadEnd } from '@/features/clinic/gates/DeadEnd';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';

export interface AtAngle extends OpenEncounter {
  angle: AngleCode;
}

interface AngleGateProps {
  /** Turns away whoever arrives after signing. */
  draftOnly?: boolean;
  children: (place: AtAngle) => ReactElement;
}

function AtRouteAngle({ open, draftOnly, children }: AngleGateProps & { open: OpenEncounter }): ReactElement {
  const { data: angle } = angleCodeSchema.safeParse(useLocalSearchParams().angle);
  // A colleague's signature must not take away a photo that is waiting for review.
  const [arrivedInTime] = useState(open.editable);
  const back = routes.encounter(open.chart.patient.id, open.encounter.id);
  if (!angle) return <DeadEnd title="Angle not found" message="Choose one in the encounter." back={back} />;
  if (!draftOnly || arrivedInTime) return children({ ...open, angle });
  return (
    <DeadEnd
      icon="lock-closed-outline"
      title="This encounter is signed"
      message="Its photos and pins are read-only. Start a new encounter to take more."
      back={back}
    />
  );
}

/** Shows a screen of the encounter and the angle that the route names. */
export function AngleGate(gate: AngleGateProps): ReactElement {
  return <EncounterGate>{(open) => <AtRouteAngle {...gate} open={open} />}</EncounterGate>;
}
