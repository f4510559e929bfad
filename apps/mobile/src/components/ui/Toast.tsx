import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, shadow, size, space } from '@/constants';
import { SchemeScope, themedStyles, useTheme } from '@/state/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONES, type NoticeTone } from './Notice';
import { Text } from './Text';
import { useCramped } from './useCramped';

export interface ToastOptions {
  /** `done` by default. */
  tone?: NoticeTone;
  action?: { label: string; onPress: () => void };
}

type Shown = ToastOptions & { message: string };

const useShown = create<{ shown?: Shown }>(() => ({}));
const dismiss = (): void => useShown.setState({ shown: undefined });

function toast(message: string, options?: ToastOptions): void {
  useShown.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `toast('Saved')` shows a short message for a few seconds. Inside a dialog, use `Notice`. */
export function useToast(): (message: string, options?: ToastOptions) => void {
  return toast;
}

function Toast({ message, tone = 'done', action }: Shown): ReactElement {
  const styles = useStyles();
  const stacked = useCramped() && action !== undefined;
  return (
    <View style={[styles.toast, stacked && styles.stacked, { pointerEvents: action ? 'auto' : 'none' }]}>
      {!stacked && <Icon name={TONES[tone].icon} color={TONES[tone].color} />}
      <Text maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="quiet"
          label={action.label}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Shows what `useToast` is given, in the opposite scheme so that it stands out. The root layout renders it. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const shown = useShown((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismiss, shown.action || shown.tone === 'error' ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => dismiss, []);

  return (
    <View aria-live="polite" style={[styles.host, { bottom: insets.bottom + 96 }]}>
      <SchemeScope value={scheme === 'dark' ? 'light' : 'dark'}>{shown && <Toast {...shown} />}</SchemeScope>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: size.formWidth,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.well,
    ...shadow.floating,
  },
  stacked: { flexDirection: 'column', gap: 0 },
  message: { flexShrink: 1, paddingVertical: space.md },
}));
