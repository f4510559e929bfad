import type { Point } from '@dermomap/core';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Zoom } from './useZoom';
import type { Layout } from './zoomMath';

// Phones have no wheel or arrow keys. The zoom buttons and accessibility actions stand in for them.

export function useDesktopZoom(_frame: RefObject<View | null>, _zoom: Zoom, _layout: Layout | null): void {}

export function arrowKeyProps(_onArrow: (direction: Point) => void): object {
  return {};
}
