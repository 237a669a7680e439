import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DisplayPreferences } from '@/domain/settings/displayPreferences';
import type { DisplayProvider } from '@/services/services';

export function createDeviceDisplayProvider(): DisplayProvider {
  const store = createStore<DisplayPreferences>(() => ({
    fontScale: Dimensions.get('window').fontScale,
    isStrongContrast: false,
    isReducedMotion: false,
  }));
  // An unchanged value, as after a rotation, must keep the reference and notify no subscriber.
  const updateState = (changes: Partial<DisplayPreferences>): void =>
    store.setState((state) => (shallow(state, { ...state, ...changes }) ? state : changes));
  const setReducedMotion = (isReducedMotion: boolean): void => updateState({ isReducedMotion });
  const setStrongContrast = (isStrongContrast: boolean): void => updateState({ isStrongContrast });

  Dimensions.addEventListener('change', ({ window }) =>
    updateState({ fontScale: window.fontScale }),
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
