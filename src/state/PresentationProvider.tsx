import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DisplayContext } from '@/hooks/useDisplay';
import { LocalizerContext } from '@/hooks/useLocalizer';
import { ThemeContext } from '@/hooks/useTheme';
import { getTheme } from '@/styles/themes';
import { getLocalizer } from '@/usecases/runtime';

import { useObservable, useRuntime } from './RuntimeContext';
import { useSettings } from './useSettings';

/** Provides the language, theme and accessibility preferences, from the system and Settings. */
export function PresentationProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const { localeProvider, displayProvider } = runtime.services;
  const localizer = useSyncExternalStore(localeProvider.subscribe, () => getLocalizer(runtime));
  const display = useObservable(displayProvider);
  const { appearance, strongContrast } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(
    appearance === 'system' ? systemScheme : appearance,
    strongContrast || display.isStrongContrast,
  );

  return (
    <LocalizerContext value={localizer}>
      <DisplayContext value={display}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </DisplayContext>
    </LocalizerContext>
  );
}
