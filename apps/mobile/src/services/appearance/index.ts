import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Palette, Scheme } from '@/constants/colors';

/** Themes what the system draws: the window, keyboard and pickers. `null` follows the system's setting. */
export function applyAppearance(colors: Palette, chosen: Scheme | null): void {
  Appearance.setColorScheme(chosen ?? 'unspecified');
  void setBackgroundColorAsync(colors.page);
}
