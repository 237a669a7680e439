import type { ReactElement } from 'react';

import type { SkyEvent } from '@/domain/sky/skyEvent';
import { canSetReminder, isCalendarEvent } from '@/domain/skyView/eventList';
import { useDisplay } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNow } from '@/state/useNow';
import { formatEventName } from '@/translations/skyTexts';

import { DirectionDials } from './DirectionDials';
import { EventClouds } from './EventClouds';
import { EventHero } from './EventHero';
import { EventNumbers } from './EventNumbers';
import { EventSummary } from './EventSummary';
import { EventTimes } from './EventTimes';
import { HeroScreen } from './HeroScreen';
import { RelatedCard } from './RelatedCard';
import { ReminderButton } from './ReminderButton';
import { ViewingAdvice } from './ViewingAdvice';

interface EventDetailsProps {
  event: SkyEvent;
  onBack(): void;
}

export function EventDetails({ event, onBack }: EventDetailsProps): ReactElement {
  const localizer = useLocalizer();
  const now = useNow();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  // With large text, a fixed footer would cover much of the screen.
  const { isLargeText } = useDisplay();
  const reminderButton = canSetReminder(event, now) && <ReminderButton event={event} />;
  return (
    <HeroScreen
      title={formatEventName(localizer, event)}
      renderHero={(layout) => isAfterFirstFrame && <EventHero event={event} {...layout} />}
      footer={!isLargeText && reminderButton}
      onBack={onBack}
    >
      <EventSummary event={event} />
      {isLargeText && reminderButton}
      {isAfterFirstFrame && (
        <>
          {event.visibleHere && event.hasDirection && <DirectionDials event={event} />}
          {event.visibleHere && !isCalendarEvent(event) && <EventTimes event={event} />}
          <EventClouds event={event} />
          <EventNumbers event={event} />
          <ViewingAdvice event={event} />
          <RelatedCard event={event} />
        </>
      )}
    </HeroScreen>
  );
}
