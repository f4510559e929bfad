import { i18n, MARK_NAMES, markerPath, translated, type TrendMark, type TrendView } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { Inline, Text, useTheme } from '@/components/ui';
import type { Palette } from '@/constants';

const SERIES_COLORS = ['accent', 'series1', 'series2', 'series3'] as const;
const SERIES_DASHES = [undefined, '7 4', '2 5', '10 4 2 4'];

/** Series differ by dash as well as by colour. */
export function strokeOf(index: number, colors: Palette): { stroke: string; strokeDasharray?: string } {
  return { stroke: colors[SERIES_COLORS[index] ?? 'accent'], strokeDasharray: SERIES_DASHES[index] };
}

interface MarkersProps {
  dots: readonly { mark: TrendMark; x: number; y: number }[];
  radius: number;
  color: string;
}

/** Only signed clinic scores are filled. Two paths hold them all, however many visits there are. */
export function Markers({ dots, radius, color }: MarkersProps): ReactNode {
  const { colors } = useTheme();
  return [true, false].map((filled) => {
    const shapes = dots.filter(({ mark }) => (mark === 'signed') === filled);
    const path = shapes.map((dot) => markerPath(dot, radius)).join('');
    return (
      path !== '' && (
        <Path key={`${filled}`} d={path} fill={filled ? color : colors.card} stroke={color} strokeWidth={2} />
      )
    );
  });
}

function Key({
  label,
  width,
  children,
}: {
  label: string;
  width: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Inline gap={6} style={{ maxWidth: '100%' }}>
      <Svg width={width} height={16} aria-hidden>
        {children}
      </Svg>
      <Text variant="caption" style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Inline>
  );
}

/** Explains whatever is more than one line of signed scores. */
export function ChartLegend({
  view,
  forPatient,
}: {
  view: TrendView;
  forPatient: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const values = view.series.flatMap((series) => series.values);
  const marks = [...new Set(values.map(({ mark }) => mark))].filter((mark) => mark !== 'signed');
  const named = view.series.length > 1 ? view.series : [];
  const broken = view.series.some((series) => series.values.slice(1).some(({ joined }) => !joined));
  if (named.length + marks.length === 0 && !broken) return null;
  return (
    <Inline wrap style={{ rowGap: 4 }}>
      {named.map(({ id, label, everyday = label }, index) => (
        <Key key={id} label={forPatient ? translated(everyday) : label} width={26}>
          <Line
            x1={1}
            x2={25}
            y1={8}
            y2={8}
            strokeWidth={2.5}
            strokeLinecap="round"
            {...strokeOf(index, colors)}
          />
        </Key>
      ))}
      {marks.map((mark) => (
        <Key key={mark} label={translated(MARK_NAMES[mark])} width={16}>
          <Markers dots={[{ mark, x: 8, y: 8 }]} radius={4} color={colors.accent} />
        </Key>
      ))}
      {broken && (
        <Text variant="caption">
          {i18n.t('A gap in the line marks a change in how the score is worked out.')}
        </Text>
      )}
    </Inline>
  );
}
