import { i18n, LANGUAGES } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Choice, Section } from '@/components/ui';
import { useLanguage } from '@/state/language';
import { setPreferences } from '@/state/preferences';

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function LanguageChoice(): ReactElement {
  const language = useLanguage();
  return (
    <Section title={i18n.t('Language')}>
      <Card>
        <Choice
          label={i18n.t('Language')}
          hideLabel
          options={OPTIONS}
          value={language}
          onChange={(code) => setPreferences({ language: code })}
        />
      </Card>
    </Section>
  );
}
