import type { WidgetContent, WidgetPalette } from '@/domain/widgets/widgetSnapshot';

import type { Presentation } from './timelineInput';

type Palettes = WidgetContent['palettes'];

export const ART_PALETTE: WidgetPalette = {
  backgroundTop: '#111A45',
  backgroundBottom: '#111A45',
  text: '#FFFFFF',
  accent: '#BAE6FD',
  scrim: '#0A1648CC',
  sceneOverlay: '#040A2400',
};

export const LIGHT_PALETTE: WidgetPalette = {
  ...ART_PALETTE,
  backgroundTop: '#BAE6FD',
  backgroundBottom: '#F0F9FF',
  text: '#0C4A6E',
  accent: '#075985',
  scrim: '#FFFFFFB8',
};

const PALETTES = {
  art: ART_PALETTE,
  light: LIGHT_PALETTE,
  dark: { ...ART_PALETTE, backgroundTop: '#1E3A78', backgroundBottom: '#0F1A3C' },
} satisfies Record<string, WidgetPalette>;

const STRONG_CONTRAST_OVERRIDES: Record<keyof typeof PALETTES, Partial<WidgetPalette>> = {
  art: { accent: '#FFFFFF', scrim: '#070F33EB', sceneOverlay: '#040A245C' },
  light: { text: '#020617', accent: '#020617' },
  dark: { accent: '#FFFFFF' },
};

function getPalette(name: keyof typeof PALETTES, isStrongContrast: boolean): WidgetPalette {
  return isStrongContrast
    ? { ...PALETTES[name], ...STRONG_CONTRAST_OVERRIDES[name] }
    : PALETTES[name];
}

/** Scenes and illustrations have the same colors in both appearances, as in the app. */
export function getArtPalettes({ isStrongContrast }: Presentation): Palettes {
  const palette = getPalette('art', isStrongContrast);
  return { light: palette, dark: palette };
}

export function getMascotPalettes({ appearance, isStrongContrast }: Presentation): Palettes {
  return {
    light: getPalette(appearance === 'dark' ? 'dark' : 'light', isStrongContrast),
    dark: getPalette(appearance === 'light' ? 'light' : 'dark', isStrongContrast),
  };
}
