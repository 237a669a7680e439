import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  /** Limits the font scale while the segments share one row, for labels that nearly fill them. */
  maxRowFontScale?: number;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  maxRowFontScale,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useDisplay();

  function selectValue(value: Value): void {
    playHaptic('selection');
    onSelect(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="detail"
              weight="medium"
              align="center"
              maxFontScale={isLargeText ? undefined : maxRowFontScale}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, cardShadow, isDark }) =>
  StyleSheet.create({
    track: { padding: TRACK_PADDING, borderRadius: radii.button, backgroundColor: colors.inset },
    row: { flexDirection: 'row' },
    segment: {
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.button - TRACK_PADDING,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    equalWidth: { flex: 1 },
    selected: {
      // The shadow is not visible on a dark track.
      borderColor: isDark ? colors.primary : colors.divider,
      backgroundColor: colors.card,
      boxShadow: cardShadow,
    },
  }),
);
