import type { AngleCode } from '@dermomap/core';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { Text, Touchable, useTheme } from '@/components/ui';

const SIDE = 148;
const QUADRANT = 46;

interface Drawing {
  /** The scalp, whose quadrants meet at `centre`. */
  scalp: string;
  /** Face, ears and neck, behind it. */
  head: string;
  centre: [x: number, y: number];
}

const FROM_ABOVE: Drawing = {
  scalp: 'M74 14C106 14 126 42 126 80C126 118 104 142 74 142C44 142 22 118 22 80C22 42 42 14 74 14Z',
  head: 'M64 16L74 3L84 16M23 64C13 62 12 90 24 94M125 64C135 62 136 90 124 94',
  centre: [74, 78],
};
const FROM_BEHIND: Drawing = {
  scalp:
    'M74 4C108 4 128 28 128 62C128 92 116 112 102 122C86 128 62 128 46 122C32 112 20 92 20 62C20 28 40 4 74 4Z',
  head: 'M21 66C9 62 12 94 29 100M127 66C139 62 136 94 119 100M47 118C49 132 46 140 36 147M101 118C99 132 102 140 112 147',
  centre: [74, 64],
};
const FACING_LEFT: Drawing = {
  scalp:
    'M26 34C36 12 58 4 84 4C122 4 144 28 144 58C144 82 134 100 118 114C104 114 92 108 86 98C90 84 72 78 68 92L54 96C52 78 38 72 38 56C38 46 34 38 26 34Z',
  head: 'M26 34C20 46 18 58 19 70L6 96L17 101C14 112 18 116 17 126C18 138 40 136 54 132L58 147M118 114C113 126 115 138 121 147M68 92C68 112 82 114 86 98',
  centre: [86, 54],
};

interface ScalpDiagramProps {
  angle: AngleCode | undefined;
  /** Top row first; in each row, front before rear, or the patient's left before their right. */
  quadrants: readonly { label: string; percent: number | undefined }[];
  selected: number;
  onSelect: (index: number) => void;
}

/** One view of the scalp in four parts. A part pales as more of its hair is lost. */
export function ScalpDiagram({ angle, quadrants, selected, onSelect }: ScalpDiagramProps): ReactElement {
  const { colors } = useTheme();
  const clip = useId().replace(/\W/g, '');
  const { scalp, head, centre } =
    angle === 'vertex' ? FROM_ABOVE : angle === 'posterior' ? FROM_BEHIND : FACING_LEFT;
  const [x, y] = centre;
  const mirrored = angle === 'right';
  const corner = (index: number, side: number): { x: number; y: number } => ({
    x: index % 2 === 0 ? x - side : x,
    y: index < 2 ? y - side : y,
  });
  return (
    <View role="radiogroup" aria-label="Quadrant" style={styles.frame}>
      <Svg width={SIDE} height={SIDE} aria-hidden>
        <Defs>
          <ClipPath id={clip}>
            <Path d={scalp} />
          </ClipPath>
        </Defs>
        <G transform={mirrored ? `translate(${SIDE} 0) scale(-1 1)` : undefined}>
          <Path d={head} fill="none" stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round" />
          <Path d={scalp} fill={colors.card} />
          <G clipPath={`url(#${clip})`}>
            {quadrants.map(({ label, percent }, index) => (
              <Rect
                key={label}
                {...corner(index, SIDE)}
                width={SIDE}
                height={SIDE}
                fill={colors.ornament}
                fillOpacity={percent === undefined ? 0 : 0.08 + 0.5 * (1 - percent / 100)}
                stroke={colors.outline}
              />
            ))}
          </G>
          <Path d={scalp} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
        </G>
      </Svg>
      {quadrants.map(({ label, percent }, index) => {
        const { x: left, y: top } = corner(index, QUADRANT);
        const chosen = index === selected;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={chosen}
            aria-label={percent === undefined ? label : `${label}, ${percent}%`}
            onPress={() => onSelect(index)}
            style={[styles.quadrant, { top, left: mirrored ? SIDE - QUADRANT - left : left }]}
          >
            <View style={[styles.value, { backgroundColor: chosen ? colors.accent : colors.card }]}>
              <Text variant="tag" tabular color={chosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
                {percent ?? '–'}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIDE, height: SIDE },
  quadrant: {
    position: 'absolute',
    width: QUADRANT,
    height: QUADRANT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 32, alignItems: 'center', paddingVertical: 4, paddingHorizontal: 4, borderRadius: 12 },
});
