import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Text } from '@/components/ui';
import { routes } from '@/constants';
import { birthAndChart } from '@/components/patient/patientLine';
import { usePatientSearch } from '@/components/patient/usePatientSearch';
import { useRoster } from '@/state';

const MOST = 3;

/** Entries hold no names, so a typed name or chart number leads to that patient's own log. */
export function PatientLogs({ query }: { query: string }): ReactElement | null {
  const found = usePatientSearch(useRoster().patients, query);
  if (found.length === 0) return null;
  return (
    <>
      <RowGroup>
        {found.slice(0, MOST).map((patient) => (
          <Row
            key={patient.id}
            icon="person-outline"
            title={`Audit log of ${patient.display_name}`}
            subtitle={birthAndChart(patient)}
            onPress={() => router.push(routes.audit({ patient: patient.id }))}
          />
        ))}
      </RowGroup>
      {found.length > MOST && <Text variant="caption">More patients match. Type more of the name.</Text>}
    </>
  );
}
