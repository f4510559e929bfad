import { isolated, type RosterEntry } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { birthAndChart } from '@/components/patient/patientLine';
import { Badge, Row, RowGroup, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useServerSearch } from '@/state';

const MOST = 3;

/** The patients, deleted or not, whom a search names. Each leads to that patient's own log. */
export function PatientLogs({ query }: { query: string }): ReactElement | null {
  // An action's code beside the name does not hide the patient.
  const asked = { q: query.replace(/\S*_\S*/g, '').trim(), limit: MOST + 1 };
  const present = useServerSearch<RosterEntry>('/patients/search', asked).data ?? [];
  const deleted = useServerSearch<RosterEntry>('/patients/search', { ...asked, deleted: true }).data ?? [];
  const shown = [...present.slice(0, MOST), ...deleted.slice(0, MOST)];
  if (asked.q === '' || shown.length === 0) return null;
  return (
    <>
      <RowGroup>
        {shown.map((patient) => (
          <Row
            key={patient.id}
            icon="eye-outline"
            title={`Who has seen ${isolated(patient.display_name)}?`}
            subtitle={birthAndChart(patient)}
            trailing={patient.deleted_at !== null && <Badge label="Deleted" tone="secondary" />}
            onPress={() => router.push(routes.audit({ patient: patient.id }))}
          />
        ))}
      </RowGroup>
      {present.length + deleted.length > shown.length && (
        <Text variant="caption">More patients match. Type more of the name.</Text>
      )}
    </>
  );
}
