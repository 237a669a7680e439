import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radii } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Fills the button with the primary color. */
  isActive?: boolean;
}

export function IconButton({
  icon,
  isActive,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isActive && styles.active, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={isActive ? colors.onPrimary : colors.text} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isStrongContrast }) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: isStrongContrast ? 1 : 0,
      borderColor: colors.divider,
      backgroundColor: colors.inset,
    },
    active: { backgroundColor: colors.primary },
  }),
);
