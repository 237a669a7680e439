import { CODES_BY_CONDITION } from '@/domain/weather/conditions';

import { serializeDrawing } from '../drawing/svgString';
import { drawWeatherSymbol } from './weatherSymbol';

const CONDITIONS = [...Object.keys(CODES_BY_CONDITION), 'unknown'];

const serializeSymbol = (condition, isDay) => serializeDrawing(drawWeatherSymbol(condition, isDay));

describe('drawWeatherSymbol', () => {
  it.each([true, false])('draws a distinct symbol for each condition with isDay %s', (isDay) => {
    const symbols = CONDITIONS.map((condition) => serializeSymbol(condition, isDay));

    expect(new Set(symbols).size).toBe(CONDITIONS.length);
  });

  it('has a night variant wherever the sky is visible', () => {
    const conditions = CONDITIONS.filter(
      (condition) => serializeSymbol(condition, true) !== serializeSymbol(condition, false),
    );

    expect(conditions).toEqual([
      'clear',
      'mostlyClear',
      'partlyCloudy',
      'rainShowers',
      'snowShowers',
    ]);
  });
});
