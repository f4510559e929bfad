import { i18n, PHOTO_SIDES, type Photo, type Tracing } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge, Button, Touchable, useTheme } from '@/components/ui';
import { space } from '@/constants';
import { TracingOverlay } from './Outlines';
import { Picture } from './Picture';
import { Placeholder } from './Placeholder';
import type { Pose } from './useLinedUp';
import { usePicture } from './usePicture';
import { useZoomedPast } from './useZoom';
import { useVeil } from './veil';
import { useFrame, ZoomLayer } from './ZoomFrame';
import { fitInside, type Layout, type Size } from './zoomMath';

const FULL_SIZE_FROM_SCALE = 1.3;

/** Android cannot draw a bitmap of over 100 MB, about 26 megapixels. */
const LARGEST_SIDE = 4096;

/** A larger photo is laid out that many pixels wide and shrunk to fit, since expo-image decodes to its view's size. */
function FullSize({ photo, shown }: { photo: Photo; shown: Size }): ReactNode {
  const { uri } = usePicture(photo, 'full');
  if (!uri) return null;
  if (Math.max(photo.width ?? 0, photo.height ?? 0) <= LARGEST_SIDE) return <Picture uri={uri} sharp />;
  const side = LARGEST_SIDE / PixelRatio.get();
  const transform = [{ scale: Math.max(shown.width, shown.height) / side }];
  return (
    <View testID="capped" style={[centredIn(shown, { width: side, height: side }), { transform }]}>
      <Picture uri={uri} />
    </View>
  );
}

export function centredIn(outer: Size, { width, height }: Size): ViewStyle & Size {
  return {
    position: 'absolute',
    width,
    height,
    left: (outer.width - width) / 2,
    top: (outer.height - height) / 2,
  };
}

/** Where a photo lies in its frame: fitted whole, or moved onto its base. */
function placeIn({ frame, fitted }: Layout, photo: Photo, pose: Pose | undefined): ViewStyle & Size {
  if (!pose) {
    return centredIn(
      frame,
      photo.width && photo.height ? fitInside(frame, photo.width / photo.height) : frame,
    );
  }
  const { from_aspect, scale, turn, x, y } = pose.alignment;
  const unit = Math.sqrt(fitted.width * fitted.height);
  return {
    ...centredIn(frame, { width: unit * Math.sqrt(from_aspect), height: unit / Math.sqrt(from_aspect) }),
    transform: [{ translateX: x * unit }, { translateY: y * unit }, { rotate: `${turn}deg` }, { scale }],
  };
}

export interface PhotoLayerProps {
  photo: Photo;
  /** What it shows, such as "Vertex, 6 Jan 2027". */
  label: string;
  /** From `useLinedUp`. */
  pose?: Pose;
  tracings?: readonly Tracing[];
}

/** A photo inside a `ZoomFrame`. Its preview shows at once, and its full size is laid on top once it is zoomed. */
export function PhotoLayer({ photo, label, pose, tracings }: PhotoLayerProps): ReactElement {
  const { zoom, layout } = useFrame();
  const { colors } = useTheme();
  const { uri, absence, retry } = usePicture(photo, 'preview');
  const deep = useZoomedPast(zoom, FULL_SIZE_FROM_SCALE);
  const [deepened, setDeepened] = useState<string>();
  if (deep && deepened !== photo.id) setDeepened(photo.id);
  const hasMore = Math.max(photo.width ?? 0, photo.height ?? 0) > PHOTO_SIDES.preview;

  if (uri) {
    const place = placeIn(layout, photo, pose);
    return (
      <>
        <ZoomLayer key={photo.id}>
          <View testID={pose ? 'lined-up' : 'as-taken'} style={place}>
            <Picture uri={uri} label={label} sharp />
            {hasMore && deepened === photo.id && <FullSize photo={photo} shown={place} />}
          </View>
        </ZoomLayer>
        {tracings && <TracingOverlay tracings={tracings} pose={pose} />}
      </>
    );
  }
  if (!absence) {
    return (
      <ActivityIndicator
        aria-label={i18n.t('Loading photo')}
        color={colors.secondary}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Placeholder {...absence}>
      {retry && <Button compact variant="secondary" label={i18n.t('Try again')} onPress={retry} />}
    </Placeholder>
  );
}

/** Its children, or a button in their place while any of the photos is hidden. */
export function Unveiled({ photos, children }: { photos: Photo[]; children: ReactNode }): ReactNode {
  const { veiled, reveal } = useVeil(...photos.map(({ id }) => id));
  if (!veiled) return children;
  return (
    <Touchable aria-label={i18n.t('Show hidden photo')} onPress={reveal} style={StyleSheet.absoluteFill}>
      <Placeholder icon="eye-off-outline" message={i18n.t('Tap to show')} />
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
