import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Card,
  DocumentationNote,
  Screen,
  Stack,
  useCramped,
  useWide,
  type ScreenProps,
} from '@/components/ui';
import { space } from '@/constants';

interface FormFrameProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'back' | 'action' | 'footer' | 'children'
> {
  /** Stays in view while the form scrolls: above it on a phone, and beside it in a wide window. */
  photo: ReactNode;
  /** Told the height in which the form shows without scrolling. */
  onRoom: (height: number) => void;
}

export function FormFrame({ photo, onRoom, footer, children, ...screen }: FormFrameProps): ReactElement {
  const beside = useWide() && !!photo;
  // In large text the note would leave the form little room, so it scrolls with it.
  const cramped = useCramped();
  const pinned = (
    <>
      {footer}
      {!cramped && <DocumentationNote />}
    </>
  );
  const form = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
      // A browser measures a screen beneath the top one as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onRoom(layout.height)}
    >
      {children}
      {cramped && <DocumentationNote />}
    </ScrollView>
  );
  // One tree for both layouts, so that turning a tablet does not close a tracing half drawn.
  return (
    <Screen
      {...screen}
      width={beside ? 'full' : 'reading'}
      scroll={false}
      padded={false}
      footer={!beside && pinned}
    >
      <Stack grow gap={0} style={beside && styles.row}>
        {photo && (
          <Stack grow={beside} gap="sm" style={beside ? styles.beside : styles.above}>
            {photo}
          </Stack>
        )}
        <Stack grow={!beside} gap={0} style={beside && styles.column}>
          {form}
          {beside && <Card style={styles.result}>{pinned}</Card>}
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xl },
  row: { flexDirection: 'row' },
  above: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  beside: { paddingLeft: space.edge, paddingTop: space.sm, paddingBottom: space.lg },
  column: { width: 460 },
  result: { marginTop: space.sm, marginHorizontal: space.edge, marginBottom: space.lg },
});
