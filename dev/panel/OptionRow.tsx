import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

export interface Option {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function OptionRow({ title, options }: { title: string; options: Option[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      <View style={styles.options}>
        {options.map(({ label, isSelected, onPress }) => (
          <Touchable
            key={label}
            label={`${title}: ${label}`}
            onPress={onPress}
            style={[styles.option, { backgroundColor: isSelected ? colors.primary : colors.inset }]}
          >
            <AppText variant="detail" weight="medium" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.round },
});
