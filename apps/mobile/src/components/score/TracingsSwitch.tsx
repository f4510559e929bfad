import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui';

export interface TracingsShown {
  shown: boolean;
  onChange: (shown: boolean) => void;
}

export function TracingsSwitch({ shown, onChange }: TracingsShown): ReactElement {
  return (
    <Chip
      icon={shown ? 'eye-outline' : 'eye-off-outline'}
      label={i18n.t('Tracings')}
      selected={shown}
      onPress={() => onChange(!shown)}
    />
  );
}
