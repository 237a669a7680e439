/** Validates the JSON of docs/forecast-contract.md and converts it to a `Forecast`. */
import { z } from 'zod/v3';

import { DAY_MS, HOUR_MS, type EpochMs } from '@/domain/time';
import { FORECAST_DAY_COUNT, type Forecast } from '@/domain/weather/forecast';

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const FORECAST_HOUR_COUNT = FORECAST_DAY_COUNT * 24;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_TIME = Date.UTC(3000, 0);

/** A missing field and `null` both become `undefined`. */
function allowAbsent(schema: Schema<number>): Schema<number | undefined> {
  return schema.nullish().transform((value) => value ?? undefined);
}

function isEvenlySpaced(times: EpochMs[], intervalMs: number): boolean {
  return times.every((time, index) => time === times[0] + index * intervalMs);
}

const celsius = z.number().min(-120).max(80);
const optionalPercent = allowAbsent(z.number().min(0).max(100));
const optionalKmh = allowAbsent(z.number().min(0).max(500));
const optionalAmount = allowAbsent(z.number().min(0).max(10_000));
const optionalCode = allowAbsent(z.number().int());
const isoTime = z
  .string()
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(0).max(MAX_TIME));

const currentSchema = z.object({
  temp: celsius,
  feelsLike: allowAbsent(celsius),
  code: optionalCode,
  windKmh: optionalKmh,
  gustKmh: optionalKmh,
  humidity: optionalPercent,
  dewPoint: allowAbsent(celsius),
  cloudCover: optionalPercent,
});

const hourSchema = currentSchema.extend({
  time: isoTime,
  precipProb: optionalPercent,
  precipMm: optionalAmount,
  windDirectionDeg: allowAbsent(z.number().min(0).max(360)),
  visibilityKm: optionalAmount,
  snowDepthCm: optionalAmount,
});

const daySchema = z
  .object({
    date: z.string().date(),
    min: celsius,
    max: celsius,
    code: optionalCode,
    precipProb: optionalPercent,
    sunrise: allowAbsent(isoTime),
    sunset: allowAbsent(isoTime),
  })
  .refine(({ min, max }) => min <= max, 'min must not exceed max');

function hasConsecutiveTimes({ hourly, daily }: Forecast): boolean {
  const hourTimes = hourly.map(({ time }) => time);
  const dayTimes = daily.map(({ date }) => Date.parse(date));
  return (
    isEvenlySpaced(hourTimes, HOUR_MS) &&
    isEvenlySpaced(dayTimes, DAY_MS) &&
    Math.abs(hourTimes[0] - dayTimes[0]) <= MAX_UTC_OFFSET_MS
  );
}

export const forecastReplySchema: Schema<Forecast> = z
  .object({
    current: currentSchema,
    // A change of the clocks adds or removes one hour.
    hourly: z
      .array(hourSchema)
      .min(FORECAST_HOUR_COUNT - 1)
      .max(FORECAST_HOUR_COUNT + 1),
    daily: z.array(daySchema).length(FORECAST_DAY_COUNT),
  })
  .refine(hasConsecutiveTimes, 'hourly and daily must be consecutive and start on the same date');
