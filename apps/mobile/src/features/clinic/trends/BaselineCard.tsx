import {
  baselineNote,
  canBeBaseline,
  entrySummary,
  findVersion,
  formatDate,
  formatResult,
  isolated,
  lastScoreBefore,
  sortedBy,
  type Baseline,
  type Chart,
  type Definition,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Button, Card, Inline, Notice, Stack, Text } from '@/components/ui';
import { newId, useCan } from '@/state';

const REASONS: Record<Baseline['kind'], string> = {
  earliest: 'The earliest signed clinic score.',
  chosen: 'Chosen by a clinician.',
  outside: 'An outside score',
  first_shared: '',
};

interface BaselineCardProps {
  chart: Chart;
  definitions: readonly Definition[];
  trend: Trend;
  selected: TrendPoint | undefined;
}

/** Which score change is measured from, and a clinician's ways to choose another. */
export function BaselineCard({ chart, definitions, trend, selected }: BaselineCardProps): ReactElement {
  const mayAssess = useCan('assess');
  const write = useQuickWrite();
  const { baseline, definition } = trend;
  const { code } = definition;
  const choice = chart.baselines.find((row) => row.instrument_code === code);
  const note = baselineNote(baseline);
  const eligible =
    selected &&
    selected.score.id !== baseline?.score_id &&
    canBeBaseline(selected.visit, selected.score, definition);
  const offers = sortedBy(chart.treatments, ({ start_date }) => start_date).flatMap((treatment) => {
    const before = lastScoreBefore(trend, treatment);
    const current =
      before?.score_id === baseline?.score_id && before?.outside_score_id === baseline?.outside_score_id;
    return before && !current ? { treatment, before } : [];
  });

  function inWords({ instrument_version, inputs, result, date }: Baseline): string {
    const used = findVersion(definitions, code, instrument_version) ?? definition;
    return `${result === null ? entrySummary(used, inputs ?? {}) : formatResult(used, result)} on ${formatDate(date)}`;
  }
  function choose({ score_id, outside_score_id }: Pick<Baseline, 'score_id' | 'outside_score_id'>): void {
    const body = { patient_id: chart.patient.id, instrument_code: code, score_id, outside_score_id };
    write({ kind: 'baseline.choose', id: newId(), body });
  }

  return (
    <Card overline="Baseline">
      {note && <Notice tone="waiting" message={note} />}
      {baseline ? (
        <Stack gap={2}>
          <Text variant="strong" tabular>
            {inWords(baseline)}
          </Text>
          <Text variant="caption">
            {REASONS[baseline.kind]}
            {baseline.outside_source && `: ${isolated(baseline.outside_source)}`}
          </Text>
        </Stack>
      ) : (
        <Text variant="caption">None yet. The earliest signed clinic score will be used.</Text>
      )}
      {mayAssess &&
        offers.map(({ treatment: { id, name }, before }) => (
          <Inline key={id}>
            <Stack gap={0} grow>
              <Text>Last score before {isolated(name)}</Text>
              <Text variant="caption" tabular>
                {inWords(before)}
                {before.kind === 'outside' && ', outside'}
              </Text>
            </Stack>
            <Button
              compact
              variant="secondary"
              label="Use"
              aria-label={`Use the last score before ${name} as the baseline`}
              onPress={() => choose(before)}
            />
          </Inline>
        ))}
      {mayAssess && (eligible || choice) && (
        <Inline wrap gap="sm">
          {eligible && (
            <Button
              compact
              variant="secondary"
              label={`Use ${formatDate(selected.visit.date)}`}
              aria-label={`Use ${formatDate(selected.visit.date)} as the baseline`}
              onPress={() => choose({ score_id: selected.score.id, outside_score_id: null })}
            />
          )}
          {choice && (
            <Button
              compact
              variant="quiet"
              label={note ? 'Keep the earliest' : 'Use the earliest'}
              onPress={() => write({ kind: 'baseline.reset', id: choice.id, body: {} })}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
