import { i18n, type Photo, type Tracing } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text, useTheme } from '@/components/ui';
import { radius, space } from '@/constants';
import { Placeholder } from './Placeholder';
import type { LinedUp } from './useLinedUp';
import { useZoom, type Zoom } from './useZoom';
import { ZoomablePhoto } from './ZoomablePhoto';
import { clamp } from './zoomMath';

export interface Pane {
  key: string;
  photo: Photo | undefined;
  /** Beneath the photo, such as its date. */
  label: string;
  /** Said in place of a missing photo. */
  missing?: string;
  /** Beneath the label, such as scores. */
  footer?: ReactNode;
  tracings?: readonly Tracing[];
  /** Inside the photo's frame, such as a count's marks. */
  marks?: ReactNode;
}

export interface SideBySideProps {
  panes: readonly Pane[];
  zoom?: Zoom;
  linedUp?: LinedUp;
  /** The most that a photo's frame may take. */
  maxHeight?: number;
  /** With less room than this, the photos stand one above the other. */
  stackBelow?: number;
}

const GAP = space.sm;
const NARROWEST_THIRD = 260;

/** Photos in equal frames that zoom and pan together: two to a row, or more where there is room. */
export function SideBySide({
  panes,
  zoom,
  linedUp,
  maxHeight = Infinity,
  stackBelow = 0,
}: SideBySideProps): ReactElement {
  const { colors } = useTheme();
  const ownZoom = useZoom();
  const [room, setRoom] = useState(0);
  const columns =
    room < stackBelow ? 1 : Math.min(panes.length, Math.max(2, Math.floor(room / NARROWEST_THIRD)));
  const width = Math.floor((room - GAP * (columns - 1)) / columns);
  const shapes = panes.flatMap(({ photo }) =>
    photo?.width && photo.height ? photo.width / photo.height : [],
  );
  const height = Math.min(maxHeight, Math.round(width / clamp(Math.min(...shapes), 3 / 4, 4 / 3)));

  return (
    <View style={styles.panes} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}>
      {room > 0 &&
        panes.map(({ key, photo, label, missing = i18n.t('No photo'), footer, tracings, marks }) => (
          <Stack key={key} gap="xs" testID="pane" style={{ width }}>
            {photo ? (
              <ZoomablePhoto
                {...{ photo, label, tracings }}
                pose={linedUp?.poseOf(photo)}
                zoom={zoom ?? ownZoom}
                style={{ height }}
              >
                {marks}
              </ZoomablePhoto>
            ) : (
              <View style={[styles.empty, { height, borderColor: colors.outline }]}>
                <Placeholder icon="image-outline" message={missing} />
              </View>
            )}
            <Text variant="label" align="center" style={styles.label}>
              {label}
            </Text>
            {footer}
          </Stack>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: space.lg },
  empty: { borderRadius: radius.photo, borderWidth: 1, borderStyle: 'dashed' },
  label: { marginTop: space.xs },
});
