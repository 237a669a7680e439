import { StatusBar } from 'expo-status-bar';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUND_COLOR } from '@/art/skyView/palette';
import { VisibilityContext } from '@/hooks/useLoopProgress';

import { NightTheme } from './NightTheme';

/**
 * Fills the screen with the color of a sky picture's ground. It is dark in both appearances, because
 * these screens are used outdoors at night.
 */
export function GroundBackdrop({ children }: PropsWithChildren): ReactElement {
  const isVisible = use(VisibilityContext);
  return (
    <NightTheme>
      <View style={styles.backdrop}>
        {isVisible && <StatusBar style="light" />}
        {children}
      </View>
    </NightTheme>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: GROUND_COLOR },
});
