import { i18n, type Photo as PhotoRecord, type Tracing } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable, useTheme } from '@/components/ui';
import { radius } from '@/constants';
import { StillTracings } from './Outlines';
import { Picture } from './Picture';
import { Placeholder } from './Placeholder';
import { UploadMark } from './UploadMark';
import { usePicture } from './usePicture';
import { useVeil } from './veil';

export interface PhotoProps {
  photo: PhotoRecord;
  /** What it shows, such as "Vertex, 6 Jan 2027". Leave it out inside a labelled button. */
  label?: string;
  /** `preview` is for anything wider than about 160 points. */
  size?: 'thumb' | 'preview';
  /** `cover` crops, so it is only for a photo that nobody judges. */
  fit?: 'contain' | 'cover';
  /** The side of a square. Without it, or a height in `style`, it is a square as wide as its parent. */
  side?: number;
  round?: boolean;
  tracings?: readonly Tracing[];
  /** In a list of patients, which the audit log tells apart from a view. */
  listed?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Drawn on top. */
  children?: ReactNode;
}

const ROOM_FOR_WORDS = 88;

function Thumbnail({
  photo,
  label,
  size = 'thumb',
  fit,
  tracings,
  listed,
  iconOnly,
}: PhotoProps & { iconOnly: boolean }): ReactNode {
  const { uri, absence } = usePicture(photo, size, listed);
  if (!uri) return absence && <Placeholder {...absence} iconOnly={iconOnly} />;
  return (
    <>
      <Picture uri={uri} label={label} fit={fit} />
      {!!tracings?.length && <StillTracings photo={photo} tracings={tracings} fit={fit} />}
    </>
  );
}

/** A photo that does not zoom. It marks a pending or failed upload, and says why when there is nothing to show. */
export function Photo(props: PhotoProps): ReactElement {
  const { photo, label, side, round, onPress, style, testID, children } = props;
  const { colors } = useTheme();
  const { veiled, reveal } = useVeil(photo.id);
  const [measured, setMeasured] = useState(0);
  const iconOnly = (side ?? measured) < ROOM_FOR_WORDS;
  const given = StyleSheet.flatten(style) ?? {};
  const shaped = given.height !== undefined || given.position === 'absolute';
  const box = {
    testID,
    style: [
      styles.box,
      { backgroundColor: colors.photoGround, borderRadius: round ? radius.round : radius.photo },
      side ? { width: side, height: side } : !shaped && styles.square,
      style,
    ],
  };
  const content = (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={side ? undefined : ({ nativeEvent }) => setMeasured(nativeEvent.layout.width || measured)}
      >
        {veiled ? (
          <Placeholder icon="eye-off-outline" message={i18n.t('Tap to show')} iconOnly={iconOnly} />
        ) : (
          <Thumbnail {...props} label={onPress ? undefined : label} iconOnly={iconOnly} />
        )}
      </View>
      <UploadMark photo={photo} />
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        {...box}
        aria-label={veiled ? i18n.t('Show hidden photo: {label}', { label: label ?? '' }) : label}
        onPress={veiled ? reveal : onPress}
      >
        {content}
      </Touchable>
    );
  }
  if (!veiled) return <View {...box}>{content}</View>;
  // It may be inside a button, so it takes a tap without being a control of its own.
  return (
    <Pressable {...box} accessible={false} tabIndex={-1} onPress={reveal}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({ box: { overflow: 'hidden' }, square: { aspectRatio: 1 } });
