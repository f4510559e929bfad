import type { Point } from '@dermomap/core';
import { useMemo } from 'react';
import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSteady } from './useSteady';
import { easedTo, type Zoom } from './useZoom';
import { apart, panned, pinched, toFractions, toPhoto, WHOLE, zoomed } from './zoomMath';
import type { Grip, Layout, View } from './zoomMath';

/** What the controls inside a frame need to know of the fingers on it. */
export interface Touches {
  fingers: SharedValue<number>;
  /** When a drag or a hold last ended. A browser follows either with a click, which is no press. */
  endedAt: SharedValue<number>;
  /** The point of the photo that is being held. */
  held: SharedValue<Point | null>;
  /** The line that is being drawn, if there is one. */
  stroke: SharedValue<Point[][]>;
}

export interface PointHandlers {
  /** Takes the place of the double tap. */
  onTap?: (point: Point) => void;
  /** Called when the finger lifts. */
  onHold?: (point: Point) => void;
  onHoldStart?: () => void;
  /** One finger, a pen or the mouse then draws, and only two fingers pan. The line may run off the photo. */
  onStroke?: (line: Point[]) => void;
}

/** In a browser, Enter on a pin also reaches the frame, as a touch in its corner. */
const BY_KEY = PointerType.KEY;
const HOLD_MS = 400;
const DOUBLE_TAP_SCALE = 2.5;
const STROKE_STEP = 3;
/** More than a marker's drag needs, so that the marker wins. */
const STROKE_FROM = 10;

function gripOf([a, b, third]: readonly Point[]): Grip | null {
  'worklet';
  if (!a || !b || third) return null;
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, span: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) };
}

/** Pinch, pan, double tap, hold and drawing. They run on the UI thread, and call React only when one ends. */
export function useFrameGestures(
  { view, layout: lastLayout }: Zoom,
  layout: Layout | null,
  handlers: PointHandlers,
): { gesture: ComposedGesture; touches: Touches } {
  const fingers = useSharedValue(0);
  const endedAt = useSharedValue(0);
  const held = useSharedValue<Point | null>(null);
  const stroke = useSharedValue<Point[][]>([]);
  const start = useSharedValue<{ grip: Grip; view: View } | null>(null);
  const onTap = useSteady(handlers.onTap);
  const onHold = useSteady(handlers.onHold);
  const onHoldStart = useSteady(handlers.onHoldStart);
  const onStroke = useSteady(handlers.onStroke);

  return useMemo(() => {
    // Worked out from the touches: in a browser, the pinch's own focal point is measured from the page, not the frame.
    const pinch = Gesture.Pinch()
      .onTouchesDown((event) => {
        fingers.set(event.numberOfTouches);
        lastLayout.set(layout);
        const grip = gripOf(event.allTouches);
        start.set(grip && { grip, view: view.get() });
      })
      .onTouchesMove((event) => {
        const [from, grip] = [start.get(), gripOf(event.allTouches)];
        if (layout && from && grip) view.set(pinched(from.view, layout, from.grip, grip));
      })
      .onTouchesUp(() => start.set(null))
      .onEnd(() => endedAt.set(Date.now()));

    const extend = ({ allTouches: [touch] }: GestureTouchEvent): void => {
      'worklet';
      if (!layout || !touch || fingers.get() > 1) return stroke.set([]);
      const [line = []] = stroke.get();
      const [last, next] = [line[line.length - 1], toFractions(view.get(), layout, touch)];
      if (!last || apart(view.get(), layout, last, next) >= STROKE_STEP) stroke.set([[...line, next]]);
    };
    const draw = Gesture.Pan()
      .maxPointers(1)
      .minDistance(STROKE_FROM)
      .onTouchesDown((event) => {
        fingers.set(event.numberOfTouches);
        extend(event);
      })
      .onTouchesMove(extend)
      .onFinalize((_, done) => {
        const [line] = stroke.get();
        stroke.set([]);
        if (done && line && onStroke) scheduleOnRN(onStroke, line);
      });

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
        if (!layout || !done || event.pointerType === BY_KEY) return;
        const now = view.get();
        const point = toPhoto(now, layout, event);
        if (!onTap) view.set(easedTo(now.scale > 1 ? WHOLE : zoomed(now, layout, DOUBLE_TAP_SCALE, event)));
        else if (point) scheduleOnRN(onTap, point);
      });

    const hold = Gesture.LongPress()
      .minDuration(HOLD_MS)
      .onStart((event) => {
        if (!layout || !onHold || fingers.get() > 1 || event.pointerType === BY_KEY) return;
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

    const gesture = Gesture.Simultaneous(pinch, hold, Gesture.Race(onStroke ? draw : pan, tap));
    return { gesture, touches: { fingers, endedAt, held, stroke } };
  }, [view, lastLayout, layout, onTap, onHold, onHoldStart, onStroke, fingers, endedAt, held, stroke, start]);
}
