import type { View } from 'react-native';
import type { Size } from './zoomMath';

/** In a layout effect this answers at once, a frame before `onLayout` does. */
export function measureNow(element: View, report: (size: Size) => void): void {
  element.measure((_x, _y, width, height) => report({ width, height }));
}
