import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { overPhoto, size, space } from '@/constants';
import { fitInside, type Size } from '@/components/photo';

const INSET = 14;
const ARM = 32;
/** The oval keeps clear of the outline's pill above it and the level's below. */
const PILL_ROOM = size.target + space.xs;

/** Corner brackets, with a dashed oval for a head. Each line has a dark edge, to show against a white wall. */
export function FramingMarks({ width, height, oval }: Size & { oval: boolean }): ReactElement {
  const head = fitInside(
    { width: width * 0.86, height: Math.min(height * 0.84, height - 2 * PILL_ROOM) },
    0.82,
  );
  const [right, bottom] = [width - INSET, height - INSET];
  const brackets = [
    `M${INSET} ${INSET + ARM}V${INSET}h${ARM}`,
    `M${right} ${INSET + ARM}V${INSET}h${-ARM}`,
    `M${INSET} ${bottom - ARM}V${bottom}h${ARM}`,
    `M${right} ${bottom - ARM}V${bottom}h${-ARM}`,
  ].join('');
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      {[
        { stroke: overPhoto.stage, opacity: 0.25, extra: 2 },
        { stroke: overPhoto.ink, opacity: 1, extra: 0 },
      ].map(({ extra, stroke, opacity }) => (
        <G
          key={stroke}
          stroke={stroke}
          opacity={opacity}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={brackets} strokeWidth={3 + extra} />
          {oval && (
            <Ellipse
              cx={width / 2}
              cy={height / 2}
              rx={head.width / 2}
              ry={head.height / 2}
              strokeWidth={2 + extra}
              strokeDasharray="7 8"
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
