import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useCloseGuard } from '@/components/forms/useCloseGuard';
import { IconButton, Inline, Stack, useFontScale } from '@/components/ui';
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
  /** Its controls need little room, which leaves more to the photo. */
  brief?: boolean;
}

/** The whole screen, for marking a photo. Its controls stand beneath the photo or, in a landscape window, beside it. */
export function PhotoEditor(props: PhotoEditorProps): ReactElement {
  const { photo, zoom, history, tools, footer, brief, children, onClose, ...heading } = props;
  const { width, height } = useWindowDimensions();
  const beside = width > height;
  const beneath = { height: brief ? '22%' : '36%', maxHeight: (brief ? 170 : 300) * useFontScale() } as const;
  return (
    <FullScreen {...heading} onClose={useCloseGuard(history.changed, onClose)}>
      <Stack grow gap={beside ? 'xl' : 'xs'} style={beside && styles.row}>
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
        <Stack gap="sm" style={beside ? styles.beside : beneath}>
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
  beside: { width: '42%', maxWidth: 360 },
  controls: { gap: space.sm },
});
