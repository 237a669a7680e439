import type { CardTheme } from '@/domain/cards/cardTemplate';

import type { IconName } from '../Icon';

export const THEME_ICONS: Record<CardTheme, IconName> = {
  'your-place': 'location',
  'sun-and-seasons': 'sunny',
  moon: 'moon',
  planets: 'planet',
  'shooting-stars': 'sparkles',
  weather: 'rainy',
  space: 'rocket',
  earth: 'earth',
  europe: 'map',
  'north-america': 'compass',
};
