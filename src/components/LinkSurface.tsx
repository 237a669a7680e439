import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { TouchableSurface } from './Surface';

interface LinkSurfaceProps extends PropsWithChildren {
  label: string;
  accessibilityHint?: string;
  thumbnail: ReactElement;
  /** Replaces the chevron. */
  trailingIcon?: ReactElement;
  isTinted?: boolean;
  onPress(): void;
}

/** A list card that opens a screen. `children` are beside `thumbnail`, or below it with large text. */
export function LinkSurface(props: LinkSurfaceProps): ReactElement {
  const { thumbnail, trailingIcon, children, ...surfaceProps } = props;
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const icon = trailingIcon ?? <Icon name="chevron-forward" size={18} color={colors.textMuted} />;
  return (
    <TouchableSurface {...surfaceProps} style={isLargeText ? styles.stacked : styles.compact}>
      <View style={styles.row}>
        {thumbnail}
        <View style={layoutStyles.fill}>{!isLargeText && children}</View>
        {icon}
      </View>
      {isLargeText && <View>{children}</View>}
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  compact: { padding: spacing.md },
  stacked: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
