import { i18n, type Photo, type Tracing } from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, useTheme } from '@/components/ui';
import { overPhoto, palettes, radius, size } from '@/constants';
import { arrowKeyProps } from './desktopInput';
import { CornerTag, PhotoLayer, Unveiled } from './PhotoLayer';
import type { LinedUp } from './useLinedUp';
import { useFrame, ZoomFrame, type FrameProps } from './ZoomFrame';
import { clamp } from './zoomMath';

export interface WipeSide {
  photo: Photo;
  /** Shown in a pill, such as "7 Jan 2026 · SALT 68.0". */
  label: string;
  tracings?: readonly Tracing[];
}

export interface WipeProps extends FrameProps {
  before: WipeSide;
  after: WipeSide;
  linedUp?: LinedUp;
}

const STEP = 0.05;

function Halves({ before, after, linedUp }: WipeProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useFrame().layout.frame;
  const split = useSharedValue(0.5);
  const start = useSharedValue(0);
  const [settled, setSettled] = useState(0.5);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(1)
        .onBegin((event) => start.set(split.get() - event.absoluteX / width))
        .onUpdate((event) => split.set(clamp(start.get() + event.absoluteX / width, 0, 1)))
        .onEnd(() => scheduleOnRN(setSettled, split.get())),
    [split, start, width],
  );
  const step = (steps: number): void => {
    const next = clamp(split.get() + steps * STEP, 0, 1);
    split.set(next);
    setSettled(next);
  };

  // A window slides one way and its content the other, so the wipe needs no layout per frame.
  const window = useAnimatedStyle(
    () => ({ transform: [{ translateX: (split.get() - 1) * width }] }),
    [split, width],
  );
  const content = useAnimatedStyle(
    () => ({ transform: [{ translateX: (1 - split.get()) * width }] }),
    [split, width],
  );
  const handle = useAnimatedStyle(
    () => ({ transform: [{ translateX: split.get() * width }] }),
    [split, width],
  );

  return (
    <>
      <PhotoLayer {...after} pose={linedUp?.poseOf(after.photo)} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.window, window]}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.photoGround }, content]}>
          <PhotoLayer {...before} pose={linedUp?.poseOf(before.photo)} />
        </Animated.View>
      </Animated.View>
      <GestureDetector gesture={drag}>
        <Animated.View collapsable={false} style={[styles.handle, handle]}>
          <View style={styles.line} />
          <View
            accessible
            role="slider"
            aria-label={i18n.t('Before and after wipe')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(settled * 100)}
            tabIndex={0}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 2 : -2)}
            {...arrowKeyProps(({ x, y }) => step(x - y))}
            style={styles.knob}
          >
            <Icon name="code-outline" size={20} tint={overPhoto.ink} />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

/** Two photos in one frame, the earlier left of a handle. They zoom together. */
export function Wipe({ before, after, linedUp, ...frame }: WipeProps): ReactElement {
  const pose = linedUp?.poseOf(after.photo) ?? linedUp?.poseOf(before.photo);
  const label = i18n.t('{before} and {after}', { before: before.label, after: after.label });
  return (
    <ZoomFrame {...frame} pixels={pose?.base ?? after.photo} label={label}>
      <Unveiled photos={[before.photo, after.photo]}>
        <Halves before={before} after={after} linedUp={linedUp} />
      </Unveiled>
      <CornerTag label={before.label} />
      <CornerTag label={after.label} corner="right" />
    </ZoomFrame>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -size.target / 2,
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: overPhoto.ink },
  knob: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: overPhoto.ink,
    backgroundColor: palettes.light.accent,
  },
});
