import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/layoutStyles';
import { EventSkeleton } from '@/components/sky/EventSkeleton';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { canSetReminder, groupEvents, type EventSection } from '@/domain/skyView/eventList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useNewCardDates } from '@/state/useNewCardDates';
import { useNow, useToday } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { useReminders } from '@/state/useReminders';
import { useUpcomingSkyEvents } from '@/state/useSkyEvents';
import { spacing } from '@/styles/tokens';

import { EventRow } from './EventRow';
import { SectionHeader } from './SectionHeader';
import { SkyListHeader } from './SkyListHeader';

type ListItem = EventSection | SkyEvent;

const SKELETON_ROW_COUNT = 4;

function LoadingRows(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View accessible role="progressbar" aria-label={t('sky.loading')} style={styles.loading}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <EventSkeleton key={index} />
      ))}
    </View>
  );
}

interface EventListProps {
  onToggleReminder(event: SkyEvent, isOn: boolean): void;
}

export function EventList({ onToggleReminder }: EventListProps): ReactElement {
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  const { timezone } = usePlace();
  const now = useNow();
  const today = useToday();
  const forecast = useForecast();
  const reminders = useReminders();
  const events = useUpcomingSkyEvents();
  const newCardDates = useNewCardDates(events);

  const remindedEventIds = reminders.map(({ eventId }) => eventId);
  const sections = groupEvents(events ?? [], now, timezone, remindedEventIds);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('events' in item) {
      const hasLegend = item.events.some(({ id }) => newCardDates.has(id));
      return <SectionHeader sectionId={item.id} hasLegend={hasLegend} />;
    }
    return (
      <EventRow
        event={item}
        today={today}
        timezone={timezone}
        forecast={forecast}
        bringsNewCard={newCardDates.has(item.id)}
        hasBell={canSetReminder(item, now)}
        fireAt={reminders.find(({ eventId }) => eventId === item.id)?.fireAt}
        onToggleReminder={onToggleReminder}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap((section) => [section, ...section.events])}
      renderItem={renderItem}
      ListHeaderComponent={SkyListHeader}
      ListEmptyComponent={LoadingRows}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      style={layoutStyles.fill}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  loading: { gap: spacing.sm, marginTop: spacing.lg },
});
