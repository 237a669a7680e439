import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { spacing } from '@/styles/tokens';

interface OnboardingPaneProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function OnboardingPane({
  illustration,
  title,
  message,
  children,
}: OnboardingPaneProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.pane, { width }]}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {illustration}
        <AppText
          role="heading"
          variant="display"
          size={width < 360 ? 26 : undefined}
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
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
  message: { paddingHorizontal: spacing.lg },
});
