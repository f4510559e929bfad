import { i18n } from '@dermomap/core';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ErrorState, SchemeScope, Screen } from '@/components/ui';
import { reportCrash } from '@/services/crash-reports';
import { usePreferredScheme } from '@/state/theme';

/** Replaces a screen that threw while drawing. It may be outside every provider. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <SchemeScope value={usePreferredScheme()}>
      <Screen centred>
        <ErrorState
          title={i18n.t('Something went wrong')}
          message={i18n.t(
            'What you saved is safe. If trying again does not help, close the app and open it again.',
          )}
          onRetry={retry}
        />
      </Screen>
    </SchemeScope>
  );
}
