import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { tiltOf, type Tilt } from './tilt';

/** iOS reports gravity, and Android the push against it. */
const UPWARDS = Platform.OS === 'ios' ? -1 : 1;

/** Reports the tilt until the returned function is called. A device with no sensor reports nothing. */
export function watchTilt(onTilt: (tilt: Tilt) => void): () => void {
  Accelerometer.setUpdateInterval(100);
  const listener = Accelerometer.addListener(({ x, y, z }) =>
    onTilt(tiltOf({ x: x * UPWARDS, y: y * UPWARDS, z: z * UPWARDS })),
  );
  return () => listener.remove();
}
