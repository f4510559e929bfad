import { i18n } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space } from '@/constants';
import { themedStyles, useWide } from '@/state/theme';
import { IconButton } from './Button';
import { Inline, Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useCramped } from './useCramped';

export interface DialogProps {
  /** True by default, so a dialog can simply be rendered while it is needed. */
  visible?: boolean;
  title: string;
  message?: string;
  /** Called by the close button, Escape and Android's back button. A press outside does nothing. */
  onClose: () => void;
  /** Buttons beneath the content, the main one first. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A sheet at the bottom of a phone, or a box in the middle of a wide window. */
export function Dialog({
  visible = true,
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  // In large text the buttons alone can fill the window, so they scroll with the content.
  const cramped = useCramped();
  if (!visible) return null;
  const buttons = actions && <Stack gap="sm">{actions}</Stack>;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.place, wide && styles.centred]}>
        <View style={[styles.sheet, wide ? styles.box : { paddingBottom: space.xl + insets.bottom }]}>
          <Inline style={styles.inset}>
            <Text variant="heading" level={2} maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <IconButton variant="well" icon="close" label={i18n.t('Close')} onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={cramped ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inset, styles.content]}
          >
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
            {cramped && buttons}
          </ScrollView>
          {!cramped && buttons && <View style={styles.inset}>{buttons}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.readingWidth,
    maxHeight: '90%',
    gap: space.sm,
    paddingVertical: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    ...shadow.floating,
  },
  box: { maxWidth: size.formWidth, borderRadius: radius.sheet },
  inset: { paddingHorizontal: space.edge },
  title: { flex: 1 },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.md },
}));
