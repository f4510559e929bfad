import type { ReactElement } from 'react';
import { Image } from 'react-native';

/** The app's icon, drawn by scripts/draw-icons.mjs. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Image aria-hidden source={require('../../../assets/mark.png')} style={{ width: size, height: size }} />
  );
}
