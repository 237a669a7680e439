import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_TEXT_COLOR } from '@/art/scene/textScrim';
import { WeatherSymbolView } from '@/art/symbols/WeatherSymbolView';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { Touchable } from '@/components/Touchable';
import { getConditionMessageKey } from '@/domain/weather/conditionLabel';
import type { CurrentWeather, DailyWeather } from '@/domain/weather/forecast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { formatHighAndLow } from '../metrics';
import { useIsNarrow } from '../useIsNarrow';
import { describeConditions, describeHighAndLow, joinClauses } from '../weatherSentences';

export const CURRENT_CONDITIONS_HEIGHT = 72;

/** The longest one-word condition with its symbol and the card's padding, at the regular size. */
const CONDITION_WIDTH = 220;
const DIGIT_WIDTH = 34;
const MIN_COMPACT_ROW_WIDTH = 284;

interface CurrentConditionsProps {
  weather: CurrentWeather;
  day: DailyWeather | undefined;
  isDay: boolean;
  onPress(): void;
}

export function CurrentConditions({
  weather,
  day,
  isDay,
  onPress,
}: CurrentConditionsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTemperature } = localizer;
  const temperature = formatTemperature(weather.temp);
  const isStacked = useIsNarrow(MIN_COMPACT_ROW_WIDTH);
  const isCompact = useIsNarrow(CONDITION_WIDTH + temperature.length * DIGIT_WIDTH) && !isStacked;
  const label = joinClauses(
    describeConditions(weather, isDay, localizer),
    day && describeHighAndLow(day, localizer),
  );

  return (
    <Touchable
      label={label}
      accessibilityHint={t('today.explainHint')}
      pressedScale={0.98}
      onPress={onPress}
      style={!isStacked && styles.row}
    >
      <AppText
        variant="display"
        size={isCompact ? 48 : 64}
        maxFontScale={1}
        style={[styles.text, styles.temperature]}
      >
        {temperature}
      </AppText>
      <View style={!isStacked && layoutStyles.fill}>
        <View style={styles.condition}>
          <WeatherSymbolView code={weather.code} isDay={isDay} size={isCompact ? 24 : 28} />
          <AppText
            variant="subheadline"
            size={isCompact ? 16 : 20}
            maxFontScale={1.55}
            style={[styles.text, layoutStyles.fill]}
          >
            {t(getConditionMessageKey(weather, isDay))}
          </AppText>
        </View>
        {day && (
          <AppText variant="detail" weight="medium" maxFontScale={1.8} style={styles.text}>
            {formatHighAndLow(day, localizer)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  condition: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { color: SCENE_TEXT_COLOR },
  temperature: { lineHeight: CURRENT_CONDITIONS_HEIGHT, letterSpacing: -2 },
});
