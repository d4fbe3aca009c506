export const colors = {
  primary: '#FFB800',
  primarySoft: '#FFE08A',
  primaryTint: '#FFFBEB',
  primaryBorder: '#FDE68A',
  /** Amber text on white fails contrast, so links and icons use this darker shade. */
  link: '#B45309',
  text: '#0F172A',
  textSecondary: '#475569',
  textCaption: '#64748B',
  textInverse: '#FFFFFF',
  screen: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  inverse: '#1E293B',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  viewer: '#000000',
  heroSky: '#FFC933',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerBorder: '#FECACA',
  success: '#047857',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  red: { background: '#FEE2E2', foreground: '#B91C1C' },
  green: { background: '#D1FAE5', foreground: '#047857' },
  blue: { background: '#DBEAFE', foreground: '#1D4ED8' },
  amber: { background: '#FEF3C7', foreground: '#92400E' },
  violet: { background: '#EDE9FE', foreground: '#7C3AED' },
  pink: { background: '#FCE7F3', foreground: '#BE185D' },
  sky: { background: '#E0F2FE', foreground: '#0369A1' },
  neutral: { background: colors.muted, foreground: colors.textSecondary },
} as const;

export type Tone = keyof typeof tones;

/** One family per font file. Android ignores a bundled font when `fontWeight` is set. */
export const fonts = {
  regular: 'NotoSansBengali-Regular',
  semiBold: 'NotoSansBengali-SemiBold',
  bold: 'NotoSansBengali-Bold',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 42, fontFamily: fonts.bold },
  title: { fontSize: 24, lineHeight: 36, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 27, fontFamily: fonts.semiBold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semiBold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fonts.semiBold },
  small: { fontSize: 14, lineHeight: 21, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fonts.regular },
  captionStrong: { fontSize: 12, lineHeight: 18, fontFamily: fonts.semiBold },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  input: 12,
  button: 14,
  card: 16,
  tile: 20,
  pill: 999,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 48,
  maxContentWidth: 640,
} as const;

export const shadows = {
  floating: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.14)' },
} as const;
