import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCloseGuard } from '@/components/forms/useCloseGuard';
import { IconButton, Inline, Stack, useWide } from '@/components/ui';
import { space } from '@/constants';
import { FullScreen, type FullScreenProps } from './PhotoDialog';
import type { Undoable } from './useUndo';
import type { Zoom } from './useZoom';
import { ZoomButtons } from './ZoomButtons';

interface PhotoEditorProps extends FullScreenProps {
  /** Fills the room that is left. */
  photo: ReactNode;
  zoom?: Zoom;
  history: Pick<Undoable<unknown>, 'undo' | 'changed'>;
  /** Beside Undo. */
  tools?: ReactNode;
  /** Always in sight: the result so far, and the main button. */
  footer: ReactNode;
}

/** The whole screen, for marking a photo. Its controls stand beneath the photo or, in a wide window, beside it. */
export function PhotoEditor(props: PhotoEditorProps): ReactElement {
  const { photo, zoom, history, tools, footer, children, onClose, ...heading } = props;
  const wide = useWide();
  return (
    <FullScreen {...heading} onClose={useCloseGuard(history.changed, onClose)}>
      <Stack grow gap={wide ? 'xl' : 'xs'} style={wide && styles.row}>
        <Stack grow gap="xs" style={styles.photo}>
          {photo}
          <Inline gap={0} justify="space-between" wrap>
            <Inline gap="xs">
              <IconButton
                variant="plain"
                icon="arrow-undo-outline"
                label="Undo"
                disabled={!history.changed}
                onPress={history.undo}
              />
              {tools}
            </Inline>
            {zoom && <ZoomButtons zoom={zoom} />}
          </Inline>
        </Stack>
        {/* A steady height, so that the photo never moves under a finger as the controls change. */}
        <Stack gap="sm" style={wide ? styles.beside : styles.beneath}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.controls}
          >
            {children}
          </ScrollView>
          {footer}
        </Stack>
      </Stack>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  photo: { minHeight: 0 },
  beside: { width: 360 },
  beneath: { height: '36%' },
  controls: { gap: space.sm },
});
