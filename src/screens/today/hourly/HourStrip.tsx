import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's, this ScrollView also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { drawTemperatureCurve } from '@/art/charts/temperatureCurve';
import { DrawingView } from '@/art/DrawingView';
import type { HourlyWeather } from '@/domain/weather/forecast';
import { isDaylight } from '@/domain/weather/sunTimes';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { usePlace } from '@/state/usePlace';
import { textVariants } from '@/styles/tokens';

import { describeTemperatureChart } from '../weatherSentences';
import { CURVE_HEIGHT, HourColumn } from './HourColumn';

const MIN_COLUMN_WIDTH = 50;

/** Half a column is visible at the edge, which shows that the strip scrolls. */
function getColumnWidth(stripWidth: number, fontScale: number): number {
  const visibleCount = Math.round(stripWidth / (MIN_COLUMN_WIDTH * fontScale)) - 0.5;
  return Math.round(stripWidth / visibleCount);
}

interface HourStripProps {
  /** At least one hour. */
  hours: HourlyWeather[];
  /** Whether the first of `hours` is labelled "Now". */
  startsNow?: boolean;
  /** Replaces the daylight at the start of the first hour, for an hour that is in progress. */
  isFirstHourDay?: boolean;
  /** The index of the hour that is scrolled into view first. */
  initialIndex?: number;
}

/** A scrolling row of hours over their temperature curve. */
export const HourStrip = memo(function HourStrip(props: HourStripProps): ReactElement {
  const { hours, startsNow = false, isFirstHourDay, initialIndex = 0 } = props;
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const { fontScale } = useDisplay();
  const place = usePlace();
  const scrollViewRef = useRef<ScrollView>(null);
  const columnWidth = getColumnWidth(useContentWidth(), fontScale);
  const { drawing, pointYs } = drawTemperatureCurve({
    tempsC: hours.map(({ temp }) => temp),
    columnWidth,
    height: CURVE_HEIGHT,
    color: colors.accent,
    hasStartMarker: startsNow,
  });

  function scrollToInitialHour(): void {
    scrollViewRef.current?.scrollTo({ x: initialIndex * columnWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToInitialHour}
    >
      <View
        accessible
        role="img"
        aria-label={describeTemperatureChart(hours, place.timezone, localizer)}
        style={[styles.curve, { bottom: textVariants.caption.lineHeight * fontScale }]}
      >
        <DrawingView drawing={drawing} width={drawing.width} height={drawing.height} />
      </View>
      {hours.map((hour, index) => (
        <HourColumn
          key={hour.time}
          hour={hour}
          timezone={place.timezone}
          isDay={(index === 0 ? isFirstHourDay : undefined) ?? isDaylight(place, hour.time)}
          width={columnWidth}
          pointY={pointYs[index]}
          isNow={startsNow && index === 0}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  curve: { position: 'absolute', left: 0 },
});
