import type { Album } from '@/domain/album/album';
import type { PackHistory } from '@/domain/pack/dailyPack';
import type { Place } from '@/domain/place/place';
import type { Appearance } from '@/domain/settings/settings';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import type { EpochMs } from '@/domain/time';
import type { ForecastCache } from '@/domain/weather/forecast';
import type { Localizer } from '@/translations/localizer';

export interface Presentation {
  localizer: Localizer;
  appearance: Appearance;
  isStrongContrast: boolean;
  kidsMode: boolean;
}

export interface TimelineInput extends Presentation {
  now: EpochMs;
  /** `null` before onboarding is complete. */
  place: Place | null;
  forecast: ForecastCache | null;
  packHistory: PackHistory;
  album: Album;
  /** Sorted by `peak`. Must include the next event for every instant of the timeline. */
  skyEvents: SkyEvent[];
}

/** The input after onboarding. `forecast` is `null` unless it was fetched for `place`. */
export interface TimelineContext extends TimelineInput {
  place: Place;
  snapshotTimes: EpochMs[];
}
