import { createPeriod, WMO_CODES, type DayProfile } from './dayProfile';

/** Scenarios with the same weather on every date and at every place. */
export const FIXED_PROFILES = {
  hoarfrost: { minTempC: -3, maxTempC: 4, dewPointC: -4, cloudCover: 0, windKmh: 3 },
  mildClear: { minTempC: 8, maxTempC: 15, dewPointC: -4, cloudCover: 0, windKmh: 3 },
  rain: {
    minTempC: 8,
    maxTempC: 12,
    dewPointC: 7,
    cloudCover: 100,
    windKmh: 16,
    period: createPeriod(WMO_CODES.lightRain, 0.8),
  },
  clear: { minTempC: 12, maxTempC: 23, dewPointC: 8, cloudCover: 0, windKmh: 9 },
  partlyCloudy: { minTempC: 11, maxTempC: 19, dewPointC: 8, cloudCover: 55, windKmh: 14 },
  overcast: { minTempC: 7, maxTempC: 11, dewPointC: 4, cloudCover: 100, windKmh: 12 },
  fog: {
    minTempC: 3,
    maxTempC: 5,
    dewPointC: 4.5,
    cloudCover: 100,
    windKmh: 4,
    period: createPeriod(WMO_CODES.fog, 0),
  },
  drizzle: {
    minTempC: 7,
    maxTempC: 10,
    dewPointC: 7,
    cloudCover: 100,
    windKmh: 10,
    period: createPeriod(WMO_CODES.drizzle, 0.2),
  },
  snow: {
    minTempC: -4,
    maxTempC: -1,
    dewPointC: -4,
    cloudCover: 100,
    windKmh: 12,
    period: createPeriod(WMO_CODES.snow, 0.4),
  },
  thunderstorm: {
    minTempC: 17,
    maxTempC: 26,
    dewPointC: 17,
    cloudCover: 100,
    windKmh: 26,
    period: createPeriod(WMO_CODES.thunderstorm, 1.5),
  },
  gale: { minTempC: 7, maxTempC: 12, dewPointC: 3, cloudCover: 75, windKmh: 64 },
  heat: { minTempC: 19, maxTempC: 36, dewPointC: 12, cloudCover: 0, windKmh: 9 },
} satisfies Record<string, DayProfile>;
