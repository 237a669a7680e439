import { createContext, use } from 'react';

import type { Localizer } from '@/translations/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer must be called inside LocalizerContext');
  return localizer;
}
