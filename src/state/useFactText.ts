import { useMemo } from 'react';

import { findFact } from '@/domain/facts/factCatalogue';
import { computeLiveValues } from '@/domain/facts/liveFormulas';
import { useLocalizer } from '@/hooks/useLocalizer';

import { useToday } from './useNow';
import { usePackStatus } from './usePack';
import { usePlace } from './usePlace';
import { useSettings } from './useSettings';

/**
 * Returns the formatted text of a fact for the language and kids mode, or `null` if `factId` is
 * unknown or the fact is untrue at the current place. The fact of the day uses the values stored in
 * its pack, so it reads the same all day.
 */
export function useFactText(factId: string | undefined): string | null {
  const { formatContent } = useLocalizer();
  const { kidsMode } = useSettings();
  const place = usePlace();
  const today = useToday();
  const dailyFact = usePackStatus().pack?.fact;

  const fact = factId === undefined ? undefined : findFact(factId);
  const storedValues = dailyFact?.factId === factId ? dailyFact?.liveValues : undefined;
  const liveValues = useMemo(
    () => fact && (storedValues ?? computeLiveValues(fact, place, today)),
    [fact, storedValues, place, today],
  );

  if (!fact || !liveValues) return null;
  return formatContent(fact, kidsMode ? 'kidsText' : 'text', liveValues);
}
