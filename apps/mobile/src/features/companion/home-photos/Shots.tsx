import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Inline, themedStyles, Touchable, type TouchableProps } from '@/components/ui';
import { radius, space } from '@/constants';
import { useJpegUri } from '@/components/camera/useJpegUri';
import { Picture } from '@/components/photo';
import type { CheckedPhoto, Slot } from './draft';

export function Shot({
  photo,
  style,
  children,
  ...press
}: TouchableProps & { photo: CheckedPhoto }): ReactElement {
  const styles = useStyles();
  const uri = useJpegUri(photo.thumb);
  return (
    <Touchable {...press} style={[styles.shot, style]}>
      {uri && <Picture uri={uri} />}
      {children}
    </Touchable>
  );
}

/** The shots of one view, of which one is sent. */
export function ShotChoice({
  slot,
  onChoose,
}: {
  slot: Slot;
  onChoose: (index: number) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label={i18n.t('Shot to send')} gap="sm">
      {slot.shots.map((shot, index) => (
        <Shot
          key={index}
          photo={shot}
          role="radio"
          aria-label={i18n.t('Shot {place}', { place: index + 1 })}
          aria-checked={index === slot.chosen}
          onPress={() => onChoose(index)}
          style={[styles.option, index === slot.chosen && styles.chosen]}
        >
          {index === slot.chosen && (
            <View style={styles.tick}>
              <Icon name="checkmark" size={16} color="onAccent" />
            </View>
          )}
        </Shot>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  shot: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.photoGround,
  },
  option: { flex: 1, maxWidth: 160, borderWidth: 3, borderColor: colors.card },
  chosen: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
