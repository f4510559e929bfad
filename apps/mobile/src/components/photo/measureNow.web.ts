import type { Size } from './zoomMath';

export function measureNow(element: HTMLElement, report: (size: Size) => void): void {
  report({ width: element.offsetWidth, height: element.offsetHeight });
}
