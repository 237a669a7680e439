import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { setAlpha } from '@/art/drawing';

interface LightBandProps {
  /** The width of the parent, which must clip its content. */
  width: number;
  /** −1 is beyond the parent's left edge, 0 is its center and 1 is beyond its right edge. */
  position: DerivedValue<number>;
  color: string;
  peakOpacity: number;
}

/** A diagonal reflection on foil. */
export function LightBand({ width, position, color, peakOpacity }: LightBandProps): ReactElement {
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width * 1.25 }, { rotate: '24deg' }],
  }));
  const clear = setAlpha(color, 0);
  const soft = setAlpha(color, peakOpacity * 0.35);
  return (
    <Animated.View style={[styles.band, bandStyle]}>
      <LinearGradient
        colors={[clear, soft, setAlpha(color, peakOpacity), soft, clear]}
        locations={[0, 0.32, 0.5, 0.68, 1]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: '-25%', left: '15%', width: '70%', height: '150%' },
});
