import { ENGLISH, type Language } from '@dermomap/core';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmHost, OverlayHost, ToastHost } from '@/components/ui';
import { AppLock } from '@/features/account/lock/AppLock';
import { OfflineBanner } from '@/features/account/uploads/OfflineBanner';
import { StorageScreen } from '@/features/account/uploads/StorageScreen';
import { Reminders } from '@/features/companion/record/Reminders';
import { startCrashReports } from '@/services/crash-reports';
import { AppProviders, useSession } from '@/state';
import { LanguageScope, useChosenLanguage } from '@/state/language';
import { ScreensFirst } from './signedIn';
import { ThemedRoot } from './ThemedRoot';
import { translatedScreen } from './translatedScreen';

startCrashReports();

function App({ language }: { language: Language }): ReactElement {
  const { session, workspace } = useSession();
  // A question or a message may name a patient, so none outlives the user that it was for.
  const user = session?.user.id;
  return (
    <LanguageScope language={workspace?.kind === 'clinic' ? ENGLISH : language}>
      <Reminders />
      <AppLock>
        <OverlayHost>
          <OfflineBanner>
            <ScreensFirst>
              <Stack screenOptions={{ headerShown: false }} screenLayout={translatedScreen} />
            </ScreensFirst>
          </OfflineBanner>
          <ConfirmHost key={`questions ${user}`} />
        </OverlayHost>
        <ToastHost key={`messages ${user}`} />
      </AppLock>
    </LanguageScope>
  );
}

export function RootLayout(): ReactElement {
  const language = useChosenLanguage();
  return (
    <ThemedRoot>
      {language && (
        <AppProviders
          fallback={
            <LanguageScope language={language}>
              <StorageScreen />
            </LanguageScope>
          }
        >
          <App language={language} />
        </AppProviders>
      )}
    </ThemedRoot>
  );
}
