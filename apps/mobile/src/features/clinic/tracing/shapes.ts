import { MOST_CORNERS, toCorner, toPoint, type Corner, type Point } from '@dermomap/core';

export const HANDLES = 10;
const CORNERS_PER_HANDLE = 6;

/** A smooth closed line through the handles: a Catmull-Rom spline. */
export function curveThrough(handles: readonly Point[]): Point[] {
  'worklet';
  const curve: Point[] = [];
  for (let index = 0; index < handles.length; index++) {
    const around = [-1, 0, 1, 2].map((step) => handles[(index + step + handles.length) % handles.length]);
    const [a, b, c, d] = around as [Point, Point, Point, Point];
    for (let step = 0; step < CORNERS_PER_HANDLE; step++) {
      const t = step / CORNERS_PER_HANDLE;
      const [x = 0, y = 0] = (['x', 'y'] as const).map((axis) => {
        const bend = 2 * a[axis] - 5 * b[axis] + 4 * c[axis] - d[axis];
        const twist = 3 * (b[axis] - c[axis]) + d[axis] - a[axis];
        return b[axis] + (t / 2) * (c[axis] - a[axis] + t * (bend + t * twist));
      });
      curve.push({ x, y });
    }
  }
  return curve;
}

export const regionThrough = (handles: readonly Point[]): Corner[] => curveThrough(handles).map(toCorner);

/** At most `count` of a line's points, evenly picked. */
function thinned<Item>(line: readonly Item[], count: number): Item[] {
  const kept = Math.min(count, line.length);
  return Array.from({ length: kept }, (_, index) => line[Math.floor((index * line.length) / kept)] as Item);
}

/** The handles that a region was made from. One drawn freely, or by another program, gets some along its line. */
export const handlesOf = (region: readonly Corner[]): Point[] => thinned(region, HANDLES).map(toPoint);

/** A stroke as an outline that can be stored, or nothing if it encloses nothing. */
export function outlineOf(stroke: readonly Point[]): Corner[] | undefined {
  const corners = thinned(stroke, MOST_CORNERS).map(toCorner);
  const [[x0, y0] = [0, 0]] = corners;
  const encloses = corners.some(([x1, y1], index) => {
    const [x2, y2] = corners[index + 1] ?? [x0, y0];
    return (x1 - x0) * (y2 - y0) !== (x2 - x0) * (y1 - y0);
  });
  return encloses ? corners : undefined;
}

function middleOf(points: readonly Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** The id of the handle that moves the whole region. The others have their index. */
export const MIDDLE = 'middle';

/** Where that handle stands: above the true middle, which on a side view is crowded by the handles round the ear. */
export function gripOn(handles: readonly Point[]): Point {
  'worklet';
  const { x, y } = middleOf(handles);
  return { x, y: (y + Math.min(...handles.map((handle) => handle.y))) / 2 };
}

export function withHandleAt(handles: readonly Point[], id: string, to: Point): Point[] {
  'worklet';
  if (id !== MIDDLE) return handles.map((handle, index) => (String(index) === id ? to : handle));
  const from = gripOn(handles);
  return handles.map(({ x, y }) => ({ x: x + to.x - from.x, y: y + to.y - from.y }));
}

export function resized(handles: readonly Point[], factor: number): Point[] {
  const middle = middleOf(handles);
  return handles.map(({ x, y }) => ({
    x: middle.x + (x - middle.x) * factor,
    y: middle.y + (y - middle.y) * factor,
  }));
}
