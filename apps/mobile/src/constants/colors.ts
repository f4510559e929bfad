export type Scheme = 'light' | 'dark';

const light = {
  page: '#F7F3EC',
  card: '#FFFFFF',
  /** Fields, unselected chips and tracks. */
  well: '#EFE9DF',
  /** Dialogs, footers and tab bars. */
  sheet: '#FBF8F2',
  text: '#2B2722',
  secondary: '#6A635A',
  accent: '#75644D',
  /** Text on `accent` and on the main button's gradient. */
  onAccent: '#FFFFFF',
  gradientStart: '#7D6B53',
  gradientEnd: '#665845',
  /** Decoration only: too faint for text. */
  ornament: '#B79B6E',
  /** The edge of a control, at 3:1. */
  outline: '#8F857A',
  hairline: '#E6DFD3',
  error: '#A8432F',
  done: '#2F7352',
  waiting: '#85601C',
  series1: '#3F6C88',
  series2: '#75608A',
  series3: '#9A5442',
  /** Behind photos. Neutral, because clinicians judge redness. */
  photoGround: '#E4E4E4',
  scrim: 'rgba(26, 23, 20, 0.55)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#1A1714',
  card: '#241F1A',
  well: '#2E2823',
  sheet: '#1F1B17',
  text: '#F2EDE3',
  secondary: '#B0A99E',
  accent: '#B7A083',
  onAccent: '#1A1714',
  gradientStart: '#D0BE9F',
  gradientEnd: '#B7A083',
  ornament: '#CBAE80',
  outline: '#857B6F',
  hairline: '#38312A',
  error: '#E08A76',
  done: '#5FB386',
  waiting: '#D9A85A',
  series1: '#7FA8C2',
  series2: '#B6A2C2',
  series3: '#CE8B79',
  photoGround: '#262626',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Each text colour holds 4.5:1 on page, card, well and sheet. */
export const palettes: Record<Scheme, Palette> = { light, dark };

/** Colours for what is drawn on a photo or a camera preview, the same in both themes. */
export const overPhoto = { stage: '#000000', pill: 'rgba(20, 20, 20, 0.82)', ink: '#FFFFFF' } as const;
