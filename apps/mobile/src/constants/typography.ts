import type { TextStyle } from 'react-native';

export const SERIF = 'Lora_600SemiBold';

export const typography = {
  display: { fontFamily: SERIF, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: SERIF, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
