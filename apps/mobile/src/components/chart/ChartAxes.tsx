import {
  localNumber,
  translated,
  treatmentName,
  type ChartBand,
  type ChartFrame,
  type ChartLayout,
} from '@dermomap/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Circle, Line, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import { useTheme } from '@/components/ui';
import { SANS } from '@/constants';

/** The height of a treatment's name and band. */
export const BAND_ROW = 30;
/** About the width of a letter of `Small`. A drawing cannot measure its text. */
export const LETTER = 6;

export function Small(props: TextProps): ReactElement {
  return <SvgText fontFamily={SANS} fontSize={11} fill={useTheme().colors.secondary} {...props} />;
}

interface Placed {
  layout: ChartLayout;
  frame: ChartFrame;
}

export function Axes({
  layout,
  frame: { left, right, top, bottom },
  unit,
}: Placed & { unit: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {layout.valueTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.hairline} />
          <Small x={left - 6} y={y + 4} textAnchor="end">
            {localNumber(translated(label))}
          </Small>
        </Fragment>
      ))}
      {unit !== '' && (
        <Small x={left - 6} y={top - 12} textAnchor="end">
          {unit}
        </Small>
      )}
      {layout.dateTicks.map(({ x, label }) => (
        <Fragment key={x}>
          <Line x1={x} x2={x} y1={bottom} y2={bottom + 5} stroke={colors.outline} />
          <Small
            x={x > right - 24 ? right + 4 : x}
            y={bottom + 21}
            textAnchor={x > right - 24 ? 'end' : 'middle'}
          >
            {label}
          </Small>
        </Fragment>
      ))}
    </>
  );
}

export function BaselineRule({
  x,
  name,
  frame,
}: {
  x: number;
  name: string;
  frame: ChartFrame;
}): ReactElement {
  const { colors } = useTheme();
  const late = x > frame.right * 0.65;
  return (
    <>
      <Line x1={x} x2={x} y1={4} y2={frame.bottom} stroke={colors.outline} strokeDasharray="3 3" />
      <Small x={x + (late ? -6 : 6)} y={12} textAnchor={late ? 'end' : 'start'}>
        {name}
      </Small>
    </>
  );
}

/** A numbered flag for each label on the axis. */
export function Flags({ layout, frame: { top, bottom }, dates }: Placed & { dates: string[] }): ReactNode {
  const { colors } = useTheme();
  return dates.map((date, index) => {
    const x = layout.xOf(date);
    return (
      layout.shows(date) && (
        <Fragment key={index}>
          <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.ornament} />
          <Circle cx={x} cy={top + 1} r={8.5} fill={colors.well} stroke={colors.ornament} />
          <Small fill={colors.text} fontWeight="600" x={x} y={top + 5} textAnchor="middle">
            {index + 1}
          </Small>
        </Fragment>
      )
    );
  });
}

/** A named band for each treatment, in rows from `top` down. */
export function Bands({
  bands,
  frame: { left, right },
  top,
}: {
  bands: ChartBand[];
  frame: ChartFrame;
  top: number;
}): ReactNode {
  const { colors } = useTheme();
  const most = Math.floor((right - left) / LETTER);
  return bands.map(({ treatment, x, width }, row) => {
    const letters = [...treatmentName(treatment)];
    const name = letters.length > most ? `${letters.slice(0, most - 1).join('')}…` : letters.join('');
    const fits = x + name.length * LETTER <= right;
    const y = top + row * BAND_ROW;
    return (
      <Fragment key={treatment.id}>
        <Rect
          x={left}
          y={y + 3}
          width={right - left}
          height={6}
          rx={3}
          fill={colors.hairline}
          opacity={0.5}
        />
        <Rect x={x} y={y + 2} width={width} height={8} rx={4} fill={colors.ornament} />
        <Small x={fits ? x : right} y={y + 22} textAnchor={fits ? 'start' : 'end'} fill={colors.text}>
          {name}
        </Small>
      </Fragment>
    );
  });
}
