import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

interface ChipProps {
  /** The accessible name. */
  label: string;
  text: string;
  isActive: boolean;
  onPress(): void;
}

/** A button that opens a list of options. */
export function Chip({ label, text, isActive, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isActive && styles.active]}>
        <AppText variant="detail" weight="medium" color={color} maxFontScale={1.5}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={14} color={colors[color]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isStrongContrast }) =>
  StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.md,
      paddingRight: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.round,
      borderWidth: isStrongContrast ? 1 : 0,
      borderColor: colors.divider,
      backgroundColor: colors.inset,
    },
    active: { backgroundColor: colors.primary },
  }),
);
