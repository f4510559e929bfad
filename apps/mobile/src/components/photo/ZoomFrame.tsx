import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useReducer, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '@/components/ui';
import { radius } from '@/constants';
import { useDesktopZoom } from './desktopInput';
import { measureNow } from './measureNow';
import { useFrameGestures, type PointHandlers, type Touches } from './useFrameGestures';
import { useZoom, type Zoom } from './useZoom';
import { clamp, layOut, type Layout, type Size } from './zoomMath';

export interface Frame extends Touches {
  zoom: Zoom;
  layout: Layout;
}

const FrameContext = createContext<Frame | null>(null);

export function useFrame(): Frame {
  const frame = useContext(FrameContext);
  if (!frame) throw new Error('This belongs inside a ZoomFrame.');
  return frame;
}

/** What every zoomable view takes. */
export interface FrameProps {
  /** From `useZoom`, to share it or to add `ZoomButtons`. */
  zoom?: Zoom;
  /** Takes all the room that its parent has left. Otherwise it is as wide as its parent and shaped like the photo. */
  fill?: boolean;
  /** With a `height` or an `aspectRatio`, this sets the frame's shape. The photo is always shown whole. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ZoomFrameProps extends FrameProps, PointHandlers {
  label: string;
  pixels: { width: number | null; height: number | null };
  children: ReactNode;
}

function resized(size: Size | null, { width, height }: Size): Size | null {
  // A browser measures a screen beneath the top one as empty.
  if (!(width > 0 && height > 0)) return size;
  return width === size?.width && height === size.height ? size : { width, height };
}

/** A neutral ground that takes the gestures. Its `ZoomLayer`s move with them and its other children stay put. */
export function ZoomFrame(props: ZoomFrameProps): ReactElement {
  const { label, pixels, fill, style, testID, children } = props;
  const { width, height } = pixels;
  const { colors } = useTheme();
  const ownZoom = useZoom();
  const zoom = props.zoom ?? ownZoom;
  const element = useRef<View>(null);
  const [size, resize] = useReducer(resized, null);
  useLayoutEffect(() => {
    if (element.current) measureNow(element.current, resize);
  }, []);
  const layout = useMemo(
    () => size && layOut(size, width && height ? { width, height } : null),
    [size, width, height],
  );
  const { gesture, touches } = useFrameGestures(zoom, layout, props);
  const frame = useMemo(() => layout && { ...touches, zoom, layout }, [touches, zoom, layout]);
  useDesktopZoom(element, zoom, layout);
  useEffect(() => zoom.layout.set(layout), [zoom, layout]);

  const given = StyleSheet.flatten(style) ?? {};
  const shaped = given.height !== undefined || given.flex !== undefined;
  const aspectRatio = width && height ? clamp(width / height, 3 / 4, 2) : 1;
  return (
    <GestureDetector gesture={gesture} touchAction={props.onStroke ? 'none' : 'pan-y'}>
      <View
        ref={element}
        collapsable={false}
        role="group"
        aria-label={label}
        tabIndex={0}
        testID={testID}
        onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
        style={[
          styles.frame,
          { backgroundColor: colors.photoGround },
          fill ? styles.fill : !shaped && { aspectRatio },
          style,
        ]}
      >
        {frame && <FrameContext value={frame}>{children}</FrameContext>}
      </View>
    </GestureDetector>
  );
}

/** Fills the frame, and is scaled and moved by its zoom. */
export function ZoomLayer({ children }: { children: ReactNode }): ReactElement {
  const { zoom, layout } = useFrame();
  const { view } = zoom;
  const { width, height } = layout.frame;
  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] };
  }, [view, width, height]);
  return (
    <Animated.View testID="zoom-layer" style={[styles.layer, { width, height }, moved]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.photo },
  fill: { flex: 1 },
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
