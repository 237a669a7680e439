export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = { small: 8, button: 12, card: 16, featured: 20, round: 999 } as const;

export const durationsMs = { fast: 150, normal: 250, slow: 400 } as const;

export const MIN_TOUCH_TARGET = 44;

/** On a tablet, a column of content is centered at this width. */
export const MAX_CONTENT_WIDTH = 640;

export const MAX_FONT_SCALE = 2;

/** One family for each weight, because Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** Large type scales less than body text, as the system text styles of both platforms do. */
  maxFontScale: number;
}

export const textVariants = {
  display: { fontSize: 32, lineHeight: 38, weight: 'bold', letterSpacing: -0.5, maxFontScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.4, maxFontScale: 1.3 },
  headline: {
    fontSize: 24,
    lineHeight: 30,
    weight: 'bold',
    letterSpacing: -0.3,
    maxFontScale: 1.45,
  },
  subheadline: {
    fontSize: 20,
    lineHeight: 26,
    weight: 'bold',
    letterSpacing: -0.2,
    maxFontScale: 1.7,
  },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', letterSpacing: 0, maxFontScale: 1.85 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', letterSpacing: 0, maxFontScale: 2 },
  detail: { fontSize: 14, lineHeight: 19, weight: 'regular', letterSpacing: 0, maxFontScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', letterSpacing: 0, maxFontScale: 2 },
  /** Rendered in upper case. */
  label: { fontSize: 11, lineHeight: 15, weight: 'medium', letterSpacing: 0.4, maxFontScale: 2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

/** For icons and charts in every theme; not for text. */
export const metricColors = {
  temperature: '#F97316',
  precipitation: '#3B82F6',
  wind: '#0EA5E9',
  humidity: '#06B6D4',
  sun: '#F59E0B',
  night: '#8B5CF6',
} as const;
