import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Choice } from '@/components/ui';
import { setPreferences, usePreferences } from '@/state/preferences';
import type { Pace } from './sequence';

export function usePace(): Pace {
  return usePreferences((preferences) => preferences.pace);
}

/** The device remembers the choice. */
export function PaceChoice({ onChange }: { onChange?: (pace: Pace) => void }): ReactElement {
  return (
    <Choice<Pace>
      label={i18n.t('Pace')}
      options={[
        { value: 'slow', label: i18n.t('Slow') },
        { value: 'steady', label: i18n.t('Steady') },
        { value: 'quick', label: i18n.t('Quick') },
      ]}
      value={usePace()}
      onChange={(pace) => {
        setPreferences({ pace });
        onChange?.(pace);
      }}
    />
  );
}
