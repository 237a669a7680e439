import type { ColorName } from '@/styles/themes';

/** Foreground and background pairs for pills and notices. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'inset' },
  info: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
