import { i18n } from '@dermomap/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants';
import { useReducedMotion } from '@/state/motion';
import { useTheme } from '@/state/theme';
import { NATIVE_DRIVER } from './pressBehaviour';

export interface SkeletonProps {
  /** How many blocks, one beneath the other. */
  rows?: number;
  height?: DimensionValue;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** Holds the place of what is loading. */
export function Skeleton({ rows = 1, height = 72, width, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducedMotion) return;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: NATIVE_DRIVER,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={i18n.t('Loading')}
      style={[{ gap: space.md, width, opacity }, style]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={{ height, borderRadius: radius.card, backgroundColor: colors.well }} />
      ))}
    </Animated.View>
  );
}
