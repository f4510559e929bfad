import type { Point } from '@dermomap/core';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { easedTo, type Zoom } from './useZoom';
import { panned, toPhoto, WHOLE, zoomed, type Layout } from './zoomMath';

/** What the controls inside a frame need to know of the fingers on it. */
export interface Touches {
  fingers: SharedValue<number>;
  /** When a drag or a hold last ended. A browser follows either with a click, which is no press. */
  endedAt: SharedValue<number>;
  /** The point of the photo that is being held. */
  held: SharedValue<Point | null>;
}

export interface PointHandlers {
  /** Takes the place of the double tap. */
  onTap?: (point: Point) => void;
  /** Called when the finger lifts. */
  onHold?: (point: Point) => void;
  onHoldStart?: () => void;
}

const HOLD_MS = 400;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan, double tap and hold. They run on the UI thread and call React only when a tap or hold ends. */
export function useFrameGestures(
  { view, layout: lastLayout }: Zoom,
  layout: Layout | null,
  { onTap, onHold, onHoldStart }: PointHandlers,
): { gesture: ComposedGesture; touches: Touches } {
  const fingers = useSharedValue(0);
  const endedAt = useSharedValue(0);
  const held = useSharedValue<Point | null>(null);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });

  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .onTouchesDown((event) => {
        fingers.set(event.numberOfTouches);
        lastLayout.set(layout);
      })
      .onStart((event) => focus.set({ x: event.focalX, y: event.focalY }))
      .onChange((event) => {
        // The focus jumps to the remaining finger when the other lifts.
        if (!layout || event.numberOfPointers < 2) return;
        const [from, to] = [focus.get(), { x: event.focalX, y: event.focalY }];
        const scaled = zoomed(view.get(), layout, event.scaleChange, from);
        view.set(panned(scaled, layout, { x: to.x - from.x, y: to.y - from.y }));
        focus.set(to);
      })
      .onEnd(() => endedAt.set(Date.now()));

    const pan = Gesture.Pan()
      .maxPointers(1)
      .onTouchesDown((_, state) => {
        if (view.get().scale <= 1) state.fail();
      })
      .onChange((event) => {
        if (!layout || event.numberOfPointers > 1) return;
        view.set(panned(view.get(), layout, { x: event.changeX, y: event.changeY }));
      })
      .onEnd(() => endedAt.set(Date.now()));

    const tap = Gesture.Tap()
      .numberOfTaps(onTap ? 1 : 2)
      .maxDistance(onTap ? 10 : 30)
      .onEnd((event, done) => {
        if (!layout || !done) return;
        const now = view.get();
        const point = toPhoto(now, layout, event);
        if (!onTap) view.set(easedTo(now.scale > 1 ? WHOLE : zoomed(now, layout, DOUBLE_TAP_SCALE, event)));
        else if (point) scheduleOnRN(onTap, point);
      });

    const hold = Gesture.LongPress()
      .minDuration(HOLD_MS)
      .onStart((event) => {
        if (!layout || !onHold || fingers.get() > 1) return;
        held.set(toPhoto(view.get(), layout, event));
        if (held.get() && onHoldStart) scheduleOnRN(onHoldStart);
      })
      .onEnd((_, done) => {
        const point = held.get();
        held.set(null);
        if (!point || !onHold) return;
        endedAt.set(Date.now());
        if (done) scheduleOnRN(onHold, point);
      });

    const gesture = Gesture.Simultaneous(pinch, hold, Gesture.Race(pan, tap));
    return { gesture, touches: { fingers, endedAt, held } };
  }, [view, lastLayout, layout, onTap, onHold, onHoldStart, fingers, endedAt, held, focus]);
}
