import { chartTrends, countOf, formatDate, latestPoint, type Trend } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Button, Card, DocumentationNote, Icon, Inline, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { ScoreHeadline } from '@/features/clinic/scores/ScoreHeadline';
import { useCan, useChart, useInstruments } from '@/state';
import { TrendChart } from '@/components/chart/TrendChart';

function TrendCard({ patientId, trend }: { patientId: string; trend: Trend }): ReactElement {
  const { definition, points, baseline } = trend;
  const latest = latestPoint(trend);
  const count = points.length + (baseline?.kind === 'outside' ? 1 : 0);
  return (
    <Card onPress={() => router.push(routes.trend(patientId, definition.code))}>
      <Inline gap="sm">
        <Text variant="strong" style={{ flex: 1 }}>
          {definition.name} over time
        </Text>
        <Text variant="caption">{countOf(count, 'entry', 'entries')}</Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Inline>
      {latest ? (
        <ScoreHeadline point={latest} baseline={baseline} size={68} />
      ) : (
        baseline && (
          <Text variant="caption">Only an outside score so far, of {formatDate(baseline.date)}.</Text>
        )
      )}
      <TrendChart trend={trend} selectedId={latest?.score.id} height={140} />
    </Card>
  );
}

/** A section with a card for each instrument that the patient has been scored on. Without scores it is empty. */
export function TrendCards({ patientId }: { patientId: string }): ReactElement | null {
  const { chart } = useChart(patientId);
  const { instruments } = useInstruments();
  const mayExport = useCan('export');
  const trends = useMemo(() => (chart ? chartTrends(chart, instruments) : []), [chart, instruments]);
  if (trends.length === 0) return null;
  const report = (
    <Button
      compact
      variant="quiet"
      icon="document-text-outline"
      label="Report"
      onPress={() => router.push(routes.report(patientId))}
    />
  );
  return (
    <Section title="Scores" aside={mayExport && report}>
      {trends.map((trend) => (
        <TrendCard key={trend.definition.code} patientId={patientId} trend={trend} />
      ))}
      <DocumentationNote />
    </Section>
  );
}
