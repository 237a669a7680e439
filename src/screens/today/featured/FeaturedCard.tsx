import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPEN_VIEW_HEIGHT } from '@/art/scene/sceneLayer';
import { Surface } from '@/components/Surface';
import type { ForecastCache } from '@/domain/weather/forecast';
import { getSunStatus, isDaylight } from '@/domain/weather/sunTimes';
import type { InstantWeather } from '@/domain/weather/weatherAt';
import { getWeatherScene } from '@/domain/weather/weatherScene';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow, useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/styles/tokens';

import { listCurrentMetrics } from '../metrics';
import { useOpenExplainer } from '../useOpenExplainer';
import { CURRENT_CONDITIONS_HEIGHT, CurrentConditions } from './CurrentConditions';
import { MetricRow } from './MetricRow';
import { RefreshButton, WhyButton } from './SceneButtons';
import { SceneView } from './SceneView';

/** The height at the default text size, where the first layout then needs no second render. */
const DEFAULT_TEXT_HEIGHT = spacing.xs + MIN_TOUCH_TARGET + CURRENT_CONDITIONS_HEIGHT;

interface FeaturedCardProps {
  forecast: ForecastCache;
  weather: InstantWeather;
}

/** The current weather over its animated scene. All text stays above the scene's open view. */
export function FeaturedCard({ forecast, weather }: FeaturedCardProps): ReactElement {
  const localizer = useLocalizer();
  const place = usePlace();
  const now = useNow();
  const today = useToday();
  const width = useContentWidth();
  const { isLargeText } = useDisplay();
  const openExplainer = useOpenExplainer();
  const [textHeight, setTextHeight] = useState(DEFAULT_TEXT_HEIGHT);
  const scene = useMemo(() => getWeatherScene(forecast, place, now), [forecast, place, now]);
  const metrics = listCurrentMetrics(weather, getSunStatus(forecast, place, now), place, localizer);
  const whyButton = <WhyButton onPress={() => openExplainer(weather)} />;

  return (
    <Surface style={styles.card}>
      <View style={styles.sceneFrame}>
        <SceneView scene={scene} width={width} height={textHeight + OPEN_VIEW_HEIGHT} />
        <View
          style={styles.texts}
          onLayout={({ nativeEvent }) => setTextHeight(Math.round(nativeEvent.layout.height))}
        >
          <View style={styles.buttons}>
            <RefreshButton fetchedAt={forecast.fetchedAt} isCurrent={weather.isCurrent} />
            {!isLargeText && whyButton}
          </View>
          <CurrentConditions
            weather={weather}
            day={forecast.daily.find(({ date }) => date === today)}
            isDay={isDaylight(place, now)}
            onPress={() => openExplainer(weather)}
          />
          {isLargeText && <View style={styles.buttons}>{whyButton}</View>}
        </View>
      </View>
      <MetricRow metrics={metrics} onSelect={openExplainer} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.featured },
  sceneFrame: {
    paddingBottom: OPEN_VIEW_HEIGHT,
    borderTopLeftRadius: radii.featured - 1,
    borderTopRightRadius: radii.featured - 1,
    overflow: 'hidden',
  },
  texts: { paddingTop: spacing.xs, paddingHorizontal: 14 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
