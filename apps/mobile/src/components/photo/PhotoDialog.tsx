import { i18n, type Photo, type Tracing } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Inline, Overlay, Stack, Text, useTheme } from '@/components/ui';
import { space } from '@/constants';
import { useZoom } from './useZoom';
import { ZoomablePhoto } from './ZoomablePhoto';
import { ZoomButtons } from './ZoomButtons';

export interface FullScreenProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Covers the screen, with a title and a way out. Render it while it is needed. */
export function FullScreen({ title, subtitle, onClose, children }: FullScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
        <Stack grow style={[styles.content, insets]}>
          <Inline>
            <Stack gap={0} grow>
              <Text variant="heading" level={2} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton icon="close" label={i18n.t('Close')} onPress={onClose} />
          </Inline>
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export interface PhotoDialogProps extends FullScreenProps {
  photo: Photo;
  tracings?: readonly Tracing[];
}

/** One photo over the whole screen, to zoom into, with its children beneath. */
export function PhotoDialog({ photo, tracings, children, ...heading }: PhotoDialogProps): ReactElement {
  const zoom = useZoom();
  return (
    <FullScreen {...heading}>
      <ZoomablePhoto fill {...{ photo, tracings, zoom }} label={heading.title} />
      <Inline justify="center">
        <ZoomButtons zoom={zoom} />
      </Inline>
      {children}
    </FullScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg } });
