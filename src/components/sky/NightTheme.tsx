import type { PropsWithChildren, ReactElement } from 'react';

import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { getTheme } from '@/styles/themes';

/** Gives `children` the night theme, for a dark card on a screen of either appearance. */
export function NightTheme({ children }: PropsWithChildren): ReactElement {
  const theme = getTheme('night', useTheme().isStrongContrast);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
