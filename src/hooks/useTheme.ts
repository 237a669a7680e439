import { createContext, use } from 'react';

import { memoize } from '@/domain/memoize';
import { getTheme, type Theme } from '@/styles/themes';

export const ThemeContext = createContext(getTheme('light', false));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the result of `createStyles`, computed once for each theme. */
export function createThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const getStyles = memoize(createStyles);

  return function useStyles() {
    return getStyles(useTheme());
  };
}
