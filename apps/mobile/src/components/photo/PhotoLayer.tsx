import { PHOTO_SIDES, type Photo } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge, Button, Touchable, useTheme } from '@/components/ui';
import { space } from '@/constants';
import { Picture } from './Picture';
import { Placeholder } from './Placeholder';
import { usePicture } from './usePicture';
import { useZoomedPast } from './useZoom';
import { useVeil } from './veil';
import { useFrame, ZoomLayer } from './ZoomFrame';

const FULL_SIZE_FROM_SCALE = 1.3;

function FullSize({ photo }: { photo: Photo }): ReactNode {
  const { uri } = usePicture(photo, 'full');
  return uri && <Picture uri={uri} sharp />;
}

/** A photo inside a `ZoomFrame`. Its preview shows at once, and its full size is laid on top once it is zoomed. */
export function PhotoLayer({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const { colors } = useTheme();
  const { uri, absence, retry } = usePicture(photo, 'preview');
  const deep = useZoomedPast(useFrame().zoom, FULL_SIZE_FROM_SCALE);
  const [deepened, setDeepened] = useState<string>();
  if (deep && deepened !== photo.id) setDeepened(photo.id);
  const hasMore = Math.max(photo.width ?? 0, photo.height ?? 0) > PHOTO_SIDES.preview;

  if (uri) {
    return (
      <ZoomLayer key={photo.id}>
        <Picture uri={uri} label={label} sharp />
        {hasMore && deepened === photo.id && <FullSize photo={photo} />}
      </ZoomLayer>
    );
  }
  if (!absence) {
    return (
      <ActivityIndicator
        aria-label="Loading photo"
        color={colors.secondary}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Placeholder {...absence}>
      {retry && <Button compact variant="secondary" label="Try again" onPress={retry} />}
    </Placeholder>
  );
}

/** Its children, or a button in their place while any of the photos is hidden. */
export function Unveiled({ photos, children }: { photos: Photo[]; children: ReactNode }): ReactNode {
  const { veiled, reveal } = useVeil(...photos.map(({ id }) => id));
  if (!veiled) return children;
  return (
    <Touchable aria-label="Show hidden photo" onPress={reveal} style={StyleSheet.absoluteFill}>
      <Placeholder icon="eye-off-outline" message="Tap to show" />
    </Touchable>
  );
}

/** A dark pill in a top corner of a frame. */
export function CornerTag({
  label,
  corner = 'left',
}: {
  label: string;
  corner?: 'left' | 'right';
}): ReactElement {
  return <Badge tone="photo" label={label} style={[styles.tag, styles[corner]]} />;
}

const styles = StyleSheet.create({
  tag: { position: 'absolute', top: space.sm, maxWidth: '47%', pointerEvents: 'none' },
  left: { left: space.sm },
  right: { right: space.sm, alignItems: 'flex-end' },
});
