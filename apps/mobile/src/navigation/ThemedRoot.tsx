import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { palettes, SERIF } from '@/constants';
import { applyAppearance } from '@/services/appearance';
import { usePreferences, usePreferencesLoaded } from '@/state/preferences';
import { SchemeScope, usePreferredScheme } from '@/state/theme';

/** Loads the fonts and the theme setting, then puts the theme in scope. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ [SERIF]: Lora_600SemiBold, ...Ionicons.font });
  const preferencesLoaded = usePreferencesLoaded();
  const preference = usePreferences((preferences) => preferences.theme);
  const scheme = usePreferredScheme();

  useEffect(
    () => applyAppearance(palettes[scheme], preference === 'auto' ? null : preference),
    [scheme, preference],
  );

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
  }, [scheme]);

  if (!preferencesLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <SchemeScope value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </SchemeScope>
  );
}
