import type { Point } from '@dermomap/core';
import { useCallback, useState, type ReactElement } from 'react';
import { size } from '@/constants';
import { PinMarker } from './PinMarker';
import type { Zoom } from './useZoom';

export interface Pointing {
  /** For the frame. */
  onTap: (point: Point) => void;
  /** For inside the frame. */
  crosshair: ReactElement | null;
  aiming: boolean;
  setAiming: (aiming: boolean) => void;
}

/**
 * Two ways to point at a place on a photo: a tap or, while `aiming`, a cross-hair that a finger does not hide. That is
 * moved by a tap, a drag or the arrow keys, and then pressed.
 */
export function usePointing(zoom: Zoom, action: string, onPoint: (point: Point) => void): Pointing {
  const [aim, setAim] = useState<Point>();
  const move = useCallback((_: string, point: Point) => setAim(point), []);
  return {
    aiming: aim !== undefined,
    setAiming: (aiming) => setAim(aiming ? zoom.middle() : undefined),
    onTap(point) {
      if (!aim) onPoint(point);
      else if (zoom.apart(aim, point) > size.target * Math.SQRT1_2) setAim(point);
    },
    crosshair: aim ? (
      <PinMarker
        {...aim}
        id="crosshair"
        look="placing"
        label={`${action}. The arrow keys move the cross-hair.`}
        onMove={move}
        onPress={() => onPoint(aim)}
      />
    ) : null,
  };
}
