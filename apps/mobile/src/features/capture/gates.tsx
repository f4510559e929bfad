import { angleCodeSchema, type AngleCode, type Chart, type Encounter } from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EmptyState, goBack, Screen, type IconName } from '@/components/ui';
import { routes } from '@/constants';
import { EncounterGate as RouteEncounter } from '@/features/encounter/EncounterGate';

export interface InEncounter {
  chart: Chart;
  encounter: Encounter;
  /** False once it is signed. */
  editable: boolean;
}

export interface AtAngle extends InEncounter {
  angle: AngleCode;
}

interface DeadEndProps {
  icon?: IconName;
  title: string;
  message: string;
  back: string;
}

/** A whole screen for an address that leads nowhere any more. */
export function DeadEnd({ icon = 'search-outline', back, ...words }: DeadEndProps): ReactElement {
  return (
    <Screen title="Photos" back={back} centred>
      <EmptyState icon={icon} {...words} action={{ label: 'Go back', onPress: () => goBack(back) }} />
    </Screen>
  );
}

interface GateProps<Place> {
  /** Turns away whoever arrives after signing. */
  draftOnly?: boolean;
  children: (place: Place) => ReactElement;
}

function Found({
  chart,
  encounter,
  draftOnly,
  children,
}: GateProps<InEncounter> & Omit<InEncounter, 'editable'>): ReactElement {
  const editable = encounter.state === 'draft';
  // A colleague's signature must not take away a photo that is waiting for review.
  const [arrivedInTime] = useState(editable);
  if (!draftOnly || arrivedInTime) return children({ chart, encounter, editable });
  return (
    <DeadEnd
      icon="lock-closed-outline"
      title="This encounter is signed"
      message="Its photos and pins are read-only. Start a new encounter to take more."
      back={routes.encounter(chart.patient.id, encounter.id)}
    />
  );
}

/** Loads the chart and the encounter that the route names. */
export function EncounterGate(gate: GateProps<InEncounter>): ReactElement {
  return (
    <RouteEncounter>
      {({ chart, encounter }) => <Found {...gate} chart={chart} encounter={encounter} />}
    </RouteEncounter>
  );
}

/** The same, with the route's angle. */
export function AngleGate({ draftOnly, children }: GateProps<AtAngle>): ReactElement {
  const { data: angle } = angleCodeSchema.safeParse(useLocalSearchParams().angle);
  return (
    <EncounterGate draftOnly={draftOnly}>
      {(place) =>
        angle ? (
          children({ ...place, angle })
        ) : (
          <DeadEnd
            title="Angle not found"
            message="Choose one in the encounter."
            back={routes.encounter(place.chart.patient.id, place.encounter.id)}
          />
        )
      }
    </EncounterGate>
  );
}
