import type { Palette, Scheme } from '@/constants/colors';

/** Themes what the browser draws. The variables are those of public/index.html. */
export function applyAppearance(colors: Palette, chosen: Scheme | null): void {
  const { style } = document.documentElement;
  style.setProperty('color-scheme', chosen ?? 'light dark');
  style.setProperty('--page', colors.page);
  style.setProperty('--focus', colors.text);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
