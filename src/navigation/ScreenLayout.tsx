import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { VisibilityContext } from '@/hooks/useLoopProgress';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';

function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <VisibilityContext value={useIsFocused()}>
      <ErrorBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </ErrorBoundary>
    </VisibilityContext>
  );
}

/** Confines a render error to its screen and stops the screen's idle animation when it is covered. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
