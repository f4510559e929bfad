import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline, Screen, Stack, useWide, type ScreenProps } from '@/components/ui';
import { space } from '@/constants';

/** A screen with a photo above its details or, in a wide window, beside them and as large as it can be. */
export function PhotoAndPanel({
  photo,
  children,
  footer,
  ...screen
}: ScreenProps & { photo: ReactNode }): ReactElement {
  if (!useWide()) {
    return (
      <Screen {...screen} footer={footer}>
        <Stack gap="xs">{photo}</Stack>
        {children}
      </Screen>
    );
  }
  return (
    <Screen {...screen} width="full" scroll={false}>
      <Inline grow align="stretch" gap="sm" style={styles.columns}>
        <Stack grow gap="xs">
          {photo}
        </Stack>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={styles.details}
        >
          {footer}
          {children}
        </ScrollView>
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { paddingBottom: space.sm },
  panel: { width: 400, flexGrow: 0, marginRight: -space.md },
  details: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xl },
});
