import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  page: 20,
  indent: 28,
} as const;

export const radius = { checkbox: 7, badge: 8, field: 14, card: 16, sheet: 28, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  row: 48,
  field: 52,
  checkbox: 22,
  icon: 22,
  smallIcon: 16,
  readableWidth: 720,
} as const;

export const durationMs = { short: 150, medium: 250 } as const;

export const DISABLED_OPACITY = 0.4;

/** Caps text scaling in bars and titles, which are large already or cannot grow. */
export const COMPACT_FONT_SCALE = 1.35;

export const fontWeight = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const typography = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 21, lineHeight: 26, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const shadow = {
  control: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.16), 0 1px 3px rgba(0, 0, 0, 0.08)',
} as const;

/** Centres content in a column of readable width on a tablet. */
export const readableColumn = {
  width: '100%',
  maxWidth: size.readableWidth,
  alignSelf: 'center',
} as const;
