import type { DevSettings } from '../../dev/devSettings';

const DEFAULT_SETTINGS = { language: 'en', region: 'DE', fontScale: 1, contrast: undefined };

function defineVariant(
  name: string,
  colorScheme: 'light' | 'dark',
  settings: Partial<DevSettings> = {},
) {
  return { name, colorScheme, settings: { ...DEFAULT_SETTINGS, ...settings } };
}

/** A state is reached once on each device, and then shown in each of the device's variants. */
export const DEVICES = {
  phone: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    variants: [
      defineVariant('light', 'light'),
      defineVariant('dark-german', 'dark', { language: 'de' }),
      defineVariant('contrast-us', 'light', { contrast: 'strong', region: 'US' }),
      defineVariant('large-text-us', 'dark', { fontScale: 2, region: 'US' }),
    ],
  },
  'small phone': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    variants: [
      defineVariant('small-german', 'light', { language: 'de' }),
      defineVariant('large-text-small-german', 'light', { language: 'de', fontScale: 2 }),
    ],
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    variants: [defineVariant('tablet-dark-contrast', 'dark', { contrast: 'strong' })],
  },
};

export type Device = (typeof DEVICES)[keyof typeof DEVICES];

export type Variant = ReturnType<typeof defineVariant>;
