import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Progress } from '@/domain/album/albumProgress';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  progress: Progress;
  width: DimensionValue;
}

/** Decorative: the text beside it states the counts. */
export function ProgressBar({ progress, width }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foundCount, totalCount } = progress;
  return (
    <View style={[styles.track, { width }]}>
      {foundCount > 0 && (
        <LinearGradient
          colors={[colors.primaryGraphic, colors.secondary]}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.fill, { width: `${(100 * foundCount) / totalCount}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isStrongContrast }) =>
  StyleSheet.create({
    track: {
      height: BAR_HEIGHT,
      borderRadius: BAR_HEIGHT / 2,
      borderWidth: isStrongContrast ? 1 : 0,
      borderColor: colors.divider,
      backgroundColor: isStrongContrast ? colors.inset : colors.divider,
    },
    fill: { flex: 1, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  }),
);
