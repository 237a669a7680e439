import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { playHaptic } from '@/components/haptics';
import { Touchable } from '@/components/Touchable';
import type { EpochMs } from '@/domain/time';
import { useContentWidth } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

export type HourChoice = EpochMs | 'now';

interface HourPickerProps {
  choices: HourChoice[];
  selectedChoice: HourChoice;
  timezone: string;
  onSelect(choice: HourChoice): void;
}

export function HourPicker(props: HourPickerProps): ReactElement {
  const { choices, selectedChoice, timezone, onSelect } = props;
  const { t, formatTime } = useLocalizer();
  const styles = useStyles();
  const contentWidth = useContentWidth();
  const scrollRef = useRef<ScrollView>(null);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = Math.max(0, layout.x - spacing.lg - (contentWidth - layout.width) / 2);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function selectChoice(choice: HourChoice): void {
    playHaptic('selection');
    onSelect(choice);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('sky.tonight.hours')}
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => {
        const isSelected = choice === selectedChoice;
        const label = choice === 'now' ? t('sky.tonight.now') : formatTime(choice, timezone);
        return (
          <Touchable
            key={choice}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => selectChoice(choice)}
            onLayout={(layoutEvent) => isSelected && centerChip(layoutEvent)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="detail"
              weight="bold"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontScale={1.6}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    picker: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.divider },
    chips: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    chip: {
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderRadius: radii.round,
    },
    selectedChip: { backgroundColor: colors.primary },
  }),
);
