import type { CameraCapturedPicture } from 'expo-camera';
import type { Turn } from '../import/types';
import type { Facing } from './types';

export const NEEDS_EXIF: boolean = true;

/** By EXIF orientation. A picture taken upright has 6. */
const TURNS: Record<number, Turn> = { 1: 90, 3: 270, 8: 180 };

/** iOS tags each picture with the way that the phone leaned. This turn brings it back to how the screen showed it. */
export function usePortraitTurn(_facing: Facing): (picture: CameraCapturedPicture) => Turn {
  return ({ exif }) => TURNS[exif?.Orientation] ?? 0;
}
