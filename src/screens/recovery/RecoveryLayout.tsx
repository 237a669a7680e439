import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/layoutStyles';
import { ScreenScrollView } from '@/components/ScreenScrollView';

/** Centers `children` in the safe area and scrolls when they do not fit. */
export function RecoveryLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaView style={layoutStyles.fill}>
      <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
