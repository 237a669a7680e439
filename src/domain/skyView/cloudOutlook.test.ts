import { HOUR_MS } from '../time';
import { classifyCloudCover, findClearestPeriod, findCloudOutlook } from './cloudOutlook';

function buildForecast(...cloudCovers) {
  return {
    hourly: cloudCovers.map((cloudCover, index) => ({ time: index * HOUR_MS, cloudCover })),
  };
}

function buildWindow(startHour, endHour) {
  return { start: startHour * HOUR_MS, end: endHour * HOUR_MS };
}

function buildEvent(startHour, endHour, overrides = {}) {
  return { kind: 'fullMoon', visibleHere: true, ...buildWindow(startHour, endHour), ...overrides };
}

it.each([
  [30.4, 'good'],
  [30.5, 'fair'],
  [70.4, 'fair'],
  [70.5, 'poor'],
])('classifies a cloud cover of %d as %s', (cloudCover, expectedOutlook) => {
  expect(classifyCloudCover(cloudCover)).toBe(expectedOutlook);
});

it('averages only the hours that overlap the window', () => {
  expect(findCloudOutlook(buildEvent(1.5, 3), buildForecast(100, 10, 50, 100))).toBe('good');
});

it('uses the remaining hours of a window that began before the forecast', () => {
  expect(findCloudOutlook(buildEvent(-5, 2), buildForecast(80, 90, 0))).toBe('poor');
});

it.each([
  ['that ends after the forecast', buildEvent(1, 4), buildForecast(0, 0, 0)],
  ['without a forecast', buildEvent(0, 1), null],
  ['with unknown cloud cover', buildEvent(0, 2), buildForecast(undefined, 0)],
  ['that is not visible', buildEvent(0, 1, { visibleHere: false }), buildForecast(0)],
  ['of the calendar', buildEvent(0, 1, { kind: 'seasonStart' }), buildForecast(0)],
])('has no outlook for an event %s', (_, event, forecast) => {
  expect(findCloudOutlook(event, forecast)).toBeUndefined();
});

it('finds the longest run of the clearest hours', () => {
  const forecast = buildForecast(0, 50, 50, 50, 20, 10, 90);

  expect(findClearestPeriod(forecast, buildWindow(0, 7))).toEqual({
    ...buildWindow(4, 6),
    outlook: 'good',
  });
});
