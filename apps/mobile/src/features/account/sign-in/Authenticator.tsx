import { i18n, type Challenge } from '@dermomap/core';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { CopyText } from '@/components/invitations/CopyText';
import { QrCode } from '@/components/invitations/QrCode';
import { Button, Inline, Stack, Text, useToast } from '@/components/ui';

/** What an authenticator app needs: a code to scan, a link for an app on this same device, or the key to type. */
export function AuthenticatorSetup({ secret, uri }: NonNullable<Challenge['setup']>): ReactElement {
  const toast = useToast();
  const missing = (): void =>
    toast(i18n.t('No authenticator app opened. Install one, or type the key.'), { tone: 'error' });
  return (
    <Stack gap="sm">
      <QrCode text={uri} label={i18n.t('QR code for your authenticator app')} />
      <Text selectable tabular variant="caption" align="center" testID="authenticator-key">
        {secret.replace(/(.{4})(?=.)/g, '$1 ')}
      </Text>
      <Button
        compact
        variant="quiet"
        icon="open-outline"
        label={i18n.t('Open an app on this device')}
        onPress={() => void openURL(uri).catch(missing)}
      />
    </Stack>
  );
}

export function RecoveryCodeList({ codes }: { codes: string[] }): ReactElement {
  return (
    <>
      <Text color="secondary">
        {i18n.t(
          'If you lose your phone, each of these works once in place of its code. Keep them somewhere safe: they are not shown again.',
        )}
      </Text>
      <Inline wrap gap="sm" style={{ justifyContent: 'center' }}>
        {codes.map((code) => (
          <Text
            key={code}
            selectable
            variant="strong"
            align="center"
            testID="recovery-code"
            style={{ minWidth: 128 }}
          >
            {code}
          </Text>
        ))}
      </Inline>
      <CopyText text={codes.join('\n')} label={i18n.t('Copy the codes')} />
    </>
  );
}
