import type { TextStyle } from 'react-native';
import { SANS } from './sans';

export const SERIF = 'Lora_600SemiBold';

export const typography = {
  display: { fontFamily: SERIF, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: SERIF, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: SANS, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontFamily: SANS, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: SANS, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontFamily: SANS, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: SANS, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontFamily: SANS,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The most that a variant grows with the text size setting. As in the phones' own type, titles grow least. */
export const MOST_GROWTH: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6, heading: 1.8 };
