import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, ConfirmHost, EmptyState, Screen, useConfirm } from '@/components/ui';
import { device } from '@/services/device';
import { reclaimPage } from '@/services/page';
import { useSession } from '@/state';

function Problem(): ReactElement {
  const { status } = useSession();
  const confirm = useConfirm();

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: i18n.t('Erase the data on this device?'),
      message: i18n.t('Work that was never uploaded is lost. Everything on the server stays.'),
      confirmLabel: i18n.t('Erase and sign in'),
      danger: true,
    });
    if (sure) await device.eraseAndStart();
  }

  switch (status) {
    case 'other_tab':
      return (
        <EmptyState
          icon="browsers-outline"
          title={i18n.t('Dermomap is open in another tab')}
          message={i18n.t('It works in one tab at a time. Your saved work is there too.')}
          action={{ label: i18n.t('Use it here'), onPress: reclaimPage }}
        />
      );
    case 'insecure':
      return (
        <EmptyState
          icon="lock-open-outline"
          title={i18n.t('This address needs HTTPS')}
          message={i18n.t(
            'On plain HTTP, photos and passwords would cross the network unprotected, and browsers turn off encryption and the camera. Ask your practice admin for the address that starts with https://.',
          )}
        />
      );
    case 'too_new':
      return (
        <EmptyState
          icon="refresh"
          title={i18n.t('This app needs an update')}
          message={i18n.t(
            'A newer version has been used on this device. Nothing has been erased: your work is sent once that version is back.',
          )}
        />
      );
    default:
      return (
        <EmptyState
          icon="key-outline"
          title={
            status === 'key_missing'
              ? i18n.t('The key to this data is missing')
              : i18n.t('Your data could not be opened')
          }
          message={
            status === 'key_missing'
              ? i18n.t(
                  'This happens when a device is restored from a backup. Nothing has been erased. If you still have the old device, let it finish uploading. Then erase the copy here and sign in again.',
                )
              : i18n.t(
                  'Nothing has been erased. Unlock the device, check that it has free storage, and try again.',
                )
          }
          action={{ label: i18n.t('Try again'), onPress: () => void device.start() }}
        >
          <Button variant="quiet" label={i18n.t('Erase and sign in again')} onPress={() => void erase()} />
        </EmptyState>
      );
  }
}

/** Shown in place of the app when the device's data cannot be opened, with the way to recover. */
export function StorageScreen(): ReactElement {
  return (
    <Screen centred width="form" back={false}>
      <Problem />
      <ConfirmHost />
    </Screen>
  );
}
