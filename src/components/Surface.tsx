import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { Touchable, type TouchableProps } from './Touchable';

interface SurfaceOptions {
  isTinted?: boolean;
}

/** A padded list card with a border and a soft shadow. */
export function Surface({
  isTinted,
  style,
  ...viewProps
}: SurfaceOptions & ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, isTinted && styles.tinted, style]} {...viewProps} />;
}

export function TouchableSurface({
  isTinted,
  style,
  ...touchableProps
}: SurfaceOptions & TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      pressedScale={0.98}
      style={[styles.surface, isTinted && styles.tinted, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) =>
  StyleSheet.create({
    surface: {
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: cardShadow,
    },
    tinted: { backgroundColor: colors.cardTinted },
  }),
);
