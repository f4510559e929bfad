import {
  formatDate,
  tracingsOn,
  type Chart,
  type Evidence,
  type ScoredImage,
  type Tracing,
} from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, IconButton, Text, themedStyles, Touchable } from '@/components/ui';
import { overPhoto, radius, size, space } from '@/constants';
import { Photo, useLinedUp, useZoom, ZoomablePhoto } from '@/components/photo';

interface PhotoStageProps {
  chart: Chart;
  name: string;
  photo: ScoredImage | undefined;
  tracing: Tracing | undefined;
  /** The baseline's photo of the same place. */
  earlier: { photo: ScoredImage & Partial<Evidence>; name: string; date: string } | undefined;
  /** Without one, it takes the room that is left. */
  height?: number;
  supports: boolean;
  /** Left out while a tracing holds the photo to the score. */
  onSupport?: () => void;
  /** Shown in place of a missing photo. */
  missing?: ReactNode;
}

/** From this width on, the baseline's photo stands beside the visit's. */
const ROOM_FOR_TWO = 660;

/** The photo being judged, with the baseline's beside it or a tap away: lined up with it, at the same zoom. */
export function PhotoStage({
  chart,
  name,
  photo,
  tracing,
  earlier,
  height,
  supports,
  onSupport,
  missing,
}: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const zoom = useZoom();
  // A new tracing brings this visit's photo back into view.
  const [swappedAt, setSwappedAt] = useState<{ tracing: Tracing | undefined }>();
  const [traced, setTraced] = useState(true);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  // This visit's photo comes first, so that it is the baseline's that moves.
  const linedUp = useLinedUp(chart.alignments, [photo, earlier?.photo]);
  const both = !!earlier && room.width >= ROOM_FOR_TWO;
  const swapped = !both && !!earlier && !!swappedAt && swappedAt.tracing === tracing;
  const pose = linedUp.poseOf(earlier?.photo);
  const earlierName = earlier && `${earlier.name}, ${formatDate(earlier.date)}`;
  const other = swapped ? photo : earlier?.photo;
  const otherName = swapped ? 'This visit' : (earlier?.name ?? '');
  // On a short stage a larger inset would cover the scalp.
  const inset = room.height < 240 ? 52 : 64;

  return (
    <View
      style={[styles.panes, height === undefined ? styles.fill : { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      {earlier && (both || swapped) && (
        <View style={styles.fill}>
          <ZoomablePhoto
            fill
            photo={earlier.photo}
            label={`${earlierName} photo`}
            tag={earlierName}
            tracings={tracingsOn(earlier.photo, traced)}
            {...{ zoom, pose }}
          />
          {linedUp.found > 0 && (
            <Touchable
              aria-label={pose ? 'Lined up. Show as taken' : 'As taken. Show lined up'}
              onPress={() => linedUp.setAsTaken(!!pose)}
              style={styles.corner}
            >
              <Badge tone="photo" icon="scan-outline" label={pose ? 'Lined up' : 'As taken'} />
            </Touchable>
          )}
        </View>
      )}
      {!swapped && photo && (
        <View style={styles.fill}>
          <ZoomablePhoto
            fill
            {...{ photo, zoom }}
            label={`${name} photo`}
            tag={name}
            tracings={traced && tracing ? [tracing] : []}
          />
          <Touchable
            role="checkbox"
            aria-checked={supports}
            aria-label={`${name} supports this score`}
            disabled={!onSupport}
            onPress={onSupport}
            style={styles.corner}
          >
            <Badge
              tone="photo"
              icon={supports ? 'checkmark-circle' : 'ellipse-outline'}
              label={supports ? 'Supports this score' : 'Not attached'}
            />
          </Touchable>
        </View>
      )}
      {!swapped && !photo && (
        <View style={styles.missing}>
          <Icon name="camera-outline" size={28} color="accent" />
          {missing}
        </View>
      )}
      {((!swapped && tracing) || ((both || swapped) && earlier?.photo.traced)) && (
        <View style={styles.eye}>
          <IconButton
            icon={traced ? 'eye-outline' : 'eye-off-outline'}
            label={traced ? 'Hide tracings' : 'Show tracings'}
            onPress={() => setTraced(!traced)}
          />
        </View>
      )}
      {earlier && !both && (
        <Touchable
          aria-label={`Show ${otherName.toLowerCase()}`}
          onPress={() => setSwappedAt(swapped ? undefined : { tracing })}
          style={styles.inset}
        >
          {other ? (
            <Photo photo={other} side={inset} style={styles.insetPhoto} />
          ) : (
            <View style={{ width: inset, height: inset / 2 }} />
          )}
          <Text variant="tag" align="center" maxFontSizeMultiplier={1.2} style={styles.insetName}>
            {otherName}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '62%',
    minHeight: size.target,
    padding: space.sm,
  },
  eye: { position: 'absolute', right: space.sm, bottom: space.sm },
  inset: {
    alignItems: 'center',
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    padding: 2,
    borderRadius: radius.photo,
    backgroundColor: overPhoto.pill,
  },
  insetPhoto: { borderRadius: radius.photo - 2 },
  insetName: { color: overPhoto.ink, paddingVertical: 2 },
}));
