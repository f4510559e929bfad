import { countOf, formatInstant, i18n, translated } from '@dermomap/core';
import { router, usePathname } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, Text, themedStyles, Touchable, type IconName } from '@/components/ui';
import { size, space, type ColorName } from '@/constants';
import { routes } from '@/constants/routes';
import { device } from '@/services/device';
import { keepStorage } from '@/services/page';
import { lastingStorage, newVersion } from '@/services/page/shared';
import { useSession } from '@/state';
import { useLasting } from '@/state/lasting';
import { useOutboxCounts, useRestoreNotice } from '@/state/outbox';

interface Message {
  text: string;
  /** A second, smaller line. */
  note?: string;
  icon: IconName;
  color: ColorName;
  /** What a press does, in place of showing the uploads. */
  onPress?: () => void;
}

/** Sending that ends sooner than this is not worth moving the screen for. */
const SLOW_MS = 8_000;

const changes = (count: number): string => countOf(count, 'change');

function useMessage(): Message | undefined {
  const { online, mismatch } = useStore(device.connection.state);
  const { status, workspace } = useSession();
  const { waiting, held } = useOutboxCounts();
  const restored = useRestoreNotice();
  const { open } = useStore(newVersion);
  const slow = useLasting(waiting > 0, SLOW_MS);
  const lasting = useStore(lastingStorage);
  const stuck = waiting > 0 && (slow || !online);
  // A browser may grant later what it refused at first.
  useEffect(() => (stuck ? keepStorage() : undefined), [stuck]);

  const patient = workspace?.kind === 'companion';
  const note =
    waiting > 0 && !lasting ? i18n.t('This browser has not promised to keep unsent work.') : undefined;
  if (open && (mismatch || (online && held === 0)))
    return {
      text: i18n.t('A new version is ready. Reload'),
      icon: 'refresh',
      color: 'secondary',
      onPress: open,
    };
  if (mismatch) {
    const kept =
      status === 'signed_in' ? i18n.t('Your work is kept here, and is sent after the update.') : undefined;
    return { text: translated(mismatch.message), note: kept, icon: 'alert-circle-outline', color: 'waiting' };
  }
  if (held > 0) {
    const text = patient
      ? i18n.t('Something was not sent')
      : `${online ? '' : 'Offline. '}${changes(held)} could not be saved`;
    return { text, icon: 'alert-circle-outline', color: 'error' };
  }
  if (!online) {
    const idle =
      status === 'signed_in'
        ? i18n.t('Offline. Your work is saved on this device')
        : i18n.t('Offline. The server cannot be reached');
    const queued = patient
      ? i18n.t('Offline. What you sent will go when you are back online')
      : `Offline. ${changes(waiting)} waiting to upload`;
    return { text: waiting > 0 ? queued : idle, note, icon: 'cloud-offline-outline', color: 'waiting' };
  }
  if (restored && !patient)
    return {
      text: `The server was restored to ${formatInstant(restored.restored_to)}`,
      icon: 'time-outline',
      color: 'waiting',
    };
  if (!slow) return undefined;
  const text = patient ? i18n.t('Still sending to your clinic') : `${changes(waiting)} waiting to upload`;
  return { text, note, icon: 'cloud-upload-outline', color: 'waiting' };
}

/** Says when the device is offline, or has work that is waiting or was refused, or a new version. Wrap the navigator in it. */
export function OfflineBanner({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useMessage();
  const { workspace } = useSession();
  const patient = workspace?.kind === 'companion';
  const uploads = patient ? routes.photos() : routes.sync();
  const showsUploads = usePathname() !== uploads && workspace !== undefined;
  const onPress = message?.onPress ?? (showsUploads ? () => router.navigate(uploads) : undefined);
  const content = message && (
    <>
      <Icon name={message.icon} size={18} color={message.color} />
      <View style={styles.text}>
        <Text variant="label">{message.text}</Text>
        {message.note && <Text variant="caption">{message.note}</Text>}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
    </>
  );

  return (
    <>
      <View role="status" aria-live="polite" style={message && [styles.banner, { paddingTop: insets.top }]}>
        {content && onPress ? (
          <Touchable
            aria-label={message.onPress || patient ? message.text : `${message.text}. Show uploads`}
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
