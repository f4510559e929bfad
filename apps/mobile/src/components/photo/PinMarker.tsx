import type { Point } from '@dermomap/core';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { overPhoto, SANS, size } from '@/constants';
import { arrowKeyProps } from './desktopInput';
import { useFrame } from './ZoomFrame';
import { dragged, toFrame } from './zoomMath';

/** `placing` is the cross-hair of a pin that is being put down, and a `handle` shapes a line. */
export type PinLook = 'filled' | 'hollow' | 'unplaced' | 'placing' | 'handle';

const HALF = size.target / 2;
const KEY_STEP = 4;
const CLICK_AFTER_GESTURE_MS = 250;

/** White on a dark edge, which shows on every skin and hair colour. */
function PinGlyph({ look, mark }: { look: PinLook; mark?: string }): ReactElement {
  const side = size.target;
  const { ink, pill } = overPhoto;
  const ring = { r: look === 'placing' ? 14 : look === 'handle' ? 6 : 10, fill: 'none' };
  const ticks = 'M0 -20v12M0 20v-12M-20 0h12M20 0h-12';
  return (
    <Svg
      aria-hidden
      width={side}
      height={side}
      viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}
      style={styles.glyph}
    >
      <Circle {...ring} stroke={pill} strokeWidth={5} />
      {look === 'placing' && <Path d={ticks} stroke={pill} strokeWidth={4} />}
      <Circle
        {...ring}
        fill={look === 'filled' || look === 'handle' ? ink : look === 'unplaced' ? pill : 'none'}
        stroke={ink}
        strokeWidth={2.5}
        strokeDasharray={look === 'unplaced' ? '4 3' : undefined}
      />
      {look === 'placing' && <Path d={ticks} stroke={ink} strokeWidth={2} />}
      {mark && look === 'hollow' && <Circle cx={13} cy={-13} r={8.5} fill={pill} />}
      {mark && (
        <SvgText
          // A hollow pin's middle stays clear, to line it up by.
          x={look === 'hollow' ? 13 : 0}
          y={look === 'hollow' ? -9 : 4}
          textAnchor="middle"
          fontFamily={SANS}
          fontSize={11}
          fontWeight="700"
          fill={look === 'filled' ? overPhoto.stage : ink}
        >
          {mark}
        </SvgText>
      )}
    </Svg>
  );
}

/** Keeps a marker on its point of the photo, at a constant size. */
export function usePlacedAt(point: SharedValue<Point> | SharedValue<Point | null>): object {
  const { zoom, layout } = useFrame();
  const { view } = zoom;
  return useAnimatedStyle(() => {
    const at = point.get();
    const { x, y } = at ? toFrame(view.get(), layout, at) : { x: -size.target, y: -size.target };
    return { transform: [{ translateX: x - HALF }, { translateY: y - HALF }] };
  }, [point, view, layout]);
}

/** Shows under the finger as soon as a hold has been long enough. */
export function HeldMarker(): ReactElement {
  return (
    <Animated.View style={[styles.marker, styles.glyph, usePlacedAt(useFrame().held)]}>
      <PinGlyph look="placing" />
    </Animated.View>
  );
}

interface PinMarkerProps extends Point {
  id: string;
  look: PinLook;
  label: string;
  mark?: string;
  onPress?: (id: string) => void;
  /** Lets it be dragged, or moved with the arrow keys. */
  onMove?: (id: string, point: Point) => void;
  /** A worklet, told of each place that it is dragged through. */
  onDrag?: (id: string, point: Point) => void;
}

export const PinMarker = memo(function PinMarker({
  id,
  x,
  y,
  look,
  label,
  mark,
  onPress,
  onMove,
  onDrag,
}: PinMarkerProps) {
  const { zoom, layout, fingers, endedAt } = useFrame();
  const { view } = zoom;
  const point = useSharedValue<Point>({ x, y });
  const start = useSharedValue({ point: { x, y }, finger: { x: 0, y: 0 } });
  const button = useRef<View>(null);
  useEffect(() => point.set({ x, y }), [point, x, y]);
  useEffect(() => {
    if (look === 'placing') button.current?.focus();
  }, [look]);

  const drag = useMemo(
    () =>
      onMove &&
      Gesture.Pan()
        // Less than the frame's own pan needs, so that the pin wins.
        .minDistance(6)
        .onBegin((event) =>
          start.set({ point: point.get(), finger: { x: event.absoluteX, y: event.absoluteY } }),
        )
        .onTouchesMove((_, state) => {
          if (fingers.get() > 1) state.fail();
        })
        .onUpdate((event) => {
          const { point: from, finger } = start.get();
          point.set(
            dragged(view.get(), layout, from, {
              x: event.absoluteX - finger.x,
              y: event.absoluteY - finger.y,
            }),
          );
          onDrag?.(id, point.get());
        })
        .onEnd((_, done) => {
          endedAt.set(Date.now());
          if (done) scheduleOnRN(onMove, id, point.get());
          else {
            point.set(start.get().point);
            onDrag?.(id, point.get());
          }
        }),
    [onMove, onDrag, id, point, start, view, layout, fingers, endedAt],
  );

  const nudge = (direction: Point): void => {
    point.set(
      dragged(view.get(), layout, point.get(), { x: direction.x * KEY_STEP, y: direction.y * KEY_STEP }),
    );
    onMove?.(id, point.get());
  };

  const marker = (
    <Animated.View collapsable={false} style={[styles.marker, usePlacedAt(point)]}>
      <Pressable
        ref={button}
        role="button"
        aria-label={label}
        testID={`pin-${look}`}
        {...(onMove && arrowKeyProps(nudge))}
        onPress={() => {
          if (Date.now() - endedAt.get() > CLICK_AFTER_GESTURE_MS) onPress?.(id);
        }}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <PinGlyph look={look} mark={mark} />
      </Pressable>
    </Animated.View>
  );
  return drag ? <GestureDetector gesture={drag}>{marker}</GestureDetector> : marker;
});

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, width: size.target, height: size.target },
  button: { borderRadius: HALF },
  pressed: { transform: [{ scale: 1.2 }] },
  glyph: { pointerEvents: 'none' },
});
