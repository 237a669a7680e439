import { z } from 'zod/v3';

import type { Album } from '@/domain/album/album';
import { TIERS } from '@/domain/album/tier';
import { FACT_REASONS } from '@/domain/facts/fact';
import { SLOT_NAMES, type PackHistory } from '@/domain/pack/dailyPack';
import type { Place } from '@/domain/place/place';
import type { Reminder } from '@/domain/reminders/reminder';
import { APPEARANCES, type Settings } from '@/domain/settings/settings';
import { isValidTimezone } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';

const MAX_EPOCH_MS = Date.UTC(9999, 0);

// JSON serializes a non-finite number as null, which the next read would reject.
const number = z.number().finite();
const optionalNumber = number.optional();
const epochMs = number.min(0).max(MAX_EPOCH_MS);
const isoDate = z.string().date();
const measurements = z.record(z.union([number, z.string()]).optional());

export const settingsSchema: z.ZodType<Settings> = z.object({
  onboarded: z.boolean(),
  kidsMode: z.boolean(),
  appearance: z.enum(APPEARANCES),
  strongContrast: z.boolean(),
  reminderLeadMin: number,
  morningNotice: z.boolean(),
  morningNoticeOffered: z.boolean(),
});

export const placeSchema: z.ZodType<Place> = z.object({
  id: z.string(),
  label: z.string(),
  latRounded: number.min(-90).max(90),
  lonRounded: number.min(-180).max(180),
  timezone: z.string().refine(isValidTimezone),
  mode: z.enum(['device', 'fixed']),
  countryCode: z.string().optional(),
  regionLabel: z.string().optional(),
});

const currentWeatherSchema = z.object({
  temp: number,
  feelsLike: optionalNumber,
  code: optionalNumber,
  windKmh: optionalNumber,
  gustKmh: optionalNumber,
  humidity: optionalNumber,
  dewPoint: optionalNumber,
  cloudCover: optionalNumber,
});

const hourlyWeatherSchema = currentWeatherSchema.extend({
  time: epochMs,
  precipProb: optionalNumber,
  precipMm: optionalNumber,
  windDirectionDeg: optionalNumber,
  visibilityKm: optionalNumber,
  snowDepthCm: optionalNumber,
});

const dailyWeatherSchema = z.object({
  date: isoDate,
  min: number,
  max: number,
  code: optionalNumber,
  precipProb: optionalNumber,
  sunrise: epochMs.optional(),
  sunset: epochMs.optional(),
});

export const forecastSchema: z.ZodType<ForecastCache> = z.object({
  placeId: z.string(),
  fetchedAt: epochMs,
  current: currentWeatherSchema,
  hourly: z.array(hourlyWeatherSchema),
  daily: z.array(dailyWeatherSchema),
});

const slotSchema = z.object({
  slot: z.enum(SLOT_NAMES),
  templateId: z.string().nullable(),
  triggerMeasurements: measurements,
  eventId: z.string().optional(),
});

const packSchema = z.object({
  date: isoDate,
  placeId: z.string(),
  placeLabel: z.string(),
  fact: z.object({
    factId: z.string(),
    reason: z.enum(FACT_REASONS),
    matchedTag: z.string().optional(),
    liveValues: measurements,
  }),
  slots: z.array(slotSchema).length(SLOT_NAMES.length),
  isAwaitingForecast: z.boolean(),
  state: z.enum(['ready', 'opened', 'expired']),
  openedAt: epochMs.nullable(),
});

export const packHistorySchema: z.ZodType<PackHistory> = z.object({
  packs: z.array(packSchema),
  factShownDates: z.record(isoDate),
});

/** Skips the objects that `schema` has returned before; stored objects are never mutated. */
function skipValidated<Data extends object>(schema: z.ZodType<Data>): z.ZodType<Data> {
  const validObjects = new WeakSet<Data>();
  return z.custom<Data>().transform((value) => {
    const data = validObjects.has(value) ? value : schema.parse(value);
    validObjects.add(data);
    return data;
  });
}

const ownedCardSchema = z.object({
  templateId: z.string(),
  firstFoundAt: isoDate,
  firstPlaceLabel: z.string(),
  sightings: number.int().positive(),
  tier: z.enum(TIERS),
  records: z.record(number),
  recordDates: z.record(isoDate),
  lastSeenDate: isoDate,
  seasonIndexes: z.array(number),
  isNew: z.boolean(),
  factIds: z.array(z.string()).optional(),
  lastEventId: z.string().optional(),
});

const awardSchema = slotSchema.extend({
  templateId: z.string(),
  sightings: number.int().positive(),
  improvedRecordIds: z.array(z.string()),
  isRevealed: z.boolean(),
});

export const albumSchema: z.ZodType<Album> = z.object({
  // A write changes at most three cards, and each turn of a card in a pack is a write.
  ownedCards: z.record(skipValidated(ownedCardSchema)),
  openedDateRanges: z.array(z.tuple([isoDate, isoDate])),
  lastOpenedPack: packSchema.extend({ awards: z.array(awardSchema) }).nullable(),
});

export const remindersSchema: z.ZodType<Reminder[]> = z.array(
  z.object({
    eventId: z.string(),
    fireAt: epochMs,
    notificationId: z.string().nullable(),
    leadMin: number,
    placeId: z.string(),
    packDate: isoDate,
    peak: epochMs,
    visibleHere: z.boolean(),
    cardTemplateId: z.string(),
    bodies: z.array(z.string()).optional(),
    measurements: measurements.optional(),
  }),
);
