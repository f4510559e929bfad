import { i18n } from '@dermomap/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Badge } from '@/components/ui';
import { overPhoto, palettes, radius, space } from '@/constants';
import { watchTilt } from '@/services/level';

const RING = 44;
const POINTS_PER_DEGREE = 2.5;
const FARTHEST_DEGREES = 20;

/** A bubble in a ring, and the same in words. It shows nothing on a device with no sensor. */
export function Level({ onChange }: { onChange?: (level: boolean) => void }): ReactElement | null {
  const [level, setLevel] = useState<boolean>();
  const bubble = useSharedValue({ x: 0, y: 0 });

  useEffect(
    () =>
      watchTilt((tilt) => {
        const reach = POINTS_PER_DEGREE * Math.min(1, FARTHEST_DEGREES / Math.hypot(tilt.x, tilt.y));
        bubble.set(withTiming({ x: tilt.x * reach, y: tilt.y * reach }, { duration: 100 }));
        setLevel(tilt.level);
      }),
    [bubble],
  );
  useEffect(() => {
    if (level !== undefined) onChange?.(level);
  }, [level, onChange]);
  const moved = useAnimatedStyle(
    () => ({ transform: [{ translateX: bubble.get().x }, { translateY: bubble.get().y }] }),
    [bubble],
  );

  if (level === undefined) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={[styles.ring, styles.centre]}>
        <Animated.View style={[styles.bubble, level && styles.settled, moved]} />
      </View>
      <View aria-live="polite" style={styles.words}>
        <Badge
          tone="photo"
          icon={level ? 'checkmark' : 'phone-portrait-outline'}
          label={level ? i18n.t('Phone is level') : i18n.t('Tilt to centre the dot')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { width: RING, height: RING, borderRadius: radius.round, borderWidth: 2, borderColor: overPhoto.ink },
  bubble: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: overPhoto.ink,
    backgroundColor: overPhoto.pill,
  },
  settled: { backgroundColor: palettes.dark.gradientStart },
  words: { position: 'absolute', bottom: space.lg },
});
