import { withUnit, type AngleCode, type Definition, type Inputs, type MeasurementItem } from '@dermomap/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/components/ui';
import { SANS } from '@/constants';

type Kind = NonNullable<Definition['groups'][number]['diagram']>;

const HAIR = 'M88 132C78 70 92 24 150 24C208 24 222 70 212 132Z';
const FACE =
  'M94 128C92 84 104 52 150 52C196 52 208 84 206 128C205 146 200 160 194 170H106C100 160 95 146 94 128Z';
const BAND =
  'M94 128C92 84 104 52 150 52C196 52 208 84 206 128H192C192 96 184 76 150 76C116 76 108 96 108 128Z';
const FORMER_HAIRLINE = 'M108 128C108 96 116 76 150 76C184 76 192 96 192 128';
const FEATURES =
  'M117 119Q128 113 141 118M159 118Q172 113 183 119M119 132Q129 125 139 132Q129 137 119 132M161 132Q171 125 181 132Q171 137 161 132M146 138L142 158Q150 163 158 158';

/** The face looks at the reader, so the patient's left is on the right. */
const TAPES: Record<Kind, Partial<Record<AngleCode, string>>> = {
  recession: {
    frontal: 'M150 54V75M146 54h8M146 75h8',
    right: 'M96 108H109M96 104v8M109 104v8',
    left: 'M191 108H204M191 104v8M204 104v8',
  },
  distances: {
    frontal: 'M150 54V118M146 54h8M146 118h8',
    right: 'M96 116L118 132M94 119l4 -6M116 135l4 -6',
    left: 'M204 116L182 132M206 119l-4 -6M184 135l-4 -6',
  },
};
const CAPTIONS: Partial<
  Record<AngleCode, { x: number; y: number; anchor: 'start' | 'middle' | 'end'; name: string }>
> = {
  frontal: { x: 150, y: 15, anchor: 'middle', name: '' },
  right: { x: 78, y: 118, anchor: 'end', name: "Patient's right" },
  left: { x: 222, y: 118, anchor: 'start', name: "Patient's left" },
};
const DESCRIPTIONS: Record<Kind, string> = {
  recession: 'Measure the band from the former hairline to the present one, at the front and at each temple.',
  distances: 'Measure from the glabella up to the hairline, and from each outer eye corner to the temple.',
};

interface HairlineDiagramProps {
  kind: Kind;
  items: readonly MeasurementItem[];
  inputs: Inputs;
}

/** Where each measurement is taken, with the values entered so far. */
export function HairlineDiagram({ kind, items, inputs }: HairlineDiagramProps): ReactElement {
  const { colors } = useTheme();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View accessible role="img" aria-label={DESCRIPTIONS[kind]} style={{ height: 170 }}>
      <Svg width="100%" height="100%" viewBox="0 0 300 170">
        <Path d={HAIR} fill={colors.outline} />
        <Path d={FACE} fill={colors.well} />
        {kind === 'recession' && (
          <>
            <Path d={BAND} fill={colors.ornament} fillOpacity={0.3} />
            <Path d={FORMER_HAIRLINE} {...line} stroke={colors.outline} strokeDasharray="3 4" />
          </>
        )}
        <Path d={FEATURES} {...line} stroke={colors.outline} strokeWidth={1.5} />
        {items.map(({ id, angle, unit }) => {
          const caption = angle && CAPTIONS[angle];
          if (!caption) return null;
          const text = { x: caption.x, textAnchor: caption.anchor, fontFamily: SANS };
          return (
            <Fragment key={id}>
              <Path d={TAPES[kind][angle]} {...line} stroke={colors.text} strokeWidth={1.75} />
              <SvgText {...text} y={caption.y - 17} fontSize={11} fill={colors.secondary}>
                {caption.name}
              </SvgText>
              <SvgText {...text} y={caption.y} fontSize={14} fontWeight="600" fill={colors.text}>
                {withUnit(inputs[id] ?? '–', unit)}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
