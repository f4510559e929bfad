import type { ReactElement } from 'react';
import { Button, ConfirmHost, EmptyState, Screen, useConfirm } from '@/components/ui';
import { device } from '@/services/device';
import { reclaimPage } from '@/services/page';
import { useSession } from '@/state';

/** Shown in place of the app when the device's data cannot be opened, with the way to recover. */
export function StorageScreen(): ReactElement {
  const { status } = useSession();
  const confirm = useConfirm();
  const retry = { label: 'Try again', onPress: () => void device.start() };

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: 'Erase the data on this device?',
      message: 'Work that was never uploaded is lost. Everything on the server stays.',
      confirmLabel: 'Erase and sign in',
      danger: true,
    });
    if (sure) await device.eraseAndStart();
  }

  return (
    <Screen centred width="form" back={false}>
      {status === 'other_tab' ? (
        <EmptyState
          icon="browsers-outline"
          title="Dermomap is open in another tab"
          message="It works in one tab at a time. Your saved work is there too."
          action={{ label: 'Use it here', onPress: reclaimPage }}
        />
      ) : status === 'insecure' ? (
        <EmptyState
          icon="lock-open-outline"
          title="This address needs HTTPS"
          message="On plain HTTP, photos and passwords would cross the network unprotected, and browsers turn off encryption and the camera. Ask your practice admin for the address that starts with https://."
        />
      ) : (
        <EmptyState
          icon="key-outline"
          title={
            status === 'key_missing' ? 'The key to this data is missing' : 'Your data could not be opened'
          }
          message={
            status === 'key_missing'
              ? 'This happens when a device is restored from a backup. Nothing has been erased. If you still have the old device, let it finish uploading. Then erase the copy here and sign in again.'
              : 'Nothing has been erased. Unlock the device, check that it has free storage, and try again.'
          }
          action={retry}
        >
          <Button variant="quiet" label="Erase and sign in again" onPress={() => void erase()} />
        </EmptyState>
      )}
      <ConfirmHost />
    </Screen>
  );
}
