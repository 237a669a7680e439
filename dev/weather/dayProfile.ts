/** A run of hours with fog or precipitation. `endHour` is exclusive. */
export interface WeatherPeriod {
  code: number;
  startHour: number;
  endHour: number;
  hourlyPrecipMm: number;
}

/** The parameters from which a day's hourly weather is generated. */
export interface DayProfile {
  minTempC: number;
  maxTempC: number;
  dewPointC: number;
  /** Percent of the sky outside `period`. */
  cloudCover: number;
  windKmh: number;
  period?: WeatherPeriod;
}

/** The period is the whole day by default. */
export function createPeriod(
  code: number,
  hourlyPrecipMm: number,
  [startHour, endHour] = [0, 24],
): WeatherPeriod {
  return { code, hourlyPrecipMm, startHour, endHour };
}

export const WMO_CODES = {
  fog: 45,
  drizzle: 53,
  lightRain: 61,
  rain: 63,
  snow: 73,
  rainShowers: 80,
  thunderstorm: 95,
};
