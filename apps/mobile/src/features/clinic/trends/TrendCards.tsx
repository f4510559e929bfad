import {
  chartTrends,
  countOf,
  currentVersions,
  formatDate,
  formatResult,
  isUsable,
  latestPoint,
  type Chart,
  type Trend,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Card, DocumentationNote, Icon, Inline, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useCan, useChart, useInstruments, useUnusedInstruments } from '@/state';
import { HistoryCard } from './HistoryCard';
import { OutsideScoreDialog } from './OutsideScoreDialog';
import { ScoreHeadline } from '@/features/clinic/scores/ScoreHeadline';
import { TrendChart } from '@/components/chart/TrendChart';

function TrendCard({ chart, trend }: { chart: Chart; trend: Trend }): ReactElement {
  const { definition, points, outside, baseline } = trend;
  const latest = latestPoint(trend);
  const last = outside.at(-1);
  return (
    <Card onPress={() => router.push(routes.trend(chart.patient.id, definition.code))}>
      <Inline gap="sm">
        <Text variant="strong" style={{ flex: 1 }}>
          {definition.name} over time
        </Text>
        <Text variant="caption">{countOf(points.length + outside.length, 'entry', 'entries')}</Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Inline>
      {latest ? (
        <ScoreHeadline point={latest} baseline={baseline} size={68} />
      ) : (
        last && (
          <Text variant="caption">
            Only outside scores so far. The latest is {formatResult(last.definition, last.result)}, of{' '}
            {formatDate(last.date)}.
          </Text>
        )
      )}
      <TrendChart trend={trend} treatments={chart.treatments} selectedId={latest?.score.id} height={140} />
    </Card>
  );
}

/** A card for each instrument that the patient has been scored on, after what those scores are read against. */
export function TrendCards({ patientId }: { patientId: string }): ReactElement | null {
  const { chart } = useChart(patientId);
  const { instruments } = useInstruments();
  const unused = useUnusedInstruments();
  const mayAssess = useCan('assess');
  const [recording, setRecording] = useState(false);
  const trends = useMemo(() => (chart ? chartTrends(chart, instruments) : []), [chart, instruments]);
  if (!chart || (!mayAssess && trends.length + chart.conditions.length + chart.treatments.length === 0))
    return null;
  const codes = currentVersions(instruments)
    .filter((instrument) => instrument.has_total && isUsable(instrument) && !unused.includes(instrument.code))
    .map(({ code }) => code);
  return (
    <Section title="Scores">
      <HistoryCard chart={chart} />
      {trends.map((trend) => (
        <TrendCard key={trend.definition.code} chart={chart} trend={trend} />
      ))}
      {mayAssess && codes.length > 0 && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label="Record outside score"
          onPress={() => setRecording(true)}
        />
      )}
      {trends.length > 0 && <DocumentationNote />}
      {recording && (
        <OutsideScoreDialog {...{ chart, instruments, codes }} onClose={() => setRecording(false)} />
      )}
    </Section>
  );
}
