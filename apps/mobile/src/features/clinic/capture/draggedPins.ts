import type { Pin, Point } from '@dermomap/core';
import { create } from 'zustand';

const useDragged = create<Record<string, Point>>(() => ({}));

interface DraggedPins {
  /** The pin where it was dragged to on this photo, if it was. */
  placed<Shown extends Pin>(photoId: string | undefined, pin: Shown): Shown;
  drag(photoId: string | undefined, pin: Pin, to: Point): void;
}

/** Hollow pins are suggestions, so a drag stores nothing. The map and "Save and next" share where they were put. */
export function useDraggedPins(): DraggedPins {
  const dragged = useDragged();
  return {
    placed: (photoId, pin) => ({ ...pin, ...dragged[`${photoId} ${pin.id}`] }),
    drag: (photoId, pin, { x, y }) => useDragged.setState({ [`${photoId} ${pin.id}`]: { x, y } }),
  };
}
