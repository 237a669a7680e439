import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import { WEATHER_MODES, WEATHER_SCENARIOS, type WeatherScenario } from './fakeWeather';

export const CITY_COORDINATES = {
  berlin: { latRounded: 52.52, lonRounded: 13.41 },
  garmisch: { latRounded: 47.49, lonRounded: 11.1 },
  denver: { latRounded: 39.74, lonRounded: -104.98 },
  singapore: { latRounded: 1.29, lonRounded: 103.85 },
  sydney: { latRounded: -33.87, lonRounded: 151.21 },
  tromso: { latRounded: 69.65, lonRounded: 18.96 },
};

type CityId = keyof typeof CITY_COORDINATES;

const permissionSchema = z.enum(['granted', 'denied']).optional();

/** An absent value leaves the underlying service unchanged. In the browser, the URL query sets them. */
export const devSettingsSchema = z.object({
  scenario: z.enum(WEATHER_SCENARIOS as [WeatherScenario]).default('varied'),
  mode: z.enum(WEATHER_MODES).default('ok'),
  /** The date and hour at the current place from which the clock runs. */
  date: z.string().date().optional(),
  hour: z.coerce.number().min(0).max(24).default(8.5),
  language: z.string().optional(),
  region: z.string().optional(),
  city: z.enum(Object.keys(CITY_COORDINATES) as [CityId]).optional(),
  locationPermission: permissionSchema,
  notificationPermission: permissionSchema,
  fontScale: z.coerce.number().positive().optional(),
  contrast: z.literal('strong').optional(),
  motion: z.literal('reduced').optional(),
  /** Skips onboarding and, for an empty album, opens the packs of this many earlier days. */
  days: z.coerce.number().int().nonnegative().optional(),
  /** Skips onboarding and adds every card to the album. */
  album: z.literal('full').optional(),
  panel: z.literal('hidden').optional(),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export const devSettings = createStore<DevSettings>(() => devSettingsSchema.parse({}));

/** Subscribes `listener` to both `source` and the dev settings. */
export function subscribeWithSettings(
  source: { subscribe(listener: () => void): () => void },
  listener: () => void,
): () => void {
  const unsubscribeFunctions = [source.subscribe(listener), devSettings.subscribe(listener)];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
