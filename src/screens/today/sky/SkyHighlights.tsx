import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventSkeleton } from '@/components/sky/EventSkeleton';
import { findNextEvent } from '@/domain/skyView/eventList';
import { findDistantEvent } from '@/domain/world/distantEvent';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow } from '@/state/useNow';
import { useUpcomingSkyEvents } from '@/state/useSkyEvents';
import { spacing } from '@/styles/tokens';

import { EventTeaser } from './EventTeaser';
import { HappeningCard } from './HappeningCard';
import { WorldDaylightCard } from './WorldDaylightCard';

function Highlights(): ReactElement {
  const { t } = useLocalizer();
  const now = useNow();
  const events = useUpcomingSkyEvents();
  const nextEvent = events && findNextEvent(events, now);
  const distantEvent = events && findDistantEvent(events, now);
  return (
    <View style={styles.highlights}>
      {!events && <EventSkeleton />}
      {nextEvent && <EventTeaser title={t('sky.nextEvent')} event={nextEvent} />}
      <AppText role="heading" variant="heading" maxFontScale={1.6} style={styles.heading}>
        {t('world.title')}
      </AppText>
      <WorldDaylightCard />
      {distantEvent && <EventTeaser title={t('world.elsewhere')} event={distantEvent} />}
      <HappeningCard />
    </View>
  );
}

/** The next sky event and "Around the world now". It renders nothing in its first frame. */
export function SkyHighlights(): ReactElement | null {
  return useIsAfterFirstFrame() ? <Highlights /> : null;
}

const styles = StyleSheet.create({
  highlights: { gap: spacing.md },
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
