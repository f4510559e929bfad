import { formatDate, type RosterEntry } from '@dermomap/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Chip,
  EmptyState,
  ErrorState,
  Field,
  IconDisc,
  Inline,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '@/components/ui';
import { routes, space } from '@/constants';
import { PendingIcon } from '@/features/sync';
import { Photo } from '@/features/viewer';
import { useCan, useRoster } from '@/state';
import { birthAndChart } from './patientLine';
import { usePatientSearch } from './usePatientSearch';

function PatientRow({ patient, pending }: { patient: RosterEntry; pending: boolean }): ReactElement {
  const { thumbnail, last_encounter_date: last } = patient;
  return (
    <Card style={{ padding: 0, marginBottom: space.sm }}>
      <Row
        title={patient.display_name}
        subtitle={birthAndChart(patient)}
        leading={
          thumbnail ? (
            <Photo photo={thumbnail} side={56} fit="cover" />
          ) : (
            <IconDisc name="person-outline" size={56} />
          )
        }
        trailing={<PendingIcon pending={pending} />}
        onPress={() => router.push(routes.patient(patient.id))}
      >
        {last && (
          <Inline gap="sm" wrap>
            <Text variant="caption">Last encounter {formatDate(last)}</Text>
            {patient.unsigned_count > 0 && <Badge label="Unsigned" tone="waiting" />}
          </Inline>
        )}
      </Row>
    </Card>
  );
}

export function PatientListScreen(): ReactElement {
  const { patients, pendingIds, loading, error, refetch } = useRoster();
  const clinical = useCan('view_record');
  const [query, setQuery] = useState('');
  const [unsignedOnly, setUnsignedOnly] = useState(false);
  const found = usePatientSearch(patients, query);
  const shown = useMemo(
    () => (unsignedOnly ? found.filter((patient) => patient.unsigned_count > 0) : found),
    [found, unsignedOnly],
  );
  const add = { label: 'Add patient', icon: 'add', onPress: () => router.push(routes.newPatient()) } as const;

  if (patients.length === 0) {
    return (
      <Screen title="Patients">
        {loading && <Skeleton rows={5} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!loading && !error && (
          <EmptyState
            icon="people-outline"
            title="No patients yet"
            message="Add a patient to start their record."
            action={add}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Patients" scroll={false} action={<Button compact {...add} />}>
      <Inline gap="sm" wrap>
        <Stack grow style={{ minWidth: 180 }}>
          <Field
            hideLabel
            label="Search patients"
            placeholder="Name or chart number"
            icon="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </Stack>
        {clinical && (
          <Chip label="Unsigned" selected={unsignedOnly} onPress={() => setUnsignedOnly(!unsignedOnly)} />
        )}
      </Inline>
      <FlashList
        data={shown}
        extraData={pendingIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item: patient }) => (
          <PatientRow patient={patient} pending={pendingIds.has(patient.id)} />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No patient matches"
            message="Check the spelling, or clear the search and the filter."
          />
        }
      />
    </Screen>
  );
}
