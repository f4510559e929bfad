import { i18n } from '@dermomap/core';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import type { routes } from '@/constants';
import { useSession } from '@/state';

/** In a browser, passes a link on to the phone app with the server's address. It never leaves the device. */
export function OpenInApp({
  route,
  token,
}: {
  route: typeof routes.invite;
  token: string;
}): ReactElement | null {
  const { server } = useSession();
  if (Platform.OS !== 'web') return null;
  const open = (): void => void openURL(`dermomap:/${route({ server, token })}`);
  return (
    <Button
      compact
      variant="quiet"
      icon="phone-portrait-outline"
      label={i18n.t('Open in the app')}
      onPress={open}
    />
  );
}
