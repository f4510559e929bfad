import { i18n } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { Picture, ZoomFrame, ZoomLayer, type FrameProps } from '@/components/photo';
import { centredIn } from '@/components/photo/PhotoLayer';
import { useFrame } from '@/components/photo/ZoomFrame';
import type { PreparedPhoto } from '@/services/import';
import type { Turn } from '@/services/import/types';
import { useJpegUri } from './useJpegUri';

export interface LocalPhotoProps extends FrameProps {
  photo: Pick<PreparedPhoto, 'name' | 'preview' | 'width' | 'height'>;
  label: string;
  /** Clockwise, before the flip. */
  turn?: Turn;
  flipped?: boolean;
  children?: ReactNode;
}

function Turned({
  turn,
  flipped,
  children,
}: {
  turn: Turn;
  flipped?: boolean;
  children: ReactNode;
}): ReactElement {
  const { frame } = useFrame().layout;
  const box = turn % 180 === 0 ? frame : { width: frame.height, height: frame.width };
  const transform = [{ scaleX: flipped ? -1 : 1 }, { rotate: `${turn}deg` }];
  return <View style={[centredIn(frame, box), { transform }]}>{children}</View>;
}

/** A zoomable photo that has no record yet. */
export function LocalPhoto({ photo, turn = 0, flipped, children, ...frame }: LocalPhotoProps): ReactElement {
  const uri = useJpegUri(photo.preview);
  return (
    <ZoomFrame {...frame} pixels={turn % 180 === 0 ? photo : { width: photo.height, height: photo.width }}>
      {uri && (
        <ZoomLayer>
          <Turned turn={turn} flipped={flipped}>
            <Picture uri={uri} label={frame.label} sharp />
          </Turned>
        </ZoomLayer>
      )}
      {children}
      {!photo.preview && (
        <View style={styles.centre}>
          <EmptyState
            icon="cloud-upload-outline"
            title={i18n.t('Preview after upload')}
            message={i18n.t('This device cannot show {name}, but the server can.', { name: photo.name })}
          />
        </View>
      )}
    </ZoomFrame>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', paddingHorizontal: 20 },
});
