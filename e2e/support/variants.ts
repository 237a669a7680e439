import type { DevSettings } from '../../dev/devSettings';

const DEFAULT_SETTINGS = { language: 'en', region: 'DE', fontScale: 1, contrast: undefined };

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const TABLET = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };

function defineVariant(
  name: string,
  device: typeof PHONE,
  colorScheme: 'light' | 'dark',
  settings: Partial<DevSettings> = {},
) {
  return { name, device, colorScheme, settings: { ...DEFAULT_SETTINGS, ...settings } };
}

/** Each palette appears at the default text size, where axe checks its contrast. */
export const PALETTE_VARIANTS = [
  defineVariant('light', PHONE, 'light'),
  defineVariant('dark-german', PHONE, 'dark', { language: 'de' }),
  defineVariant('contrast-us', PHONE, 'light', { contrast: 'strong', region: 'US' }),
  defineVariant('tablet-dark-contrast', TABLET, 'dark', { contrast: 'strong' }),
];

export const VARIANTS = [
  ...PALETTE_VARIANTS,
  defineVariant('small-german', SMALL_PHONE, 'light', { language: 'de' }),
  defineVariant('large-text-us', PHONE, 'dark', { fontScale: 2, region: 'US' }),
  defineVariant('large-text-small-german', SMALL_PHONE, 'light', {
    language: 'de',
    fontScale: 2,
  }),
];

export type Variant = (typeof VARIANTS)[number];
