import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DisplayPreferences } from '@/domain/settings/displayPreferences';
import type { DisplayProvider } from '@/services/services';

export function createDeviceDisplayProvider(): DisplayProvider {
  const store = createStore<DisplayPreferences>(() => ({
    fontScale: Dimensions.get('window').fontScale,
    isStrongContrast: false,
    isReducedMotion: false,
  }));
  const setReducedMotion = (isReducedMotion: boolean): void => store.setState({ isReducedMotion });
  const setStrongContrast = (isStrongContrast: boolean): void =>
    store.setState({ isStrongContrast });

  Dimensions.addEventListener('change', ({ window }) =>
    store.setState({ fontScale: window.fontScale }),
  );
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);

  // The setting is "Increase Contrast" on iOS and "High contrast text" on Android.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.addEventListener('darkerSystemColorsChanged', setStrongContrast);
    void AccessibilityInfo.isDarkerSystemColorsEnabled().then(setStrongContrast);
  } else {
    AccessibilityInfo.addEventListener('highTextContrastChanged', setStrongContrast);
    void AccessibilityInfo.isHighTextContrastEnabled().then(setStrongContrast);
  }
  return store;
}
