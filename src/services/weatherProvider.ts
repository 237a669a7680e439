import type { Language } from '@/domain/locale/locale';
import type { Place } from '@/domain/place/place';
import type { Forecast } from '@/domain/weather/forecast';

export interface WeatherProvider {
  /** Rejects if the request fails, is refused, is invalid or is aborted through `signal`. */
  getForecast(latRounded: number, lonRounded: number, signal?: AbortSignal): Promise<Forecast>;
  /** Returns places in fixed mode, best match first, labelled in `language`. */
  searchPlace(text: string, language: Language): Promise<Place[]>;
}
