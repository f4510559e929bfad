/** Steps of 4, and the named distances that every screen shares. */
export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 28,
  edge: 20,
  card: 18,
  section: 28,
} as const;

export type Space = keyof typeof space;

export const radius = {
  field: 14,
  photo: 14,
  card: 18,
  button: 18,
  sheet: 28,
  header: 32,
  round: 999,
} as const;

export const size = {
  /** The smallest side of anything that can be pressed. */
  target: 44,
  control: 50,
  readingWidth: 720,
  formWidth: 460,
  columnsWidth: 1040,
  /** From this window width a screen has room for two columns. */
  wideFrom: 1000,
  /** The sidebar beside a working screen, where it shows icons with small labels. */
  rail: 84,
  /** Under this window width, divided by the font scale, a line holds only a few words. */
  crampedBelow: 270,
} as const;

export const shadow = {
  card: { boxShadow: '0 4px 14px rgba(74, 58, 36, 0.06)' },
  sheet: { boxShadow: '0 -4px 20px rgba(43, 33, 20, 0.1)' },
  floating: { boxShadow: '0 10px 32px rgba(26, 20, 12, 0.22)' },
} as const;

/** Durations in milliseconds. */
export const motion = { quick: 180, slow: 280, pressScale: 0.97 } as const;
