import {
  baselineName,
  countOf,
  formatDate,
  formatValue,
  layOutChart,
  nearestScoreId,
  viewsOf,
  type SeriesValue,
  type Trend,
  type TrendLabel,
  type TrendView,
} from '@dermomap/core';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { Stack, useFontScale, useTheme } from '@/components/ui';
import { SANS } from '@/constants';
import { ChartLegend, Markers, strokeOf } from './ChartMarks';

export interface TrendChartProps {
  /** From core's `trendOf` or `trendsOf`. */
  trend: Trend;
  /** One of `viewsOf(trend)`; by default the first. */
  view?: TrendView;
  /** A clinician's dated labels, oldest first, drawn as numbered flags. Never for patients. */
  labels?: readonly TrendLabel[];
  /** The score that is ringed. */
  selectedId?: string;
  /** Called with the score nearest to a tap. Give keyboard users another way to choose, such as a list. */
  onSelect?: (scoreId: string) => void;
  height?: number;
}

const NO_LABELS: readonly TrendLabel[] = [];
const MARGIN = { left: 32, right: 4, top: 24, bottom: 28 };
const CROWDED = 30;
/** The narrowest drawing in which the dates stay apart. */
const LEAST_WIDTH = 170;

function inWords(trend: Trend, view: TrendView): string {
  const said = ({ value, date }: SeriesValue): string => `${formatValue(view, value)} on ${formatDate(date)}`;
  const lines = view.series.map(({ label, values }) => {
    const ends = values.filter((_, index) => index === 0 || index === values.length - 1);
    return `${label}, ${countOf(values.length, 'value')}: ${ends.map(said).join(' to ')}.`;
  });
  return `Chart of ${trend.definition.name} over time. ${lines.join(' ')}`;
}

/** An instrument over time: a true time axis, the full range, and drafts, home sets and outside scores marked. */
export function TrendChart({
  trend,
  view: chosen,
  labels = NO_LABELS,
  selectedId,
  onSelect,
  height = 190,
}: TrendChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  // Text in a drawing ignores the text size setting, so the whole drawing is magnified.
  const zoom = Math.max(1, Math.min(useFontScale(), frameWidth / LEAST_WIDTH));
  const width = frameWidth / zoom;
  const view = useMemo(() => chosen ?? viewsOf(trend)[0], [chosen, trend]);
  const { baseline } = trend;
  const { left, top } = MARGIN;
  const [right, bottom] = [width - MARGIN.right, height - MARGIN.bottom];
  const layout = useMemo(() => {
    const marked = [...labels, ...(baseline ? [baseline] : [])].map(({ date }) => date);
    return view && layOutChart(view, marked, { left, right, top, bottom });
  }, [view, labels, baseline, left, right, top, bottom]);
  if (!view || !layout) return null;

  const small = { fontFamily: SANS, fontSize: 11, fill: colors.secondary };
  const baselineX = baseline && layout.xOf(baseline.date);
  const anchorAt = (x: number): 'end' | 'middle' => (x > width - 28 ? 'end' : 'middle');
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={inWords(trend, view)}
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
              {layout.valueTicks.map(({ y, label }) => (
                <Fragment key={label}>
                  <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.hairline} />
                  <SvgText {...small} x={left - 6} y={y + 4} textAnchor="end">
                    {label}
                  </SvgText>
                </Fragment>
              ))}
              {view.unit !== '' && (
                <SvgText {...small} x={left - 6} y={top - 12} textAnchor="end">
                  {view.unit}
                </SvgText>
              )}
              {layout.dateTicks.map(({ x, label }) => (
                <Fragment key={x}>
                  <Line x1={x} x2={x} y1={bottom} y2={bottom + 5} stroke={colors.outline} />
                  <SvgText
                    {...small}
                    x={anchorAt(x) === 'end' ? width : x}
                    y={height - 7}
                    textAnchor={anchorAt(x)}
                  >
                    {label}
                  </SvgText>
                </Fragment>
              ))}
              {baseline && baselineX !== undefined && (
                <>
                  <Line
                    x1={baselineX}
                    x2={baselineX}
                    y1={4}
                    y2={bottom}
                    stroke={colors.outline}
                    strokeDasharray="3 3"
                  />
                  <SvgText
                    {...small}
                    x={baselineX + (baselineX > width * 0.65 ? -6 : 6)}
                    y={12}
                    textAnchor={baselineX > width * 0.65 ? 'end' : 'start'}
                  >
                    {baselineName(baseline)}
                  </SvgText>
                </>
              )}
              {labels.map(({ id, date }, index) => {
                const x = layout.xOf(date);
                return (
                  <Fragment key={id}>
                    <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.ornament} />
                    <Circle cx={x} cy={top + 1} r={8.5} fill={colors.well} stroke={colors.ornament} />
                    <SvgText
                      {...small}
                      fill={colors.text}
                      fontWeight="600"
                      x={x}
                      y={top + 5}
                      textAnchor="middle"
                    >
                      {index + 1}
                    </SvgText>
                  </Fragment>
                );
              })}
              {layout.lines.map(({ series, path, dots }, index) => {
                const stroke = strokeOf(index, colors);
                const selected = dots.filter((dot) => dot.score_id === selectedId);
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
                  </Fragment>
                );
              })}
            </Svg>
          </View>
        )}
      </View>
      <ChartLegend view={view} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tappable: { cursor: 'pointer' },
  // A tap's position is then measured from the frame, not from the shape under the finger.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
