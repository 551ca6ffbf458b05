export const colors = {
  background: '#08090C',
  surface: '#13151B',
  surfaceRaised: '#1C1F28',
  border: 'rgba(255,255,255,0.06)',
  borderStrong: 'rgba(255,255,255,0.14)',
  text: '#F6F7FB',
  textSecondary: 'rgba(246,247,251,0.62)',
  textTertiary: 'rgba(246,247,251,0.52)',
  accent: '#4DA3FF',
  accentDeep: '#1C5FC4',
  chartBar: '#44648F',
  onAccent: '#04101F',
  positive: '#67E8B6',
  negative: '#FF7A8E',
  favorite: '#FF5D7A',
  premium: '#FFD166',
  warning: '#FFD166',
  skeleton: 'rgba(190,205,255,0.12)',
  scrim: 'rgba(4,5,8,0.72)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Returns a #RRGGBB color at `opacity` (0–1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const tones = {
  neutral: { color: 'textSecondary', background: colors.border },
  accent: { color: 'accent', background: applyOpacity(colors.accent, 0.14) },
  positive: {
    color: 'positive',
    background: applyOpacity(colors.positive, 0.12),
  },
  negative: {
    color: 'negative',
    background: applyOpacity(colors.negative, 0.12),
  },
  warning: { color: 'warning', background: applyOpacity(colors.warning, 0.12) },
} as const;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  page: 18,
  section: 24,
  xxl: 32,
} as const;
export const radii = {
  cardLarge: 24,
  card: 18,
  control: 14,
  small: 8,
  full: 999,
} as const;
export const sizes = { touchTarget: 44, control: 52, tabBar: 64 } as const;

export const shadows = {
  floating: '0 8px 24px rgba(0,0,0,0.55)',
  accentGlow: '0 6px 18px rgba(77,163,255,0.38)',
} as const;

// One family per weight, named as its file and its PostScript name, so both platforms resolve it.
export const fontFamilies = {
  latin: {
    medium: 'Manrope-Medium',
    bold: 'Manrope-Bold',
    extraBold: 'Manrope-ExtraBold',
  },
  hangul: {
    medium: 'Pretendard-Medium',
    bold: 'Pretendard-Bold',
    extraBold: 'Pretendard-ExtraBold',
  },
  figures: {
    medium: 'JetBrainsMono-Medium',
    bold: 'JetBrainsMono-Bold',
    extraBold: 'JetBrainsMono-Bold',
  },
} as const;

export type FontWeight = keyof typeof fontFamilies.latin;

export const textVariants = {
  display: {
    weight: 'extraBold',
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1.6,
  },
  headline: {
    weight: 'extraBold',
    fontSize: 30,
    lineHeight: 37,
    letterSpacing: -0.9,
  },
  title: {
    weight: 'extraBold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.5,
  },
  subtitle: {
    weight: 'extraBold',
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.3,
  },
  body: { weight: 'medium', fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  bodyStrong: {
    weight: 'bold',
    fontSize: 15,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  label: { weight: 'bold', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { weight: 'medium', fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  micro: { weight: 'bold', fontSize: 11, lineHeight: 15, letterSpacing: 0 },
  overline: {
    weight: 'extraBold',
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
  },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Upper bound on the system text scale. */
export const MAXIMUM_FONT_SCALE = 1.6;
