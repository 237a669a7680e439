import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { getAdvice } from '@/domain/weather/advice';
import { isStale } from '@/domain/weather/forecast';
import { getWeatherAt } from '@/domain/weather/weatherAt';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useForecast, useForecastRefresh } from '@/state/useForecast';
import { useNow, useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { useUpdateSettings } from '@/state/useSettings';

import { DailyCard } from './daily/DailyCard';
import { FactTeaser } from './FactTeaser';
import { FeaturedCard } from './featured/FeaturedCard';
import { FeaturedSkeleton, HourlySkeleton } from './ForecastSkeleton';
import { HourlyCard } from './hourly/HourlyCard';
import { NimboTip } from './NimboTip';
import { NoForecastCard } from './NoForecastCard';
import { PackBanner } from './pack/PackBanner';
import { SkyHighlights } from './sky/SkyHighlights';
import { StaleNotice } from './StaleNotice';
import { AnimatedSection, TodayScrollView } from './TodayScrollView';

/** Mounts `children` one frame later. Nested instances mount in stages. */
function Deferred({ children }: PropsWithChildren): ReactNode {
  return useIsAfterFirstFrame() && children;
}

function AppearanceButton(): ReactElement {
  const { t } = useLocalizer();
  const { isDark } = useTheme();
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={isDark ? 'sunny-outline' : 'moon-outline'}
      label={t(isDark ? 'today.switchToLight' : 'today.switchToDark')}
      onPress={() => updateSettings({ appearance: isDark ? 'light' : 'dark' })}
    />
  );
}

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { t, formatDate } = useLocalizer();
  const place = usePlace();
  const now = useNow();
  const date = formatDate(useToday(), 'weekdayDayMonth');
  const forecast = useForecast();
  const { hasFailed } = useForecastRefresh();
  const weather = forecast && getWeatherAt(forecast, now);
  const advice = weather && getAdvice(forecast, now, place);

  return (
    <TabScreen
      icon="location"
      title={place.label}
      subtitle={date}
      titleAction={{
        label: t('today.changePlace', { place: place.label, date }),
        onPress: () => navigation.navigate('PlaceSearch'),
      }}
      action={<AppearanceButton />}
    >
      <TodayScrollView key={place.id}>
        <AnimatedSection>
          {weather && hasFailed && isStale(forecast, now) && <StaleNotice forecast={forecast} />}
          {weather && <FeaturedCard forecast={forecast} weather={weather} />}
          {!weather && (hasFailed ? <NoForecastCard /> : <FeaturedSkeleton />)}
        </AnimatedSection>
        <AnimatedSection>
          <PackBanner />
          {advice && <NimboTip advice={advice} />}
          {!weather && !hasFailed && <HourlySkeleton />}
        </AnimatedSection>
        <Deferred>
          {weather && <HourlyCard forecast={forecast} isCurrent={weather.isCurrent} />}
          <Deferred>
            {weather && <DailyCard forecast={forecast} />}
            <FactTeaser />
            <AnimatedSection>
              <SkyHighlights />
            </AnimatedSection>
          </Deferred>
        </Deferred>
      </TodayScrollView>
    </TabScreen>
  );
}
