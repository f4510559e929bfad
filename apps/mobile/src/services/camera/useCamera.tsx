import { i18n } from '@dermomap/core';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, useWindowDimensions } from 'react-native';
import { reencodePhoto } from '../import';
import { consume } from '../import/plainFiles';
import { NEEDS_EXIF, usePortraitTurn } from './portrait';
import type { Camera, CameraStatus, CameraSubject, Facing } from './types';

/** Asks for permission on first use, and runs the camera while `active`. */
export function useCamera(facing: Facing, active: boolean, _subject: CameraSubject): Camera {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [running, setRunning] = useState<CameraStatus>('starting');
  const { width, height } = useWindowDimensions();
  const view = useRef<CameraView>(null);
  if (!active && running !== 'starting') setRunning('starting');

  // Held flat above a head, a phone leans every way by chance, so neither the screen nor the photo follows gravity.
  const navigation = useContext(NavigationContext);
  const turnOf = usePortraitTurn(facing);
  useEffect(() => {
    navigation?.setOptions({ orientation: 'portrait_up' });
    return () => navigation?.setOptions({ orientation: 'default' });
  }, [navigation]);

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
      const picture = await view.current?.takePictureAsync({ quality: 0.95, exif: NEEDS_EXIF });
      if (!picture) throw new Error(i18n.t('The camera is not ready yet. Try again.'));
      // A tablet may not let its screen be locked.
      const turn = width > height ? 0 : turnOf(picture);
      const bytes = await consume(picture.uri);
      return turn === 0 ? bytes : (await reencodePhoto({ name: 'The photo', bytes }, { turn })).bytes;
    },
    retry() {
      setRunning('starting');
      void requestPermission();
    },
  };
}
