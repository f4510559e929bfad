import type { CameraCapturedPicture } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { useEffect, useRef } from 'react';
import type { Turn } from '../import/types';
import type { Facing } from './types';

export const NEEDS_EXIF: boolean = false;

/**
 * Android turns each picture to the way that the phone last leaned by more than about 27°, and does not say which way
 * that was. This follows the same rule, and gives the turn that brings a picture back to how the screen showed it.
 */
export function usePortraitTurn(facing: Facing): (picture: CameraCapturedPicture) => Turn {
  const leaned = useRef({ x: 0, y: 1 });
  useEffect(() => {
    const listener = Accelerometer.addListener(({ x, y, z }) => {
      if (4 * (x * x + y * y) >= z * z) leaned.current = { x, y };
    });
    return () => listener.remove();
  }, []);
  return ({ width, height }) => {
    const { x, y } = leaned.current;
    if (height >= width) return y < 0 ? 180 : 0;
    return x > 0 === (facing === 'back') ? 90 : 270;
  };
}
