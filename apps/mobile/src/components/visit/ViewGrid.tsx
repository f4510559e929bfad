import {
  dayOfPhoto,
  formatDate,
  viewName,
  type Photo as PhotoRecord,
  type PhotoSet,
  type Slot,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DocumentationNote, Stack, Text, useFontScale } from '@/components/ui';
import { space } from '@/constants';
import { Photo, PhotoDialog } from '@/components/photo';
import { longDate, looseLine, sourceName } from './words';

interface ViewGridProps {
  /** A close-up has its site's label. */
  photos: readonly (PhotoRecord & Slot & { site_label?: string | null })[];
  /** The visit or home set that they belong to. */
  set: Pick<PhotoSet, 'date' | 'source'>;
  /** The patient's name, where screens show it. */
  whose?: string;
}

/** Named thumbnails, each of which opens to zoom. */
export function ViewGrid({ photos, set, whose }: ViewGridProps): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const room = useWindowDimensions().width / useFontScale();
  const onPhone = photos.length === 4 && room > 360 ? 4 : 3;
  const columns = room > 700 ? 6 : room > 300 ? onPhone : 2;
  // Close-ups are mostly wide and whole-scalp photos tall, so the tiles take the shape of the first.
  const aspectRatio = (photos[0]?.width ?? 0) > (photos[0]?.height ?? 0) ? 4 / 3 : 3 / 4;
  const named = photos.map((photo) => ({
    photo,
    name: photo.site_label ?? viewName(photo),
    day: dayOfPhoto(set, photo),
  }));
  const open = named.find(({ photo }) => photo.id === openId);
  return (
    <View style={styles.grid}>
      {named.map(({ photo, name, day }) => (
        <Stack key={photo.id} gap="xs" style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Photo photo={photo} label={name} onPress={() => setOpenId(photo.id)} style={{ aspectRatio }} />
          <Text aria-hidden variant="tag" color="secondary" align="center">
            {name}
          </Text>
          {day !== set.date && (
            <Text variant="tag" align="center">
              {formatDate(day)}
            </Text>
          )}
        </Stack>
      ))}
      {open && (
        <PhotoDialog
          photo={open.photo}
          title={open.name}
          subtitle={looseLine([whose, sourceName(set.source), longDate(open.day)])}
          onClose={() => setOpenId(undefined)}
        >
          <DocumentationNote />
        </PhotoDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
