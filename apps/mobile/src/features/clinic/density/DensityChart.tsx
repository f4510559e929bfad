import { densityView, formatDate, layOutChart, type SiteDensity } from '@dermomap/core';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { ChartLegend, Markers, strokeOf } from '@/components/chart/ChartMarks';
import { Card, useFontScale, useTheme } from '@/components/ui';
import { SANS } from '@/constants';

const HEIGHT = 170;
const LEAST_WIDTH = 200;

/** A site's densities over time. With none, it is nothing. */
export function DensityChart({ entries }: { entries: readonly SiteDensity[] }): ReactNode {
  const { colors } = useTheme();
  const [room, setRoom] = useState(0);
  const zoom = Math.max(1, Math.min(useFontScale(), room / LEAST_WIDTH));
  const view = densityView(entries);
  if (view.series.length === 0) return null;

  const width = room / zoom;
  const frame = { left: 32, right: width - 14, top: 10, bottom: HEIGHT - 28 };
  const { valueTicks, dateTicks, lines } = layOutChart(view, [], frame);
  const small = { fontFamily: SANS, fontSize: 11, fill: colors.secondary };
  const inWords = view.series.map(
    ({ label, values }) =>
      `${label}: ${values.map(({ value, date }) => `${value} on ${formatDate(date)}`).join(', ')}.`,
  );
  return (
    <Card overline="Density per cm²">
      <View
        accessible
        role="img"
        aria-label={`Chart of density over time. ${inWords.join(' ')}`}
        style={{ height: HEIGHT * zoom }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        {room > 0 && (
          <Svg
            width={room}
            height={HEIGHT * zoom}
            viewBox={`0 0 ${width} ${HEIGHT}`}
            style={{ position: 'absolute' }}
          >
            {valueTicks.map(({ y, label }) => (
              <Fragment key={label}>
                <Line x1={frame.left} x2={width} y1={y} y2={y} stroke={colors.hairline} />
                <SvgText {...small} x={frame.left - 6} y={y + 4} textAnchor="end">
                  {label}
                </SvgText>
              </Fragment>
            ))}
            {dateTicks.map(({ x, label }) => (
              <SvgText key={x} {...small} x={x} y={HEIGHT - 7} textAnchor="middle">
                {label}
              </SvgText>
            ))}
            {lines.map(({ series, path, dots }, index) => (
              <Fragment key={series.id}>
                <Path
                  d={path}
                  fill="none"
                  strokeWidth={2.25}
                  strokeLinejoin="round"
                  {...strokeOf(index, colors)}
                />
                <Markers dots={dots} radius={3.75} color={strokeOf(index, colors).stroke} />
              </Fragment>
            ))}
          </Svg>
        )}
      </View>
      <ChartLegend view={view} forPatient={false} />
    </Card>
  );
}
