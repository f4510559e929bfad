import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Inline, Screen, Stack, useWide, type ScreenProps } from '@/components/ui';
import { space } from '@/constants';

interface FormFrameProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'back' | 'action' | 'footer' | 'children'
> {
  /** Stays in view while the form scrolls: above it on a phone, and beside it in a wide window. */
  photo: ReactNode;
}

export function FormFrame({ photo, footer, children, ...screen }: FormFrameProps): ReactElement {
  const beside = useWide() && !!photo;
  const form = (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      {children}
    </ScrollView>
  );
  if (!beside) {
    return (
      <Screen {...screen} scroll={false} padded={false} footer={footer}>
        <Stack grow gap={0}>
          {photo && (
            <Stack gap="sm" style={styles.above}>
              {photo}
            </Stack>
          )}
          {form}
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen {...screen} width="full" scroll={false} padded={false}>
      <Inline grow align="stretch" gap={0}>
        <Stack grow gap="sm" style={styles.beside}>
          {photo}
        </Stack>
        <Stack gap={0} style={styles.column}>
          {form}
          <Card style={styles.result}>{footer}</Card>
        </Stack>
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xl },
  above: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  beside: { paddingLeft: space.edge, paddingTop: space.sm, paddingBottom: space.lg },
  column: { width: 460 },
  result: { marginHorizontal: space.edge, marginBottom: space.lg },
});
