import type { Coordinates } from '@/domain/place/place';
import { countDaysBetween, type IsoDate } from '@/domain/time';

import { createPeriod, WMO_CODES, type DayProfile } from './dayProfile';

interface DayType extends Pick<DayProfile, 'cloudCover' | 'windKmh' | 'period'> {
  tempRangeC: number;
  /** The minimum temperature minus the dew point. */
  dewPointSpreadC: number;
}

const ALL_YEAR_TYPES: DayType[] = [
  { cloudCover: 0, windKmh: 6, tempRangeC: 11, dewPointSpreadC: 1 },
  { cloudCover: 10, windKmh: 12, tempRangeC: 10, dewPointSpreadC: 4 },
  { cloudCover: 35, windKmh: 11, tempRangeC: 9, dewPointSpreadC: 3 },
  { cloudCover: 55, windKmh: 24, tempRangeC: 7, dewPointSpreadC: 3 },
  { cloudCover: 70, windKmh: 14, tempRangeC: 6, dewPointSpreadC: 2 },
  { cloudCover: 95, windKmh: 12, tempRangeC: 4, dewPointSpreadC: 2 },
  {
    cloudCover: 90,
    windKmh: 22,
    tempRangeC: 4,
    dewPointSpreadC: 0,
    period: createPeriod(WMO_CODES.rain, 2.5, [11, 16]),
  },
  {
    cloudCover: 50,
    windKmh: 18,
    tempRangeC: 7,
    dewPointSpreadC: 1,
    period: createPeriod(WMO_CODES.rainShowers, 1.2, [14, 17]),
  },
];

const COOL_WEATHER_TYPES: DayType[] = [
  {
    cloudCover: 60,
    windKmh: 4,
    tempRangeC: 4,
    dewPointSpreadC: 0,
    period: createPeriod(WMO_CODES.fog, 0, [4, 9]),
  },
  {
    cloudCover: 100,
    windKmh: 10,
    tempRangeC: 3,
    dewPointSpreadC: 0,
    period: createPeriod(WMO_CODES.drizzle, 0.2, [6, 13]),
  },
];

const WARM_WEATHER_TYPES: DayType[] = [
  { cloudCover: 25, windKmh: 9, tempRangeC: 11, dewPointSpreadC: 3 },
  {
    cloudCover: 55,
    windKmh: 20,
    tempRangeC: 9,
    dewPointSpreadC: 0,
    period: createPeriod(WMO_CODES.thunderstorm, 5, [15, 18]),
  },
];

const WARM_WEATHER_MIN_MEAN_C = 16;
const NORTHERN_WARMEST_DATE: IsoDate = '2000-07-20';
const DAYS_PER_YEAR = 365.2422;

/** Multiples of this step are spread evenly modulo 1, so any ten days have many different types. */
const GOLDEN_RATIO_STEP = (Math.sqrt(5) - 1) / 2;

/** A rough fit of sea-level climate: 27 °C in the tropics, colder and more seasonal towards the poles. */
function getNormalTempC(latitude: number, dayIndex: number): number {
  const annualMeanC = 27 - 0.55 * Math.max(0, Math.abs(latitude) - 21);
  return annualMeanC + 0.17 * latitude * Math.cos((2 * Math.PI * dayIndex) / DAYS_PER_YEAR);
}

/** Warm and cold periods of several days, up to 5 °C at 50° latitude and none at the equator. */
function getTempAnomalyC(latitude: number, sequenceIndex: number): number {
  return (latitude / 50) * (3 * Math.sin(sequenceIndex / 2.3) + 2 * Math.sin(sequenceIndex / 0.9));
}

/** Returns plausible weather that depends only on `coordinates`, to whole degrees, and `date`. */
export function getVariedProfile(coordinates: Coordinates, date: IsoDate): DayProfile {
  const latitude = Math.round(coordinates.latRounded);
  const dayIndex = countDaysBetween(NORTHERN_WARMEST_DATE, date);
  const sequenceIndex = Math.abs(dayIndex + latitude + Math.round(coordinates.lonRounded));
  const meanTempC = getNormalTempC(latitude, dayIndex) + getTempAnomalyC(latitude, sequenceIndex);

  const dayTypes = [
    ...ALL_YEAR_TYPES,
    ...(meanTempC >= WARM_WEATHER_MIN_MEAN_C ? WARM_WEATHER_TYPES : COOL_WEATHER_TYPES),
  ];
  const typeIndex = Math.floor(((sequenceIndex * GOLDEN_RATIO_STEP) % 1) * dayTypes.length);
  const { tempRangeC, dewPointSpreadC, ...sky } = dayTypes[typeIndex];
  const minTempC = meanTempC - tempRangeC / 2;
  return {
    ...sky,
    minTempC,
    maxTempC: minTempC + tempRangeC,
    dewPointC: minTempC - dewPointSpreadC,
  };
}
