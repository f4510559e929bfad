import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { Picture, ZoomFrame, ZoomLayer, type FrameProps } from '@/components/photo';
import type { PreparedPhoto } from '@/services/import';
import { useJpegUri } from './useJpegUri';

export interface LocalPhotoProps extends FrameProps {
  photo: Pick<PreparedPhoto, 'name' | 'preview' | 'width' | 'height'>;
  label: string;
  flipped?: boolean;
}

/** A zoomable photo that has no record yet. */
export function LocalPhoto({ photo, flipped, ...frame }: LocalPhotoProps): ReactElement {
  const uri = useJpegUri(photo.preview);
  return (
    <ZoomFrame {...frame} pixels={photo}>
      {uri && (
        <ZoomLayer>
          <View style={[StyleSheet.absoluteFill, flipped && styles.flipped]}>
            <Picture uri={uri} label={frame.label} sharp />
          </View>
        </ZoomLayer>
      )}
      {!photo.preview && (
        <View style={styles.centre}>
          <EmptyState
            icon="cloud-upload-outline"
            title="Preview after upload"
            message={`This device cannot show ${photo.name}, but the server can.`}
          />
        </View>
      )}
    </ZoomFrame>
  );
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
  centre: { flex: 1, justifyContent: 'center', paddingHorizontal: 20 },
});
