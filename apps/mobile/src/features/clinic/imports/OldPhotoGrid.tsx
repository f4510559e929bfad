import { formatDate, slotName } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useJpegUri } from '@/components/camera/useJpegUri';
import { Picture } from '@/components/photo';
import { Icon, Inline, Section, Text, themedStyles, Touchable } from '@/components/ui';
import { radius, space } from '@/constants';
import type { OldPhoto } from './oldPhotos';

const SIDE = 100;

function Tile({
  photo,
  selected,
  onPress,
}: {
  photo: OldPhoto;
  selected: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const uri = useJpegUri(photo.thumb);
  const { place, problem } = photo;
  const words = problem
    ? 'Not saved'
    : !place
      ? 'Not assigned'
      : place.slot
        ? slotName(place.slot)
        : place.site.label;
  return (
    <Touchable
      role="button"
      aria-label={`${photo.name}: ${words}`}
      aria-current={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, selected && styles.selected]}>
        {uri ? <Picture uri={uri} /> : <Icon name="image-outline" size={28} color="secondary" />}
      </View>
      <Text variant="caption" align="center" color={problem ? 'error' : place ? 'text' : 'secondary'}>
        {words}
      </Text>
    </Touchable>
  );
}

interface OldPhotoGridProps {
  photos: OldPhoto[];
  selectedId: string;
  onSelect(id: string): void;
}

/** The waiting photos, under the day of the visit that each will join. */
export function OldPhotoGrid({ photos, selectedId, onSelect }: OldPhotoGridProps): ReactElement[] {
  return [...new Set(photos.map(({ date }) => date))].map((day) => (
    <Section key={day ?? ''} title={day ? formatDate(day) : 'No date yet'}>
      <Inline wrap align="flex-start">
        {photos
          .filter(({ date }) => date === day)
          .map((photo) => (
            <Tile
              key={photo.id}
              photo={photo}
              selected={photo.id === selectedId}
              onPress={() => onSelect(photo.id)}
            />
          ))}
      </Inline>
    </Section>
  ));
}

const useStyles = themedStyles((colors) => ({
  tile: { width: SIDE, gap: space.xs },
  frame: {
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: colors.photoGround,
  },
  selected: { boxShadow: `0 0 0 3px ${colors.accent}` },
}));
