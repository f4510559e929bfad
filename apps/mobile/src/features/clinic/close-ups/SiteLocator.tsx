import type { GlobalPhoto, Point } from '@dermomap/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photo';
import { overPhoto } from '@/constants';

const HEIGHT = 88;
const DOT = 14;

/** Where on the head a site is, for whoever has come here without the map. */
export function SiteLocator({
  photo,
  at,
  label,
}: {
  photo: GlobalPhoto;
  at: Point;
  label: string;
}): ReactElement {
  const width = (HEIGHT * (photo.width ?? 1)) / (photo.height ?? 1);
  return (
    <Photo photo={photo} label={label} style={{ width, height: HEIGHT, alignSelf: 'center' }}>
      <View style={[styles.dot, { left: at.x * width - DOT / 2, top: at.y * HEIGHT - DOT / 2 }]} />
    </Photo>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 2,
    borderColor: overPhoto.ink,
    backgroundColor: overPhoto.pill,
  },
});
