import {
  factLine,
  formatDate,
  formatInstant,
  sightsInWords,
  type PatientViewers,
  type Viewer,
} from '@dermomap/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, Notice, Row, RowGroup, Section, Skeleton, Text } from '@/components/ui';
import { actorName } from './wording';

function ViewerRow({ viewer }: { viewer: Viewer }): ReactElement {
  const { known_as, first_at, last_at } = viewer;
  const since = formatDate(first_at) !== formatDate(last_at) && `first on ${formatDate(first_at)}`;
  const standing = known_as.join(' and ').replace(/^./, (letter) => letter.toUpperCase());
  return (
    <Row
      testID="viewer"
      title={actorName(viewer)}
      subtitle={factLine([standing, since, `last on ${formatInstant(last_at)}`])}
    >
      <Text>{sightsInWords(viewer)}</Text>
    </Row>
  );
}

/** The whole of one patient's log, summed up by person. */
export function Viewers({ viewers }: { viewers: UseQueryResult<PatientViewers> }): ReactElement {
  const { data, error, refetch } = viewers;
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={2} />;
  const { patient, items } = data;
  return (
    <Section
      title="Who has seen this patient"
      description="Every member can also see the name, birth date and chart number in the patient list."
    >
      {!patient && <Notice icon="trash-outline" message="This record was purged. Its log remains." />}
      {patient?.deleted_at && (
        <Notice
          icon="trash-outline"
          message={`This record was deleted on ${formatDate(patient.deleted_at)}.`}
        />
      )}
      <RowGroup>
        {items.map((viewer) => (
          <ViewerRow key={viewer.actor_id} viewer={viewer} />
        ))}
      </RowGroup>
    </Section>
  );
}
