import { useEffect, useState } from 'react';

import type { Place } from '@/domain/place/place';
import { useLocalizer } from '@/hooks/useLocalizer';

import { useRuntime } from './RuntimeContext';

export type PlaceSearchResult = { status: 'idle' | 'failed' } | { status: 'done'; places: Place[] };

/** Searches for `text`. The previous result is returned until the next one arrives. */
export function usePlaceSearch(text: string): PlaceSearchResult {
  const { weatherProvider } = useRuntime().services;
  const { language } = useLocalizer().locale;
  const [result, setResult] = useState<PlaceSearchResult>({ status: 'idle' });
  const query = text.trim();

  useEffect(() => {
    if (query === '') return;
    let isCurrent = true;
    weatherProvider.searchPlace(query, language).then(
      (places) => isCurrent && setResult({ status: 'done', places }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [weatherProvider, query, language]);

  return query === '' ? { status: 'idle' } : result;
}
