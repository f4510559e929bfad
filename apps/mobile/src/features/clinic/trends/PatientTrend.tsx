import { chartTrends, counterpartOf, currentVersion, isUsable, latestPoint, sortedBy } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  DocumentationNote,
  EmptyState,
  goBack,
  IconButton,
  Inline,
  Screen,
  Stack,
  useWide,
} from '@/components/ui';
import { routes } from '@/constants';
import type { ChartWithInstruments } from '@/features/clinic/gates/loaded';
import { CopyButton } from '@/components/forms/CopyButton';
import { Provenance } from '@/features/clinic/scores/Provenance';
import { RestsOn } from '@/features/clinic/scores/RestsOn';
import { useCan } from '@/state';
import { BaselineCard } from './BaselineCard';
import { HistoryCard } from './HistoryCard';
import { LabelsCard } from './LabelsCard';
import { OutsideScoresCard } from './OutsideScoresCard';
import { TrendPlot } from './TrendPlot';

export type TrendParams = { patientId: string; code: string; visit?: string };

export function PatientTrend({
  chart,
  instruments,
  subtitle,
  patientId,
  code,
  visit,
}: TrendParams & ChartWithInstruments): ReactElement {
  const wide = useWide();
  const mayExport = useCan('export');
  const [selectedId, setSelectedId] = useState<string>();
  const trend = useMemo(
    () => chartTrends(chart, instruments).find(({ definition }) => definition.code === code),
    [chart, instruments, code],
  );
  const labels = useMemo(() => sortedBy(chart.trend_labels, ({ date }) => date), [chart.trend_labels]);
  const definition = currentVersion(instruments, code);
  const back = routes.patient(patientId);
  const frame = { title: `${definition?.name ?? 'Scores'} over time`, subtitle, back };

  const outside = definition?.has_total && isUsable(definition) && (
    <OutsideScoresCard {...{ chart, instruments, code, trend }} />
  );

  if (!trend) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="analytics-outline"
          title="No scores yet"
          message="Scores are added from an encounter's assessments panel."
          action={{ label: 'Back to the patient', onPress: () => goBack(back) }}
        />
        {outside}
      </Screen>
    );
  }

  const selected =
    trend.points.find((point) => (selectedId ? point.score.id === selectedId : point.visit.id === visit)) ??
    latestPoint(trend);
  const plot = (
    <TrendPlot {...{ trend, labels, selected }} treatments={chart.treatments} onSelect={setSelectedId} />
  );
  const detail = selected && (
    <>
      <RestsOn chart={chart} point={selected} counterpart={counterpartOf(selected, trend)} />
      <Card>
        <Provenance point={selected} />
        <Inline wrap gap="sm">
          <CopyButton point={selected} trend={trend} />
          <Button
            compact
            variant="secondary"
            label="Open encounter"
            onPress={() => router.push(routes.encounter(patientId, selected.visit.id))}
          />
        </Inline>
      </Card>
    </>
  );
  const context = (
    <>
      <BaselineCard {...{ chart, trend, selected }} definitions={instruments} />
      <HistoryCard chart={chart} />
      {outside}
      <LabelsCard {...{ patientId, labels }} />
    </>
  );
  const report = (
    <IconButton
      icon="document-text-outline"
      label="Report"
      onPress={() => router.push(routes.report(patientId, { code }))}
    />
  );

  return (
    <Screen {...frame} width={wide ? 'full' : 'reading'} action={mayExport && selected && report}>
      {/* The cards keep their place in both layouts, so that turning a tablet closes no dialog of theirs. */}
      <Inline align="flex-start" gap="xl">
        <Stack grow>
          {plot}
          {!wide && detail}
          {context}
        </Stack>
        {wide && detail && <Stack style={{ width: 440 }}>{detail}</Stack>}
      </Inline>
      <DocumentationNote />
    </Screen>
  );
}
