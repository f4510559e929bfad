import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  EmptyState,
  ErrorState,
  Field,
  IconButton,
  Inline,
  Screen,
  Skeleton,
  Stack,
  useCramped,
  useFontScale,
} from '@/components/ui';
import { routes } from '@/constants';
import { useCan, useRoster } from '@/state';
import { PatientList } from './PatientList';
import { usePatientSearch } from '@/components/patient/usePatientSearch';

export function PatientListScreen(): ReactElement {
  const { patients, pendingIds, loading, error, refetch } = useRoster();
  const clinical = useCan('view_record');
  const cramped = useCramped();
  const fontScale = useFontScale();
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
    <Screen
      title="Patients"
      scroll={false}
      action={cramped ? <IconButton {...add} /> : <Button compact {...add} />}
    >
      <Inline gap="sm" wrap>
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 * fontScale }}>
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
      <PatientList patients={shown} pendingIds={pendingIds} search={`${unsignedOnly} ${query}`} />
    </Screen>
  );
}
