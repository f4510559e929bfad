import type { CompanionRecord } from '@dermomap/core';
import type { ReactElement } from 'react';
import { DocumentationNote, ErrorState, Screen, Skeleton } from '@/components/ui';
import { useCompanionRecord } from '@/state';
import { useWhose } from './useWhose';

interface RecordGateProps {
  title: string;
  children: (record: CompanionRecord) => ReactElement;
}

/** A skeleton or an error, until the patient's record is on the device. */
export function RecordGate({ title, children }: RecordGateProps): ReactElement {
  const { record, error, refetch } = useCompanionRecord();
  const whose = useWhose();
  if (record) return children(record);
  return (
    <Screen title={title} subtitle={whose}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} height={120} />}
      <DocumentationNote />
    </Screen>
  );
}
