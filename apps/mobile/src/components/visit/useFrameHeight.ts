import type { Photo } from '@dermomap/core';
import { useWindowDimensions } from 'react-native';
import { size, space } from '@/constants';

const MOST_OF_WINDOW = 0.58;

/** The height at which a photo fills the screen's width, short of pushing its controls out of view. */
export function useFrameHeight(photo: Pick<Photo, 'width' | 'height'> | undefined): number {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.readingWidth) - 2 * space.edge;
  const tallness = photo?.width && photo.height ? photo.height / photo.width : 1;
  return Math.min(width * Math.max(tallness, 0.5), window.height * MOST_OF_WINDOW);
}
