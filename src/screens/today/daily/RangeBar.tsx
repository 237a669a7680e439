import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTemperatureColor } from '@/art/charts/temperatureColor';
import { createThemedStyles } from '@/hooks/useTheme';

const BAR_HEIGHT = 6;

export interface TemperatureRange {
  min: number;
  max: number;
}

interface RangeBarProps {
  range: TemperatureRange;
  /** The range of the whole track, which contains `range`. */
  scale: TemperatureRange;
}

export function RangeBar({ range: { min, max }, scale }: RangeBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: min - scale.min }} />
      <LinearGradient
        colors={[
          getTemperatureColor(min),
          getTemperatureColor((min + max) / 2),
          getTemperatureColor(max),
        ]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { flexGrow: max - min }]}
      />
      <View style={{ flexGrow: scale.max - max }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      flex: 1,
      height: BAR_HEIGHT,
      flexDirection: 'row',
      borderRadius: BAR_HEIGHT / 2,
      backgroundColor: colors.inset,
    },
    bar: { width: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  }),
);
