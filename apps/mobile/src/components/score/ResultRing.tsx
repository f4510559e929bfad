import { formatResult, i18n, localNumber, type Definition } from '@dermomap/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, useTheme, useFontScale } from '@/components/ui';

export interface ResultRingProps {
  definition: Pick<Definition, 'name' | 'decimals' | 'range_min' | 'range_max'>;
  /** Null draws an empty ring with a dash. */
  result: number | null;
  size?: number;
  /** Struck through, for a score entered in error. */
  struck?: boolean;
}

const MAX_GROWTH = 1.5;

/** A result within its instrument's range. The colour is the same at every value: it gives no verdict. */
export function ResultRing({ definition, result, size = 76, struck }: ResultRingProps): ReactElement {
  const { colors } = useTheme();
  const side = size * Math.min(useFontScale(), MAX_GROWTH);
  const { name, range_min: min, range_max: max } = definition;
  const shown = result === null ? null : localNumber(formatResult(definition, result));
  const share = result === null ? 0 : Math.min(1, (result - min) / (max - min));
  const strokeWidth = side / 13;
  const ring = { cx: side / 2, cy: side / 2, r: (side - strokeWidth) / 2, fill: 'none', strokeWidth };
  const length = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="img"
      aria-label={
        shown === null
          ? i18n.t('{name}: no total', { name })
          : i18n.t('{name} {shown} of {max}', { name, shown, max: localNumber(max) })
      }
      style={[styles.ring, { width: side, height: side }]}
    >
      <View style={styles.drawing}>
        <Svg width={side} height={side}>
          <Circle {...ring} stroke={colors.hairline} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={struck ? colors.outline : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[length * share, length]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="heading"
        struck={struck && shown !== null}
        maxFontSizeMultiplier={MAX_GROWTH}
        style={{ fontSize: size * 0.265, lineHeight: size * 0.31 }}
      >
        {shown ?? '–'}
      </Text>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_GROWTH}
        style={{ fontSize: Math.max(11, size * 0.125), lineHeight: Math.max(13, size * 0.16) }}
      >
        {i18n.t('of {max}', { max: localNumber(max) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
