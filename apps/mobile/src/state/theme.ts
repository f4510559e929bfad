import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, type Palette, type Scheme } from '@/constants/colors';
import { size } from '@/constants/layout';
import { usePreferences } from './preferences';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

/** Sets the scheme of everything inside it. A camera screen uses `<SchemeScope value="dark">`. */
export const SchemeScope = createContext<Scheme>('light');

/** The scheme that the Auto, Light or Dark setting gives now. The root layout puts it in scope. */
export function usePreferredScheme(): Scheme {
  const preference = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  if (preference !== 'auto') return preference;
  return system === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  return themes[useContext(SchemeScope)];
}

/** Makes a hook for styles that use colours: `const useStyles = themedStyles((colors) => ({ ... }))`. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(describe: (colors: Palette) => T): () => T {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeScope)];
  };
}

/** Whether the window has room for two columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}
