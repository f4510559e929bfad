import type { Point } from '@dermomap/core';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` move the photo's centre, in fractions of the frame, so frames of any size can share one view. */
export interface View {
  scale: number;
  x: number;
  y: number;
}

/** A frame, and the photo that is fitted whole in its middle. */
export interface Layout {
  frame: Size;
  fitted: Size;
  maxScale: number;
}

export const WHOLE: View = { scale: 1, x: 0, y: 0 };

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

export function fitInside(frame: Size, aspect: number): Size {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
}

/** The deepest zoom shows each of the photo's pixels two points wide, and is never under 4. */
export function layOut(frame: Size, pixels: Size | null): Layout {
  const fitted = pixels ? fitInside(frame, pixels.width / pixels.height) : frame;
  return { frame, fitted, maxScale: Math.max(4, (2 * (pixels?.width ?? 0)) / fitted.width) };
}

/** Moves the view by a distance in points, stopping at the photo's edges. */
export function panned(view: View, { frame, fitted }: Layout, by: Point): View {
  'worklet';
  const roomX = Math.max(0, (view.scale * fitted.width) / frame.width - 1) / 2;
  const roomY = Math.max(0, (view.scale * fitted.height) / frame.height - 1) / 2;
  return {
    scale: view.scale,
    x: clamp(view.x + by.x / frame.width, -roomX, roomX) + 0,
    y: clamp(view.y + by.y / frame.height, -roomY, roomY) + 0,
  };
}

/** Zooms by a factor, keeping still whatever is under `focus`, a place in the frame. */
export function zoomed(view: View, layout: Layout, factor: number, focus: Point): View {
  'worklet';
  const { width, height } = layout.frame;
  // A neighbour with more pixels may have taken a shared view deeper than this photo would.
  const scale = clamp(view.scale * factor, 1, Math.max(layout.maxScale, view.scale));
  const growth = scale / view.scale - 1;
  return panned({ scale, x: view.x, y: view.y }, layout, {
    x: ((0.5 + view.x) * width - focus.x) * growth,
    y: ((0.5 + view.y) * height - focus.y) * growth,
  });
}

/** Where a point of the photo, in fractions, lies in the frame. */
export function toFrame(view: View, { frame, fitted }: Layout, point: Point): Point {
  'worklet';
  return {
    x: (0.5 + view.x) * frame.width + (point.x - 0.5) * fitted.width * view.scale,
    y: (0.5 + view.y) * frame.height + (point.y - 0.5) * fitted.height * view.scale,
  };
}

/** The point of the photo under a place in the frame, or null beside the photo. */
export function toPhoto(view: View, { frame, fitted }: Layout, place: Point): Point | null {
  'worklet';
  const x = 0.5 + (place.x - (0.5 + view.x) * frame.width) / (fitted.width * view.scale);
  const y = 0.5 + (place.y - (0.5 + view.y) * frame.height) / (fitted.height * view.scale);
  return x < 0 || x > 1 || y < 0 || y > 1 ? null : { x, y };
}

/** A point of the photo after it is dragged by a distance in points. It stays on the photo. */
export function dragged(view: View, { fitted }: Layout, point: Point, by: Point): Point {
  'worklet';
  return {
    x: clamp(point.x + by.x / (fitted.width * view.scale), 0, 1),
    y: clamp(point.y + by.y / (fitted.height * view.scale), 0, 1),
  };
}
