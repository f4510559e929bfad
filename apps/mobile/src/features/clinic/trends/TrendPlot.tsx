import {
  viewsOf,
  type Treatment,
  type Trend,
  type TrendLabel,
  type TrendPoint,
  type TrendView,
} from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Card, Chip, Choice, IconButton, Inline, Stack, Text, useWide } from '@/components/ui';
import { ScoreHeadline } from '@/features/clinic/scores/ScoreHeadline';
import { TrendChart } from '@/components/chart/TrendChart';
import { TrendTable } from './TrendTable';

interface TrendPlotProps {
  trend: Trend;
  labels: readonly TrendLabel[];
  treatments: readonly Treatment[];
  selected: TrendPoint | undefined;
  onSelect: (scoreId: string) => void;
}

/** The selected score above the chart or its table, with a way to step through the others. */
export function TrendPlot({ trend, labels, treatments, selected, onSelect }: TrendPlotProps): ReactElement {
  const wide = useWide();
  const views = useMemo(() => viewsOf(trend), [trend]);
  const [viewId, setViewId] = useState<TrendView['id']>();
  const [asTable, setAsTable] = useState(false);
  const view = views.find(({ id }) => id === viewId) ?? views[0];
  const index = trend.points.findIndex((point) => point === selected);
  const shared = { trend, selectedId: selected?.score.id, onSelect };
  const stepper = (by: -1 | 1): ReactElement => {
    const to = trend.points[index + by];
    return (
      <IconButton
        variant="well"
        icon={by < 0 ? 'chevron-back' : 'chevron-forward'}
        label={by < 0 ? 'Earlier score' : 'Later score'}
        disabled={!to}
        onPress={() => to && onSelect(to.score.id)}
      />
    );
  };
  return (
    <Card>
      {selected && (
        <Stack aria-live="polite">
          <ScoreHeadline point={selected} baseline={trend.baseline} size={wide ? 92 : 76} />
        </Stack>
      )}
      {view &&
        (asTable ? (
          <TrendTable {...shared} view={view} />
        ) : (
          <TrendChart
            {...shared}
            view={view}
            labels={labels}
            treatments={treatments}
            height={wide ? 300 : 180}
          />
        ))}
      <Inline wrap gap="sm">
        {selected && (
          <Inline gap="sm" style={{ flexGrow: 1 }}>
            {stepper(-1)}
            <Text variant="caption" tabular>
              {index + 1} of {trend.points.length}
            </Text>
            {stepper(1)}
          </Inline>
        )}
        <Chip label="Table" icon="list-outline" selected={asTable} onPress={() => setAsTable(!asTable)} />
      </Inline>
      {views.length > 1 && (
        <Choice
          label="Show"
          hideLabel
          options={views.map(({ id, label }) => ({ value: id, label }))}
          value={view?.id}
          onChange={setViewId}
        />
      )}
    </Card>
  );
}
