import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { VisibilityContext } from '@/hooks/useLoopProgress';
import { spacing } from '@/styles/tokens';

interface OnboardingPaneProps extends PropsWithChildren {
  isCurrent: boolean;
  illustration: ReactNode;
  title: string;
  message: string;
}

export function OnboardingPane({
  isCurrent,
  illustration,
  title,
  message,
  children,
}: OnboardingPaneProps): ReactElement {
  const { width } = useWindowDimensions();
  const isVisible = use(VisibilityContext) && isCurrent;
  return (
    <View style={[styles.pane, { width }]}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <VisibilityContext value={isVisible}>{illustration}</VisibilityContext>
        <AppText
          role="heading"
          variant="display"
          size={width < 360 ? 26 : undefined}
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" maxFontScale={1.7} style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { height: '100%', overflow: 'hidden' },
  content: { justifyContent: 'center' },
  title: { marginTop: spacing.md },
  message: { paddingHorizontal: spacing.sm },
});
