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
  useWide,
} from '@/components/ui';
import { UpkeepNotices } from '@/components/upkeep/UpkeepNotices';
import { routes } from '@/constants';
import { today, useCan, useRoster } from '@/state';
import { PatientList } from './PatientList';
import { usePatientSearch } from '@/components/patient/usePatientSearch';

export function PatientListScreen(): ReactElement {
  const { patients, pendingIds, loading, error, refetch } = useRoster();
  const clinical = useCan('view_record');
  const cramped = useCramped();
  const wide = useWide();
  const fontScale = useFontScale();
  const [query, setQuery] = useState('');
  const [unsignedOnly, setUnsignedOnly] = useState(false);
  const [todayOnly, setTodayOnly] = useState(false);
  const since = todayOnly ? today() : '';
  const found = usePatientSearch(patients, query);
  const shown = useMemo(
    () =>
      found.filter(
        (patient) =>
          (!unsignedOnly || patient.unsigned_count > 0) && (patient.last_encounter_date ?? '') >= since,
      ),
    [found, unsignedOnly, since],
  );
  const importList = {
    label: 'Import a list',
    icon: 'document-attach-outline',
    onPress: () => router.push(routes.importPatients()),
  } as const;
  const add = { label: 'Add patient', icon: 'add', onPress: () => router.push(routes.newPatient()) } as const;

  if (patients.length === 0) {
    return (
      <Screen title="Patients">
        <UpkeepNotices withLastBackup />
        {loading && <Skeleton rows={5} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!loading && !error && (
          <EmptyState
            icon="people-outline"
            title="No patients yet"
            message="Add a patient to start their record."
            action={add}
          >
            <Button variant="quiet" {...importList} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Patients"
      scroll={false}
      action={
        <Inline gap="sm">
          {wide ? <Button compact variant="secondary" {...importList} /> : <IconButton {...importList} />}
          {cramped ? <IconButton {...add} /> : <Button compact {...add} />}
        </Inline>
      }
    >
      {query === '' && <UpkeepNotices withLastBackup />}
      <Inline gap="sm" wrap>
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 * fontScale }}>
          <Field
            hideLabel
            label="Search patients"
            placeholder="Name, chart number or birth date"
            icon="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </Stack>
        {clinical && (
          <Inline gap="sm" wrap>
            <Chip label="Seen today" selected={todayOnly} onPress={() => setTodayOnly(!todayOnly)} />
            <Chip label="Unsigned" selected={unsignedOnly} onPress={() => setUnsignedOnly(!unsignedOnly)} />
          </Inline>
        )}
      </Inline>
      <PatientList patients={shown} pendingIds={pendingIds} search={`${unsignedOnly} ${since} ${query}`} />
    </Screen>
  );
}
