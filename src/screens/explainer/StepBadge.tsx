import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/styles/tokens';

const FONT_SIZE_RATIO = 0.53;

interface StepBadgeProps {
  stepNumber: number;
  /** The diameter. It also sets the font size. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A step's number. It looks the same in the list and on the diagram. */
export function StepBadge({ stepNumber, size, style }: StepBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: colors.primary }, style]}
    >
      <AppText weight="bold" color="onPrimary" size={size * FONT_SIZE_RATIO} maxFontScale={1}>
        {stepNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
