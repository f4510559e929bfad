import { i18n, isolated, type CompanionRecord } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Stack, Text } from '@/components/ui';

/** Says where home photos go, that nobody is on call for them, and how to reach the clinic. */
export function UrgentNote({ practice: { name, phone } }: Pick<CompanionRecord, 'practice'>): ReactElement {
  // An extension, or words after the number, must not be dialled as more digits.
  const dialled = /\+?[\d(][\d\s().\-/]{3,}/.exec(phone)?.[0].replace(/\(0\)|[^\d+]/g, '');
  return (
    <Stack gap={0} align="center">
      <Text variant="caption" align="center">
        {i18n.t(
          'What you send goes only to {clinic}. It is not watched for urgent matters: for those, call the clinic.',
          { clinic: isolated(name) },
        )}
      </Text>
      {dialled ? (
        <Button
          compact
          variant="quiet"
          role="link"
          icon="call-outline"
          label={i18n.t('Call {phone}', { phone })}
          onPress={() => void Linking.openURL(`tel:${dialled}`)}
        />
      ) : null}
    </Stack>
  );
}
