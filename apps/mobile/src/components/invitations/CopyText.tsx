import { i18n } from '@dermomap/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui';

export function CopyText({ text, label }: { text: string; label: string }): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <Button
      variant="secondary"
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? i18n.t('Copied') : label}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}
