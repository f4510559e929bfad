import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, useWindowDimensions } from 'react-native';
import { consume } from '../import/plainFiles';
import type { Camera, CameraStatus, Facing } from './types';

/** Asks for permission on first use, and runs the camera while `active`. */
export function useCamera(facing: Facing, active: boolean): Camera {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [running, setRunning] = useState<CameraStatus>('starting');
  const { width, height } = useWindowDimensions();
  const view = useRef<CameraView>(null);
  if (!active && running !== 'starting') setRunning('starting');

  // The user may come back from Settings having allowed it.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => listener.remove();
  }, [refreshPermission]);

  const shown = active && permission?.granted && running !== 'unavailable';
  return {
    status: permission && !permission.granted ? 'denied' : running,
    aspect: width > height ? 4 / 3 : 3 / 4,
    mirrored: facing === 'front',
    preview: shown && (
      <CameraView
        ref={view}
        facing={facing}
        mirror={false}
        ratio="4:3"
        onCameraReady={() => setRunning('live')}
        onMountError={() => setRunning('unavailable')}
        style={StyleSheet.absoluteFill}
      />
    ),
    async take() {
      const picture = await view.current?.takePictureAsync({ quality: 0.95, exif: false });
      if (!picture) throw new Error('The camera is not ready yet. Try again.');
      return consume(picture.uri);
    },
    retry() {
      setRunning('starting');
      void requestPermission();
    },
  };
}
