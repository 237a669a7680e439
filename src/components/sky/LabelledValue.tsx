import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface LabelledValueProps {
  icon: IconName;
  iconColor?: string;
  label: string;
  value: string;
}

export function LabelledValue({ icon, iconColor, label, value }: LabelledValueProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.labelRow}>
        <Icon name={icon} size={13} color={iconColor ?? colors.primaryGraphic} />
        <AppText variant="label" color="textMuted" maxFontScale={1.75} style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="detail" weight="bold" maxFontScale={1.75}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
