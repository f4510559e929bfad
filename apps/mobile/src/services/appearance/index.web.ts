import type { Palette, Scheme } from '@/constants/colors';

// expo-font cannot declare a variable font's weights. A browser fetches each face when a letter needs it.
const FACES = {
  Inter: require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  InterExtended: require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
};
for (const [family, url] of Object.entries(FACES)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { weight: '100 900', display: 'swap' }));
}

/** Themes what the browser draws. The variables are those of public/index.html. */
export function applyAppearance(colors: Palette, chosen: Scheme | null): void {
  const { style } = document.documentElement;
  style.setProperty('color-scheme', chosen ?? 'light dark');
  style.setProperty('--page', colors.page);
  style.setProperty('--focus', colors.text);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
