import { createContext, use } from 'react';

import { getTheme, type Theme } from '@/styles/themes';

export const ThemeContext = createContext(getTheme('light', false));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the result of `createStyles`, computed once for each theme. */
export function createThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
