import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LIKELY_PRECIP_PROB } from '@/domain/weather/clothingTopic';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { metricColors } from '@/styles/tokens';

import { MISSING_VALUE_MARK } from './metrics';

export function PrecipitationChance({ percent }: { percent: number | undefined }): ReactElement {
  const { formatQuantity } = useLocalizer();
  const { colors } = useTheme();
  const { fontScale } = useDisplay();
  const isLikely = percent !== undefined && percent >= LIKELY_PRECIP_PROB;
  return (
    <View style={styles.row}>
      <Icon
        name="water"
        size={10 * fontScale}
        color={isLikely ? metricColors.precipitation : colors.silhouette}
      />
      <AppText
        variant="caption"
        weight={isLikely ? 'bold' : 'regular'}
        color={isLikely ? 'primary' : 'textMuted'}
      >
        {percent === undefined ? MISSING_VALUE_MARK : formatQuantity(percent, 'percent')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
