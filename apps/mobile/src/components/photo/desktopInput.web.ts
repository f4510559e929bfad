import type { Point } from '@dermomap/core';
import { useEffect, type KeyboardEvent as ReactKeyboardEvent, type RefObject } from 'react';
import { ZOOM_STEP, type Zoom } from './useZoom';
import { panned, zoomed, type Layout } from './zoomMath';

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const FACTORS: Record<string, number> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };
const PAN_STEP = 40;

function scrolls(element: HTMLElement | null): boolean {
  if (!element) return false;
  const overflows = element.scrollHeight > element.clientHeight + 1;
  return (overflows && getComputedStyle(element).overflowY === 'auto') || scrolls(element.parentElement);
}

/** The wheel zooms; `+`, `-` and `0` zoom and reset; the arrows pan. */
export function useDesktopZoom(
  frame: RefObject<HTMLElement | null>,
  zoom: Zoom,
  layout: Layout | null,
): void {
  useEffect(() => {
    const element = frame.current;
    if (!element || !layout) return;
    const { view } = zoom;
    const zoomedIn = (): boolean => view.get().scale > 1;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };

    const onWheel = (event: WheelEvent): void => {
      // A page that scrolls keeps the plain wheel until the photo is zoomed. A trackpad's pinch sets ctrlKey.
      if (!event.ctrlKey && !zoomedIn() && scrolls(element)) return;
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const notches = Math.max(-1, Math.min(1, event.deltaY / (event.ctrlKey ? 30 : 100)));
      const focus = { x: event.clientX - left, y: event.clientY - top };
      view.set(zoomed(view.get(), layout, 1.3 ** -notches, focus));
    };

    const onKey = (event: KeyboardEvent): void => {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const [arrow, factor] = [ARROWS[event.key], FACTORS[event.key]];
      if (factor) zoom.zoomBy(factor);
      else if (event.key === '0') zoom.reset();
      else if (arrow && event.target === element && zoomedIn()) {
        view.set(panned(view.get(), layout, { x: -arrow.x * PAN_STEP, y: -arrow.y * PAN_STEP }));
      } else return;
      event.preventDefault();
    };

    // One finger on a whole photo scrolls the page. Any other touch is the photo's.
    const onTouchMove = (event: TouchEvent): void => {
      if (event.cancelable && (event.touches.length > 1 || zoomedIn())) event.preventDefault();
    };

    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('keydown', onKey, options);
    element.addEventListener('touchmove', onTouchMove, options);
    element.addEventListener('contextmenu', (event) => event.preventDefault(), options);
    // Focusing a pin that is out of view would scroll the frame away from its zoom.
    element.addEventListener('scroll', () => element.scrollTo(0, 0), options);
    return () => listening.abort();
  }, [frame, zoom, layout]);
}

/** Props that report the arrow keys as directions, five times as long with Shift. */
export function arrowKeyProps(onArrow: (direction: Point) => void): object {
  return {
    onKeyDown(event: ReactKeyboardEvent): void {
      const arrow = ARROWS[event.key];
      if (!arrow) return;
      event.preventDefault();
      const length = event.shiftKey ? 5 : 1;
      onArrow({ x: arrow.x * length, y: arrow.y * length });
    },
  };
}
