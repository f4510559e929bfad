import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PictureProps {
  uri: string;
  /** Without one, screen readers skip it. */
  label?: string;
  fit?: 'contain' | 'cover';
  /** Keeps every pixel, for a picture that will be zoomed. It must be small enough for Android to draw. */
  sharp?: boolean;
}

/** The one use of expo-image, which by default would leave plain copies of patients' photos on disk. */
export function Picture({ uri, label = '', fit = 'contain', sharp }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit={fit}
      allowDownscaling={!sharp}
      accessible={label !== ''}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      draggable={false}
      loading="eager"
      style={StyleSheet.absoluteFill}
    />
  );
}
