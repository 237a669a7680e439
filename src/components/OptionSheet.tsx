import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Sheet, useCloseSheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail: string;
  /** Decorative; it is omitted with large text. */
  symbol?: ReactNode;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect(value: Value): void;
}

function OptionRow<Value>({ option, isSelected, onSelect }: OptionRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const closeSheet = useCloseSheet();

  function selectOption(): void {
    playHaptic('selection');
    onSelect(option.value);
    closeSheet();
  }

  return (
    <Touchable
      role="radio"
      label={`${option.label}, ${option.detail}`}
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={selectOption}
      style={[styles.row, isSelected && { backgroundColor: colors.primarySurface }]}
    >
      {!isLargeText && option.symbol}
      <View style={[layoutStyles.fill, !isLargeText && styles.texts]}>
        <AppText weight={isSelected ? 'bold' : 'medium'} maxFontScale={1.75}>
          {option.label}
        </AppText>
        <AppText variant="detail" color={isSelected ? 'primary' : 'textMuted'} maxFontScale={1.75}>
          {option.detail}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? colors.primary : colors.silhouette}
      />
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet that selects one of `options` and then closes. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, selectedValue, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            option={option}
            isSelected={option.value === selectedValue}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
