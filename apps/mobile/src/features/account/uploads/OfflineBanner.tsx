import { countOf } from '@dermomap/core';
import { router, usePathname } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, Text, themedStyles, Touchable, type IconName } from '@/components/ui';
import { size, space, type ColorName } from '@/constants';
import { routes } from '@/constants/routes';
import { newVersion } from '@/services/page/shared';
import { useOnline, useSession } from '@/state';
import { useLasting } from '@/state/lasting';
import { useOutboxCounts } from '@/state/outbox';

interface Message {
  text: string;
  icon: IconName;
  color: ColorName;
  /** What a press does, in place of showing the uploads. */
  onPress?: () => void;
}

/** Sending that ends sooner than this is not worth moving the screen for. */
const SLOW_MS = 8_000;

function useMessage(): Message | undefined {
  const online = useOnline();
  const { status } = useSession();
  const { waiting, held } = useOutboxCounts();
  const slow = useLasting(waiting > 0, SLOW_MS);
  const { open } = useStore(newVersion);
  if (held > 0) {
    const text = `${online ? '' : 'Offline. '}${countOf(held, 'change')} could not be saved`;
    return { text, icon: 'alert-circle-outline', color: 'error' };
  }
  if (!online) {
    const idle =
      status === 'signed_in' ? 'Your work is saved on this device' : 'The server cannot be reached';
    const text = `Offline. ${waiting > 0 ? `${countOf(waiting, 'change')} waiting to upload` : idle}`;
    return { text, icon: 'cloud-offline-outline', color: 'waiting' };
  }
  if (open) {
    const text = 'A new version is ready. Reload';
    return { text, icon: 'refresh', color: 'secondary', onPress: open };
  }
  if (!slow) return undefined;
  return {
    text: `${countOf(waiting, 'change')} waiting to upload`,
    icon: 'cloud-upload-outline',
    color: 'waiting',
  };
}

/** Says when the device is offline, or has work that is waiting or was refused, or a new version. Wrap the navigator in it. */
export function OfflineBanner({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useMessage();
  const { workspace } = useSession();
  const showsUploads = usePathname() !== routes.sync() && workspace !== undefined;
  const onPress = message?.onPress ?? (showsUploads ? () => router.push(routes.sync()) : undefined);
  const content = message && (
    <>
      <Icon name={message.icon} size={18} color={message.color} />
      <Text variant="label" style={styles.text}>
        {message.text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
    </>
  );

  return (
    <>
      <View role="status" aria-live="polite" style={message && [styles.banner, { paddingTop: insets.top }]}>
        {content && onPress ? (
          <Touchable
            aria-label={message.onPress ? message.text : `${message.text}. Show uploads`}
            onPress={onPress}
            style={styles.line}
          >
            {content}
          </Touchable>
        ) : (
          content && <View style={styles.line}>{content}</View>
        )}
      </View>
      <SafeAreaInsetsContext value={message ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.well, borderBottomWidth: 1, borderColor: colors.hairline },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.xs,
  },
  text: { flexShrink: 1 },
}));
