import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

interface DetailScreenProps extends PropsWithChildren {
  title: string;
  /** Selects the icon and name of the leading button. */
  dismissKind?: 'back' | 'close';
  onDismiss(): void;
  /** Buttons fixed above the home indicator. */
  footer?: ReactNode;
}

/** The frame of a pushed screen: a title bar, `children` and a footer, inside the safe area. */
export function DetailScreen(props: DetailScreenProps): ReactElement {
  const { title, dismissKind = 'back', onDismiss, footer, children } = props;
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <View
      // A flattened view receives no escape gesture and does not confine a negative `zIndex`.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[layoutStyles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={[layoutStyles.column, styles.titleBar]}>
        <IconButton
          icon={dismissKind === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${dismissKind}`)}
          onPress={onDismiss}
        />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontScale={1.25}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children}
      {footer ? <View style={[layoutStyles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_TARGET + spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
