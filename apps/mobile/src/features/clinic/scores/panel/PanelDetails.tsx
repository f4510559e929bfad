import {
  changeFromBaseline,
  chartTrends,
  entrySummary,
  isolated,
  type Assessment,
  type Chart,
  type Encounter,
  type Instrument,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Row, RowGroup, Stack, Text } from '@/components/ui';
import { routes, space } from '@/constants';
import type { DensityLine } from './densities';

interface PanelDetailsProps {
  chart: Chart;
  encounter: Encounter;
  instruments: readonly Instrument[];
  assessments: readonly Assessment[];
  densities: readonly DensityLine[];
  onOpen: (code: string) => void;
}

/** What the open panel adds: each density entry, and each score's change and rater. */
export function PanelDetails({
  chart,
  encounter,
  instruments,
  assessments,
  densities,
  onOpen,
}: PanelDetailsProps): ReactElement {
  const trends = useMemo(() => chartTrends(chart, instruments), [chart, instruments]);
  const scores = assessments.flatMap(({ entry, instrument, state }) => {
    if (!entry?.rated || state === 'in_error') return [];
    const { code, name } = instrument;
    const baseline = trends.find(({ definition }) => definition.code === code)?.baseline;
    const change = changeFromBaseline(instrument, { ...entry, date: encounter.date }, baseline);
    return (
      <Row
        key={code}
        title={`${name} ${entrySummary(instrument, entry.inputs)}`}
        subtitle={change && `${change.headline} · ${change.detail}`}
        onPress={() => onOpen(code)}
      >
        <Text variant="caption">Rated by {isolated(entry.entered_by_name)}</Text>
      </Row>
    );
  });
  return (
    <Stack gap="sm">
      <Text variant="overline">Density</Text>
      {densities.length === 0 ? (
        <Text variant="caption">
          No counts yet. They are entered on a close-up: open a photo, then one of its pins.
        </Text>
      ) : (
        <RowGroup>
          {densities.map(({ entry, site, values, inError }) => (
            <Row
              key={entry.id}
              title={site}
              onPress={() => router.push(routes.closeUp(chart.patient.id, encounter.id, entry.closeup_id))}
            >
              <Text variant="caption" tabular struck={inError}>
                {values}
              </Text>
            </Row>
          ))}
        </RowGroup>
      )}
      {scores.length > 0 && (
        <>
          <Text variant="overline" style={{ marginTop: space.md }}>
            Scores
          </Text>
          <RowGroup>{scores}</RowGroup>
        </>
      )}
    </Stack>
  );
}
