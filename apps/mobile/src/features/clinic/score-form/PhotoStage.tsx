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

/** The photo being judged, with the baseline's a tap away: lined up with it, at the same zoom. */
export function PhotoStage({
  chart,
  name,
  photo,
  tracing,
  earlier: baseline,
  height,
  supports,
  onSupport,
  missing,
}: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const zoom = useZoom();
  const [swapped, setSwapped] = useState(false);
  const [traced, setTraced] = useState(true);
  const [room, setRoom] = useState(0);
  // Today's photo comes first, so that it is the baseline's that moves.
  const linedUp = useLinedUp(chart.alignments, [photo, baseline?.photo]);
  const earlier = swapped ? baseline : undefined;
  const [shown, other] = earlier ? [earlier.photo, photo] : [photo, baseline?.photo];
  const tracings = earlier ? tracingsOn(earlier.photo) : tracing ? [tracing] : [];
  const pose = earlier && linedUp.poseOf(earlier.photo);
  const label = earlier ? `${earlier.name}, ${formatDate(earlier.date)}` : name;
  // On a short stage a larger inset would cover the scalp.
  const inset = room < 240 ? 48 : 64;
  const otherName = earlier ? 'This visit' : (baseline?.name ?? '');
  return (
    <View
      style={height === undefined ? styles.fill : { height }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height || room)}
    >
      {shown ? (
        <ZoomablePhoto
          fill
          photo={shown}
          label={`${label} photo`}
          tag={label}
          tracings={traced ? tracings : []}
          {...{ zoom, pose }}
        />
      ) : (
        <View style={styles.missing}>
          <Icon name="camera-outline" size={28} color="accent" />
          {missing}
        </View>
      )}
      {photo && !earlier && (
        <Touchable
          role="checkbox"
          aria-checked={supports}
          aria-label={`${name} supports this score`}
          disabled={!onSupport}
          onPress={onSupport}
          style={styles.support}
        >
          <Badge
            tone="photo"
            icon={supports ? 'checkmark-circle' : 'ellipse-outline'}
            label={supports ? 'Supports this score' : 'Not attached'}
          />
        </Touchable>
      )}
      <View style={styles.switches}>
        {earlier && linedUp.found > 0 && (
          <Touchable
            aria-label={pose ? 'Lined up. Show as taken' : 'As taken. Show lined up'}
            onPress={() => linedUp.setAsTaken(!!pose)}
            style={styles.lined}
          >
            <Badge tone="photo" icon="scan-outline" label={pose ? 'Lined up' : 'As taken'} />
          </Touchable>
        )}
        {tracings.length > 0 && (
          <IconButton
            icon={traced ? 'eye-outline' : 'eye-off-outline'}
            label={traced ? 'Hide tracing' : 'Show tracing'}
            onPress={() => setTraced(!traced)}
          />
        )}
      </View>
      {baseline && (
        <Touchable
          aria-label={`Show ${otherName.toLowerCase()}`}
          onPress={() => setSwapped(!swapped)}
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
  support: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '62%',
    minHeight: size.target,
    padding: space.sm,
  },
  switches: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    alignItems: 'flex-end',
    gap: space.xs,
  },
  lined: { minHeight: size.target, justifyContent: 'center' },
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
