import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Choice, Section, type ChoiceOption } from '@/components/ui';
import { LockSettings } from '../lock/LockSettings';
import { setPreferences, usePreferences, type ThemePreference } from '@/state/preferences';

const themes = (): ChoiceOption<ThemePreference>[] => [
  { value: 'auto', label: i18n.t('Auto'), icon: 'contrast-outline' },
  { value: 'light', label: i18n.t('Light'), icon: 'sunny-outline' },
  { value: 'dark', label: i18n.t('Dark'), icon: 'moon-outline' },
];

/** The settings that belong to this phone or browser rather than to an account. */
export function DeviceSection(): ReactElement {
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <Section title={i18n.t('This device')}>
      <Card>
        <Choice
          label={i18n.t('Theme')}
          options={themes()}
          value={chosen}
          onChange={(theme) => setPreferences({ theme })}
        />
      </Card>
      <LockSettings />
    </Section>
  );
}
