import type { RosterEntry } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { birthAndChart } from '@/components/patient/patientLine';
import { usePatientSearch } from '@/components/patient/usePatientSearch';
import { Dialog, Field, Row, RowGroup, Text } from '@/components/ui';
import { useRoster } from '@/state';

const SHOWN = 6;

export interface PatientChoiceProps {
  exceptId: string;
  onChoose(patient: RosterEntry): void;
  onClose(): void;
}

export function PatientChoice({ exceptId, onChoose, onClose }: PatientChoiceProps): ReactElement {
  const [query, setQuery] = useState('');
  const found = usePatientSearch(useRoster().patients, query).filter(({ id }) => id !== exceptId);
  return (
    <Dialog title="File under another patient" onClose={onClose}>
      <Field label="Name or chart number" icon="search" autoFocus value={query} onChangeText={setQuery} />
      {found.length === 0 ? (
        <Text color="secondary">No patient matches. Add them under Patients first: the work waits here.</Text>
      ) : (
        <RowGroup>
          {found.slice(0, SHOWN).map((patient) => (
            <Row
              key={patient.id}
              title={patient.display_name}
              subtitle={birthAndChart(patient)}
              onPress={() => onChoose(patient)}
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
