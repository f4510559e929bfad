import {
  chartTrends,
  countOf,
  entrySummary,
  formatDate,
  groupedBy,
  LIMITS,
  MARK_NAMES,
  markOf,
  visitsOf,
} from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  DocumentationNote,
  EmptyState,
  goBack,
  Icon,
  Inline,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
} from '@/components/ui';
import { routes } from '@/constants';
import type { ChartWithInstruments } from '@/features/clinic/gates/loaded';
import { useCan, useChart } from '@/state';
import { ExportButton } from './ExportButton';

export type ReportParams = { patientId: string; code?: string };

export function ReportChoices({
  chart,
  instruments,
  subtitle,
  patientId,
  code,
}: ReportParams & ChartWithInstruments): ReactElement {
  const { pendingIds } = useChart(patientId);
  const mayExport = useCan('export');
  const trends = useMemo(
    () => chartTrends(chart, instruments).filter(({ points }) => points.length > 0),
    [chart, instruments],
  );
  const visits = useMemo(() => visitsOf(chart).reverse(), [chart]);
  const [instrumentChoices, setInstrumentChoices] = useState<Record<string, boolean>>({});
  const [visitChoices, setVisitChoices] = useState<Record<string, boolean>>({});
  const back = routes.patient(patientId);
  const frame = { title: 'Score report', subtitle, back };

  if (!mayExport || trends.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="document-text-outline"
          title={mayExport ? 'No scores to report' : 'Only a clinician can export scores'}
          action={{ label: 'Back to the patient', onPress: () => goBack(back) }}
        />
      </Screen>
    );
  }

  const codes = trends
    .map(({ definition }) => definition.code)
    .filter((each) => instrumentChoices[each] ?? (!code || each === code));
  const points = trends
    .filter(({ definition }) => codes.includes(definition.code))
    .flatMap((trend) => trend.points);
  const pointsOf = groupedBy(points, ({ visit }) => visit.id);
  const offered = visits.filter(({ id }) => pointsOf(id).length > 0);
  const chosen = offered
    .filter(({ id, state }) => visitChoices[id] ?? state === 'signed')
    .map(({ id }) => id);
  const all = chosen.length === offered.length;
  const unsent = chosen.some(
    (id) => pendingIds.has(id) || pointsOf(id).some(({ score }) => pendingIds.has(score.id)),
  );
  const obstacle = unsent
    ? 'A chosen visit has changes that the server does not have yet. The report can be made once they are sent.'
    : chosen.length > LIMITS.reportVisits && `A report can hold at most ${LIMITS.reportVisits} visits.`;

  return (
    <Screen
      {...frame}
      footer={
        <>
          {obstacle && <Notice tone="waiting" message={obstacle} />}
          <ExportButton
            label={
              chosen.length === 0 ? 'Choose a visit' : `Make a PDF of ${countOf(chosen.length, 'visit')}`
            }
            disabled={chosen.length === 0 || !!obstacle}
            path={`/patients/${patientId}/report.pdf?encounter_ids=${chosen.join(',')}&instruments=${codes.join(',')}`}
            fileName="score-report.pdf"
          />
          <DocumentationNote />
        </>
      }
    >
      <Section
        title="Instruments"
        description="The report gives each score's inputs, change, paired photos, rater and signer. Exports are recorded in the audit log."
      >
        <Inline wrap gap={6}>
          {trends.map(({ definition: { code: each, name } }) => (
            <Chip
              key={each}
              label={name}
              selected={codes.includes(each)}
              onPress={() => setInstrumentChoices({ ...instrumentChoices, [each]: !codes.includes(each) })}
            />
          ))}
        </Inline>
      </Section>
      {offered.length > 0 && (
        <Section
          title="Visits"
          aside={
            <Button
              compact
              variant="quiet"
              label={all ? 'Choose none' : 'Choose all'}
              onPress={() => setVisitChoices(Object.fromEntries(offered.map(({ id }) => [id, !all])))}
            />
          }
        >
          <RowGroup>
            {offered.map((visit) => {
              const checked = chosen.includes(visit.id);
              const scores = pointsOf(visit.id).map(
                ({ definition, score }) => `${definition.name} ${entrySummary(definition, score.inputs)}`,
              );
              return (
                <Row
                  key={visit.id}
                  role="checkbox"
                  aria-checked={checked}
                  title={formatDate(visit.date)}
                  subtitle={scores.join('; ')}
                  value={MARK_NAMES[markOf(visit)]}
                  chevron={false}
                  leading={
                    <Icon
                      name={checked ? 'checkbox' : 'square-outline'}
                      size={24}
                      color={checked ? 'accent' : 'outline'}
                    />
                  }
                  onPress={() => setVisitChoices({ ...visitChoices, [visit.id]: !checked })}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      <Section title="Spreadsheet" description="All of this patient's scores, with a column for each item.">
        <ExportButton
          variant="secondary"
          label="Export as CSV"
          path={`/patients/${patientId}/scores.csv`}
          fileName="scores.csv"
        />
      </Section>
    </Screen>
  );
}
