import type { ReactElement } from 'react';
import { InstrumentsGate } from './InstrumentsGate';
import { ChartGate } from './ChartGate';
import { patientLine } from '@/components/patient/patientLine';
import type { ChartWithInstruments } from './loaded';

interface ScoresGateProps {
  patientId: string;
  children: (loaded: ChartWithInstruments) => ReactElement;
}

/** Holds a screen back until both the patient's chart and the instruments are here. */
export function ScoresGate({ patientId, children }: ScoresGateProps): ReactElement {
  return (
    <ChartGate patientId={patientId}>
      {(chart) => (
        <InstrumentsGate>
          {(instruments) => children({ chart, instruments, subtitle: patientLine(chart.patient) })}
        </InstrumentsGate>
      )}
    </ChartGate>
  );
}
