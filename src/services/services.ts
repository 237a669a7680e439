import type { DeviceLocale } from '@/domain/locale/locale';
import type { DisplayPreferences } from '@/domain/settings/displayPreferences';
import type { EpochMs } from '@/domain/time';

import type { KeyValueStore } from './keyValueStore';
import type { LocationProvider } from './locationProvider';
import type { Notifier } from './notifier';
import type { ShareService } from './shareService';
import type { WeatherProvider } from './weatherProvider';
import type { WidgetPublisher } from './widgetPublisher';

/** The contract of `useSyncExternalStore`: `getState` returns one reference until a change. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface Clock {
  getTime(): EpochMs;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export type LocaleProvider = Observable<DeviceLocale>;

export type DisplayProvider = Observable<DisplayPreferences>;

/** Everything that the entry point injects. */
export interface Services {
  /** The address at which the receiver of a shared card can get the app. */
  appLinkUrl: string;
  clock: Clock;
  displayProvider: DisplayProvider;
  keyValueStore: KeyValueStore;
  localeProvider: LocaleProvider;
  locationProvider: LocationProvider;
  notifier: Notifier;
  shareService: ShareService;
  weatherProvider: WeatherProvider;
  widgetPublisher: WidgetPublisher;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Resolves after pending frames and touches are handled. It divides a long computation. */
  yieldToEventLoop(): Promise<void>;
}
