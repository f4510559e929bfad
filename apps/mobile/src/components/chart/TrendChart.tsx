import {
  baselineName,
  formatDate,
  formatValue,
  i18n,
  localNumber,
  translated,
  layOutChart,
  nearestScoreId,
  treatmentLine,
  viewsOf,
  type ChartLayout,
  type SeriesValue,
  type Treatment,
  type Trend,
  type TrendLabel,
  type TrendView,
} from '@dermomap/core';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Stack, useFontScale, useTheme } from '@/components/ui';
import { Axes, BAND_ROW, Bands, BaselineRule, Flags, LETTER, Small } from './ChartAxes';
import { ChartLegend, Markers, strokeOf } from './ChartMarks';

export interface TrendChartProps {
  /** From core's `chartTrends` or `sharedTrends`. */
  trend: Trend;
  /** One of `viewsOf(trend)`; by default the first. */
  view?: TrendView;
  /** A clinician's dated labels, oldest first, drawn as numbered flags. Never for patients. */
  labels?: readonly TrendLabel[];
  /** Drawn as bands under the time axis. Left out for patients, who then get everyday words. */
  treatments?: readonly Treatment[];
  /** The score that is ringed. */
  selectedId?: string;
  /** Called with the score nearest to a tap. Give keyboard users another way to choose, such as a list. */
  onSelect?: (scoreId: string) => void;
  /** Without the treatments' bands. */
  height?: number;
}

const NO_LABELS: readonly TrendLabel[] = [];
const MARGIN = { left: 32, right: 4, top: 24, bottom: 28 };
/** With less, half a centimetre or one grade of twelve would be lost in the line. */
const FINE_HEIGHT = 200;
const CROWDED = 30;
/** The narrowest drawing in which the dates stay apart. */
const LEAST_WIDTH = 170;

function inWords(
  { definition: { name } }: Trend,
  view: TrendView,
  { bands }: ChartLayout,
  forPatient: boolean,
): string {
  function said(each: SeriesValue): string {
    const [value, date] = [localNumber(formatValue(view, each.value)), formatDate(each.date)];
    return i18n.t('{value} on {date}', { value, date });
  }
  const lines = view.series.map(({ label, everyday = label, values }) => {
    const ends = values.filter((_, index) => index === 0 || index === values.length - 1);
    const count = values.length;
    return `${forPatient ? translated(everyday) : label}, ${i18n.t('{count, plural, one {# value} other {# values}}', { count })}: ${ends.map(said).join('; ')}.`;
  });
  return [
    i18n.t('Chart of {name} over time.', { name: translated(name) }),
    ...lines,
    ...bands.map(({ treatment }) => `${treatmentLine(treatment)}.`),
  ].join(' ');
}

/** An instrument over time, on a true time axis, with drafts, home sets and outside scores marked. */
export function TrendChart({
  trend,
  view: chosen,
  labels = NO_LABELS,
  treatments,
  selectedId,
  onSelect,
  height: usual = 190,
}: TrendChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  // Text in a drawing ignores the text size setting, so the whole drawing is magnified.
  const zoom = Math.max(1, Math.min(useFontScale(), frameWidth / LEAST_WIDTH));
  const width = frameWidth / zoom;
  const view = useMemo(() => chosen ?? viewsOf(trend)[0], [chosen, trend]);
  const { baseline } = trend;
  const fine = view && (view.unit === 'cm' || (view.names && view.max > 6));
  const plotHeight = fine ? Math.max(usual, FINE_HEIGHT) : usual;
  const placed = useMemo(() => {
    if (!view) return undefined;
    const longest = Math.max(0, ...view.ticks.map((tick) => view.names?.[tick]?.length ?? 0));
    const left = Math.max(MARGIN.left, longest * LETTER + 8);
    const frame = { left, right: width - MARGIN.right, top: MARGIN.top, bottom: plotHeight - MARGIN.bottom };
    const marked = [...labels, ...(baseline ? [baseline] : [])].map(({ date }) => date);
    return { frame, layout: layOutChart(view, marked, frame, treatments) };
  }, [view, labels, baseline, treatments, width, plotHeight]);
  if (!view || !placed) return null;

  const { layout, frame } = placed;
  const height = plotHeight + layout.bands.length * BAND_ROW;
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={inWords(trend, view, layout, !treatments)}
        style={[{ height: height * zoom }, onSelect && styles.tappable]}
        // A browser measures a screen beneath the top one as empty.
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width || frameWidth)}
        onStartShouldSetResponder={() => onSelect !== undefined}
        onResponderRelease={({ nativeEvent }) => {
          const scoreId = nearestScoreId(layout, nativeEvent.locationX / zoom, nativeEvent.locationY / zoom);
          if (scoreId) onSelect?.(scoreId);
        }}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={frameWidth} height={height * zoom} viewBox={`0 0 ${width} ${height}`}>
              <Axes {...placed} unit={view.unit} />
              {baseline && layout.shows(baseline.date) && (
                <BaselineRule x={layout.xOf(baseline.date)} name={baselineName(baseline)} frame={frame} />
              )}
              <Flags {...placed} dates={labels.map(({ date }) => date)} />
              <Bands bands={layout.bands} frame={frame} top={plotHeight} />
              {layout.lines.map(({ series, path, dots, tag }, index) => {
                const stroke = strokeOf(index, colors);
                const selected = dots.filter(({ id }) => id === selectedId);
                return (
                  <Fragment key={series.id}>
                    {path !== '' && (
                      <Path
                        d={path}
                        fill="none"
                        strokeWidth={2.25}
                        strokeLinejoin="round"
                        strokeLinecap="round"
                        {...stroke}
                      />
                    )}
                    <Markers dots={dots} radius={dots.length > CROWDED ? 1.5 : 3.75} color={stroke.stroke} />
                    {selected.map(({ x, y }) => (
                      <Circle key={x} cx={x} cy={y} r={12} fill={stroke.stroke} fillOpacity={0.2} />
                    ))}
                    <Markers dots={selected} radius={5.5} color={stroke.stroke} />
                    {tag && (
                      <Small x={tag.x} y={tag.y + 4} fill={stroke.stroke} fontWeight="600">
                        {translated(tag.text)}
                      </Small>
                    )}
                  </Fragment>
                );
              })}
            </Svg>
          </View>
        )}
      </View>
      <ChartLegend view={view} forPatient={!treatments} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tappable: { cursor: 'pointer' },
  // A tap's position is then measured from the frame, not from the shape under the finger.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
