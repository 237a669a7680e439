import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Expression } from '@/art/mascot/expressions';
import { Nimbo } from '@/art/mascot/Nimbo';
import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface EmptyStateProps extends PropsWithChildren {
  expression: Expression;
  badgeIcon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, failed or waiting state. `children` are the buttons that lead out of it. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { expression, badgeIcon, tone = 'warning', title, message, children } = props;
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Nimbo expression={expression} size={isLargeText ? 112 : 168} />
        <View
          style={[
            styles.badge,
            isLargeText && styles.outerBadge,
            { backgroundColor: colors[background] },
          ]}
        >
          <Icon name={badgeIcon} size={22} color={colors[foreground]} />
        </View>
      </View>
      <AppText role="heading" variant="subheadline" align="center" maxFontScale={1.5}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" maxFontScale={1.7}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  illustration: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.md,
    right: -spacing.sm,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outerBadge: { top: 0, right: -spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
