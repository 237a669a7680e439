import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getPolarPoint } from '@/art/drawing';
import { DrawingView } from '@/art/DrawingView';
import { DIAL_SIZE, drawCompass } from '@/art/skyView/dials';
import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'] as const;
const LETTER_SIZE = 16;
const LETTER_ORBIT_RADIUS = (DIAL_SIZE - LETTER_SIZE) / 2;

interface CompassProps {
  azimuthDeg: number;
  /** The direction of the top of the phone. */
  headingDeg: SharedValue<number>;
}

export function Compass({ azimuthDeg, headingDeg }: CompassProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const drawing = useMemo(() => drawCompass(azimuthDeg, colors), [azimuthDeg, colors]);
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));

  return (
    <Animated.View testID="compass-rose" style={[styles.rose, roseStyle]}>
      <DrawingView drawing={drawing} />
      {CARDINAL_POINTS.map((point, index) => {
        const radius = LETTER_ORBIT_RADIUS;
        const [left, top] = getPolarPoint([radius, radius], radius, 90 * (index - 1));
        return (
          <Animated.View key={point} style={[styles.letter, { left, top }, uprightStyle]}>
            <AppText
              variant="caption"
              weight="bold"
              color="textSecondary"
              align="center"
              maxFontScale={1}
            >
              {t(`sky.compass.${point}`)}
            </AppText>
          </Animated.View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rose: { width: DIAL_SIZE, height: DIAL_SIZE },
  letter: { position: 'absolute', width: LETTER_SIZE, height: LETTER_SIZE },
});
