export const palette = {
  page: '#EFEFF3',
  card: '#FFFFFF',
  ink: '#1A1A2E',
  mutedInk: '#5A5A6E',
  rule: '#DEDEE6',
  fieldEdge: '#8A8A9E',
  accent: '#0062CC',
  onAccent: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;

/** A text colour with the tint that it stands on. */
export const tones = {
  blue: { ink: palette.accent, tint: '#E5F0FF' },
  green: { ink: '#186B35', tint: '#E3F5E8' },
  amber: { ink: '#8A4B00', tint: '#FFF1DB' },
  red: { ink: '#B8231A', tint: '#FDEBEA' },
  grey: { ink: palette.mutedInk, tint: '#E9E9EF' },
} as const;
export type Tone = keyof typeof tones;

export const space = { hair: 2, tight: 4, small: 8, medium: 12, gutter: 16, large: 24 } as const;

export const corner = { control: 10, card: 14, round: 999 } as const;

export const size = {
  touch: 44,
  finger: 40,
  control: 48,
  badge: 36,
  row: 54,
  titleCard: 52,
  floating: 56,
  bar: 56,
  icon: 24,
  smallIcon: 16,
  widestPage: 640,
} as const;

export const typography = {
  lead: { fontSize: 36, fontWeight: '700' },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 14, fontWeight: '400' },
  tiny: { fontSize: 12, fontWeight: '400' },
  tab: { fontSize: 11, fontWeight: '500' },
} as const;

export const lift = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 10px rgba(0, 0, 0, 0.22)',
} as const;

export const dimmed = { opacity: 0.55 } as const;

export const across = { flexDirection: 'row', alignItems: 'center', gap: space.small } as const;
