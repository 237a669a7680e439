import type { HourOverrides } from './weatherDays';

const CLEAR = { code: 0, cloudCover: 0 };
const FAIR = { code: 1, cloudCover: 30 };
const BROKEN = { code: 2, cloudCover: 75 };
const FOG = { code: 45, visibilityKm: 0.3, humidity: 100 };
const RAIN = { code: 61, precipMm: 1 };
const HEAVY_RAIN = { code: 65, precipMm: 12 };
const SHOWER = { code: 80, cloudCover: 90, precipMm: 1 };
const THUNDER = { code: 95, precipMm: 6 };
const SNOW = { code: 71, precipMm: 0.4 };

const NEAR_FREEZING = { temp: 0.5, dewPoint: -1, humidity: 90 };
const FROST = { temp: -3, dewPoint: -4, humidity: 93 };
const HARD_FROST = { temp: -10, dewPoint: -12, humidity: 85 };
const MILD = { temp: 18, dewPoint: 12, humidity: 68 };

const AFTERNOON = { from: 12, to: 18 };

/** For each weather card, a physically plausible day that awards it. */
export const WEATHER_CARD_EXAMPLES: Record<string, HourOverrides[]> = {
  'sunny-day': [{ code: 0, cloudCover: 12 }],
  'cloudless-sky': [CLEAR],
  'fair-weather-clouds': [FAIR],
  'cloudy-day': [BROKEN],
  'overcast-day': [],
  'clearing-sky': [{ ...FAIR, from: 12 }],
  'sunset-glow': [BROKEN, { cloudCover: 50, from: 17 }],
  'starry-night': [BROKEN, { ...CLEAR, from: 18 }],
  'rainy-day': [{ ...RAIN, ...AFTERNOON }],
  drizzle: [{ code: 51, precipMm: 0.1, ...AFTERNOON }],
  'rain-showers': [{ ...SHOWER, from: 13, to: 15 }],
  cloudburst: [{ ...HEAVY_RAIN, from: 15, to: 16 }],
  'all-day-rain': [RAIN, { ...HEAVY_RAIN, from: 14, to: 16 }],
  'night-rain': [{ ...RAIN, from: 1, to: 4 }],
  'warm-rain': [
    { temp: 22, dewPoint: 17 },
    { ...RAIN, ...AFTERNOON },
  ],
  'rainbow-weather': [FAIR, { ...SHOWER, cloudCover: 60, from: 16, to: 17 }],
  'april-weather': [FAIR, { ...SHOWER, from: 11, to: 12 }, { ...SHOWER, from: 15, to: 16 }],
  thunderstorm: [MILD, { ...THUNDER, from: 15, to: 16 }],
  'night-lightning': [MILD, { ...THUNDER, from: 22 }],
  hailstorm: [MILD, { code: 96, precipMm: 15, from: 15, to: 16 }],
  thundersnow: [NEAR_FREEZING, { ...SNOW, ...AFTERNOON }, { ...THUNDER, from: 15, to: 16 }],
  'snowy-day': [NEAR_FREEZING, { ...SNOW, ...AFTERNOON }],
  'snow-flurries': [NEAR_FREEZING, { ...SNOW, from: 10, to: 11 }],
  'heavy-snow': [FROST, { code: 75, precipMm: 3, ...AFTERNOON }],
  'powder-snow': [HARD_FROST, { ...SNOW, ...AFTERNOON }],
  blizzard: [HARD_FROST, { ...SNOW, windKmh: 55, ...AFTERNOON }],
  sleet: [NEAR_FREEZING, { ...SNOW, from: 9, to: 12 }, { ...RAIN, ...AFTERNOON }],
  'freezing-rain': [FROST, { code: 66, precipMm: 1, from: 7, to: 9 }],
  hoarfrost: [CLEAR, { ...FROST, windKmh: 4, to: 8 }],
  'ice-day': [FROST],
  'deep-freeze': [CLEAR, { temp: -20, dewPoint: -24 }],
  'wind-chill': [{ ...HARD_FROST, windKmh: 40 }],
  thaw: [
    { temp: 5, dewPoint: 2 },
    { ...FROST, to: 9 },
  ],
  'freezing-fog': [FROST, { ...FOG, to: 10 }],
  'foggy-day': [{ ...FOG, dewPoint: 10 }],
  'morning-mist': [{ ...FOG, temp: 5, from: 5, to: 8 }],
  'morning-dew': [CLEAR, { temp: 6, humidity: 93, windKmh: 4, to: 8 }],
  'kite-breeze': [{ windKmh: 22 }],
  gale: [{ windKmh: 45, gustKmh: 80 }],
  'dead-calm': [{ windKmh: 2 }],
  'summer-day': [FAIR, MILD, { temp: 26, humidity: 42, ...AFTERNOON }],
  'hot-day': [CLEAR, MILD, { temp: 32, humidity: 30, ...AFTERNOON }],
  'scorching-heat': [CLEAR, { temp: 28, humidity: 23 }, { temp: 41, humidity: 11, ...AFTERNOON }],
  'tropical-night': [{ temp: 22, dewPoint: 16 }],
  'muggy-day': [{ temp: 27, dewPoint: 21 }],
  'desert-air': [CLEAR, { temp: 19, dewPoint: -16, humidity: 8 }],
  'cold-front': [{ ...MILD, to: 14 }],
  'temperature-swing': [CLEAR, { temp: 29, humidity: 22, ...AFTERNOON }],
};
