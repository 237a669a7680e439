const LIGHT_COLORS = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  /** A card with a slight tint. */
  cardTinted: '#F8FAFC',
  /** Controls and tracks on a background or card. */
  inset: '#F1F5F9',
  divider: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#5B6B82',
  /** For text and buttons. */
  primary: '#0369A1',
  onPrimary: '#FFFFFF',
  primarySurface: '#E0F2FE',
  /** For icons and charts, like `secondary` and `accent`. */
  primaryGraphic: '#0EA5E9',
  secondary: '#10B981',
  accent: '#F97316',
  success: '#047857',
  successSurface: '#D1FAE5',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  silhouette: '#AEB8C7',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: '#0F172A',
  card: '#1E293B',
  cardTinted: '#1E293B',
  inset: '#334155',
  divider: '#334155',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textMuted: '#A3B1C6',
  primary: '#38BDF8',
  onPrimary: '#0B1020',
  primarySurface: '#0C3A58',
  primaryGraphic: '#38BDF8',
  secondary: '#34D399',
  accent: '#FB923C',
  success: '#6EE7B7',
  successSurface: '#064535',
  warning: '#FCD34D',
  warningSurface: '#4A2C0B',
  danger: '#FCA5A5',
  dangerSurface: '#561A1F',
  silhouette: '#64748B',
};

/** Onboarding, the pack and card detail use this palette in both appearances. */
const NIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#0B1020',
  card: '#18203A',
  cardTinted: '#18203A',
  inset: '#262C40',
  divider: '#313A58',
};

/** Raises every text and surface pair to a contrast ratio of 7:1. */
const STRONG_LIGHT_OVERRIDES: Partial<ThemeColors> = {
  divider: '#475569',
  text: '#020617',
  textSecondary: '#0F172A',
  textMuted: '#334155',
  primary: '#0C4A6E',
  primaryGraphic: '#0369A1',
  secondary: '#047857',
  accent: '#C2410C',
  success: '#064E3B',
  warning: '#642C0B',
  danger: '#7F1D1D',
  silhouette: '#64748B',
};

const STRONG_DARK_OVERRIDES: Partial<ThemeColors> = {
  background: '#020617',
  card: '#0F172A',
  cardTinted: '#0F172A',
  inset: '#1E293B',
  divider: '#94A3B8',
  text: '#FFFFFF',
  textSecondary: '#F1F5F9',
  textMuted: '#E2E8F0',
  primary: '#8FDBFD',
  danger: '#FECACA',
  silhouette: '#94A3B8',
};

export type ThemeName = 'light' | 'dark' | 'night';

export interface Theme {
  isDark: boolean;
  isStrongContrast: boolean;
  colors: ThemeColors;
  /** A `boxShadow` value. */
  cardShadow: string;
}

function createThemePair(colors: ThemeColors, isDark: boolean): { normal: Theme; strong: Theme } {
  const cardShadow = isDark ? '0 2px 8px rgba(0, 0, 0, 0.25)' : '0 2px 8px rgba(15, 23, 42, 0.06)';
  const strongOverrides = isDark ? STRONG_DARK_OVERRIDES : STRONG_LIGHT_OVERRIDES;
  const normal = { isDark, isStrongContrast: false, colors, cardShadow };
  return {
    normal,
    strong: { ...normal, isStrongContrast: true, colors: { ...colors, ...strongOverrides } },
  };
}

const THEME_PAIRS = {
  light: createThemePair(LIGHT_COLORS, false),
  dark: createThemePair(DARK_COLORS, true),
  night: createThemePair(NIGHT_COLORS, true),
};

export function getTheme(name: ThemeName, isStrongContrast: boolean): Theme {
  return isStrongContrast ? THEME_PAIRS[name].strong : THEME_PAIRS[name].normal;
}
