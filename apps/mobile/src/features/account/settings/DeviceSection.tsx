import type { ReactElement } from 'react';
import { Card, Choice, Section, type ChoiceOption } from '@/components/ui';
import { LockSettings } from '../lock/LockSettings';
import { setPreferences, usePreferences, type ThemePreference } from '@/state/preferences';

const THEMES: ChoiceOption<ThemePreference>[] = [
  { value: 'auto', label: 'Auto', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

/** The settings that belong to this phone or browser rather than to an account. */
export function DeviceSection(): ReactElement {
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <Section title="This device">
      <Card>
        <Choice
          label="Theme"
          options={THEMES}
          value={chosen}
          onChange={(theme) => setPreferences({ theme })}
        />
      </Card>
      <LockSettings />
    </Section>
  );
}
