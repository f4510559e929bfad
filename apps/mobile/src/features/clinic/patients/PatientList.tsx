import { formatDate, unbroken, type Photo as PhotoRecord, type RosterEntry } from '@dermomap/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, EmptyState, IconDisc, Inline, Row, Text, useTheme } from '@/components/ui';
import { radius, routes, space } from '@/constants';
import { PendingIcon } from '@/components/status/PendingIcon';
import { Photo } from '@/components/photo';
import { birthAndChart } from '@/components/patient/patientLine';
import { useAfterPause } from '@/components/patient/useAfterPause';

/** The list lays out every item that it is given, so it is given more only as it is scrolled. */
const BATCH = 100;
const DRAWN_AHEAD = 250;
const THUMB = 56;

/** A row that only flits past while the user types fetches no photo, and so logs no view of one. */
function Thumbnail({ photo, typing }: { photo: PhotoRecord; typing: boolean }): ReactElement {
  const { colors } = useTheme();
  const [shownId, setShownId] = useState(typing ? undefined : photo.id);
  if (!typing && shownId !== photo.id) setShownId(photo.id);
  if (shownId === photo.id) return <Photo listed photo={photo} side={THUMB} fit="cover" />;
  return (
    <View
      style={{ width: THUMB, height: THUMB, borderRadius: radius.photo, backgroundColor: colors.photoGround }}
    />
  );
}

interface PatientRowProps {
  patient: RosterEntry;
  pending: boolean;
  typing: boolean;
}

const PatientRow = memo(function PatientRow({ patient, pending, typing }: PatientRowProps) {
  const { thumbnail, last_encounter_date: last } = patient;
  return (
    <Card style={{ padding: 0, marginBottom: space.sm }}>
      <Row
        testID="patient-row"
        title={patient.display_name}
        subtitle={birthAndChart(patient)}
        leading={
          thumbnail ? (
            <Thumbnail photo={thumbnail} typing={typing} />
          ) : (
            <IconDisc name="person-outline" size={THUMB} />
          )
        }
        trailing={<PendingIcon pending={pending} />}
        onPress={() => router.push(routes.patient(patient.id))}
      >
        {last && (
          <Inline gap="sm" wrap>
            <Text variant="caption">Last encounter {unbroken(formatDate(last))}</Text>
            {patient.unsigned_count > 0 && <Badge label="Unsigned" tone="waiting" />}
          </Inline>
        )}
      </Row>
    </Card>
  );
});

interface PatientListProps {
  /** Never a deferred value: FlashList changes its state while it renders, and crashes if that is interrupted. */
  patients: readonly RosterEntry[];
  pendingIds: ReadonlySet<string>;
  /** When this changes, the list starts again from its top. */
  search: string;
}

export function PatientList({ patients, pendingIds, search }: PatientListProps): ReactElement {
  const list = useRef<FlashListRef<RosterEntry>>(null);
  const [reached, setReached] = useState({ search, count: BATCH });
  const count = reached.search === search ? reached.count : BATCH;
  const typing = useAfterPause(search) !== search;
  const shown = useMemo(() => patients.slice(0, count), [patients, count]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlashList
      ref={list}
      data={shown}
      onEndReached={() => {
        if (count < patients.length) setReached({ search, count: count + BATCH });
      }}
      onEndReachedThreshold={3}
      drawDistance={typing ? 0 : DRAWN_AHEAD}
      keyExtractor={({ id }) => id}
      renderItem={({ item: patient }) => (
        <PatientRow patient={patient} pending={pendingIds.has(patient.id)} typing={typing} />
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
  );
}
