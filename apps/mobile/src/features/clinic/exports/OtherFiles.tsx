import type { Chart } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui';
import { ExportButton } from './ExportButton';

export function OtherFiles({ chart }: { chart: Chart }): ReactElement {
  const patientId = chart.patient.id;
  const button = (label: string, fileName: string): ReactElement => (
    <ExportButton
      variant="secondary"
      {...{ label, patientId, fileName }}
      path={`/patients/${patientId}/${fileName}`}
    />
  );
  return (
    <Section
      title="Other files"
      description="The whole record holds a PDF of each visit, every photo at full size, and the data as JSON. Each export is recorded in the audit log."
    >
      {chart.score_entries.length + chart.outside_scores.length > 0 && button('Scores as CSV', 'scores.csv')}
      {chart.density_entries.length > 0 && button('Densities as CSV', 'densities.csv')}
      {button('Whole record as zip', 'record.zip')}
    </Section>
  );
}
