import { i18n } from '@dermomap/core';
import { router } from 'expo-router';
import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, routes, shadow, size, space } from '@/constants';
import { themedStyles } from '@/state/theme';
import { IconButton } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { useCramped } from './useCramped';

/** True inside a tab, where a screen has no back button and the tab bar clears the home bar. */
export const InTabs = createContext(false);

/** Goes back, or to `fallback` when the screen was opened by a link or a reload. */
export function goBack(fallback: string = routes.start()): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  /**
   * The back button, shown by default outside tabs. A route is where it leads when there is no history;
   * a function replaces going back.
   */
  back?: boolean | string | (() => void);
  /** At the right of the header: an `IconButton` or a `Badge`. */
  action?: ReactNode;
  /** Drawn edge to edge at the top of the content, under the status bar. It adds the top inset itself. */
  hero?: ReactNode;
  /** Pinned at the bottom, on a sheet, above the keyboard. */
  footer?: ReactNode;
  /** At most 720 wide by default; `form` is 460, and `columns` has room for two. */
  width?: 'reading' | 'form' | 'columns' | 'full';
  /** False when the content fills the screen or scrolls by itself. */
  scroll?: boolean;
  /** False takes away the padding around the content. */
  padded?: boolean;
  /** Centres short content vertically. */
  centred?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

const MAX_WIDTHS = {
  reading: size.readingWidth,
  form: size.formWidth,
  columns: size.columnsWidth,
  full: undefined,
};

/** The frame of every screen. Its children stand 12 apart. */
export function Screen({
  title,
  subtitle,
  back,
  action,
  hero,
  footer,
  width = 'reading',
  scroll = true,
  padded = true,
  centred = false,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const inTabs = useContext(InTabs);
  const hasBack = Boolean(back ?? !inTabs);
  const bottomInset = inTabs ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const onBack =
    typeof back === 'function' ? back : () => goBack(typeof back === 'string' ? back : undefined);

  // In large text a pinned header would leave the content little room. It scrolls away, or else grows less.
  const cramped = useCramped();
  const headerScrolls = cramped && scroll;
  const growth = cramped && !scroll ? { maxFontSizeMultiplier: 1.3 } : undefined;
  const heading = (
    <Stack gap={hasBack ? 0 : 2} grow style={headerScrolls && styles.roomyHeading}>
      <Text
        variant={hasBack ? 'heading' : 'title'}
        level={1}
        numberOfLines={cramped ? undefined : 2}
        {...growth}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" {...growth}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
  const header = title !== undefined && (
    <Inline wrap={headerScrolls} style={[column, styles.header, !hasBack && styles.tallHeader]}>
      {hasBack && <IconButton icon="arrow-back" label={i18n.t('Back')} onPress={() => onBack()} />}
      {heading}
      {action}
    </Inline>
  );

  const content = (
    <View
      style={[
        column,
        scroll ? styles.grow : styles.fill,
        padded ? styles.padded : styles.bare,
        padded && { paddingBottom: (scroll ? space.xxl : 0) + (footer ? 0 : bottomInset) },
        centred && styles.centred,
      ]}
    >
      {children}
    </View>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[
        styles.screen,
        { paddingTop: hero ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!headerScrolls && header}
      {scroll ? (
        // Focusable, so that a keyboard can scroll content that has no control in it.
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.grow}
        >
          {headerScrolls && header}
          {hero}
          {content}
        </ScrollView>
      ) : (
        <>
          {hero}
          {content}
        </>
      )}
      {footer ? (
        <View style={[column, styles.footer, { paddingBottom: space.lg + bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scroller: { outlineOffset: -2 },
  column: { width: '100%', alignSelf: 'center', gap: space.md, paddingHorizontal: space.edge },
  header: { paddingTop: space.lg, paddingBottom: space.sm },
  tallHeader: { paddingTop: space.xl, minHeight: size.target + space.xl + space.sm },
  roomyHeading: { minWidth: '75%' },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  padded: { paddingTop: space.sm },
  bare: { paddingHorizontal: 0 },
  centred: { justifyContent: 'center' },
  footer: {
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    ...shadow.sheet,
  },
}));
