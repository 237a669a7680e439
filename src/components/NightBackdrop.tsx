import { StatusBar } from 'expo-status-bar';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/art/drawing';
import { DrawingView } from '@/art/DrawingView';
import { drawGlow } from '@/art/layers/sky';
import { VisibilityContext } from '@/hooks/useLoopProgress';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { getTheme } from '@/styles/themes';

const GLOW: Drawing = {
  width: 390,
  height: 844,
  layers: drawGlow({ x: 195, y: 350, radius: 380, radiusY: 440, color: '#1E3A9F', opacity: 0.85 }),
};

/** Fills the screen with the night backdrop and gives `children` the night theme. */
export function NightBackdrop({ children }: PropsWithChildren): ReactElement {
  const theme = getTheme('night', useTheme().isStrongContrast);
  const isVisible = use(VisibilityContext);
  return (
    <ThemeContext value={theme}>
      <View style={[styles.backdrop, { backgroundColor: theme.colors.background }]}>
        {isVisible && <StatusBar style="light" />}
        <DrawingView drawing={GLOW} preserveAspectRatio="none" style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden' },
});
