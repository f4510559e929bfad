import type { Photo } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Touchable } from '@/components/ui';
import { size, space } from '@/constants';
import { Picture, usePicture, useVeil } from '@/components/photo';

/** An earlier photo to line the camera up with. */
export interface OutlinePhoto {
  photo: Photo;
  /** Such as "Outline · 6 Jan 2027". */
  label: string;
}

function Translucent({ photo, mirrored }: { photo: Photo; mirrored: boolean }): ReactNode {
  const { uri, absence } = usePicture(photo, 'preview');
  if (!uri) return absence && <Badge tone="photo" label={absence.message} style={styles.absence} />;
  return (
    <View testID="outline" style={[StyleSheet.absoluteFill, styles.translucent, mirrored && styles.mirrored]}>
      <Picture uri={uri} />
    </View>
  );
}

/** Lies over the preview, mirrored when that is. Its pill turns it off and on, and lies over its children. */
export function Outline(props: OutlinePhoto & { mirrored: boolean; children: ReactNode }): ReactElement {
  const { photo, label, mirrored, children } = props;
  const { veiled } = useVeil(photo.id);
  const [chosen, setChosen] = useState<boolean>();
  const shown = chosen ?? !veiled;
  return (
    <>
      {shown && <Translucent photo={photo} mirrored={mirrored} />}
      {children}
      <Touchable
        role="switch"
        aria-checked={shown}
        aria-label={label}
        onPress={() => setChosen(!shown)}
        style={styles.pill}
      >
        <Badge tone="photo" icon={shown ? 'eye-outline' : 'eye-off-outline'} label={label} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  translucent: { opacity: 0.38, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  pill: {
    position: 'absolute',
    top: space.xs,
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: size.target,
    justifyContent: 'center',
  },
  absence: { position: 'absolute', top: size.target, alignSelf: 'center' },
});
