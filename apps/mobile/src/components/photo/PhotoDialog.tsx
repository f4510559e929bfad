import type { Photo } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Inline, Stack, Text, useReducedMotion, useTheme } from '@/components/ui';
import { space } from '@/constants';
import { useZoom } from './useZoom';
import { ZoomablePhoto } from './ZoomablePhoto';
import { ZoomButtons } from './ZoomButtons';

export interface PhotoDialogProps {
  photo: Photo;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Beneath the photo. */
  children?: ReactNode;
}

/** One photo over the whole screen, to zoom into. Render it while it is needed. */
export function PhotoDialog({ photo, title, subtitle, onClose, children }: PhotoDialogProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const zoom = useZoom();
  const insets = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* Android draws a modal outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <Stack grow style={[styles.content, insets]}>
          <Inline>
            <Stack gap={0} grow>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </Stack>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <ZoomablePhoto fill photo={photo} label={title} zoom={zoom} />
          <Inline justify="center">
            <ZoomButtons zoom={zoom} />
          </Inline>
          {children}
        </Stack>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg } });
