import { formatDate, type Photo as PhotoRecord } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Text, themedStyles, Touchable } from '@/components/ui';
import { overPhoto, radius, size, space } from '@/constants';
import { Photo, useZoom, ZoomablePhoto } from '@/components/photo';

interface PhotoStageProps {
  name: string;
  photo: PhotoRecord | undefined;
  baseline: { photo: PhotoRecord; date: string } | undefined;
  /** Without one, it takes the room that is left. */
  height?: number;
  supports: boolean;
  /** Left out when the photos cannot be changed. */
  onSupport?: () => void;
  /** Shown in place of a missing photo. */
  missing?: ReactNode;
}

/** The photo being judged, with the baseline's a tap away at the same zoom. */
export function PhotoStage({
  name,
  photo,
  baseline,
  height,
  supports,
  onSupport,
  missing,
}: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const zoom = useZoom();
  const [swapped, setSwapped] = useState(false);
  const earlier = swapped ? baseline : undefined;
  const [shown, other] = earlier ? [earlier.photo, photo] : [photo, baseline?.photo];
  const label = earlier ? `Baseline, ${formatDate(earlier.date)}` : name;
  // On a short stage a larger inset would cover the scalp.
  const inset = height !== undefined && height < 240 ? 48 : 64;
  const otherName = earlier ? 'This visit' : 'Baseline';
  return (
    <View style={height === undefined ? styles.fill : { height }}>
      {shown ? (
        <ZoomablePhoto fill photo={shown} label={`${label} photo`} tag={label} zoom={zoom} />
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
