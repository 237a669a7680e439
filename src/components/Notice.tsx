import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

const MAX_TEXT_SCALE = 1.75;

interface NoticeProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An inline message with an optional action. */
export function Notice({ text, icon, tone = 'neutral', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.notice, !isLargeText && styles.row, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={colors[foreground]} />
      <View style={styles.content}>
        <AppText variant="detail" color={foreground} maxFontScale={MAX_TEXT_SCALE}>
          {text}
        </AppText>
        {action && (
          <Touchable {...action} style={styles.action}>
            <AppText
              variant="detail"
              weight="bold"
              color={foreground}
              maxFontScale={MAX_TEXT_SCALE}
              style={styles.content}
            >
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={16} color={colors[foreground]} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row' },
  content: { flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
