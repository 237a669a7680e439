import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/themes';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProgressDots } from './ProgressDots';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'inset', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  plain: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANT_COLORS;
  /** Decorative; it is omitted with large text, where the label needs the width. */
  icon?: IconName;
  /** Shows progress in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors, isStrongContrast } = useTheme();
  const { isLargeText } = useDisplay();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasBorder = isStrongContrast && variant === 'secondary';
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        hasBorder && { borderWidth: 1, borderColor: colors.divider },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ProgressDots color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={colors[foreground]} />}
      <AppText
        weight="bold"
        color={foreground}
        align="center"
        maxFontScale={1.6}
        style={styles.label}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
