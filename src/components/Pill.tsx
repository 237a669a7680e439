import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface PillProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** A status badge. */
export function Pill({ text, icon, tone = 'neutral' }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isLargeText ? 20 : 14} color={colors[foreground]} />}
      <AppText variant="caption" weight="medium" color={foreground} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.featured,
  },
  text: { flexShrink: 1 },
});
