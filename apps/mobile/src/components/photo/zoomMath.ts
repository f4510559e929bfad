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

/** Two fingers: the place midway between them, and how far apart they are. */
export interface Grip extends Point {
  span: number;
}

/** The view once two fingers have moved, with what was between them still there. */
export function pinched(view: View, layout: Layout, from: Grip, to: Grip): View {
  'worklet';
  // A neighbour with more pixels may have taken a shared view deeper than this photo would.
  const scale = clamp((view.scale * to.span) / from.span, 1, Math.max(layout.maxScale, view.scale));
  const { width, height } = layout.frame;
  const growth = scale / view.scale - 1;
  return panned({ scale, x: view.x, y: view.y }, layout, {
    x: ((0.5 + view.x) * width - from.x) * growth + to.x - from.x,
    y: ((0.5 + view.y) * height - from.y) * growth + to.y - from.y,
  });
}

/** Zooms by a factor, keeping still whatever is under `focus`, a place in the frame. */
export function zoomed(view: View, layout: Layout, factor: number, { x, y }: Point): View {
  'worklet';
  return pinched(view, layout, { x, y, span: 1 }, { x, y, span: factor });
}

/** Where a point of the photo, in fractions, lies in the frame. */
export function toFrame(view: View, { frame, fitted }: Layout, point: Point): Point {
  'worklet';
  return {
    x: (0.5 + view.x) * frame.width + (point.x - 0.5) * fitted.width * view.scale,
    y: (0.5 + view.y) * frame.height + (point.y - 0.5) * fitted.height * view.scale,
  };
}

/** A place in the frame in fractions of the photo, which run past 0 and 1 beside it. */
export function toFractions(view: View, { frame, fitted }: Layout, place: Point): Point {
  'worklet';
  return {
    x: 0.5 + (place.x - (0.5 + view.x) * frame.width) / (fitted.width * view.scale),
    y: 0.5 + (place.y - (0.5 + view.y) * frame.height) / (fitted.height * view.scale),
  };
}

/** How far apart two points of the photo are on the screen. */
export function apart(view: View, { fitted }: Layout, a: Point, b: Point): number {
  'worklet';
  return view.scale * Math.hypot((a.x - b.x) * fitted.width, (a.y - b.y) * fitted.height);
}

/** The point of the photo under a place in the frame, or null beside the photo. */
export function toPhoto(view: View, layout: Layout, place: Point): Point | null {
  'worklet';
  const { x, y } = toFractions(view, layout, place);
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
