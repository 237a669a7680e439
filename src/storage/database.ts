import { EMPTY_ALBUM, type Album } from '@/domain/album/album';
import { EMPTY_PACK_HISTORY, type PackHistory } from '@/domain/pack/dailyPack';
import type { Place } from '@/domain/place/place';
import type { Reminder } from '@/domain/reminders/reminder';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { ForecastCache } from '@/domain/weather/forecast';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createRepository, type Repository } from './repository';
import {
  albumSchema,
  forecastSchema,
  packHistorySchema,
  placeSchema,
  remindersSchema,
  settingsSchema,
} from './schemas';

export type Database = {
  album: Repository<Album>;
  forecast: Repository<ForecastCache | null>;
  packHistory: Repository<PackHistory>;
  place: Repository<Place | null>;
  reminders: Repository<Reminder[]>;
  settings: Repository<Settings>;
};

export const STORAGE_KEYS: Record<keyof Database, string> = {
  album: 'skyfolio.album',
  forecast: 'skyfolio.forecast',
  packHistory: 'skyfolio.packHistory',
  place: 'skyfolio.place',
  reminders: 'skyfolio.reminders',
  settings: 'skyfolio.settings',
};

export function createDatabase(store: KeyValueStore): Database {
  const keys = STORAGE_KEYS;
  return {
    album: createRepository(store, keys.album, albumSchema, EMPTY_ALBUM),
    forecast: createRepository(store, keys.forecast, forecastSchema.nullable(), null),
    packHistory: createRepository(store, keys.packHistory, packHistorySchema, EMPTY_PACK_HISTORY),
    place: createRepository(store, keys.place, placeSchema.nullable(), null),
    reminders: createRepository(store, keys.reminders, remindersSchema, []),
    settings: createRepository(store, keys.settings, settingsSchema, DEFAULT_SETTINGS),
  };
}
