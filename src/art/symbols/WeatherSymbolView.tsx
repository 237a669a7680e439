import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getWeatherCondition } from '@/domain/weather/conditions';

import { DrawingView } from '../DrawingView';
import { drawWeatherSymbol } from './weatherSymbol';

interface WeatherSymbolViewProps {
  /** A WMO weather code. */
  code: number | undefined;
  isDay: boolean;
  size: number;
}

/** It is decorative for screen readers. */
export const WeatherSymbolView = memo(function WeatherSymbolView({
  code,
  isDay,
  size,
}: WeatherSymbolViewProps): ReactElement {
  const condition = getWeatherCondition(code);
  return (
    <View testID={`symbol-${condition}-${isDay ? 'day' : 'night'}`}>
      <DrawingView drawing={drawWeatherSymbol(condition, isDay)} width={size} height={size} />
    </View>
  );
});
