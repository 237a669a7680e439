import { loadGazetteer } from '@/domain/place/gazetteer';
import { searchPlaces } from '@/domain/place/searchPlaces';
import type { Forecast } from '@/domain/weather/forecast';
import type { WeatherProvider } from '@/services/weatherProvider';

import { forecastReplySchema } from './forecastReplySchema';

const MAX_REPLY_BYTE_COUNT = 1_000_000;

/** Streams the body, so an oversized one is refused before it is complete. Expo's `fetch` streams. */
async function readBodyText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_REPLY_BYTE_COUNT) {
      throw new RangeError(`forecast reply must be at most ${MAX_REPLY_BYTE_COUNT} bytes`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

async function requestForecast(url: string, signal: AbortSignal): Promise<Forecast> {
  // Expo's `fetch` stores and sends cookies by default, which would identify the device.
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (!response.ok || !response.body) {
    throw new Error(
      `forecast reply must have a 2xx status and a body, received ${response.status}`,
    );
  }
  return forecastReplySchema.parse(JSON.parse(await readBodyText(response.body)));
}

/** Requests docs/forecast-contract.md from `baseUrl`. Place search runs on the device. */
export function createHttpWeatherProvider(baseUrl: string): WeatherProvider {
  const forecastUrl = `${baseUrl.replace(/\/$/, '')}/forecast`;
  return {
    async getForecast(latRounded, lonRounded, signal) {
      const controller = new AbortController();
      if (signal?.aborted) controller.abort();
      signal?.addEventListener('abort', () => controller.abort());

      const query = `lat=${latRounded.toFixed(2)}&lon=${lonRounded.toFixed(2)}`;
      try {
        return await requestForecast(`${forecastUrl}?${query}`, controller.signal);
      } catch (error) {
        // On iOS only an abort stops the download of a refused body; cancelling its stream does not.
        controller.abort();
        throw error;
      }
    },
    searchPlace: async (text, language) => searchPlaces(loadGazetteer(), text, language),
  };
}
