import { ANGLES, type VisitPhoto } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DocumentationNote, Stack, Text, useFontScale } from '@/components/ui';
import { space } from '@/constants';
import { Photo, PhotoDialog } from '@/components/photo';

interface ViewGridProps {
  /** A close-up has its site's label. */
  photos: readonly (VisitPhoto & { site_label?: string | null })[];
  /** Says in the opened photo where it is from. */
  subtitle: string;
}

/** Named thumbnails, each of which opens to zoom. */
export function ViewGrid({ photos, subtitle }: ViewGridProps): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const room = useWindowDimensions().width / useFontScale();
  const onPhone = photos.length === 4 && room > 360 ? 4 : 3;
  const columns = room > 700 ? 6 : room > 300 ? onPhone : 2;
  // Close-ups are mostly wide and whole-scalp photos tall, so the tiles take the shape of the first.
  const aspectRatio = (photos[0]?.width ?? 0) > (photos[0]?.height ?? 0) ? 4 / 3 : 3 / 4;
  const named = photos.map((photo) => ({
    photo,
    name: photo.site_label ?? ANGLES[photo.angle_code].everyday,
  }));
  const open = named.find(({ photo }) => photo.id === openId);
  return (
    <View style={styles.grid}>
      {named.map(({ photo, name }) => (
        <Stack key={photo.id} gap="xs" style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Photo photo={photo} label={name} onPress={() => setOpenId(photo.id)} style={{ aspectRatio }} />
          <Text aria-hidden variant="tag" color="secondary" align="center">
            {name}
          </Text>
        </Stack>
      ))}
      {open && (
        <PhotoDialog
          photo={open.photo}
          title={open.name}
          subtitle={subtitle}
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
