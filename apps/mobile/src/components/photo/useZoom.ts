import type { Point } from '@dermomap/core';
import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/constants';
import { apart, toPhoto, WHOLE, zoomed, type Layout, type View } from './zoomMath';

export interface Zoom {
  view: SharedValue<View>;
  /** That of the frame last laid out or touched. */
  layout: SharedValue<Layout | null>;
  /** Zooms about the middle of the frame. */
  zoomBy: (factor: number) => void;
  reset: () => void;
  /** The point of the photo in the middle of the frame. */
  middle: () => Point;
  /** How far apart two points of the photo are on the screen. */
  apart: (a: Point, b: Point) => number;
}

export const ZOOM_STEP = 1.6;

const middleOf = ({ frame }: Layout): Point => ({ x: frame.width / 2, y: frame.height / 2 });

export function easedTo({ scale, x, y }: View): View {
  'worklet';
  return withTiming({ scale, x, y }, { duration: motion.quick });
}

/** Zoom and pan, held outside React. Give the same one to several photos and they move together. */
export function useZoom(): Zoom {
  const view = useSharedValue(WHOLE);
  const layout = useSharedValue<Layout | null>(null);
  return useMemo(
    () => ({
      view,
      layout,
      reset: () => view.set(easedTo(WHOLE)),
      middle() {
        const shown = layout.get();
        return (shown && toPhoto(view.get(), shown, middleOf(shown))) ?? { x: 0.5, y: 0.5 };
      },
      apart(a, b) {
        const shown = layout.get();
        return shown ? apart(view.get(), shown, a, b) : Infinity;
      },
      zoomBy(factor) {
        const shown = layout.get();
        if (shown) view.set(easedTo(zoomed(view.get(), shown, factor, middleOf(shown))));
      },
    }),
    [view, layout],
  );
}

/** Whether the zoom is past a scale. It renders only when that changes. */
export function useZoomedPast({ view }: Zoom, scale: number): boolean {
  const [past, setPast] = useState(false);
  useAnimatedReaction(
    () => view.get().scale > scale,
    (now, before) => {
      if (now !== (before ?? false)) scheduleOnRN(setPast, now);
    },
    [view, scale],
  );
  return past;
}
