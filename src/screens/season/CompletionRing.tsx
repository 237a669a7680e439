import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { traceArc } from '@/art/drawing';
import { ArtText } from '@/components/card/ArtText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { TIER_STYLES } from '@/styles/cardStyles';

export const RING_SIZE = 80;

const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const START_ANGLE_DEG = -90;

/** `share` is from 0 to below 1; a complete page shows its medal instead. */
export function CompletionRing({ share }: { share: number }): ReactElement {
  const { formatQuantity } = useLocalizer();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.22}
          strokeWidth={STROKE_WIDTH}
        />
        {share > 0 && (
          <Path
            d={traceArc([CENTER, CENTER], RADIUS, START_ANGLE_DEG, START_ANGLE_DEG + 360 * share)}
            fill="none"
            stroke={TIER_STYLES.gold.accentColor}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <ArtText size={18}>{formatQuantity(100 * share, 'percent')}</ArtText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
