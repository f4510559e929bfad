import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SchemeScope, Screen, type ScreenProps } from '@/components/ui';

/** A `Screen` for the camera and its review: dark in either theme, full width and not scrolling. */
export function DarkRoom(screen: ScreenProps): ReactElement {
  const focused = useIsFocused();
  return (
    <SchemeScope value="dark">
      {focused && <StatusBar style="light" />}
      <Screen width="full" scroll={false} padded={false} {...screen} />
    </SchemeScope>
  );
}
